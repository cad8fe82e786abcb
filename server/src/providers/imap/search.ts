import type { ImapFlow, SearchObject } from 'imapflow';
import { randomUUID } from 'node:crypto';
import {
  createSearchPage,
  splitSearchWords,
  type ProviderSearchPage,
  type ProviderSearchQuery,
  type SearchHit,
} from '../search-query';
import { hasAttachments } from '../parts/body-structure';
import { ProviderError } from '../provider-error';
import { fetchRows } from './fetch-rows';
import { getListedCriteria, searchUids } from './folder-state';
import { isFolderSelected, listFolders, selectFolder, selectKnownFolder } from './folders';
import type { ImapConnection } from './imap-connection';
import { formatProviderId, groupByFolder, toSequenceSets, type MessageGroup } from './message-ids';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Nobody waits for the result by then, so no further folder is searched. */
const SEARCH_TIMEOUT_MS = 15_000;
const MIN_DATE_BATCH_SIZE = 250;
const ATTACHMENT_SCAN_BATCH_SIZE = 250;
const MAX_ATTACHMENT_SCAN_COUNT = 5000;

/** SINCE and BEFORE compare days in the server's time zone, so these bounds are wider. */
export function toDateCriteria({ after, before }: { after?: Date; before?: Date }): SearchObject {
  const now = Date.now();
  return {
    ...(after && after.getTime() > DAY_MS && { since: new Date(after.getTime() - DAY_MS) }),
    ...(before && before.getTime() < now && { before: new Date(before.getTime() + 2 * DAY_MS) }),
  };
}

function toTextCriteria({ text, from = '' }: ProviderSearchQuery): SearchObject[] {
  return [
    ...splitSearchWords(from).map((word) => ({ from: word })),
    ...splitSearchWords(text).map((word) => ({
      or: [{ subject: word }, { from: word }, { to: word }, { cc: word }, { body: word }],
    })),
  ];
}

/** imapflow takes each search key once, so every word narrows the result in its own SEARCH. */
async function searchAll(client: ImapFlow, base: SearchObject, textCriteria: SearchObject[]) {
  const [firstCriteria, ...otherCriteria] = textCriteria;
  let uids = await searchUids(client, { ...base, ...firstCriteria });
  for (const criteria of otherCriteria) {
    const matches: number[][] = [];
    for (const uid of toSequenceSets(uids))
      matches.push(await searchUids(client, { ...criteria, uid }));
    uids = matches.flat();
  }
  return uids;
}

/** QQ Mail answers any text search with every message. */
async function ignoresText(client: ImapFlow, uid: number): Promise<boolean> {
  return (await searchUids(client, { uid, subject: randomUUID() })).length > 0;
}

function sortNewestFirst(hits: SearchHit[]): SearchHit[] {
  return hits.toSorted((first, second) => second.receivedAtMs - first.receivedAtMs);
}

async function fetchHits(
  client: ImapFlow,
  group: MessageGroup,
  query: ProviderSearchQuery,
): Promise<SearchHit[]> {
  const afterMs = query.after?.getTime() ?? -Infinity;
  const beforeMs = query.before?.getTime() ?? Infinity;
  const rows = await fetchRows(client, group.uids, { internalDate: true });
  return rows
    .map(({ uid, internalDate }) => ({
      providerId: formatProviderId(group, uid),
      receivedAtMs: internalDate instanceof Date ? internalDate.getTime() : 0,
    }))
    .filter(({ receivedAtMs }) => receivedAtMs >= afterMs && receivedAtMs < beforeMs);
}

/**
 * At least the group's newest `minHitCount` hits. High UIDs are usually the newest, but not after
 * a move or an import, so a SEARCH finds the lower UIDs that can compete with them.
 */
async function fetchNewestHits(
  client: ImapFlow,
  group: MessageGroup,
  query: ProviderSearchQuery,
  minHitCount: number,
): Promise<SearchHit[]> {
  const lowerUids = [...group.uids];
  const hits: SearchHit[] = [];
  while (hits.length < minHitCount && lowerUids.length > 0) {
    const uids = lowerUids.splice(-Math.max(minHitCount, MIN_DATE_BATCH_SIZE));
    hits.push(...(await fetchHits(client, { ...group, uids }, query)));
  }
  if (lowerUids.length === 0) return hits;

  const after = new Date(sortNewestFirst(hits)[minHitCount - 1]?.receivedAtMs ?? 0);
  const recentUids = new Set(
    await searchUids(client, { deleted: false, ...toDateCriteria({ after }) }),
  );
  const uids = lowerUids.filter((uid) => recentUids.has(uid));
  return hits.concat(await fetchHits(client, { ...group, uids }, query));
}

/** Null where the server cannot search text. */
async function searchFolder(
  client: ImapFlow,
  path: string,
  query: ProviderSearchQuery,
  minHitCount: number,
): Promise<SearchHit[] | null> {
  const textCriteria = toTextCriteria(query);
  // Coremail (163.com, 126.com) answers any text search with no message.
  if (textCriteria.length > 0 && client.capabilities.has('X-CM-EXT-1')) return null;
  const folder = await selectFolder(client, path);
  if (folder.messageCount === 0) return [];

  const baseCriteria = { ...getListedCriteria(folder), ...toDateCriteria(query) };
  const uids = await searchAll(client, baseCriteria, textCriteria);
  if (textCriteria.length > 0 && uids[0] && (await ignoresText(client, uids[0]))) return null;

  return fetchNewestHits(client, { ...folder, uids }, query, minHitCount);
}

async function filterByAttachments(client: ImapFlow, hits: SearchHit[]): Promise<SearchHit[]> {
  const matchingIds = new Set<string>();
  for (const group of groupByFolder(hits.map((hit) => hit.providerId))) {
    if (!isFolderSelected(client, group) && !(await selectKnownFolder(client, group))) continue;
    for (const row of await fetchRows(client, group.uids, { bodyStructure: true })) {
      if (hasAttachments(row.bodyStructure)) matchingIds.add(formatProviderId(group, row.uid));
    }
  }
  return hits.filter((hit) => matchingIds.has(hit.providerId));
}

/** IMAP cannot search for attachments, so this reads structures until the page is full. */
async function toAttachmentPage(connection: ImapConnection, hits: SearchHit[], limit: number) {
  const scannedHits = hits.slice(0, MAX_ATTACHMENT_SCAN_COUNT);
  const matches: SearchHit[] = [];
  for (let index = 0; index < scannedHits.length; index += ATTACHMENT_SCAN_BATCH_SIZE) {
    const batch = scannedHits.slice(index, index + ATTACHMENT_SCAN_BATCH_SIZE);
    matches.push(...(await connection.run((client) => filterByAttachments(client, batch))));
    const page = createSearchPage(matches, limit);
    if (page.hasMore) return page;
  }
  return { ...createSearchPage(matches, limit), truncated: scannedHits.length < hits.length };
}

/** Takes the connection for one folder at a time, so that messages can be opened meanwhile. */
export async function searchMessages(
  connection: ImapConnection,
  query: ProviderSearchQuery,
  limit: number,
): Promise<ProviderSearchPage> {
  const deadline = performance.now() + SEARCH_TIMEOUT_MS;
  const minHitCount = (query.hasAttachment ? MAX_ATTACHMENT_SCAN_COUNT : limit) + 1;
  const hitLists: SearchHit[][] = [];
  for (const { providerId: path, role } of await connection.run(listFolders)) {
    if (role === 'trash' || role === 'spam') continue;
    if (performance.now() > deadline)
      throw new ProviderError('unavailable', 'The search timed out');
    const folderHits = await connection.run((client) =>
      searchFolder(client, path, query, minHitCount),
    );
    if (folderHits === null) return { providerIds: [], hasMore: false, truncated: true };
    hitLists.push(folderHits);
  }
  const hits = sortNewestFirst(hitLists.flat());
  return query.hasAttachment
    ? toAttachmentPage(connection, hits, limit)
    : createSearchPage(hits, limit);
}
