import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import type { Country } from '../../../api';
import { QueryState, Skeleton, SkeletonGroup, StateView } from '../../../components/feedback';
import {
  Card,
  Screen,
  SearchField,
  Text,
  useIsLargeText,
  useListPadding,
} from '../../../components/ui';
import { useCountries } from '../../../hooks/useCatalog';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { RootScreenProps } from '../../../navigation/types';
import { SCREEN_MARGIN, spacing } from '../../../styles';
import { matchesCountry, sortCountries } from '../../../utils/countries';
import { CountryTile } from './CountryTile';

export function CountriesScreen({ route, navigation }: RootScreenProps<'Countries'>) {
  const { t } = useTranslation();
  const { continent } = route.params;
  const [filterText, setFilterText] = useState('');
  const countriesQuery = useCountries();
  const refreshProps = usePullToRefresh(countriesQuery.refetch);
  const listPadding = useListPadding();
  const isOneColumn = useIsLargeText();

  function renderGrid(countries: Country[]) {
    return (
      <View style={styles.grid}>
        {countries.map((country) => (
          <View key={country.code} style={[styles.cell, isOneColumn && styles.wideCell]}>
            <CountryTile
              country={country}
              onPress={() => navigation.navigate('CountryMaps', { countryCode: country.code })}
            />
          </View>
        ))}
      </View>
    );
  }

  function renderCountries(allCountries: Country[]) {
    const countries = sortCountries(
      allCountries.filter(
        (country) => country.continent === continent && matchesCountry(country.code, filterText),
      ),
    );
    if (countries.length === 0) {
      return (
        <StateView
          icon="flag-outline"
          title={t('browse.noCountryMatch.title')}
          message={t('browse.noCountryMatch.message')}
          action={{ label: t('browse.search.showAll'), onPress: () => setFilterText('') }}
        />
      );
    }
    const unmappedCountries = countries.filter(({ mapCount }) => mapCount === 0);
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[listPadding, styles.list]}
      >
        {renderGrid(countries.filter(({ mapCount }) => mapCount > 0))}
        {unmappedCountries.length > 0 && (
          <Text
            accessibilityRole="header"
            variant="label"
            color="textSecondary"
            style={styles.heading}
          >
            {t('browse.otherCountries')}
          </Text>
        )}
        {renderGrid(unmappedCountries)}
      </ScrollView>
    );
  }

  return (
    <Screen title={t(`common.continents.${continent}`)}>
      <SearchField
        value={filterText}
        onChangeText={setFilterText}
        placeholder={t('browse.filterCountries')}
        style={styles.search}
      />
      <QueryState query={countriesQuery} skeleton={<GridSkeleton />}>
        {renderCountries}
      </QueryState>
    </Screen>
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.grid}>
        {Array.from({ length: 8 }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Card style={styles.skeletonTile}>
              <Skeleton width={72} height={52} />
              <Skeleton width="70%" height={16} />
              <Skeleton width="40%" height={12} />
            </Card>
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md, marginBottom: spacing.xs },
  list: { paddingTop: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  skeletonTile: { gap: spacing.md },
  wideCell: { width: '100%' },
  heading: { marginTop: spacing.lg, marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
});
