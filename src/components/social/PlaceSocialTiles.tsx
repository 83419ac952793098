import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaceWithTotals } from '../../api/social';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';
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
    <View style={styles.pair}>
      <ActionTile {...likeAction} tone={isLiked ? 'error' : 'primary'} />
      <ActionTile {...commentsAction} onPress={() => setAreCommentsOpen(true)} />
      <CommentsSheet
        place={place}
        visible={areCommentsOpen}
        onClose={() => setAreCommentsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the two tiles wrap together.
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
