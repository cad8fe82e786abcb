import type { MessageListPage } from '../providers/mail-provider';
import { prepareMessages, skipIfRefused } from './check-scope';
import type { FoundMessage } from './store/message-rows';
import { listScopes, saveScopeProgress, type ScopeProgress, type SyncScope } from './store/scopes';
import { renewOutgrownStatistics } from './store/statistics';
import { storeMessages } from './store/store-messages';
import { isIndexedLazily, type AccountSync } from './sync-context';

/** The first sync of a lazily indexed account ends here, or where its quota would delay it. */
const LAZY_LISTING_COUNT = 300;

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

function advanceProgress(
  progress: ScopeProgress,
  page: MessageListPage,
  isLazy: boolean,
): ScopeProgress {
  const next: ScopeProgress = {
    change_cursor: page.changeCursor ?? progress.change_cursor,
    page_token: page.nextPageToken,
    listing_done: page.nextPageToken === null,
    listed_count: progress.listed_count + page.messages.length,
    horizon_at: null,
  };
  if (!isLazy || next.listing_done) return next;

  const times = page.messages.map((message) => message.receivedAt.getTime());
  // The next page can start with a message of the same millisecond.
  const horizonAt = times.length > 0 ? new Date(Math.min(...times) + 1) : progress.horizon_at;
  const isDone = next.listed_count >= LAZY_LISTING_COUNT || Boolean(page.nextPageDelayMs);
  return { ...next, horizon_at: horizonAt, listing_done: isDone };
}

/** Like `Promise.all`, but no step is still running when another's error is thrown. */
async function settleAll<Steps extends unknown[] | []>(steps: Steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}

interface PreparedPage {
  messages: FoundMessage[];
  /** Includes this page. */
  progress: ScopeProgress;
}

/**
 * Indexes pages of `scope` until `shouldPause`: one is fetched while the one before it is prepared,
 * and the one before that is stored. No page is kept across a pause, which could make it stale.
 */
export function listScopePages(
  sync: AccountSync,
  scope: SyncScope,
  shouldPause: () => boolean,
): Promise<void> {
  const fetchPage = (pageToken: string | null) =>
    sync.provider.listMessages(scope.folder_provider_id, pageToken);

  /** Thrown once the pages before it are stored, so that a retry starts further on. */
  let fetchError: Error | undefined;

  async function fetchNextPage(progress: ScopeProgress): Promise<MessageListPage | null> {
    if (progress.listing_done || needsFirstPage(scope) || shouldPause()) return null;
    return fetchPage(progress.page_token).catch((error: Error) => {
      fetchError = error;
      return null;
    });
  }

  async function preparePage(
    page: MessageListPage,
    progress: ScopeProgress,
  ): Promise<PreparedPage> {
    const messages = await prepareMessages(sync, page.messages, 'newestFirst', [scope.id]);
    return { messages, progress };
  }

  async function storePage({ messages, progress }: PreparedPage): Promise<void> {
    await sync.runTransaction(async (transaction) => {
      await storeMessages(transaction, sync.account.id, messages);
      await saveScopeProgress(transaction, scope.id, progress);
    });
    await renewOutgrownStatistics(sync.db, progress.listed_count);
  }

  return skipIfRefused(sync, scope, async () => {
    let progress: ScopeProgress = scope;
    let fetchedPage: MessageListPage | null = await fetchPage(scope.page_token);
    let preparedPage: PreparedPage | null = null;
    while (fetchedPage ?? preparedPage) {
      if (fetchedPage) progress = advanceProgress(progress, fetchedPage, isIndexedLazily(sync));
      [fetchedPage, preparedPage] = await settleAll([
        fetchedPage && fetchNextPage(progress),
        fetchedPage && preparePage(fetchedPage, progress),
        preparedPage && storePage(preparedPage),
      ]);
    }
    if (fetchError) throw fetchError;
  });
}
