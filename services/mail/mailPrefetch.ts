import { ApiError, type MessageHeader } from '@letterdone/core';
import { getRowUnreadIds } from '../../utils/messageFilter';
import type { Backend } from '../api/backend';
import { createBodyQuery } from './messageBodies';
import { queryClient } from '../api/queryClient';
import { createThreadQuery } from './messageHeaders';

const PREFETCHED_ROW_COUNT = 25;
const MAX_UNREAD_BODY_COUNT_PER_ROW = 3;

/**
 * Stores what opening each of the newest `rows` would show, without marking anything read.
 * It makes one request at a time, so that a message that the user opens waits for at most one.
 */
export async function prefetchRows(
  backend: Backend,
  rows: MessageHeader[],
  signal: AbortSignal,
): Promise<void> {
  for (const row of rows.slice(0, PREFETCHED_ROW_COUNT)) {
    for (const messageId of [
      row.id,
      ...getRowUnreadIds(row).slice(-MAX_UNREAD_BODY_COUNT_PER_ROW),
    ]) {
      if (signal.aborted) return;
      await prefetchBody(backend, messageId);
    }
    if (!signal.aborted && row.thread && row.thread.messageCount > 1)
      await prefetchThread(backend, row);
  }
}

async function prefetchBody(backend: Backend, messageId: string): Promise<void> {
  const query = createBodyQuery(backend, messageId);
  const { error } = queryClient.getQueryState(query.queryKey) ?? {};
  // A body that the server refused is requested again only after its query is garbage-collected.
  if (!(error instanceof ApiError)) await queryClient.prefetchQuery(query);
}

async function prefetchThread(backend: Backend, row: MessageHeader): Promise<void> {
  const query = createThreadQuery(backend, row.threadId);
  const isCached = queryClient.getQueryData(query.queryKey)?.some(({ id }) => id === row.id);
  if (!isCached) await queryClient.prefetchQuery(query);
}
