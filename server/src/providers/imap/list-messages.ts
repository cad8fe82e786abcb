import type { ImapFlow } from 'imapflow';
import type { MessageListPage } from '../mail-provider';
import { formatChangeCursor, formatPageToken, parsePageToken, type PageToken } from './cursors';
import { createEmptyState, getListedUids, searchFolderState } from './folder-state';
import { isFolderSelected, selectFolder } from './folders';
import { fetchSummaries } from './message-summaries';

/** A screenful, then the rest of the recent mail. Snippets of older mail are fetched later. */
const LEADING_PAGES = [
  { size: 50, withSnippets: true },
  { size: 250, withSnippets: true },
];
const BACKFILL_PAGE = { size: 1000, withSnippets: false };

async function fetchPage(client: ImapFlow, path: string, token: PageToken) {
  const { uidValidity, pageIndex } = token;
  const { size, withSnippets } = LEADING_PAGES[pageIndex] ?? BACKFILL_PAGE;
  const uids = token.remainingUids.slice(0, size);
  const remainingUids = token.remainingUids.slice(size);
  const nextToken = { uidValidity, pageIndex: pageIndex + 1, remainingUids };
  return {
    messages: await fetchSummaries(client, { path, uidValidity, uids }, { withSnippets }),
    nextPageToken: remainingUids.length > 0 ? formatPageToken(nextToken) : null,
  };
}

async function listFirstPage(client: ImapFlow, path: string): Promise<MessageListPage> {
  const folder = await selectFolder(client, path);
  const state = await searchFolderState(client, folder, createEmptyState());
  const page = await fetchPage(client, path, {
    uidValidity: folder.uidValidity,
    pageIndex: 0,
    remainingUids: getListedUids(state),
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
