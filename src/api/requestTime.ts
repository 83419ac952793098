export interface RequestTime {
  /** When the phone requested the record, in Unix milliseconds. Absent on a record from elsewhere. */
  requestedAt?: number;
}

/** Marks the reply to `request`, which must have just been sent, with the current time. */
export async function addRequestTime<Reply extends object>(
  request: Promise<Reply>,
): Promise<Reply & RequestTime> {
  const requestedAt = Date.now();
  return { ...(await request), requestedAt };
}

/** The same for each item of a list. */
export async function addItemRequestTimes<Item extends object>(
  request: Promise<{ items: Item[]; nextCursor?: string | null }>,
): Promise<{ items: (Item & RequestTime)[]; nextCursor?: string | null }> {
  const { items, nextCursor, requestedAt } = await addRequestTime(request);
  return { items: items.map((item) => ({ ...item, requestedAt })), nextCursor };
}
