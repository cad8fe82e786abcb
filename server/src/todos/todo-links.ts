import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { hasFolderRole } from '../messages/message-headers';
import { queueIndexRequest } from '../sync/index-requests';

/**
 * The message of `todo`: the one with its id, the same message in a mailbox that was linked again,
 * or the Sent copy of the send whose id a new waiting to-do holds.
 */
const linkedMessageQuery = sql`
  select candidate.*, account.address as mailbox_address,
    case account.kind when 'google' then candidate.provider_id end as gmail_id
  from messages candidate
  join mail_accounts account on account.id = candidate.account_id
  where (
      candidate.id = todo.link_message_id
      or (candidate.fingerprint = todo.link_fingerprint and account.address = todo.link_mailbox_address)
      or (
        candidate.internet_message_id = send.internet_message_id
        and candidate.account_id = send.account_id
        and not ${hasFolderRole('candidate', ['drafts'])}
      )
    )
    and candidate.user_id = todo.user_id
    and candidate.presence <> 'gone'
  order by candidate.id = todo.link_message_id desc, candidate.id
  limit 1
`;

/**
 * The newest answer to `message` from someone else. A waiting to-do counts from the time of
 * sending, because a bounce can arrive before the Sent copy is stored.
 */
const newestReplyQuery = sql`
  select jsonb_build_object(
    'messageId', reply.id,
    'kind', case reply.kind when 'bounce' then 'bounce' else 'person' end,
    'from', reply.from_address,
    'fromName', reply.from_name,
    'receivedAt', reply.received_at,
    'unread', reply.unread
  )
  from (
    select * from messages where thread_id = message.thread_id
    union all
    select messages.* from bounce_reports join messages on messages.id = bounce_reports.message_id
    where returned_internet_message_id = message.internet_message_id
      and messages.account_id = message.account_id
  ) reply
  where reply.fingerprint <> message.fingerprint
    and reply.received_at >= least(message.received_at, case when todo.waiting then message.sent_at end)
    and reply.presence <> 'gone'
    and reply.kind in ('regular', 'bounce')
    and lower(reply.from_address) <> message.mailbox_address
    and not ${hasFolderRole('reply', ['drafts', 'sent'])}
  order by reply.received_at desc, reply.id
  limit 1
`;

interface LinkUpdate {
  userId: string;
  /** The revision that each changed to-do gets. */
  revision: number;
  /** Limits the update to one to-do. */
  todoId?: string;
}

/** Derives the link columns from the mail index. Returns whether a to-do changed. */
export async function updateTodoLinks(
  transaction: DatabaseTransaction,
  { userId, revision, todoId }: LinkUpdate,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    with link as materialized (
      select
        todo.id as todo_id,
        coalesce(message.account_id, todo.link_account_id) as account_id,
        coalesce(message.id, todo.link_message_id) as message_id,
        coalesce(message.mailbox_address, todo.link_mailbox_address) as mailbox_address,
        coalesce(message.fingerprint, todo.link_fingerprint) as fingerprint,
        coalesce(message.gmail_id, todo.link_gmail_id) as gmail_id,
        message.thread_id,
        case when not todo.done then (${newestReplyQuery}) end as reply
      from todos todo
      left join sends send on send.user_id = todo.user_id and send.id = todo.link_message_id
      left join lateral (${linkedMessageQuery}) message on true
      where todo.user_id = ${userId}
        and todo.link_message_id is not null
        and ${todoId ? sql`todo.id = ${todoId}` : sql`todo.deleted_at is null`}
    )
    update todos set
      revision = ${revision},
      link_account_id = link.account_id,
      link_message_id = link.message_id,
      link_mailbox_address = link.mailbox_address,
      link_fingerprint = link.fingerprint,
      link_gmail_id = link.gmail_id,
      link_thread_id = link.thread_id,
      link_reply = link.reply
    from link
    where todos.id = link.todo_id
      and (link_message_id, link_fingerprint, link_thread_id, link_reply)
        is distinct from (link.message_id, link.fingerprint, link.thread_id, link.reply)
  `.execute(transaction);
  return Boolean(numAffectedRows);
}

/**
 * Gmail's first sync indexes only recent mail. This moves unavailable links to a Google account
 * that was linked again, and has their messages indexed. Returns whether a to-do changed.
 */
export async function requestRelinkedMessages(
  transaction: DatabaseTransaction,
  { userId, revision }: LinkUpdate,
): Promise<boolean> {
  const { rows } = await sql<{ accountId: string; providerIds: string[] }>`
    with moved as (
      update todos set link_account_id = account.id, revision = ${revision}
      from mail_accounts account
      where todos.user_id = ${userId}
        and account.user_id = ${userId}
        and account.kind = 'google'
        and account.address = link_mailbox_address
        and account.id <> link_account_id
        and link_gmail_id is not null
        and link_thread_id is null
        and deleted_at is null
      returning link_account_id, link_gmail_id
    )
    select link_account_id as "accountId", array_agg(distinct link_gmail_id) as "providerIds"
    from moved group by link_account_id
  `.execute(transaction);
  for (const { accountId, providerIds } of rows) {
    await queueIndexRequest(transaction, accountId, { type: 'messages', providerIds });
  }
  return rows.length > 0;
}
