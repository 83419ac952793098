import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import type { PlaceWithTotals } from '../../api/social';
import type { RootScreenProps } from '../../navigation/types';
import { ActionTile } from '../place';
import { CommentsSheet } from './CommentsSheet';
import { useCommentsAction, useLikeAction } from './placeActions';

/** The like and comment tiles of the Place Sheet. Only a public place has them. */
export function PlaceSocialTiles({ place }: { place: PlaceWithTotals }) {
  const { params } = useRoute<RootScreenProps<'Place'>['route']>();
  const [areCommentsOpen, setAreCommentsOpen] = useState(params.section === 'comments');
  const { isLiked, ...likeAction } = useLikeAction(place);
  const commentsAction = useCommentsAction(place);
  if (!place.isPublic) return null;
  return (
    <>
      <ActionTile {...likeAction} tone={isLiked ? 'error' : 'primary'} />
      <ActionTile {...commentsAction} onPress={() => setAreCommentsOpen(true)} />
      <CommentsSheet
        place={place}
        visible={areCommentsOpen}
        onClose={() => setAreCommentsOpen(false)}
      />
    </>
  );
}
