import type { FetchMessageObject, ImapFlow } from 'imapflow';
import { parseHeaders } from '../../mime/headers';
import { fetchRows } from './fetch-rows';
import { searchUids } from './folder-state';
import { selectFolder } from './folders';
import { formatProviderId } from './message-ids';

/** Allows for mail that reached the target folder after the copies. */
const EXTRA_COMPARED_MESSAGE_COUNT = 20;

/** Equal for a message and its copy. Null where the header cannot tell messages apart. */
function getCopyKey({ headers, size, internalDate }: FetchMessageObject): string | null {
  if (!headers || parseHeaders(headers).internetMessageId === null) return null;
  return JSON.stringify([size, internalDate, headers.toString('latin1')]);
}

/**
 * Without MOVE, a connection that ends after COPY leaves a message in both folders. Returns the
 * provider ids of such copies by source UID. The source must be selected; the target is afterwards.
 */
export async function findExistingCopies(
  client: ImapFlow,
  sourceUids: number[],
  targetPath: string,
): Promise<Map<number, string>> {
  const query = { headers: true, size: true, internalDate: true };
  const sourceRows = await fetchRows(client, sourceUids, query);
  const target = await selectFolder(client, targetPath);
  const targetUids = await searchUids(client, { deleted: false });
  const newestUids = targetUids.slice(-(sourceUids.length + EXTRA_COMPARED_MESSAGE_COUNT));
  const targetRows = await fetchRows(client, newestUids, query);
  const targetUidsByKey = new Map(targetRows.map((row) => [getCopyKey(row), row.uid]));

  const copyIdsByUid = new Map<number, string>();
  for (const row of sourceRows) {
    const key = getCopyKey(row);
    const targetUid = targetUidsByKey.get(key);
    if (key === null || targetUid === undefined) continue;
    copyIdsByUid.set(row.uid, formatProviderId(target, targetUid));
    targetUidsByKey.delete(key);
  }
  return copyIdsByUid;
}
