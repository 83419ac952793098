import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorStatus } from '../api';
import { createThemedStyles, radii, SCREEN_MARGIN, spacing } from '../styles';
import { ErrorState, RowsSkeleton, Skeleton } from './feedback';
import { BackButton, Screen } from './ui';

interface DetailScreenProps<Data> {
  query: UseQueryResult<Data>;
  leading: 'back' | 'close';
  /** Shown below the title's skeleton. */
  skeleton?: ReactNode;
  /** Shown on a 404, even over cached data. */
  notFound: ReactNode;
  children(data: Data): ReactNode;
}

/** The states of a screen whose content starts with a map or photo in place of a header. */
export function DetailScreen<Data>({
  query,
  leading,
  skeleton = <RowsSkeleton count={5} />,
  notFound,
  children,
}: DetailScreenProps<Data>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (hasErrorStatus(query.error, 404)) return <Screen leading={leading}>{notFound}</Screen>;
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return (
      <Screen leading={leading}>
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <View style={[styles.picture, { paddingTop: insets.top + spacing.sm }]}>
        <BackButton kind={leading} variant="floating" />
      </View>
      <View style={styles.panel}>
        <Skeleton width="60%" height={28} style={styles.title} />
        {skeleton}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.skeleton },
  picture: { height: '42%', paddingHorizontal: SCREEN_MARGIN },
  panel: {
    flex: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  title: { marginTop: spacing.xl, marginHorizontal: SCREEN_MARGIN },
}));
