import { ApiError } from '@letterdone/core';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../db/database';
import type { IndexRequest, ListFilter } from '../db/tables/mail-index';
import { queueIndexRequest, runIndexRequest } from '../sync/index-requests';
import { findHorizons, type Horizon } from '../sync/store/horizons';
import type { HeaderRow } from './message-headers';

interface PageSource {
  /** The folders whose horizons apply. */
  folderIds: string[];
  filter: ListFilter;
  limit: number;
  isFirstPage: boolean;
  /** Up to `limit` + 1 rows of the index. */
  loadRows: () => Promise<HeaderRow[]>;
}

/** Whether a page that goes down to `row`, or ends before having one, crosses `horizon`. */
function isPassed(horizon: Horizon, row: HeaderRow | undefined): boolean {
  return !row || row.sorted_at < horizon.horizonAt;
}

/**
 * Cuts a page off where a lazily indexed account may have mail that the index lacks, and has that
 * mail indexed for the next page. Only a page that would be empty waits for the provider.
 */
export async function loadPageWithinHorizons(
  db: Database,
  source: PageSource,
): Promise<{ rows: HeaderRow[]; hasMore: boolean }> {
  const { folderIds, filter, limit, isFirstPage, loadRows } = source;
  const createRequest = ({ folderId, horizonAt }: Horizon): IndexRequest => ({
    type: 'olderMail',
    folderId,
    filter,
    horizonMs: horizonAt.getTime(),
  });
  let awaitedHorizon: Horizon | undefined;

  for (;;) {
    // Read before the rows, which then include everything that the horizons promise.
    const horizons = await findHorizons(db, folderIds, filter);
    const indexedRows = await loadRows();
    const rows = indexedRows
      .slice(0, limit)
      .filter((row) => !horizons.some((horizon) => isPassed(horizon, row)));

    const passedHorizons = horizons.filter((horizon) => isPassed(horizon, indexedRows[limit - 1]));
    const [newestHorizon] = passedHorizons;
    if (!newestHorizon) return { rows, hasMore: indexedRows.length > limit || horizons.length > 0 };
    if (rows.length > 0) {
      for (const horizon of passedHorizons)
        await queueIndexRequest(db, horizon.accountId, createRequest(horizon));
      return { rows, hasMore: true };
    }

    const { accountId } = newestHorizon;
    const isStuck = isDeepStrictEqual(newestHorizon, awaitedHorizon);
    const state = isStuck
      ? 'failed'
      : await runIndexRequest(db, accountId, createRequest(newestHorizon));
    awaitedHorizon = newestHorizon;
    if (state === 'completed') continue;

    // A gap in one account is better than no mail. Further down, a slow account is worth a retry.
    if (indexedRows.length === 0 || (state === 'pending' && !isFirstPage)) {
      throw new ApiError(
        'provider_unavailable',
        `Older mail of account ${accountId} is out of reach`,
      );
    }
    const otherFolderIds = folderIds.filter((folderId) => folderId !== newestHorizon.folderId);
    return loadPageWithinHorizons(db, { ...source, folderIds: otherFolderIds });
  }
}
