import type { MessagePage } from '@letterdone/core';

/** Older mail is not announced, which also bounds `seenTimes`. */
const MAX_ALERT_AGE_MS = 24 * 60 * 60_000;

/** What one account's checks have covered. Times are epoch milliseconds. */
export interface AlertCursor {
  /** Mail that arrived at or before this time is never announced. */
  startTime: number;
  /** The arrival times of later mail that a check has seen, by message id. */
  seenTimes: Record<string, number>;
}

/** Compares the first page of an inbox with `cursor`. Ids are used because mail can be indexed out of order. */
export function findNewMail(cursor: AlertCursor, page: MessagePage, now: number) {
  const minTime = Math.max(cursor.startTime, now - MAX_ALERT_AGE_MS);
  const unseenMessages = page.messages.filter(
    ({ id, receivedAt }) => Date.parse(receivedAt) > minTime && !(id in cursor.seenTimes),
  );

  // Mail beyond the page would otherwise count as new once the rows above it are archived.
  const lastRow = page.nextCursor ? page.messages.at(-1) : undefined;
  const startTime = Math.max(minTime, lastRow ? Math.min(Date.parse(lastRow.sortedAt), now) : 0);
  const seenEntries = [
    ...Object.entries(cursor.seenTimes),
    ...unseenMessages.map(({ id, receivedAt }) => [id, Date.parse(receivedAt)] as const),
  ];
  const nextCursor: AlertCursor = {
    startTime,
    seenTimes: Object.fromEntries(seenEntries.filter(([, time]) => time > startTime)),
  };
  return { newMessages: unseenMessages.filter(({ unread }) => unread), nextCursor };
}
