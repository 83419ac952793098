import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestApi, type Account } from '../../api';
import type { PlaceComment } from '../../api/social';
import { textLimits } from '../../constants/limits';
import { useSession } from '../../contexts/SessionContext';
import { useChangeComments } from '../../hooks/useComments';
import { getErrorMessage } from '../../i18n';
import { createTextSchema } from '../../utils/validation';
import { useConfirm, useSnackbar } from '../feedback';

interface Draft {
  text: string;
  repliedComment?: PlaceComment;
  /** The id of a failed post. Sending it again cannot create a second comment. */
  failedId?: string;
  failureMessage?: string;
}

const EMPTY_DRAFT: Draft = { text: '' };
const textSchema = createTextSchema(textLimits.comment);

export type CommentDraft = ReturnType<typeof useCommentDraft>;

/** The comment being written. The query cache holds a copy, so closing the sheet does not lose it. */
export function useCommentDraft(placeId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { user, updateAccount } = useSession();
  const changeComments = useChangeComments(placeId);
  const queryKey = ['commentDraft', placeId];
  const readDraft = () => queryClient.getQueryData<Draft>(queryKey) ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState(readDraft);
  const isMountedRef = useRef(false);
  const { data: trimmedText, error: validationError } = textSchema.safeParse(draft.text);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  function saveDraft(nextDraft: Draft) {
    queryClient.setQueryData(queryKey, nextDraft);
    setDraft(nextDraft);
  }

  /** Resolves to false when the user declines. */
  async function acceptTerms(author: Account): Promise<boolean> {
    const isAccepted = await confirm({
      title: t('social.terms.title'),
      message: t('social.terms.message'),
      confirmLabel: t('social.terms.accept'),
    });
    if (isAccepted) {
      await requestApi('put', '/me/terms');
      updateAccount({ ...author, termsAcceptedAt: new Date().toISOString() });
    }
    return isAccepted;
  }

  function restoreDraft(id: string, error: unknown) {
    const failureMessage = t('social.comments.sendFailed', { reason: getErrorMessage(error) });
    const { text } = readDraft();
    const hasNewerText = text !== '' && text !== draft.text;
    saveDraft(
      hasNewerText
        ? { ...draft, text: `${draft.text}\n${text}`, failedId: undefined, failureMessage }
        : { ...draft, failedId: id, failureMessage },
    );
    if (!isMountedRef.current) showSnackbar({ message: failureMessage });
  }

  async function postComment() {
    if (!user || !trimmedText) return;
    const { repliedComment, failedId: id = randomUUID() } = draft;
    const comment: PlaceComment = {
      id,
      placeId,
      parentId: repliedComment ? (repliedComment.parentId ?? repliedComment.id) : null,
      author: user,
      text: trimmedText,
      createdAt: new Date().toISOString(),
      canDelete: true,
    };
    try {
      if (user.termsAcceptedAt === null && !(await acceptTerms(user))) return;
      saveDraft(EMPTY_DRAFT);
      await changeComments({ kind: 'post', comment, repliedCommentId: repliedComment?.id });
    } catch (error) {
      restoreDraft(id, error);
    }
  }

  return {
    text: draft.text,
    repliedComment: draft.repliedComment,
    errorMessage: validationError?.issues[0]?.message ?? draft.failureMessage,
    canSubmit: Boolean(trimmedText),
    setText: (text: string) => saveDraft({ text, repliedComment: draft.repliedComment }),
    setRepliedComment: (repliedComment?: PlaceComment) =>
      saveDraft({ text: draft.text, repliedComment }),
    submit: postComment,
  };
}
