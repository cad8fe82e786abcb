import type { ImapFlow } from 'imapflow';
import type { ChangePage, ProviderChange } from '../mail-provider';
import { formatChangeCursor, parseChangeCursor, unpackState, type ChangeCursor } from './cursors';
import {
  fetchFolderStateSince,
  getListedUids,
  isListed,
  searchFolderState,
  type FolderState,
} from './folder-state';
import { selectFolder, type SelectedFolder } from './folders';
import { formatProviderId } from './message-ids';
import { fetchSummaries } from './message-summaries';

const MAX_ADDITIONS_PER_PAGE = 250;
/** A wider gap comes from a server that does not assign UIDs consecutively. */
const MAX_UID_GAP = 10_000;

/** Without QRESYNC an expunge need not raise HIGHESTMODSEQ, so the count is compared too. */
function isUnchanged(folder: SelectedFolder, cursor: ChangeCursor): boolean {
  return (
    folder.highestModseq !== null &&
    folder.highestModseq === cursor.highestModseq &&
    folder.uidNext === cursor.uidNext &&
    folder.messageCount === cursor.messageCount
  );
}

async function readState(
  client: ImapFlow,
  folder: SelectedFolder,
  previous: FolderState,
  previousModseq: string | null,
) {
  // A server that rebuilds its index can start the mod-sequences again.
  const canUseModseq =
    previousModseq &&
    folder.highestModseq &&
    BigInt(previousModseq) <= BigInt(folder.highestModseq);
  if (canUseModseq) return fetchFolderStateSince(client, folder, previous, previousModseq);

  const state = await searchFolderState(client, folder, previous);
  const modifiedUids = [...previous.uids].filter(
    (uid) => previous.unreadUids.has(uid) !== state.unreadUids.has(uid),
  );
  return { state, modifiedUids: new Set(modifiedUids) };
}

/** The UIDs assigned since `cursor`. The caller can know them from `moveMessages`. */
function listAssignedUids(folder: SelectedFolder, { uidNext: firstUid }: ChangeCursor): number[] {
  if (firstUid === null || folder.uidNext === null) return [];
  const length = Math.min(folder.uidNext - firstUid, MAX_UID_GAP);
  return Array.from({ length }, (_, index) => firstUid + index);
}

async function fetchAdditions(client: ImapFlow, folder: SelectedFolder, addedUids: number[]) {
  const uids = addedUids.slice(0, MAX_ADDITIONS_PER_PAGE);
  const messages = await fetchSummaries(client, { ...folder, uids }, { withSnippets: true });
  const fetchedIds = new Set(messages.map((message) => message.providerId));
  return {
    messages,
    unreportedUids: addedUids.filter((uid) => !fetchedIds.has(formatProviderId(folder, uid))),
    hasMore: addedUids.length > uids.length && messages.length > 0,
  };
}

export async function listChanges(
  client: ImapFlow,
  path: string,
  cursorText: string,
): Promise<ChangePage> {
  const cursor = parseChangeCursor(cursorText);
  const folder = await selectFolder(client, path);
  if (folder.uidValidity !== cursor.uidValidity) return { status: 'cursorExpired' };
  if (isUnchanged(folder, cursor)) {
    return { status: 'ok', changes: [], cursor: cursorText, hasMore: false };
  }

  const previous = unpackState(cursor);
  const { state, modifiedUids } = await readState(client, folder, previous, cursor.highestModseq);
  const changes: ProviderChange[] = [];
  const newUids = listAssignedUids(folder, cursor).filter((uid) => !isListed(previous, uid));
  for (const uid of [...getListedUids(previous), ...newUids]) {
    if (!isListed(state, uid)) {
      changes.push({ type: 'removed', providerId: formatProviderId(folder, uid) });
    } else if (modifiedUids.has(uid) && isListed(previous, uid)) {
      const unread = state.unreadUids.has(uid);
      changes.push({ type: 'updated', providerId: formatProviderId(folder, uid), unread });
    }
  }

  const addedUids = getListedUids(state).filter((uid) => !isListed(previous, uid));
  const { messages, unreportedUids, hasMore } = await fetchAdditions(client, folder, addedUids);
  for (const message of messages.toReversed()) changes.push({ type: 'added', message });

  // The next call searches the folder, and finds the messages that its cursor lacks.
  for (const uid of unreportedUids) state.uids.delete(uid);
  const position = unreportedUids.length === 0 ? folder : { ...cursor, highestModseq: null };
  return { status: 'ok', changes, cursor: formatChangeCursor(position, state), hasMore };
}
