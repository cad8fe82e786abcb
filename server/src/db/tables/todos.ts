import type { Todo, TodoLinkInput, TodoReply } from '@letterdone/core';
import type { Generated, Selectable } from 'kysely';

/** One row for each user. Every change to the user's to-dos locks it. */
interface TodoListTable {
  user_id: string;
  /** The number of the latest change, which is the API's cursor. */
  revision: Generated<number>;
  /** The user's mail revision when all links were last compared with the mail index. */
  checked_mail_revision: string | null;
}
export type TodoListRow = Selectable<TodoListTable>;

interface TodoTable {
  id: string;
  user_id: string;
  /** The list's revision at this row's latest change. */
  revision: number;
  title: string;
  notes: string | null;
  /** Text, because it is either a timestamp or a bare date. */
  due_at: string | null;
  priority: Todo['priority'];
  done: boolean;
  done_at: Date | null;
  source: Todo['source'];
  waiting: boolean;
  created_at: Date;
  updated_at: Date;
  /** See `TodoVersion` in core. */
  clamped_times: Date[];
  /** By the server's clock, so that a device's clock cannot shorten the time until the purge. */
  deleted_at: Date | null;
  link_snapshot: Omit<TodoLinkInput, 'accountId' | 'messageId'> | null;
  /** No foreign keys, because a link outlives its account and its message. */
  link_account_id: string | null;
  link_message_id: string | null;
  /** The address and the fingerprint find the message after its mailbox is linked again. */
  link_mailbox_address: string | null;
  link_fingerprint: string | null;
  /** Gmail's own id, which is permanent. Null on other accounts. */
  link_gmail_id: string | null;
  /** Null while the message is unavailable. */
  link_thread_id: string | null;
  link_reply: TodoReply | null;
}
export type TodoRow = Selectable<TodoTable>;

/** Tells a long-absent device of a deletion, and refuses that device's older version. */
interface PurgedTodoTable {
  id: string;
  user_id: string;
  revision: number;
}

/** A bounce whose body has been read, with the Message-ID of the mail that it returns. */
interface BounceReportTable {
  message_id: string;
  account_id: string;
  returned_internet_message_id: string | null;
}

export interface TodoTables {
  bounce_reports: BounceReportTable;
  todo_lists: TodoListTable;
  todos: TodoTable;
  purged_todos: PurgedTodoTable;
}
