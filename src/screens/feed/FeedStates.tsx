import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, StateView } from '../../components/feedback';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import type { FeedMode } from './useFeedMode';

export function FeedSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.caption}>
        <Skeleton width="45%" height={32} radius={radii.pill} />
        <Skeleton width="80%" height={28} />
        <Skeleton />
        <Skeleton width="70%" />
        <Skeleton width="75%" height={MIN_TOUCH_SIZE} radius={radii.button} />
      </View>
      <View style={styles.actions}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} width={36} height={36} radius={radii.pill} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

interface FeedEndProps {
  mode: FeedMode;
  isEmpty: boolean;
  onRestart(): void;
  onShowWorldwide(): void;
}

/** The page after the last place, which is the only page of an empty Feed. */
export function FeedEnd({ mode, isEmpty, onRestart, onShowWorldwide }: FeedEndProps) {
  const { t } = useTranslation();
  const state = isEmpty ? 'empty' : 'end';
  const restart = { label: t(isEmpty ? 'feed.refresh' : 'feed.startAgain'), onPress: onRestart };
  const showWorldwide = { label: t('feed.goWorldwide'), onPress: onShowWorldwide };
  return (
    <StateView
      icon={isEmpty ? 'images-outline' : 'checkmark-done'}
      title={t(`feed.${state}.${mode}.title`)}
      message={t(`feed.${state}.${mode}.message`)}
      action={mode === 'near' ? showWorldwide : restart}
      secondaryAction={mode === 'near' ? restart : undefined}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl },
  caption: { flex: 1, gap: spacing.md },
  actions: { gap: spacing.xl, paddingBottom: MIN_TOUCH_SIZE },
});
