import { ScrollView, useWindowDimensions, View } from 'react-native';

import { BrandGradient, Button, Card, Icon, Text, type ButtonProps } from '../../../components/ui';
import { createThemedStyles, radii, spacing, type IconName } from '../../../styles';

/** The text scrolls beyond this share of the window's height, so the buttons stay on screen. */
const MAX_TEXT_HEIGHT_RATIO = 0.26;

interface MapMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty or denied state as a card, which leaves the map behind it usable. */
export function MapMessage({ icon, title, message, action, secondaryAction }: MapMessageProps) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_RATIO;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <BrandGradient style={styles.iconCircle}>
          <Icon name={icon} color="onHeader" />
        </BrandGradient>
        <ScrollView
          aria-live="polite"
          alwaysBounceVertical={false}
          style={[styles.text, { maxHeight }]}
        >
          <Text accessibilityRole="header" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </ScrollView>
      </View>
      <View style={styles.actions}>
        <Button compact style={styles.button} {...action} />
        {secondaryAction && (
          <Button compact variant="tonal" style={styles.button} {...secondaryAction} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { gap: spacing.md, boxShadow: shadows.floating },
  row: { flexDirection: 'row', gap: spacing.md },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
