import { ApiError, type MessageHeader } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { toMessageHeaders } from './message-headers';

const MAX_THREAD_MESSAGE_COUNT = 1000;

/**
 * The `thread` field of the `messages` row. The count also has the thread's mail in other folders,
 * such as the user's own replies.
 */
export function selectThreadSummary(
  listedFolderIds: string[],
  isSnoozedList: boolean,
): RawBuilder<MessageHeader['thread']> {
  return sql`(
    select json_build_object(
      'messageCount', count(distinct message_id) filter (where is_listed or is_counted),
      'messageIds', coalesce(array_agg(message_id) filter (where is_listed), '{}'),
      'unreadMessageIds', coalesce(array_agg(message_id) filter (where is_listed and unread), '{}')
    )
    from (
      select message_id, unread,
        folder_id = any(${listedFolderIds}) and snoozed = ${isSnoozedList} as is_listed,
        (select role is null or role not in ('trash', 'spam', 'drafts') from folders where id = folder_id) as is_counted
      from folder_entries where thread_id = messages.thread_id
      order by sorted_at, message_id
    ) as entries
  )`;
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
