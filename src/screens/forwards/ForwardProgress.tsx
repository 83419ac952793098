import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ForwardJob } from '../../api/forwards';
import { BrandGradient, Card, Icon, Text, useListPadding } from '../../components/ui';
import { spacing, useTheme } from '../../styles';
import { MAP_HEIGHT_RATIO, SourceLine } from './SourceCard';

const STEPS = ['queued', 'fetching', 'extracting'] as const;

/** The fetching state. Without `job`, the link is still on its way to the server. */
export function ForwardProgress({ job }: { job?: ForwardJob }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const currentIndex = STEPS.findIndex((step) => step === (job?.status ?? 'queued'));
  return (
    <ScrollView contentContainerStyle={[styles.content, useListPadding()]}>
      <Card padded={false}>
        <BrandGradient style={[styles.picture, { height }]}>
          <Icon name="map-outline" size={44} color="onHeader" />
        </BrandGradient>
        {job && <SourceLine job={job} />}
      </Card>
      <Card style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.marker}>
              {index === currentIndex ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Icon
                  name={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={index < currentIndex ? 'success' : 'outline'}
                />
              )}
            </View>
            <Text
              variant={index === currentIndex ? 'bodyStrong' : 'body'}
              color={index === currentIndex ? 'text' : 'textSecondary'}
              role={index === currentIndex ? 'status' : undefined}
              style={styles.label}
            >
              {t(`forwards.progress.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('forwards.progress.hint')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  picture: { alignItems: 'center', justifyContent: 'center' },
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
