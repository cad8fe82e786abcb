import pLimit from 'p-limit';
import { AccountRunner } from './account-runner';
import { LockConnection } from './lock-connection';
import { sleepUntilAborted } from './sleep';
import type { SyncContext } from './sync-context';

/** Also the lock connection's heartbeat, and the time until a dead worker's accounts are taken. */
const REBALANCE_INTERVAL_MS = 3000;
const RECONNECT_DELAY_MS = 1000;
/** Leaves most of the connection pool to API requests. */
const MAX_CONCURRENT_TRANSACTIONS = 3;

export interface SyncWorker {
  stop(): Promise<void>;
}

/** Syncs this worker's share of the accounts until `stopSignal`, or until the connection fails. */
async function runSession(context: SyncContext, stopSignal: AbortSignal): Promise<void> {
  const limitTransactions = pLimit(MAX_CONCURRENT_TRANSACTIONS);
  const runners = new Map<string, AccountRunner>();
  const finishedAccountIds: string[] = [];
  let wakeController = new AbortController();
  const requestRebalance = () => wakeController.abort();

  const connection = new LockConnection(context.settings.DATABASE_URL, {
    onAccountChanged: requestRebalance,
    onWorkQueued: (accountId) => runners.get(accountId)?.wake(),
    // The next query then fails, which ends the session.
    onError: requestRebalance,
  });

  async function rebalanceAccounts(): Promise<void> {
    for (const accountId of finishedAccountIds.splice(0)) {
      await connection.unlockAccount(accountId);
      runners.delete(accountId);
    }

    const accounts = await connection.listSyncableAccounts();
    const maxRunnerCount = Math.ceil(accounts.length / (await connection.countWorkers()));
    const ownedAccounts = accounts.filter(
      ({ id, credentials_version }) =>
        runners.get(id)?.account.credentials_version === credentials_version,
    );
    const keptIds = new Set(ownedAccounts.slice(0, maxRunnerCount).map(({ id }) => id));
    for (const [accountId, runner] of runners) {
      if (!keptIds.has(accountId)) void runner.stop().then(requestRebalance);
    }

    const otherIds = accounts.map(({ id }) => id).filter((id) => !runners.has(id));
    const lockedIds = new Set(
      await connection.tryLockAccounts(otherIds, maxRunnerCount - keptIds.size),
    );
    for (const account of accounts.filter(({ id }) => lockedIds.has(id))) {
      const runner = new AccountRunner(context, account, limitTransactions);
      runners.set(account.id, runner);
      void runner.finished.then(() => finishedAccountIds.push(account.id));
    }
  }

  stopSignal.addEventListener('abort', requestRebalance);
  try {
    await connection.connect();
    while (!stopSignal.aborted) {
      wakeController = new AbortController();
      await rebalanceAccounts();
      await sleepUntilAborted(REBALANCE_INTERVAL_MS, wakeController.signal);
    }
  } finally {
    stopSignal.removeEventListener('abort', requestRebalance);
    await Promise.all([...runners.values()].map((runner) => runner.stop()));
    await connection.close();
  }
}

async function runSessions(context: SyncContext, stopSignal: AbortSignal): Promise<void> {
  while (!stopSignal.aborted) {
    await runSession(context, stopSignal).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'sync lock connection failed');
    });
    await sleepUntilAborted(RECONNECT_DELAY_MS, stopSignal);
  }
}

export function startSyncWorker(context: SyncContext): Promise<SyncWorker> {
  const stopController = new AbortController();
  const finished = runSessions(context, stopController.signal);
  return Promise.resolve({
    stop() {
      stopController.abort();
      return finished;
    },
  });
}
