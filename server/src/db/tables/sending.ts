import type { ErrorResponse } from '@letterdone/core';
import type { Generated, Selectable, Updateable } from 'kysely';

interface UploadTable {
  id: string;
  user_id: string;
  encrypted_name: Buffer;
  content_type: string;
  /** Until `is_complete`, the bytes reserved from the user's quota. */
  size: number;
  /** On a copy of an attachment in a mailbox: names the original, so that it is copied once. */
  source_key: string | null;
  is_complete: Generated<boolean>;
  expires_at: Date;
}

interface UploadChunkTable {
  upload_id: string;
  byte_offset: number;
  encrypted_bytes: Buffer;
}

/**
 * - `preparing`: the provider has not received the whole message, so another attempt is safe.
 * - `transmitted`: it may have. The message is never sent again from here.
 * - `unknown`: transmitted, with no answer and no copy in Sent.
 * - `failed`: certainly not sent.
 */
export type SendState =
  'scheduled' | 'preparing' | 'transmitted' | 'sent' | 'unknown' | 'failed' | 'cancelled';

interface SendTable {
  user_id: string;
  /** The caller's idempotency key. */
  id: string;
  account_id: string;
  state: SendState;
  /** Null once the message and its Sent copy are done. */
  encrypted_content: Buffer | null;
  upload_ids: string[];
  draft_id: string | null;
  /** Ours until the state is `sent`, and then the one that the recipients see. */
  internet_message_id: string;
  rejected: Generated<string[]>;
  error: ErrorResponse['error'] | null;
  /** Null for an immediate send. */
  send_at: Date | null;
  state_changed_at: Date;
  /** Null where no work remains. */
  next_attempt_at: Date | null;
  failure_count: Generated<number>;
  /** Identifies the attempt that may write to the row. */
  lease_token: string | null;
  /** On the database's clock. */
  lease_until: Date | null;
}
export type SendRow = Selectable<SendTable>;
export type SendUpdate = Updateable<SendTable>;

interface DraftTable {
  user_id: string;
  id: string;
  account_id: string;
  /** Null until the first version is saved. */
  provider_id: string | null;
  /** Kept as long as its uploads, so that reopening restores it exactly. */
  encrypted_content: Buffer | null;
  /** Of the saved version as its provider returns it. Outlook edits a draft under the same id. */
  source_hash: string | null;
  saved_at: Date;
}
export type DraftRow = Selectable<DraftTable>;

/** A replaced, sent or discarded draft that its provider still holds. */
interface DraftDeletionTable {
  account_id: string;
  provider_id: string;
}

export interface SendingTables {
  uploads: UploadTable;
  upload_chunks: UploadChunkTable;
  sends: SendTable;
  drafts: DraftTable;
  draft_deletions: DraftDeletionTable;
}
