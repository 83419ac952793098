import type { Activity, PlaceComment, PlaceDetail } from '../src/api/social';
import { buildMedia, buildPlace, buildUserSummary } from './builders';

const CREATED_AT = '2026-05-01T09:00:00Z';
const sam = buildUserSummary({ id: 'user-2', displayName: 'Sam Walker' });

export function buildPlaceDetail(overrides: Partial<PlaceDetail> = {}): PlaceDetail {
  return {
    ...buildPlace({ media: [buildMedia()] }),
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isCreatorFollowed: false,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<PlaceComment> = {}): PlaceComment {
  return {
    id: 'comment-1',
    placeId: 'place-1',
    parentId: null,
    author: sam,
    text: 'Is it open on Sundays?',
    createdAt: CREATED_AT,
    canDelete: false,
    ...overrides,
  };
}

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: 1,
    kind: 'like',
    actor: sam,
    mapId: null,
    placeId: 'place-1',
    targetName: 'Café da Praça',
    commentText: null,
    isRead: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
