import type { FolderRole } from '@letterdone/core';
import type { Generated, Selectable } from 'kysely';

interface SyncStateTable {
  account_id: string;
  /** Fencing token: a worker that lost the account's advisory lock can no longer write. */
  owner_token: string | null;
  /** The provider's `labels` capability, recorded for the API processes. */
  has_labels: Generated<boolean>;
  /** Incremented by every change to the account's messages or folders. */
  revision: Generated<string>;
  /** A sync request takes the next number. The worker copies it to one of the two columns below. */
  last_request_number: Generated<number>;
  completed_request_number: Generated<number>;
  failed_request_number: Generated<number>;
}

interface FolderTable {
  id: Generated<string>;
  account_id: string;
  /** Null until a queued action has created the folder at the provider. */
  provider_id: string | null;
  name: string;
  role: FolderRole | null;
  /** A folder of the user that a message can be in besides others, as on Gmail. */
  is_label: Generated<boolean>;
  unread_count: Generated<number>;
}
export type FolderRow = Selectable<FolderTable>;

/** Sync progress in one folder or, where `folder_id` is null, in the whole account. */
interface SyncScopeTable {
  id: Generated<string>;
  account_id: string;
  folder_id: string | null;
  change_cursor: string | null;
  page_token: string | null;
  listing_done: Generated<boolean>;
  listed_count: Generated<number>;
  /** In a lazily indexed account: mail that arrived before this time may not be indexed. */
  horizon_at: Date | null;
}

/**
 * - `present`: at `provider_id`, as far as sync knows.
 * - `unconfirmed`: still listed, but its provider id has to be found again.
 * - `missing`: it left its folder, and sync is checking the other folders.
 * - `gone`: in no folder. Every other value means that the message is available.
 */
export type MessagePresence = 'present' | 'unconfirmed' | 'missing' | 'gone';

interface MessageTable {
  /** Ours, and constant for the life of the message. */
  id: string;
  user_id: string;
  account_id: string;
  /** The `provider_` columns hold the last known state at the provider. */
  provider_id: string | null;
  provider_folder_ids: string[];
  provider_unread: boolean;
  presence: MessagePresence;
  /** Null while the message is `present`. */
  presence_changed_at: Date | null;
  /** Set where the message appeared as a copy of an indexed one, which may be half of a move. */
  copied_at: Date | null;
  /** The provider id is valid, but the message's changes were lost with an expired cursor. */
  is_stale: boolean;
  /** `folder_ids` and `unread` are the provider's state with the pending actions applied. */
  folder_ids: string[];
  unread: boolean;
  sorted_at: Date;
  snoozed_until: Date | null;
  /** Recognises the message after a move by another client, or after linking the mailbox again. */
  fingerprint: string;
  /** Unique to the account. It changes when a later message joins two threads. */
  thread_id: string;
  internet_message_id: string | null;
  kind: 'regular' | 'autoReply' | 'bounce' | 'signIn';
  from_address: string;
  from_name: string;
  to_addresses: string[];
  subject: string;
  /** Null until it has been fetched. */
  snippet: string | null;
  sent_at: Date | null;
  received_at: Date;
  has_attachments: boolean;
}
export type MessageRow = Selectable<MessageTable>;

/** One row for each folder that lists a message. sync/store/folder-entries.ts derives it. */
interface FolderEntryTable {
  message_id: string;
  folder_id: string;
  thread_id: string;
  sorted_at: Date;
  unread: boolean;
  has_attachments: boolean;
  /** An inbox entry that is listed under Snoozed instead. */
  snoozed: boolean;
}

/** Maps a Message-ID, or a provider's thread id, to our thread. */
interface ThreadKeyTable {
  account_id: string;
  key_hash: string;
  thread_id: string;
  /** Of the message that has this Message-ID. Null while the id is only known from references. */
  subject_hash: string | null;
}
export type ThreadKeyRow = Selectable<ThreadKeyTable>;

/** Narrow and never updated, so that a search can scan an account quickly. */
interface SearchEntryTable {
  account_id: string;
  received_at: Date;
  message_id: string;
  /** Folded. The first line is the sender, and the rest the subject and the recipients. */
  search_text: string;
}

/** One row holds the words of many entries, so a search passes a day without matches quickly. */
interface SearchDayTable {
  account_id: string;
  /** Midnight in UTC. */
  starts_at: Date;
  /** The distinct words of the day's entries. Null where they are too long: the day is always scanned. */
  search_text: string | null;
}

interface ContactTable {
  account_id: string;
  /** Lower case. */
  address: string;
  name: string;
  search_text: string;
  sent_count: number;
  received_count: number;
  last_message_at: Date;
}
export type ContactRow = Selectable<ContactTable>;

export type ListFilter = 'all' | 'unread' | 'attachments';

/** How far past its account's horizon one list has been indexed. */
interface ListHorizonTable {
  folder_id: string;
  list_filter: ListFilter;
  horizon_at: Date;
}

/** What the API did at the provider itself, outside the action queue. */
export interface FolderChange {
  role: 'drafts' | 'sent';
  deletedProviderId?: string;
}

export type IndexRequest =
  | { type: 'messages'; providerIds: string[] }
  | ({ type: 'folderChange' } & FolderChange)
  /** `horizonMs` keeps the request for the next page from merging with the one being served. */
  | { type: 'olderMail'; folderId: string; filter: ListFilter; horizonMs: number };

/** The account's worker deletes a row once it has served it. */
interface IndexRequestTable {
  account_id: string;
  request_hash: string;
  request: IndexRequest;
  created_at: Generated<Date>;
}

/** What an action asks of the provider. */
export type ActionOperation =
  | { type: 'setUnread'; unread: boolean }
  /** `keptFolderIds` are the labels that survive the move. */
  | { type: 'move'; folderId: string; keptFolderIds: string[] }
  | { type: 'setLabel'; folderId: string; applied: boolean }
  | { type: 'createFolder'; folderId: string }
  /** The action changes only the index. Its row makes a repeated request a no-op. */
  | { type: 'none' };

/** The action queue. A request that spans accounts has one row for each. */
interface MessageActionTable {
  id: string;
  account_id: string;
  sequence_number: Generated<string>;
  /** The action's name in the request. */
  action: string;
  operation: ActionOperation;
  message_ids: string[];
  state: Generated<'pending' | 'done' | 'failed'>;
  finished_at: Date | null;
}
export type MessageActionRow = Selectable<MessageActionTable>;

export interface MailIndexTables {
  sync_states: SyncStateTable;
  folders: FolderTable;
  sync_scopes: SyncScopeTable;
  messages: MessageTable;
  folder_entries: FolderEntryTable;
  thread_keys: ThreadKeyTable;
  search_entries: SearchEntryTable;
  search_days: SearchDayTable;
  contacts: ContactTable;
  list_horizons: ListHorizonTable;
  index_requests: IndexRequestTable;
  message_actions: MessageActionTable;
}
