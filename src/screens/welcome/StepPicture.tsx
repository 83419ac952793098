import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import { MARKER_SIZE, PinView } from '../../components/map/MarkerViews';
import { Card, Photo, Text } from '../../components/ui';
import { createThemedStyles, fillGradients, radii, spacing, useTheme } from '../../styles';
import type { WelcomeStep } from './steps';

const PIN_INTERVAL_MS = 70;

/** The pins and the sample card that illustrate `step`. Screen readers skip them. */
export function StepPicture({ step }: { step: WelcomeStep }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.pins}>
        {step.pins.map(({ x, y, mark, isSelected = false, ...pin }, index) => (
          <Animated.View
            key={index}
            entering={ZoomIn.delay(index * PIN_INTERVAL_MS)}
            style={[styles.pin, { start: `${x}%`, top: `${y}%` }]}
          >
            <PinView pin={pin} mark={mark} isSelected={isSelected} theme={theme} />
          </Animated.View>
        ))}
      </View>
      <Animated.View entering={FadeInDown}>
        <Card padded={false} style={styles.card}>
          <Photo
            media={null}
            fallback={{ gradient: fillGradients[step.fillName], icon: step.icon }}
            style={styles.thumbnail}
          />
          <View style={styles.cardText}>
            <Text variant="bodyStrong" allowFontScaling={false}>
              {t(`welcome.${step.name}.sampleTitle`)}
            </Text>
            <Text variant="noteSmall" allowFontScaling={false}>
              {t(`welcome.${step.name}.sampleText`)}
            </Text>
          </View>
        </Card>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  picture: { flexGrow: 1, paddingBottom: radii.sheet + spacing.lg },
  pins: { flexGrow: 1, minHeight: 120, marginVertical: spacing.sm },
  pin: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    padding: 10,
    boxShadow: shadows.floating,
  },
  thumbnail: { width: 60, height: 60, borderRadius: radii.thumbnail },
  cardText: { flex: 1, gap: 2 },
}));
