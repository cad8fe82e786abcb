import type { ImapFlow } from 'imapflow';
import type { MessageListPage } from '../mail-provider';
import {
  formatChangeCursor,
  formatPageToken,
  packUids,
  parsePageToken,
  unpackUids,
  type PageToken,
} from './cursors';
import { createEmptyState, getListedUids, searchFolderState } from './folder-state';
import { isFolderSelected, selectFolder } from './folders';
import { fetchSummaries } from './message-summaries';

/** A screenful, then the rest of the recent mail. Snippets of older mail are fetched later. */
const LEADING_PAGES = [
  { size: 50, withSnippets: true },
  { size: 250, withSnippets: true },
];
const BACKFILL_PAGE = { size: 1000, withSnippets: false };

function packUidBatches(uids: number[]): string[] {
  const batches: string[] = [];
  for (let index = 0; index < uids.length; index += BACKFILL_PAGE.size) {
    batches.push(packUids(uids.slice(index, index + BACKFILL_PAGE.size)));
  }
  return batches;
}

async function fetchPage(client: ImapFlow, path: string, token: PageToken) {
  const { uidValidity, pageIndex } = token;
  const { size, withSnippets } = LEADING_PAGES[pageIndex] ?? BACKFILL_PAGE;
  const [batch, ...laterBatches] = token.uidBatches;
  const batchUids = batch ? unpackUids(batch).reverse() : [];
  const uids = batchUids.slice(0, size);
  const uidBatches = [...packUidBatches(batchUids.slice(size)), ...laterBatches];
  const nextToken = { uidValidity, pageIndex: pageIndex + 1, uidBatches };
  return {
    messages: await fetchSummaries(client, { path, uidValidity, uids }, { withSnippets }),
    nextPageToken: uidBatches.length > 0 ? formatPageToken(nextToken) : null,
  };
}

async function listFirstPage(client: ImapFlow, path: string): Promise<MessageListPage> {
  const folder = await selectFolder(client, path);
  const state = await searchFolderState(client, folder, createEmptyState());
  const page = await fetchPage(client, path, {
    uidValidity: folder.uidValidity,
    pageIndex: 0,
    uidBatches: packUidBatches(getListedUids(state)),
  });
  return { ...page, changeCursor: formatChangeCursor(folder, state) };
}

/** Lists the messages that the folder held at the first page. Later ones come from `listChanges`. */
export async function listMessages(
  client: ImapFlow,
  path: string,
  pageToken: string | null,
): Promise<MessageListPage> {
  if (pageToken === null) return listFirstPage(client, path);
  const token = parsePageToken(pageToken);
  const folder = { path, uidValidity: token.uidValidity };
  if (!isFolderSelected(client, folder)) await selectFolder(client, path);
  if (!isFolderSelected(client, folder)) {
    // UIDVALIDITY changed. The first page's cursor has expired too, so the caller lists again.
    return { messages: [], nextPageToken: null, changeCursor: null };
  }
  return { ...(await fetchPage(client, path, token)), changeCursor: null };
}
