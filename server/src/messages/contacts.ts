import { getSearchWords, type Contact } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/**
 * Matches at the start of a word come first, then people that the user has written to. Within
 * those, the message count decides, and it counts for less with each month of silence.
 */
export async function listContacts(
  db: Database,
  userId: string,
  query: { q: string; limit: number },
): Promise<Contact[]> {
  const words = getSearchWords(query.q);
  const conditions = words.map((word) => sql`strpos(search_text, ${word}) > 0`);
  const { rows } = await sql<Contact>`
    select contacts.address, (array_agg(name order by name = '', last_message_at desc))[1] as name
    from contacts join mail_accounts on mail_accounts.id = account_id
    where ${sql.join([sql`user_id = ${userId}`, ...conditions], sql` and `)}
    group by contacts.address
    order by
      bool_or(strpos(' ' || search_text, ${` ${words[0] ?? ''}`}) > 0) desc,
      sum(sent_count) > 0 desc,
      sum(sent_count + received_count)
        / (30.0 + abs(extract(day from now() - max(last_message_at)))) desc,
      contacts.address
    limit ${query.limit}
  `.execute(db);
  return rows;
}
