import { ProviderError } from '../providers/provider-error';
import { recordSyncSuccess } from './account-state';
import { findScopeToList, listScopePages } from './backfill';
import { checkAllFolders, checkInbox, hasRefusedIndexedFolder } from './check-account';
import { getQueuedWork, hasBackgroundWork } from './pending-work';
import { addJitter, getErrorKind } from './retry-policy';
import { runPendingActions } from './run-actions';
import { fillPreviews } from './previews';
import { serveNextIndexRequest } from './serve-index-requests';
import { refreshStaleMessages } from './stale-messages';
import { hasUnlocatedMessages, markUnlocatedMessagesGone } from './store/presence';
import type { AccountSync } from './sync-context';

const FULL_CHECK_INTERVAL_MS = 60_000;
const INBOX_POLL_INTERVAL_MS = 15_000;
const WATCH_RETRY_INTERVAL_MS = 60_000;
/** About a minute of backoff. A refused folder then no longer keeps missing mail from being gone. */
const MAX_INCOMPLETE_CHECK_COUNT = 9;
/** How long an action may keep failing while the rest of the account works. */
const ACTION_TIMEOUT_MS = 15 * 60_000;

/** Decides what one account does next: actions, then new mail, then older mail, then snippets. */
export class SyncCycle {
  /** The last sync request that a cycle has started on. */
  requestNumber = 0;

  private readonly sync: AccountSync;
  private readonly onInboxChange: () => void;
  /** When each step is next due, on the `performance.now()` clock. */
  private fullCheckTime = 0;
  private inboxCheckTime = Infinity;
  private watchAttemptTime = 0;
  private isWorkQueued = true;
  private isQueueEmpty = false;
  private isSuccessRecorded = false;
  private hasLastCycleFailed = false;
  private isInboxWatched = false;
  private lastCheckStartedAt = new Date(0);
  /** Consecutive checks of all folders in which the provider refused a folder that it once opened. */
  private incompleteCheckCount = 0;
  private failingAction: { id: string; since: Date } | null = null;

  constructor(sync: AccountSync, onInboxChange: () => void) {
    this.sync = sync;
    this.onInboxChange = onInboxChange;
  }

  /** An action, a sync request or an index request was stored. */
  markWorkQueued(): void {
    this.isWorkQueued = true;
  }

  /** Zero or less where the next cycle is due. */
  getIdleTimeMs(): number {
    if (this.isWorkQueued) return 0;
    return Math.min(this.fullCheckTime, this.inboxCheckTime) - performance.now();
  }

  /** Returns whether work remains. A failed cycle is followed by a check of all folders. */
  async run(): Promise<boolean> {
    try {
      await this.runActionsAndChecks();
      const hasMoreWork = await this.runBackgroundWork();
      this.hasLastCycleFailed = false;
      return hasMoreWork;
    } catch (error) {
      this.hasLastCycleFailed = true;
      this.fullCheckTime = 0;
      throw error;
    }
  }

  private async runActionsAndChecks(): Promise<void> {
    this.isWorkQueued = false;
    const { requestNumber, hasActions, hasIndexRequests } = await getQueuedWork(this.sync);
    if (requestNumber !== this.requestNumber) this.fullCheckTime = 0;
    this.requestNumber = requestNumber;

    this.isQueueEmpty = !hasActions;
    if (hasActions) await this.runActions();
    if (hasIndexRequests && (await serveNextIndexRequest(this.sync))) this.markWorkQueued();
    if (performance.now() >= this.fullCheckTime) await this.checkAllFolders();
    await this.checkInboxIfDue();
  }

  private async runActions(): Promise<void> {
    this.isQueueEmpty = await runPendingActions(this.sync, (error, actionId) =>
      this.isPermanentFailure(error, actionId),
    );
  }

  private async isPermanentFailure(error: unknown, actionId: string): Promise<boolean> {
    const now = this.sync.clock.now();
    const since = this.failingAction?.id === actionId ? this.failingAction.since : now;
    this.failingAction = null;
    const kind = getErrorKind(error);
    if (kind !== 'unavailable' && kind !== 'internal') return kind === 'refused';

    // Keeps new mail coming. In an outage it throws, so that time does not count against the action.
    await this.checkInbox();
    this.failingAction = { id: actionId, since };
    return now.getTime() - since.getTime() > ACTION_TIMEOUT_MS;
  }

  private async checkAllFolders(): Promise<void> {
    this.isSuccessRecorded = false;
    this.lastCheckStartedAt = await checkAllFolders(this.sync, async () => {
      if (this.isWorkQueued) await this.runActions();
      await this.checkInboxIfDue();
    });
    const isIncomplete = await hasRefusedIndexedFolder(this.sync);
    this.incompleteCheckCount = isIncomplete ? this.incompleteCheckCount + 1 : 0;
    this.fullCheckTime = performance.now() + addJitter(FULL_CHECK_INTERVAL_MS);
  }

  private async checkInbox(): Promise<void> {
    const pollTime = performance.now() + addJitter(INBOX_POLL_INTERVAL_MS);
    this.inboxCheckTime = this.isInboxWatched ? Infinity : pollTime;
    await checkInbox(this.sync);
  }

  private async checkInboxIfDue(): Promise<void> {
    if (performance.now() >= this.inboxCheckTime) await this.checkInbox();
  }

  /** A host may refuse the second connection. The inbox is then polled until the next attempt. */
  private async watchInbox(): Promise<void> {
    if (this.isInboxWatched || performance.now() < this.watchAttemptTime) return;
    this.watchAttemptTime = performance.now() + WATCH_RETRY_INTERVAL_MS;
    try {
      this.isInboxWatched = await this.sync.provider.watchInbox(() => {
        this.inboxCheckTime = 0;
        this.onInboxChange();
      });
    } catch (error) {
      this.sync.logger.warn({ err: error }, 'inbox watch failed');
    }
    // Mail may have arrived before the watch began.
    this.inboxCheckTime = 0;
  }

  /** Requires every folder to be listed. What went missing after the last check needs another. */
  private async resolveUnlocatedMessages(): Promise<void> {
    const { sync, incompleteCheckCount } = this;
    if (incompleteCheckCount > 0 && incompleteCheckCount <= MAX_INCOMPLETE_CHECK_COUNT) {
      throw new ProviderError(
        'unavailable',
        'A folder that may hold a missing message was refused',
      );
    }
    await sync.runTransaction((transaction) =>
      markUnlocatedMessagesGone(transaction, sync.account.id, this.lastCheckStartedAt),
    );
    if (await hasUnlocatedMessages(sync.db, sync.account.id)) this.fullCheckTime = 0;
  }

  private async recordSuccess(): Promise<void> {
    if (!this.isSuccessRecorded) await recordSyncSuccess(this.sync, this.requestNumber);
    this.isSuccessRecorded = true;
  }

  private async runBackgroundWork(): Promise<boolean> {
    const { sync } = this;
    const shouldPause = () => this.getIdleTimeMs() <= 0;

    const hasWork = await hasBackgroundWork(sync);
    const scope = hasWork ? await findScopeToList(sync) : undefined;
    if (scope) await listScopePages(sync, scope, shouldPause);
    // After the first page, so that a second login does not delay a new account's first rows.
    await this.watchInbox();
    if (scope) return true;
    if (!hasWork && this.isSuccessRecorded) return !this.isQueueEmpty;

    if (await hasUnlocatedMessages(sync.db, sync.account.id)) {
      await this.resolveUnlocatedMessages();
      return true;
    }
    if (!this.isQueueEmpty) return true;

    // Success need not wait for the snippets of old mail, unless they may be what has failed.
    if (!this.hasLastCycleFailed) await this.recordSuccess();
    const hasMorePreviews = await fillPreviews(sync, shouldPause);
    await this.recordSuccess();
    return hasMorePreviews || shouldPause() || refreshStaleMessages(sync);
  }
}
