import AsyncStorage from '@react-native-async-storage/async-storage';

import { Mutex } from './mutex';

const STORAGE_KEY = 'forwards.v1.pending';

/** With texts of up to 5,000 characters, this keeps the stored value under 500 KB. */
export const MAX_PENDING_FORWARD_COUNT = 20;

/** A forwarded link that the server has not accepted yet. */
export interface PendingForward {
  id: string;
  /** The link, or the whole share text. */
  text: string;
  caption?: string;
  createdAt: string;
  /** Null for a guest's link, which goes to whoever signs in next. */
  accountId: string | null;
  /** Why the server refused the link. It is then sent again only when the user asks. */
  refusal?: { code: string; status: number | null };
}

const mutex = new Mutex();

/** Applies `update` to the stored list and returns the result. A failed read changes nothing. */
export function updatePendingForwards(
  update: (forwards: PendingForward[]) => PendingForward[],
): Promise<PendingForward[]> {
  return mutex.runExclusive(async () => {
    const json = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]';
    const forwards = update(JSON.parse(json) as PendingForward[]);
    const nextJson = JSON.stringify(forwards);
    if (nextJson !== json) await AsyncStorage.setItem(STORAGE_KEY, nextJson);
    return forwards;
  });
}
