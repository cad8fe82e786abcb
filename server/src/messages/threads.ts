import { ApiError, type MessageHeader } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { toMessageHeaders } from './message-headers';

const MAX_THREAD_MESSAGE_COUNT = 1000;

type ThreadSummary = NonNullable<MessageHeader['thread']>;

/** The count also has the thread's mail in other folders, such as the user's own replies. */
export async function addThreadSummaries(
  db: Database,
  headers: MessageHeader[],
  view: { folderIds: string[]; snoozed: boolean },
): Promise<MessageHeader[]> {
  const { rows } = await sql<ThreadSummary & { threadId: string }>`
    select thread.id as "threadId", summary.*
    from unnest(${headers.map((header) => header.threadId)}::uuid[]) as thread (id)
    cross join lateral (
      select
        count(distinct message_id) filter (where is_listed or is_counted)::integer as "messageCount",
        coalesce(array_agg(message_id) filter (where is_listed), '{}') as "messageIds",
        coalesce(array_agg(message_id) filter (where is_listed and unread), '{}') as "unreadMessageIds"
      from (
        select message_id, unread,
          folder_id = any(${view.folderIds}) and snoozed = ${view.snoozed} as is_listed,
          (select role is null or role not in ('trash', 'spam', 'drafts') from folders where id = folder_id) as is_counted
        from folder_entries where thread_id = thread.id
        order by sorted_at, message_id
      ) as entries
    ) as summary
  `.execute(db);
  const summaries = new Map(rows.map(({ threadId, ...summary }) => [threadId, summary]));
  return headers.map((header) => ({ ...header, thread: summaries.get(header.threadId) }));
}

/** The thread's newest messages in every folder, oldest first. */
export async function listThreadMessages(
  db: Database,
  userId: string,
  threadId: string,
): Promise<MessageHeader[]> {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('thread_id', '=', threadId)
    .where('user_id', '=', userId)
    .where('presence', '<>', 'gone')
    .orderBy('received_at', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_THREAD_MESSAGE_COUNT)
    .execute();
  if (rows.length === 0) throw new ApiError('not_found', `Thread ${threadId} does not exist`);
  return toMessageHeaders(db, rows.reverse());
}
