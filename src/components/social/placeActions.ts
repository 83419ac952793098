import { useTranslation } from 'react-i18next';

import type { PlaceWithTotals } from '../../api/social';
import { useCommentCount } from '../../hooks/useComments';
import { useLike } from '../../hooks/useRelations';
import { formatCompactCount } from '../../i18n/socialFormat';

/** The props of a like button, in the Feed or in the Place Sheet. */
export function useLikeAction(place: PlaceWithTotals) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggle } = useLike(place);
  const actionName = t(isLiked ? 'social.like.remove' : 'social.like.action');
  return {
    isLiked,
    icon: isLiked ? 'heart' : 'heart-outline',
    label: likeCount > 0 ? formatCompactCount(likeCount) : t('social.like.action'),
    accessibilityLabel: `${actionName}, ${t('social.like.count', { count: likeCount })}`,
    onPress: toggle,
  } as const;
}

/** The props of the button that opens a place's comments, apart from `onPress`. */
export function useCommentsAction(place: PlaceWithTotals) {
  const { t } = useTranslation();
  const count = useCommentCount(place);
  return {
    icon: 'chatbubble-outline',
    label: count > 0 ? formatCompactCount(count) : t('social.comments.action'),
    accessibilityLabel: `${t('social.comments.action')}, ${t('social.comments.count', { count })}`,
  } as const;
}
