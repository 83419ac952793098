import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../styles';
import { ErrorNotice } from './ErrorNotice';

export interface PagedQuery {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** The `onEndReached` action of a paged list. After a failure it waits for the footer's Retry. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
}

/** The footer of a paged list: a spinner, or the next page's error with Retry. */
export function PageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} style={styles.footer} />;
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
