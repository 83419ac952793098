import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useGeocode, type GeocodeResult } from '../../hooks/useGeocode';
import { isolateValue } from '../../i18n';
import { getCategoryStyle, spacing, useTheme } from '../../styles';
import type { Coordinates } from '../../utils/geo/coordinates';
import { ErrorNotice, Notice } from '../feedback';
import { Card, ListRow, Text } from '../ui';

interface GeocodeResultsProps {
  query: string;
  near?: Coordinates;
  /** Results in this country come first. */
  countryCode?: string;
  onSelect: (result: GeocodeResult) => void;
}

export function GeocodeResults({ query, near, countryCode, onSelect }: GeocodeResultsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, refetch } = useGeocode(useDebouncedValue(query), near);
  const isLocal = (result: GeocodeResult) => result.countryCode === countryCode;
  const results = data && [...data.filter(isLocal), ...data.filter((result) => !isLocal(result))];

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (results?.length === 0) return <Notice message={t('pickers.place.noResults')} />;
  return (
    <Card padded={false} style={styles.card}>
      {results ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          {results.map((result, index) => (
            <ListRow
              key={index}
              icon={getCategoryStyle(result.category).icon}
              title={result.name}
              subtitle={isolateValue(result.address ?? '')}
              trailing={null}
              onPress={() => onSelect(result)}
            />
          ))}
          <Text variant="tab" color="textSecondary" align="end" style={styles.attribution}>
            {t('pickers.place.attribution')}
          </Text>
        </ScrollView>
      ) : (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  spinner: { padding: spacing.lg },
  attribution: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
