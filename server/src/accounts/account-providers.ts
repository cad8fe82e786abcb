import { ApiError } from '@letterdone/core';
import type { ServerParts } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import type { AccountProviders } from '../providers/account-providers';
import type { MailProvider } from '../providers/mail-provider';
import { ProviderError } from '../providers/provider-error';
import { notifySyncWorkers } from '../sync/sync-requests';
import { createAccessTokenSource } from './access-tokens';
import { createAccountNotFoundError } from './account-queries';
import { decryptCredentials } from './credentials';
import { createProviderCache } from './provider-cache';

export function createAccountProviders(parts: ServerParts): AccountProviders {
  const { db, secrets, providers, imapThreads, logger } = parts;
  const cache = createProviderCache(openProvider, logger);

  function openProvider(account: MailAccountRow): MailProvider {
    const credentials = decryptCredentials(secrets, account);
    if (credentials.kind === 'imap') return providers.imap.createProvider(credentials.login);
    const getAccessToken = createAccessTokenSource(parts, account.id, credentials.tokens);
    return providers[credentials.kind].createProvider({ address: account.address, getAccessToken });
  }

  function loadAccount(accountId: string): Promise<MailAccountRow> {
    return db
      .selectFrom('mail_accounts')
      .selectAll()
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(() => createAccountNotFoundError(accountId));
  }

  async function markNeedsReauth(account: MailAccountRow): Promise<void> {
    await db
      .updateTable('mail_accounts')
      .set({ status: 'needsReauth' })
      .where('id', '=', account.id)
      .where('credentials_version', '=', account.credentials_version)
      .execute();
    await notifySyncWorkers(db, account.id);
  }

  return {
    async withProvider(accountId, operation) {
      const account = await loadAccount(accountId);
      // Some hosts lock a mailbox after repeated failed logins.
      if (account.status === 'needsReauth')
        throw new ApiError('needs_reauth', `Account ${accountId} has to sign in again`);
      try {
        return await cache.runOperation(account, operation);
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        if (error.kind === 'needsSignIn') await markNeedsReauth(account);
        throw error.toApiError();
      }
    },
    async createProvider(accountId) {
      const account = await loadAccount(accountId);
      const credentials = decryptCredentials(secrets, account);
      return imapThreads && credentials.kind === 'imap'
        ? imapThreads.createProvider(credentials.login)
        : openProvider(account);
    },
    releaseProvider: (accountId) => cache.evict(accountId),
    close: () => cache.evictAll(),
  };
}
