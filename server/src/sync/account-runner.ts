import { randomUUID } from 'node:crypto';
import type { LimitFunction } from 'p-limit';
import type { SyncProvider } from '../providers/mail-provider';
import {
  claimAccount,
  lockOwnedAccount,
  OwnershipLostError,
  recordSyncFailure,
  updateSyncedAccount,
} from './account-state';
import { getErrorKind, getRetryDelayMs } from './retry-policy';
import { sleepUntilAborted } from './sleep';
import type { AccountSync, SyncContext, SyncedAccount } from './sync-context';
import { SyncCycle } from './sync-cycle';

/** A dropped connection fails a cycle or two, which is not worth showing to the user. */
const FAILURE_COUNT_FOR_ERROR_STATUS = 3;
/** For an account whose credentials cannot be read. The worker restarts a runner that has ended. */
const RESTART_DELAY_MS = 20_000;
/** Lets a move end: on a server without MOVE, an interrupted one leaves a copy behind. */
const STOP_TIMEOUT_MS = 2000;

/** Runs the sync cycles of one account until it is stopped, with backoff after failures. */
export class AccountRunner {
  readonly account: SyncedAccount;
  /** Resolves once the runner has ended, by `stop` or by itself, and closed its provider. */
  readonly finished: Promise<void>;

  private readonly context: SyncContext;
  private readonly limitTransactions: LimitFunction;
  private readonly stopController = new AbortController();
  private wakeController = new AbortController();
  private provider: SyncProvider | undefined;
  private cycle: SyncCycle | undefined;

  constructor(context: SyncContext, account: SyncedAccount, limitTransactions: LimitFunction) {
    const logger = context.logger.child({ accountId: account.id });
    this.account = account;
    this.context = { ...context, logger };
    this.limitTransactions = limitTransactions;
    this.finished = this.run().catch((error: unknown) => {
      if (!(error instanceof OwnershipLostError)) logger.error({ err: error }, 'sync stopped');
    });
  }

  /** An action or a sync request was stored. */
  wake(): void {
    this.cycle?.markWorkQueued();
    this.wakeController.abort();
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    this.wake();
    const timer = setTimeout(() => void this.closeProvider(), STOP_TIMEOUT_MS);
    await this.finished;
    clearTimeout(timer);
  }

  private async closeProvider(): Promise<void> {
    await this.provider?.close().catch((error: unknown) => {
      this.context.logger.warn({ err: error }, 'provider could not be closed');
    });
  }

  private async createProvider(): Promise<SyncProvider> {
    try {
      return await this.context.accountProviders.createProvider(this.account.id);
    } catch (error) {
      await updateSyncedAccount(this.context.db, this.account).set({ status: 'error' }).execute();
      await sleepUntilAborted(RESTART_DELAY_MS, this.stopController.signal);
      throw error;
    }
  }

  private async run(): Promise<void> {
    const { account, context } = this;
    const { db, clock, logger } = context;
    const provider = await this.createProvider();
    this.provider = provider;
    const ownerToken = randomUUID();
    const runTransaction: AccountSync['runTransaction'] = (operation) =>
      this.limitTransactions(() =>
        db.transaction().execute(async (transaction) => {
          await lockOwnedAccount(transaction, account.id, ownerToken);
          return operation(transaction);
        }),
      );
    try {
      const claim = { owner_token: ownerToken, has_labels: provider.capabilities.labels };
      await claimAccount(db, account.id, claim);
      const refusedScopeIds = new Set<string>();
      await this.runCycles({
        db,
        clock,
        logger,
        account,
        provider,
        refusedScopeIds,
        runTransaction,
      });
    } finally {
      await this.closeProvider();
    }
  }

  private async runCycles(sync: AccountSync): Promise<void> {
    const cycle = new SyncCycle(sync, () => this.wakeController.abort());
    this.cycle = cycle;
    const stopSignal = this.stopController.signal;
    let failureCount = 0;

    while (!stopSignal.aborted) {
      this.wakeController = new AbortController();
      const wakeSignal = this.wakeController.signal;
      try {
        const hasMoreWork = await cycle.run();
        failureCount = 0;
        if (!hasMoreWork) await sleepUntilAborted(cycle.getIdleTimeMs(), wakeSignal);
      } catch (error) {
        if (stopSignal.aborted || error instanceof OwnershipLostError) return;
        const kind = getErrorKind(error);
        failureCount++;
        sync.logger.warn({ err: error, kind, failureCount }, 'sync cycle failed');
        if (kind === 'needsSignIn')
          return recordSyncFailure(sync, cycle.requestNumber, 'needsReauth');
        if (kind !== 'throttled' && failureCount >= FAILURE_COUNT_FOR_ERROR_STATUS) {
          await recordSyncFailure(sync, cycle.requestNumber, 'error');
        }
        // A user's request cuts our own backoff short, but not a delay that the provider asked for.
        const signal = kind === 'throttled' ? stopSignal : wakeSignal;
        await sleepUntilAborted(getRetryDelayMs(error, failureCount), signal);
      }
    }
  }
}
