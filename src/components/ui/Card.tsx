import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../styles';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Set to false for content that reaches the card's edges. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded && styles.padded, style];
  return props.onPress ? (
    <Touchable {...props} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
}));
