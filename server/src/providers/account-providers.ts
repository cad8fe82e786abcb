import type { MailProvider, SyncProvider } from './mail-provider';

/** Gives access to the provider of a linked account, using its stored credentials. */
export interface AccountProviders {
  /**
   * For API requests: runs `operation` on the process's shared, warm provider. A ProviderError
   * becomes an ApiError, and `needsSignIn` also sets the account's status to needsReauth.
   */
  withProvider<Result>(
    accountId: string,
    operation: (provider: MailProvider) => Promise<Result>,
  ): Promise<Result>;
  /** For sync: a provider with its own connections, which the caller closes. */
  createProvider(accountId: string): Promise<SyncProvider>;
  /** Closes this process's shared provider of a removed account. */
  releaseProvider(accountId: string): Promise<void>;
  close(): Promise<void>;
}
