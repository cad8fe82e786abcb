import type { AccountKind, AccountStatus } from '@letterdone/core';
import type { Generated, Selectable } from 'kysely';

interface MailAccountTable {
  id: string;
  user_id: string;
  kind: AccountKind;
  /** Lower case. Identifies the mailbox when it is removed and linked again. */
  address: string;
  display_name: string;
  sender_name: Generated<string>;
  colour: string;
  signature: Generated<string>;
  imap_host: string | null;
  imap_port: number | null;
  smtp_host: string | null;
  smtp_port: number | null;
  tls: boolean;
  max_message_bytes: number | null;
  encrypted_credentials: Buffer;
  /** Incremented by re-authentication, so that every process drops its connections. */
  credentials_version: Generated<number>;
  /** Set while a process refreshes the OAuth tokens. */
  refresh_lease_until: Date | null;
  status: Generated<AccountStatus>;
  last_sync_at: Date | null;
  first_sync_done: Generated<boolean>;
  created_at: Generated<Date>;
}
export type MailAccountRow = Selectable<MailAccountTable>;

export interface AccountTables {
  mail_accounts: MailAccountTable;
}
