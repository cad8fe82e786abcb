import type { FetchMessageObject, FetchQueryObject, ImapFlow, ImapFlowError } from 'imapflow';
import { ProviderError } from '../provider-error';
import { isFolderSelected, selectKnownFolder } from './folders';
import { toProviderError } from './imap-errors';
import { toSequenceSets, type MessageLocation } from './message-ids';

/** More refusals than this mean that the server is failing, not that messages are damaged. */
const MAX_UNREADABLE_MESSAGE_COUNT = 20;

async function fetchMergedRows(client: ImapFlow, uids: number[], query: FetchQueryObject) {
  const requestedUids = new Set(uids);
  const rowsByUid = new Map<number, FetchMessageObject>();
  for (const sequenceSet of toSequenceSets(uids)) {
    // A server can split a message over several rows, and add rows for other messages.
    for await (const row of client.fetch(sequenceSet, query, { uid: true })) {
      if (!requestedUids.has(row.uid)) continue;
      const earlierRow = rowsByUid.get(row.uid);
      rowsByUid.set(row.uid, earlierRow ? { ...earlierRow, ...row } : row);
    }
  }
  return [...rowsByUid.values()];
}

/** Servers report a damaged message with a bare NO, or with NO [SERVERBUG]. */
function isRefusal(error: unknown): boolean {
  const { responseStatus, serverResponseCode } = error as ImapFlowError;
  if (responseStatus !== 'NO') return false;
  return serverResponseCode === 'SERVERBUG' || toProviderError(error).kind === 'refused';
}

/** Requests less and less of a damaged message, so that it still gets a row. */
async function fetchDamagedRows(client: ImapFlow, uids: number[], { headers }: FetchQueryObject) {
  const metadataQuery = { flags: true, internalDate: true };
  for (const query of [{ ...metadataQuery, headers }, metadataQuery]) {
    try {
      return await fetchMergedRows(client, uids, query);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
  throw new ProviderError('unavailable', 'FETCH was refused even for FLAGS and INTERNALDATE');
}

/**
 * One row for each of `uids` in the selected folder, highest UID first. The row of a damaged
 * message can lack everything but its flags and date.
 */
export async function fetchRows(
  client: ImapFlow,
  uids: number[],
  query: FetchQueryObject,
): Promise<FetchMessageObject[]> {
  let unreadableCount = 0;

  // A server refuses a whole FETCH over one damaged message. Bisection finds that one.
  async function fetchReadableRows(batch: number[]): Promise<FetchMessageObject[]> {
    try {
      return await fetchMergedRows(client, batch, query);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    if (batch.length > 1) {
      const middleIndex = Math.floor(batch.length / 2);
      const firstRows = await fetchReadableRows(batch.slice(0, middleIndex));
      return firstRows.concat(await fetchReadableRows(batch.slice(middleIndex)));
    }
    unreadableCount += 1;
    if (unreadableCount <= MAX_UNREADABLE_MESSAGE_COUNT)
      return fetchDamagedRows(client, batch, query);
    throw new ProviderError('unavailable', `FETCH was refused for ${unreadableCount} messages`);
  }

  const rows = await fetchReadableRows(uids);
  return rows.sort((first, second) => second.uid - first.uid);
}

/** Those of `uids` that the selected folder holds and that are not flagged \Deleted. */
export async function filterExistingUids(client: ImapFlow, uids: number[]): Promise<number[]> {
  const rows = await fetchMergedRows(client, uids, { flags: true });
  return rows.filter((row) => !row.flags?.has('\\Deleted')).map((row) => row.uid);
}

/** Dovecot answers with empty sections for a message that another session has expunged. */
function hasEmptySection({ source, bodyParts }: FetchMessageObject): boolean {
  const sections = [source, ...(bodyParts?.values() ?? [])];
  return sections.some((section) => section !== undefined && !section.length);
}

/** Takes one round trip where the message's folder is selected. Null where the message is gone. */
export async function fetchRow(
  client: ImapFlow,
  location: MessageLocation,
  query: FetchQueryObject,
): Promise<FetchMessageObject | null> {
  const fetchFromSelectedFolder = () => client.fetchOne(location.uid, query, { uid: true });
  if (isFolderSelected(client, location)) {
    // An old selection can be stale, so only the attempt after a new SELECT may fail.
    const row = await fetchFromSelectedFolder().catch(() => null);
    if (row && !hasEmptySection(row)) return row;
  }
  if (!(await selectKnownFolder(client, location))) return null;
  return (await fetchFromSelectedFolder()) || null;
}
