import type { ImapFlow, SearchObject } from 'imapflow';
import type { SelectedFolder } from './folders';
import { runCheckedCommand } from './imap-errors';

/** Which messages a folder holds, and the flags that the index depends on. */
export interface FolderState {
  uids: Set<number>;
  unreadUids: Set<number>;
  /** Flagged \Deleted, or in Gmail's All Mail without being archived. */
  hiddenUids: Set<number>;
}

const GMAIL_UNARCHIVED_QUERY: SearchObject = {
  or: [{ deleted: true }, { gmraw: 'in:inbox' }, { gmraw: 'in:sent' }, { gmraw: 'in:drafts' }],
};

export function createEmptyState(): FolderState {
  return { uids: new Set(), unreadUids: new Set(), hiddenUids: new Set() };
}

export function isListed(state: FolderState, uid: number): boolean {
  return state.uids.has(uid) && !state.hiddenUids.has(uid);
}

/** Highest UID first. */
export function getListedUids(state: FolderState): number[] {
  const uids = [...state.uids].filter((uid) => isListed(state, uid));
  return uids.sort((first, second) => second - first);
}

export function getListedCriteria(folder: SelectedFolder): SearchObject {
  return folder.isGmailArchive ? { not: GMAIL_UNARCHIVED_QUERY } : { deleted: false };
}

export function searchUids(client: ImapFlow, query: SearchObject): Promise<number[]> {
  return runCheckedCommand(client, () => client.search(query, { uid: true }));
}

/** `strict` rejects an incomplete answer, which would look like deleted mail. */
function searchAllUids(client: ImapFlow): Promise<number[]> {
  return runCheckedCommand(client, () => client.search({ all: true }, { uid: true, strict: true }));
}

/** `candidateUids` are the known and the new UIDs. Only after an expunge is their count wrong. */
async function confirmUids(client: ImapFlow, folder: SelectedFolder, candidateUids: number[]) {
  const uids = new Set(candidateUids);
  return uids.size === folder.messageCount ? uids : new Set(await searchAllUids(client));
}

async function searchNewUids(client: ImapFlow, knownUids: Set<number>): Promise<number[]> {
  if (knownUids.size === 0) return [];
  const highestUid = [...knownUids].reduce((highest, uid) => Math.max(highest, uid));
  // "n:*" matches the last message even where its UID is below n.
  const uids = await searchUids(client, { uid: `${highestUid + 1}:*` });
  return uids.filter((uid) => uid > highestUid);
}

/** Reads the state with SEARCH, whose answers hold only numbers. It needs no extension. */
export async function searchFolderState(
  client: ImapFlow,
  folder: SelectedFolder,
  previous: FolderState,
): Promise<FolderState> {
  if (folder.messageCount === 0) return createEmptyState();
  const newUids = await searchNewUids(client, previous.uids);
  const hiddenQuery = folder.isGmailArchive ? GMAIL_UNARCHIVED_QUERY : { deleted: true };
  return {
    uids: await confirmUids(client, folder, [...previous.uids, ...newUids]),
    unreadUids: new Set(await searchUids(client, { seen: false })),
    hiddenUids: new Set(await searchUids(client, hiddenQuery)),
  };
}

function setMembership(uids: Set<number>, uid: number, isMember: boolean): void {
  if (isMember) uids.add(uid);
  else uids.delete(uid);
}

/** Applies the flags that changed after `modseq` (CONDSTORE, RFC 7162) to a copy of `previous`. */
export async function fetchFolderStateSince(
  client: ImapFlow,
  folder: SelectedFolder,
  previous: FolderState,
  modseq: string,
): Promise<{ state: FolderState; modifiedUids: Set<number> }> {
  const modifiedUids = new Set<number>();
  if (folder.messageCount === 0) return { state: createEmptyState(), modifiedUids };

  const unreadUids = new Set(previous.unreadUids);
  const hiddenUids = new Set(previous.hiddenUids);
  const options = { uid: true, changedSince: BigInt(modseq) };
  for await (const { uid, flags } of client.fetch('1:*', { flags: true }, options)) {
    if (!uid || !flags) continue;
    modifiedUids.add(uid);
    setMembership(unreadUids, uid, !flags.has('\\Seen'));
    setMembership(hiddenUids, uid, flags.has('\\Deleted'));
  }
  const uids = await confirmUids(client, folder, [...previous.uids, ...modifiedUids]);
  return { state: { uids, unreadUids, hiddenUids }, modifiedUids };
}
