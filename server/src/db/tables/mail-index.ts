import type { Selectable } from 'kysely';

interface MessageTable {
  /** Ours, and constant for the life of the message. */
  id: string;
  user_id: string;
  account_id: string;
  provider_id: string;
  /** Recognises the message after a move by another client, or after linking the mailbox again. */
  fingerprint: string;
  thread_id: string;
}
export type MessageRow = Selectable<MessageTable>;

export interface MailIndexTables {
  messages: MessageTable;
}
