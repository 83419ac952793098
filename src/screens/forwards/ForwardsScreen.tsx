import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  loadNextPage,
  PageFooter,
  QueryState,
  StateView,
  useConfirm,
  useErrorSnackbar,
} from '../../components/feedback';
import type { ForwardEntry } from '../../components/forwards/forwardEntries';
import { ForwardEntryRow } from '../../components/forwards/ForwardEntryRow';
import { useQuotaFooter } from '../../components/forwards/useQuotaFooter';
import { useForwardEntries } from '../../components/forwards/useForwardEntries';
import { Card, IconButton, Screen, useListPadding } from '../../components/ui';
import { usePendingForwards } from '../../contexts/PendingForwardsContext';
import { useSession } from '../../contexts/SessionContext';
import { useDeleteForward } from '../../hooks/useForwards';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

export function ForwardsScreen({ navigation }: RootScreenProps<'Forwards'>) {
  const { t } = useTranslation();
  const quotaFooter = useQuotaFooter();
  const isSignedIn = useSession().status === 'signedIn';
  const { query, entries } = useForwardEntries();
  const refreshProps = usePullToRefresh(query.refetch);
  const listPadding = useListPadding();

  const emptyState = (
    <StateView
      icon="share-outline"
      title={t('forwards.history.emptyTitle')}
      message={t('forwards.history.emptyMessage')}
      action={{
        label: t('forwards.paste.label'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Saved' }),
      }}
    />
  );

  return (
    <Screen title={t('forwards.history.title')} footer={quotaFooter}>
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <HistoryRow entry={item} />}
          contentContainerStyle={listPadding}
          onEndReached={() => loadNextPage(query)}
          ListFooterComponent={<PageFooter query={query} />}
          {...(isSignedIn && refreshProps)}
        />
      ) : isSignedIn ? (
        <QueryState query={query}>{() => emptyState}</QueryState>
      ) : (
        emptyState
      )}
    </Screen>
  );
}

function HistoryRow({ entry }: { entry: ForwardEntry }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const { removePendingForward } = usePendingForwards();
  const deleteForward = useDeleteForward();

  async function removeEntry() {
    const isConfirmed = await confirm({
      title: t('forwards.history.removeTitle'),
      message: t('forwards.history.removeMessage'),
      confirmLabel: t('forwards.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const removal =
      'jobId' in entry.params
        ? deleteForward.mutateAsync(entry.id)
        : removePendingForward(entry.id);
    await removal.catch(showError);
  }

  return (
    <Card padded={false} style={styles.card}>
      <ForwardEntryRow entry={entry} showsDate />
      <IconButton
        icon="trash-outline"
        iconSize={19}
        color="textSecondary"
        accessibilityLabel={t('forwards.history.removeEntry', { title: entry.title })}
        onPress={() => void removeEntry()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingEnd: spacing.xs,
  },
});
