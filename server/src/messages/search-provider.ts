import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { MessageRow } from '../db/tables/mail-index';
import { HEADER_BATCH_SIZE } from '../sync/check-scope';
import { runIndexRequest } from '../sync/index-requests';
import { findUnknownProviderIds } from '../sync/store/message-states';
import { toAnyOf } from '../sync/store/sql-values';
import { IS_SEARCHABLE, type SearchRequest } from './search-index';

/** Leaves time to answer within the app's 15 s. */
const SEARCH_TIMEOUT_MS = 9000;

type SearchContext = Pick<ServerContext, 'db' | 'accountProviders' | 'logger'>;

export interface ProviderHits {
  accountId: string;
  rows: MessageRow[];
  outcome: 'complete' | 'truncated' | 'failed';
}

/** A hit that is new, was moved, or is older than the backfill is indexed first. */
async function loadHitRows(
  db: Database,
  accountId: string,
  providerIds: string[],
  signal: AbortSignal,
) {
  const unknownIds = await findUnknownProviderIds(db, accountId, providerIds);
  while (unknownIds.length > 0) {
    await runIndexRequest(db, accountId, {
      type: 'messages',
      providerIds: unknownIds.splice(0, HEADER_BATCH_SIZE),
    });
    signal.throwIfAborted();
  }
  return db
    .selectFrom('messages')
    .selectAll()
    .select(IS_SEARCHABLE.as('is_searchable'))
    .where('account_id', '=', accountId)
    .where('provider_id', '=', toAnyOf(providerIds))
    .orderBy('received_at', 'desc')
    .execute();
}

function isPastPosition(row: MessageRow, { position }: SearchRequest): boolean {
  if (!position) return true;
  const differenceMs = row.received_at.getTime() - position.sortedAt.getTime();
  return differenceMs < 0 || (differenceMs === 0 && row.id < position.messageId);
}

/** Includes the cursor's own instant, which the previous page may have ended in the middle of. */
function getUpperBound({ query, position }: SearchRequest): Date | undefined {
  if (!position) return query.before;
  return new Date(Math.min(position.sortedAt.getTime() + 1, query.before?.getTime() ?? Infinity));
}

/** Reads the provider's pages until it has `rowCount` rows past the cursor, or all of them. */
async function collectHits(
  { db, accountProviders }: SearchContext,
  accountId: string,
  request: SearchRequest,
  signal: AbortSignal,
): Promise<ProviderHits> {
  const hits: ProviderHits = { accountId, rows: [], outcome: 'complete' };
  let before = getUpperBound(request);
  while (hits.rows.length < request.rowCount) {
    const query = { ...request.query, before };
    const page = await accountProviders.withProvider(accountId, (provider) =>
      provider.search(query, request.rowCount),
    );
    signal.throwIfAborted();
    const rows = await loadHitRows(db, accountId, page.providerIds, signal);
    // Providers can only require an attachment, and not exclude one.
    const matches = rows.filter((row) => query.hasAttachment !== false || !row.has_attachments);
    hits.rows.push(...matches.filter((row) => row.is_searchable && isPastPosition(row, request)));
    if (page.truncated || rows.length < new Set(page.providerIds).size) hits.outcome = 'truncated';
    if (!page.hasMore) break;

    const oldestHitAt = rows.at(-1)?.received_at;
    if (!oldestHitAt || (before && oldestHitAt >= before)) return { ...hits, outcome: 'truncated' };
    before = oldestHitAt;
  }
  return hits;
}

/** Never rejects, and never takes longer than SEARCH_TIMEOUT_MS. */
export async function searchProvider(
  context: SearchContext,
  accountId: string,
  request: SearchRequest,
): Promise<ProviderHits> {
  const failure: ProviderHits = { accountId, rows: [], outcome: 'failed' };
  const controller = new AbortController();
  const { signal } = controller;
  try {
    return await Promise.race([
      collectHits(context, accountId, request, signal),
      sleep(SEARCH_TIMEOUT_MS, failure, { signal }),
    ]);
  } catch (error) {
    context.logger.warn({ err: error, accountId }, 'provider search failed');
    return failure;
  } finally {
    controller.abort();
  }
}
