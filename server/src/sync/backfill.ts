import type { MessageListPage } from '../providers/mail-provider';
import { prepareMessages, skipIfRefused } from './check-scope';
import { listScopes, saveScopeProgress, type SyncScope } from './store/scopes';
import { storeMessages } from './store/store-messages';
import type { AccountSync } from './sync-context';

function needsFirstPage(scope: SyncScope): boolean {
  return scope.page_token === null && scope.folder_role !== null;
}

/** Every standard folder gets its first page before any folder gets its second. */
export async function findScopeToList(sync: AccountSync): Promise<SyncScope | undefined> {
  const scopes = await listScopes(sync.db, sync.account.id);
  const unlisted = scopes.filter(
    ({ id, listing_done }) => !listing_done && !sync.refusedScopeIds.has(id),
  );
  return unlisted.find(needsFirstPage) ?? unlisted[0];
}

async function storePage(
  sync: AccountSync,
  scopeId: string,
  page: MessageListPage,
  changeCursor: string | null,
): Promise<void> {
  const messages = await prepareMessages(sync, page.messages, 'newestFirst', [scopeId]);
  await sync.runTransaction(async (transaction) => {
    await storeMessages(transaction, sync.account.id, messages);
    await saveScopeProgress(transaction, scopeId, {
      change_cursor: changeCursor,
      page_token: page.nextPageToken,
      listing_done: page.nextPageToken === null,
    });
  });
}

/**
 * Indexes pages of `scope` until `shouldPause`, fetching each while the previous one is stored.
 * No fetched page is kept across a pause, since the work in between could make it stale.
 */
export function listScopePages(
  sync: AccountSync,
  scope: SyncScope,
  shouldPause: () => boolean,
): Promise<void> {
  const fetchPage = (pageToken: string | null) =>
    sync.provider.listMessages(scope.folder_provider_id, pageToken);

  async function fetchNextPage({
    nextPageToken,
  }: MessageListPage): Promise<MessageListPage | null> {
    if (nextPageToken === null || needsFirstPage(scope) || shouldPause()) return null;
    return fetchPage(nextPageToken);
  }

  return skipIfRefused(sync, scope, async () => {
    let changeCursor = scope.change_cursor;
    let page: MessageListPage | null = await fetchPage(scope.page_token);
    while (page) {
      changeCursor ??= page.changeCursor;
      const fetching: Promise<MessageListPage | null> = fetchNextPage(page);
      const storing = storePage(sync, scope.id, page, changeCursor);
      // Neither may still be running when the other's error is thrown.
      await Promise.allSettled([fetching, storing]);
      await storing;
      page = await fetching;
    }
  });
}
