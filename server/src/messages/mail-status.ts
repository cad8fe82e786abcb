import type { MailStatus } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { AS_PREPARED } from '../db/prepared-statements';

const FAILED_ACTION_MAX_AGE_MS = 7 * 24 * 60 * 60_000;
const MAX_FAILED_ACTION_COUNT = 20;

/** Covers the accounts' own columns too, so their writers need not increment a revision. */
function selectRevision(userId: string) {
  return sql<{ revision: string }>`
    select md5(coalesce(string_agg(
      (id, revision, status, first_sync_done, display_name, sender_name, colour, signature)::text,
      '' order by id
    ), '')) as revision
    from mail_accounts left join sync_states on account_id = id
    where user_id = ${userId}
  `;
}

/** Changes whenever a message, a folder or an account of the user may have changed. */
export async function getMailRevision(db: Database, userId: string): Promise<string> {
  const { rows } = await selectRevision(userId).execute(db);
  return rows[0]?.revision ?? '';
}

/** One query on counters, since every open app polls it. */
export async function getMailStatus(db: Database, userId: string, now: Date): Promise<MailStatus> {
  const unreadCounts = sql<MailStatus['unreadCounts']>`(
    select coalesce(json_object_agg(account.id, (
      select coalesce(sum(unread_count), 0) from folders where account_id = account.id and role = 'inbox'
    )), '{}')
    from mail_accounts as account
    where user_id = ${userId} and status <> 'needsReauth'
  )`;
  const failedActions = sql<MailStatus['failedActions']>`(
    select coalesce(json_agg(failed), '[]') from (
      select message_actions.id, account_id as "accountId", action,
        cardinality(message_ids) as "messageCount", finished_at as "failedAt"
      from message_actions join mail_accounts on mail_accounts.id = account_id
      where user_id = ${userId} and state = 'failed'
        and finished_at > ${new Date(now.getTime() - FAILED_ACTION_MAX_AGE_MS)}
      order by finished_at desc limit ${MAX_FAILED_ACTION_COUNT}
    ) as failed
  )`;
  const status = await db
    .selectNoFrom([
      sql<string>`(${selectRevision(userId)})`.as('revision'),
      unreadCounts.as('unreadCounts'),
      failedActions.as('failedActions'),
    ])
    .modifyEnd(AS_PREPARED)
    .executeTakeFirstOrThrow();
  return {
    ...status,
    failedActions: status.failedActions.map((action) => ({
      ...action,
      failedAt: new Date(action.failedAt).toISOString(),
    })),
  };
}
