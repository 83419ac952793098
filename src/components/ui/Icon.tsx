import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n';
import { useTheme, type ColorName, type IconName } from '../../styles';

const DIRECTIONAL_ICON = /^((arrow|chevron|caret)-(back|forward|undo|redo)|send|log-(in|out))/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the scheme, such as a category's. Overrides `color`. */
  tint?: string;
}

/** A decorative icon. Directional icons mirror in a right-to-left layout. */
export function Icon({ name, size = 22, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      style={isRtl && DIRECTIONAL_ICON.test(name) ? styles.mirrored : undefined}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
