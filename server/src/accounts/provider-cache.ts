import type { MailAccountRow } from '../db/tables/accounts';
import type { MailProvider } from '../providers/mail-provider';
import type { Logger } from '../runtime/logger';

const IDLE_TIMEOUT_MS = 5 * 60_000;

interface CacheEntry {
  provider: MailProvider;
  credentialsVersion: number;
  runningOperationCount: number;
  idleTimer?: NodeJS.Timeout;
}

/** Keeps one provider an account, so that requests share its warm connections. */
export function createProviderCache(
  openProvider: (account: MailAccountRow) => MailProvider,
  logger: Logger,
) {
  const entries = new Map<string, CacheEntry>();

  async function evict(accountId: string): Promise<void> {
    const entry = entries.get(accountId);
    if (!entry) return;
    entries.delete(accountId);
    clearTimeout(entry.idleTimer);
    await entry.provider
      .close()
      .catch((error: unknown) => logger.warn({ err: error, accountId }, 'provider did not close'));
  }

  function getEntry(account: MailAccountRow): CacheEntry {
    const cached = entries.get(account.id);
    if (cached && cached.credentialsVersion >= account.credentials_version) return cached;
    void evict(account.id);
    const entry = {
      provider: openProvider(account),
      credentialsVersion: account.credentials_version,
      runningOperationCount: 0,
    };
    entries.set(account.id, entry);
    return entry;
  }

  async function runOperation<Result>(
    account: MailAccountRow,
    operation: (provider: MailProvider) => Promise<Result>,
  ): Promise<Result> {
    const entry = getEntry(account);
    clearTimeout(entry.idleTimer);
    entry.runningOperationCount += 1;
    try {
      return await operation(entry.provider);
    } finally {
      entry.runningOperationCount -= 1;
      if (entry.runningOperationCount === 0 && entries.get(account.id) === entry) {
        entry.idleTimer = setTimeout(() => void evict(account.id), IDLE_TIMEOUT_MS);
      }
    }
  }

  async function evictAll(): Promise<void> {
    await Promise.all([...entries.keys()].map(evict));
  }

  return { runOperation, evict, evictAll };
}
