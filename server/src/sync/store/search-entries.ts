import { foldSearchText } from '@letterdone/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import { toStorableText, type FoundMessage } from './message-rows';
import { toRecordset } from './sql-values';

function createSearchEntry({ row, source }: FoundMessage) {
  const recipients = [...source.headers.to, ...source.headers.cc];
  const recipientText = recipients.map(({ name, address }) => `${name} ${address}`).join(' ');
  const senderText = `${row.from_name} ${row.from_address}`.replaceAll('\n', ' ');
  return {
    message_id: row.id,
    received_at: row.received_at,
    search_text: foldSearchText(`${senderText}\n${row.subject} ${toStorableText(recipientText)}`),
  };
}

export async function insertSearchEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  await sql`
    insert into search_entries (account_id, received_at, message_id, search_text)
    select ${accountId}, received_at, message_id, search_text
    from ${toRecordset('search_entries', messages.map(createSearchEntry))}
  `.execute(transaction);
}
