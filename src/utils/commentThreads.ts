import type { PlaceComment } from '../api/social';

export type CommentChange =
  | { kind: 'post'; comment: PlaceComment; repliedCommentId?: string }
  | { kind: 'delete'; comment: PlaceComment };

export interface ListedComment extends PlaceComment {
  /** True until the server has stored it. */
  isPending?: boolean;
}

function isInThread(comment: PlaceComment, threadId: string): boolean {
  return comment.id === threadId || comment.parentId === threadId;
}

function applyChange(comments: ListedComment[], { kind, comment }: CommentChange): ListedComment[] {
  if (kind === 'delete') return comments.filter((listed) => !isInThread(listed, comment.id));
  if (comments.some(({ id }) => id === comment.id)) return comments;
  const { parentId } = comment;
  const index = parentId ? comments.findLastIndex((listed) => isInThread(listed, parentId)) + 1 : 0;
  return [...comments.slice(0, index), { ...comment, isPending: true }, ...comments.slice(index)];
}

/** Keeps the server's order: the newest thread first, each followed by its replies, oldest first. */
export function applyCommentChanges(
  comments: PlaceComment[],
  changes: CommentChange[],
): ListedComment[] {
  return changes.reduce(applyChange, comments);
}
