import type { ImapAccountInput } from '@letterdone/core';
import type { MailProvider } from '../mail-provider';
import type { ImapLogin } from './imap-login';
import { createImapProvider } from './imap-provider';
import { createHostResolver, type MailHostOptions } from './mail-hosts';
import { testConnection, type ConnectionTestResult } from './test-connection';

export type { ImapLogin, MailServerAddress } from './imap-login';

export interface ImapAdapter {
  /**
   * Logs in to IMAP and SMTP. Throws the ApiError `sign_in_failed`, `server_unreachable` or
   * `host_not_allowed`, with `details.protocol` set to `imap` or `smtp`, and `details.reason` to
   * `certificate` where that is the cause.
   */
  testConnection(input: ImapAccountInput): Promise<ConnectionTestResult>;
  createProvider(login: ImapLogin): MailProvider;
}

export function createImapAdapter(options: MailHostOptions): ImapAdapter {
  const resolveHost = createHostResolver(options);
  return {
    testConnection: (input) => testConnection(input, resolveHost),
    createProvider: (login) => createImapProvider(login, resolveHost),
  };
}
