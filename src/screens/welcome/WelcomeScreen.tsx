import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '../../components/ui';
import { useLocale } from '../../i18n';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../styles';
import { playHaptic } from '../../utils/haptics';
import { StepPicture } from './StepPicture';
import { welcomeSteps } from './steps';
import { TownDrawing } from './TownDrawing';

const SWIPE_DISTANCE = 30;

/** Three steps that introduce the app. A button or a sideways swipe changes the step. */
export function WelcomeScreen({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { isRtl } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [stepIndex, setStepIndex] = useState(0);
  const step = welcomeSteps[stepIndex] ?? welcomeSteps[0];
  const isLastStep = stepIndex === welcomeSteps.length - 1;

  function showStep(index: number) {
    const nextStep = welcomeSteps[index];
    if (!nextStep) return;
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(t(`welcome.${nextStep.name}.title`));
    setStepIndex(index);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => showStep(stepIndex + Math.sign(translationX) * (isRtl ? 1 : -1)));

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.fill}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={styles.fill}>
            <View style={styles.town}>
              <TownDrawing />
              <View style={[styles.toolbar, { marginTop: insets.top + spacing.md }]}>
                <Text variant="heading" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {t('common.appName')}
                </Text>
                <Button
                  compact
                  variant="text"
                  label={t('welcome.skip')}
                  onPress={onFinish}
                  style={styles.skip}
                />
              </View>
              <StepPicture key={step.name} step={step} />
            </View>
            <View style={styles.panel}>
              <Text accessibilityRole="header" variant="title" align="center">
                {t(`welcome.${step.name}.title`)}
              </Text>
              <Text color="textSecondary" align="center" style={styles.message}>
                {t(`welcome.${step.name}.message`)}
              </Text>
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View
          accessible
          role="img"
          aria-label={t('welcome.progress', { number: stepIndex + 1, total: welcomeSteps.length })}
          style={styles.dots}
        >
          {welcomeSteps.map(({ name }) => (
            <View key={name} style={[styles.dot, name === step.name && styles.activeDot]} />
          ))}
        </View>
        <Button
          label={t(isLastStep ? 'welcome.start' : 'welcome.next')}
          onPress={isLastStep ? onFinish : () => showStep(stepIndex + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  town: { flexGrow: 1, marginBottom: -radii.sheet, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  skip: { borderRadius: radii.pill, backgroundColor: colors.surface, boxShadow: shadows.card },
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // Three lines, so that the picture keeps its height from step to step.
  message: { minHeight: 66 },
  footer: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
