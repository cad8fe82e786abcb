import type { ImapAccountInput } from '@letterdone/core';
import type { MailProvider } from '../mail-provider';

export interface MailServerAddress {
  host: string;
  port: number;
  security: 'implicitTls' | 'startTls' | 'none';
}

/** All that a connection needs. The accounts feature stores it encrypted. */
export interface ImapLogin {
  address: string;
  username: string;
  password: string;
  imap: MailServerAddress;
  smtp: MailServerAddress;
}

export interface ImapAdapter {
  /** Logs in to IMAP and SMTP. Throws the ApiError `sign_in_failed`, `server_unreachable` or `host_not_allowed`. */
  testConnection(
    input: ImapAccountInput,
  ): Promise<{ login: ImapLogin; maxMessageBytes: number | null }>;
  createProvider(login: ImapLogin): MailProvider;
}

export function createImapAdapter(_options: { hostAllowlist: string[] }): ImapAdapter {
  const throwNotImplemented = () => {
    throw new Error('The IMAP adapter is not implemented');
  };
  return { testConnection: throwNotImplemented, createProvider: throwNotImplemented };
}
