import { StyleSheet } from 'react-native';

import { useLocale } from '../../i18n';
import { SCREEN_MARGIN, type IconName } from '../../styles';
import { IconButton } from '../ui';

/** The height of the provider's logo, which lies just above the map's bottom padding. */
const LOGO_CLEARANCE = 32;

interface MapControlProps {
  icon: IconName;
  accessibilityLabel: string;
  /** The map's bottom padding. */
  bottom: number;
  onPress(): void;
}

/** A round button on a map. Map controls keep their side in a right-to-left layout. */
export function MapControl({ bottom, ...buttonProps }: MapControlProps) {
  const { isRtl } = useLocale();
  return (
    <IconButton
      {...buttonProps}
      variant="floating"
      color="primary"
      style={[
        styles.button,
        isRtl ? styles.start : styles.end,
        { bottom: bottom + LOGO_CLEARANCE },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
  start: { start: SCREEN_MARGIN },
  end: { end: SCREEN_MARGIN },
});
