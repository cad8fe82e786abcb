import { emailAddressSchema, foldSearchText } from '@letterdone/core';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import type { ContactRow } from '../../db/tables/mail-index';
import type { Mailbox } from '../../mime/headers';
import { toStorableText, type FoundMessage } from './message-rows';
import { toRelation } from './sql-values';

const NO_REPLY_ADDRESS = /^[^@]*(?:no|not)[-_.]?reply/i;
const HAS_NEWER_NAME = sql`
  excluded.name <> '' and (contacts.name = '' or excluded.last_message_at >= contacts.last_message_at)
`;

const COLUMN_TYPES = {
  address: 'text',
  name: 'text',
  search_text: 'text',
  sent_count: 'integer',
  received_count: 'integer',
  last_message_at: 'timestamptz',
} as const;

type ContactCounts = Omit<ContactRow, 'account_id' | 'search_text'>;

function getCorrespondents({ source: { headers }, folderRoles }: FoundMessage): Mailbox[] {
  if (folderRoles.includes('sent')) return [...headers.to, ...headers.cc];
  const isIgnored =
    folderRoles.includes('spam') ||
    folderRoles.includes('drafts') ||
    headers.kind !== 'regular' ||
    NO_REPLY_ADDRESS.test(headers.from.address);
  return isIgnored ? [] : [headers.from];
}

function countContacts(messages: FoundMessage[]): ContactCounts[] {
  const contacts = new Map<string, ContactCounts>();
  for (const message of messages) {
    const receivedAt = message.row.received_at;
    for (const mailbox of getCorrespondents(message)) {
      const address = mailbox.address.trim().toLowerCase();
      const contact = contacts.get(address) ?? {
        address,
        name: '',
        sent_count: 0,
        received_count: 0,
        last_message_at: receivedAt,
      };
      const isNewest = receivedAt >= contact.last_message_at;
      if (isNewest) contact.last_message_at = receivedAt;
      if (mailbox.name && (isNewest || !contact.name)) contact.name = mailbox.name;
      contact[message.folderRoles.includes('sent') ? 'sent_count' : 'received_count']++;
      contacts.set(address, contact);
    }
  }
  return [...contacts.values()];
}

/** Counts the new `messages` towards their correspondents. The newest non-empty name wins. */
export async function storeContacts(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  const rows = countContacts(messages)
    .filter(({ address }) => emailAddressSchema.safeParse(address).success)
    .map((contact) => {
      const name = toStorableText(contact.name);
      const searchText = foldSearchText(`${name} ${contact.address}`);
      return { ...contact, name, search_text: searchText };
    });
  await sql`
    insert into contacts (account_id, ${sql.raw(Object.keys(COLUMN_TYPES).join())})
    select ${accountId}, * from ${toRelation(rows, COLUMN_TYPES)} as contact
    on conflict (account_id, address) do update set
      sent_count = contacts.sent_count + excluded.sent_count,
      received_count = contacts.received_count + excluded.received_count,
      last_message_at = greatest(contacts.last_message_at, excluded.last_message_at),
      name = case when ${HAS_NEWER_NAME} then excluded.name else contacts.name end,
      search_text = case when ${HAS_NEWER_NAME} then excluded.search_text else contacts.search_text end
  `.execute(transaction);
}
