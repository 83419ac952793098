import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CountryChips } from '../../components/CountryChips';
import { QueryState, StateView } from '../../components/feedback';
import { Button, ListGroup, useListPadding } from '../../components/ui';
import { useCountries } from '../../hooks/useCatalog';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../styles';
import { matchesCountry, sortCountries } from '../../utils/countries';
import { CreatorRow, MapRow, PlaceRow } from './ResultRows';

const COLLAPSED_ROW_COUNT = 4;
const MAX_COUNTRY_COUNT = 4;

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listPadding = useListPadding();
  const searchQuery = useSearch(query);
  const { data: countries = [] } = useCountries();
  const countryCodes = sortCountries(
    countries.filter(({ code, mapCount }) => mapCount > 0 && matchesCountry(code, query)),
  )
    .slice(0, MAX_COUNTRY_COUNT)
    .map(({ code }) => code);

  return (
    <QueryState query={searchQuery}>
      {({ query: answeredQuery, creators, maps, places }) =>
        creators.length + maps.length + places.length + countryCodes.length === 0 ? (
          <StateView
            icon="search-outline"
            title={t('browse.search.emptyTitle', { query: answeredQuery })}
            message={t('browse.search.emptyMessage')}
            action={{
              label: t('browse.search.browseAction'),
              onPress: () =>
                navigation.dispatch(
                  StackActions.popTo('Tabs', { screen: 'Explore', params: { mode: 'browse' } }),
                ),
            }}
          />
        ) : (
          <ScrollView
            key={answeredQuery}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={searchQuery.isPlaceholderData && styles.outdated}
            contentContainerStyle={[listPadding, styles.content]}
          >
            {countryCodes.length > 0 && <CountryChips countryCodes={countryCodes} />}
            <ResultSection
              title={t('browse.search.creators')}
              rows={creators.map((creator) => (
                <CreatorRow key={creator.id} creator={creator} />
              ))}
            />
            <ResultSection
              title={t('browse.search.maps')}
              rows={maps.map((map) => (
                <MapRow key={map.id} map={map} />
              ))}
            />
            <ResultSection
              title={t('browse.search.places')}
              rows={places.map((place) => (
                <PlaceRow key={place.id} place={place} />
              ))}
            />
          </ScrollView>
        )
      }
    </QueryState>
  );
}

function ResultSection({ title, rows }: { title: string; rows: ReactNode[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <ListGroup title={title}>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <Button
          compact
          variant="text"
          label={t('browse.search.showAll')}
          accessibilityLabel={t('browse.search.showAllOf', { section: title })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg }, outdated: { opacity: 0.6 } });
