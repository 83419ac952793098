import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPublicMapLink } from '../../api/maps';
import type { PlaceDetail } from '../../api/social';
import { useErrorSnackbar } from '../../components/feedback';
import {
  CommentsSheet,
  PlaceSafetyButton,
  useCommentsAction,
  useLikeAction,
} from '../../components/social';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSavePlace } from '../../hooks/useLibraryActions';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_SIZE, spacing, type ColorName, type IconName } from '../../styles';

interface FeedActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress(): void;
}

function FeedAction(props: FeedActionProps) {
  const { icon, label, accessibilityLabel = label, color = 'onMedia', onPress } = props;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={29} color={color} />
      <Text variant="tab" color="onMedia" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The column of buttons at the end edge of a Feed page. */
export const FeedActions = memo(function FeedActions({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const { shareLink } = useServices();
  const showError = useErrorSnackbar();
  const [areCommentsOpen, setAreCommentsOpen] = useState(false);
  const { isLiked, ...likeAction } = useLikeAction(place);
  const commentsAction = useCommentsAction(place);
  const { isActive: isSaved, toggle: toggleSaved } = useSavePlace(place);

  function sharePlace() {
    shareLink({ title: place.name, url: getPublicMapLink(place.mapId) }).catch(showError);
  }

  return (
    <View style={styles.column}>
      <FeedAction {...likeAction} color={isLiked ? 'like' : 'onMedia'} />
      <FeedAction {...commentsAction} onPress={() => setAreCommentsOpen(true)} />
      <FeedAction
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'onMedia'}
        label={t(isSaved ? 'feed.saved' : 'common.save')}
        onPress={toggleSaved}
      />
      <FeedAction icon="share-outline" label={t('common.share')} onPress={sharePlace} />
      <View style={styles.menu}>
        <PlaceSafetyButton place={place} color="onMedia" />
      </View>
      <CommentsSheet
        place={place}
        visible={areCommentsOpen}
        onClose={() => setAreCommentsOpen(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: 60, gap: spacing.xs },
  action: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  menu: { height: MIN_TOUCH_SIZE, alignItems: 'center' },
});
