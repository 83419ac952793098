import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnackbar } from '../../components/feedback';
import { PasteLinkField } from '../../components/forwards/PasteLinkField';
import { RecentForwards } from '../../components/forwards/RecentForwards';
import { IconButton, Screen, SearchField, SegmentedControl } from '../../components/ui';
import { useLibraryAccess } from '../../contexts/LibraryContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabParamList } from '../../navigation/types';
import type { Collection } from '../../offline/types';
import { SCREEN_MARGIN, spacing } from '../../styles';
import { FilterChips } from './FilterChips';
import { SavedEmptyState } from './SavedEmptyState';
import { SavedMapRow } from './SavedMapRow';
import { SavedPlaceRow } from './SavedPlaceRow';
import { SignInNotice } from './SignInNotice';
import { SortButton } from './SortButton';
import { useSavedRows } from './useSavedRows';

const COLLECTIONS: Collection[] = ['savedMaps', 'savedPlaces', 'visits'];

export function SavedScreen() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { library } = useLibraryAccess();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Saved'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Saved'>>();
  const collection = COLLECTIONS.find((value) => value === params?.collection) ?? 'savedMaps';
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const list = useSavedRows(collection);
  const hasRows = list.allRows.length > 0;
  const refreshProps = usePullToRefresh(async () => {
    if (!(await library?.sync())) showSnackbar({ message: t('library.syncFailed') });
  });

  const searchField = (
    <SearchField
      autoFocus
      placeholder={t('library.search')}
      value={list.query}
      onChangeText={list.setQuery}
    />
  );
  const headerActions = (
    <>
      {!isSearchOpen && <SortButton order={list.sortOrder} onChange={list.setSortOrder} />}
      <IconButton
        icon={isSearchOpen ? 'close' : 'search'}
        color="onHeader"
        accessibilityLabel={t(isSearchOpen ? 'library.closeSearch' : 'library.search')}
        onPress={() => {
          list.setQuery('');
          setIsSearchOpen(!isSearchOpen);
        }}
      />
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      <View style={styles.controls}>
        {!isSearchOpen && <PasteLinkField />}
        {!isSearchOpen && <RecentForwards />}
        <SegmentedControl
          options={COLLECTIONS.map((value) => ({ value, label: t(`library.tabs.${value}`) }))}
          value={collection}
          onChange={(value) => navigation.setParams({ collection: value })}
        />
        {hasRows && <SignInNotice />}
      </View>
      {hasRows && (
        <FilterChips rows={list.allRows} filters={list.filters} onChange={list.setFilters} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('common.tabs.saved')}
      leading="none"
      headerContent={isSearchOpen ? searchField : undefined}
      actions={headerActions}
    >
      <FlashList
        {...refreshProps}
        testID="saved-list"
        data={list.rows}
        keyExtractor={({ item }) => item.targetId}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <SavedEmptyState
            collection={collection}
            onClearFilters={hasRows ? list.clearFilters : undefined}
          />
        }
        renderItem={({ item: row }) => (
          <View testID="saved-row" style={styles.row}>
            {row.type === 'map' ? (
              <SavedMapRow row={row} />
            ) : (
              <SavedPlaceRow row={row} collection={collection} />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingBottom: spacing.lg },
  listHeader: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  controls: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
