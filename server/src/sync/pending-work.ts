import { sql } from 'kysely';
import { AS_PREPARED } from '../db/prepared-statements';
import { OwnershipLostError } from './account-state';
import type { AccountSync } from './sync-context';

// Most cycles have one step to do. These two queries save the other steps a query each.

interface QueuedWork {
  requestNumber: number;
  hasActions: boolean;
  hasIndexRequests: boolean;
}

export async function getQueuedWork({ db, account }: AccountSync): Promise<QueuedWork> {
  const { rows } = await sql<QueuedWork>`
    select
      last_request_number as "requestNumber",
      exists (
        select from message_actions where account_id = ${account.id} and state = 'pending'
      ) as "hasActions",
      exists (select from index_requests where account_id = ${account.id}) as "hasIndexRequests"
    from sync_states where account_id = ${account.id}
    ${AS_PREPARED}
  `.execute(db);
  if (!rows[0]) throw new OwnershipLostError(`Account ${account.id} was removed`);
  return rows[0];
}

/** `max` reads a partial index, where `exists` may scan the table in the hope of an early match. */
export async function hasBackgroundWork({ db, account }: AccountSync): Promise<boolean> {
  const accountMessages = sql`messages where account_id = ${account.id}`;
  const { rows } = await sql`
    select true
    where exists (select from sync_scopes where account_id = ${account.id} and not listing_done)
      or (select max(presence) from ${accountMessages} and presence in ('unconfirmed', 'missing')) is not null
      or (select max(received_at) from ${accountMessages} and presence = 'present' and snippet is null) is not null
      or (select max(received_at) from ${accountMessages} and presence = 'present' and is_stale) is not null
    ${AS_PREPARED}
  `.execute(db);
  return rows.length > 0;
}
