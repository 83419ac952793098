import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { Place } from '../../api';
import type { PlaceComment } from '../../api/social';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { useChangeComments, useComments } from '../../hooks/useComments';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../styles';
import type { ListedComment } from '../../utils/commentThreads';
import {
  loadNextPage,
  PageFooter,
  QueryState,
  StateView,
  useConfirm,
  useSnackbar,
} from '../feedback';
import { CompactText, Sheet } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PeopleSkeleton } from './PeopleSkeleton';
import { useCommentDraft } from './useCommentDraft';

interface CommentsSheetProps {
  place: Place;
  visible: boolean;
  onClose(): void;
}

export function CommentsSheet({ place, ...sheetProps }: CommentsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} layout="list" title={t('social.comments.title')}>
      <CommentsPanel place={place} />
    </Sheet>
  );
}

function CommentsPanel({ place }: { place: Place }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const requireAccount = useRequireAccount();
  const { query, comments } = useComments(place.id);
  const changeComments = useChangeComments(place.id);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const inputRef = useRef<TextInput>(null);
  const draft = useCommentDraft(place.id);

  function startReply(comment: PlaceComment) {
    requireAccount(() => {
      draft.setRepliedComment(comment);
      inputRef.current?.focus();
    });
  }

  async function confirmDeletion(comment: PlaceComment) {
    const isConfirmed = await confirm({
      title: t('social.comments.deleteTitle'),
      message: comment.parentId === null ? t('social.comments.deleteMessage') : undefined,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    changeComments({ kind: 'delete', comment }).catch((error: unknown) =>
      showSnackbar({
        message: t('social.comments.deleteFailed', { reason: getErrorMessage(error) }),
      }),
    );
  }

  function submitDraft() {
    if (!draft.repliedComment) listRef.current?.scrollToOffset({ offset: 0 });
    void draft.submit();
  }

  return (
    <>
      <View style={styles.list}>
        {comments.length > 0 ? (
          <BottomSheetFlatList<ListedComment>
            ref={listRef}
            data={comments}
            keyExtractor={({ id }: ListedComment) => id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.listContent}
            onEndReached={() => loadNextPage(query)}
            ListFooterComponent={<PageFooter query={query} />}
            renderItem={({ item }: { item: ListedComment }) => (
              <CommentRow
                comment={item}
                isByCreator={item.author.id === place.creator.id}
                onReply={() => startReply(item)}
                onDelete={() => confirmDeletion(item)}
              />
            )}
          />
        ) : (
          <QueryState query={query} skeleton={<PeopleSkeleton />}>
            {() => (
              <StateView
                icon="chatbubbles-outline"
                title={t('social.comments.emptyTitle')}
                message={t('social.comments.emptyMessage')}
              />
            )}
          </QueryState>
        )}
      </View>
      <CompactText>
        <CommentComposer draft={draft} inputRef={inputRef} onSubmit={submitDraft} />
      </CompactText>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingBottom: spacing.md },
});
