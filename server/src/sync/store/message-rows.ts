import { foldSearchText, removeUnstorableCharacters, truncateText } from '@letterdone/core';
import type { FolderRow, MessageRow } from '../../db/tables/mail-index';
import type { ProviderMessage } from '../../providers/mail-provider';
import { getMessageKeys, type MessageKey } from './assign-threads';
import { createFingerprint, createOrderedId, type DiscoveryOrder } from './message-identity';

const MAX_TEXT_LENGTH = 1000;
/** At three UTF-8 bytes a code unit, this stays within PostgreSQL's limit on an index row. */
const MAX_INDEXED_TEXT_LENGTH = 800;
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60_000;
export const MAX_STORED_TIME_MS = Date.UTC(9999, 0);

export const PREVIEW_COLUMN_TYPES = {
  id: 'uuid',
  kind: 'text',
  snippet: 'text',
  has_attachments: 'boolean',
} as const;

/** The insert fills these in. */
type DerivedColumn =
  | 'user_id'
  | 'account_id'
  | 'thread_id'
  | 'folder_ids'
  | 'unread'
  | 'sorted_at'
  | 'snoozed_until'
  | 'presence_changed_at'
  | 'copied_at'
  | 'is_stale';

/** A message from the provider, and the row that it gets unless the index already has one. */
export interface FoundMessage {
  source: ProviderMessage;
  folderRoles: FolderRow['role'][];
  row: Omit<MessageRow, DerivedColumn>;
  threadKeys: MessageKey[];
  searchText: string;
}

export function toStorableText(text: string, maxLength = MAX_TEXT_LENGTH): string {
  return truncateText(removeUnstorableCharacters(text), maxLength);
}

/** The snippet of our own sign-in mail would hold its code. */
export function toStoredSnippet(snippet: string | null, kind: MessageRow['kind']): string | null {
  return kind === 'signIn' ? '' : snippet && toStorableText(snippet);
}

function toStorableDate(date: Date | null): Date | null {
  return date && date.getTime() >= 0 && date.getTime() <= MAX_STORED_TIME_MS ? date : null;
}

/** An import can copy a forged Date header into the arrival time, which would pin the message. */
function getArrivalTime(reportedTime: Date | null, now: Date): Date {
  const isPlausible = reportedTime && reportedTime.getTime() <= now.getTime() + MAX_CLOCK_SKEW_MS;
  return isPlausible ? reportedTime : now;
}

function createSearchText(row: FoundMessage['row'], { headers }: ProviderMessage): string {
  const recipients = [...headers.to, ...headers.cc];
  const recipientText = recipients.map(({ name, address }) => `${name} ${address}`).join(' ');
  const senderText = `${row.from_name} ${row.from_address}`.replaceAll('\n', ' ');
  return foldSearchText(`${senderText}\n${row.subject} ${toStorableText(recipientText)}`);
}

/** Accepts any header values: a row that PostgreSQL rejects would fail its whole page. */
export function createFoundMessage(
  source: ProviderMessage,
  accountFolders: FolderRow[],
  order: DiscoveryOrder,
  now: Date,
): FoundMessage {
  const { headers, snippet } = source;
  const folders = accountFolders.filter(
    ({ provider_id }) => provider_id && source.folderProviderIds.includes(provider_id),
  );
  const folderIds = folders.map((folder) => folder.id);
  const sentAt = toStorableDate(headers.sentAt);
  const receivedAt = getArrivalTime(toStorableDate(source.receivedAt) ?? sentAt, now);
  const row: FoundMessage['row'] = {
    id: createOrderedId(order),
    provider_id: source.providerId,
    provider_folder_ids: folderIds,
    provider_unread: source.unread,
    presence: 'present',
    fingerprint: createFingerprint(source),
    internet_message_id:
      headers.internetMessageId &&
      toStorableText(headers.internetMessageId, MAX_INDEXED_TEXT_LENGTH),
    kind: headers.kind,
    from_address: toStorableText(headers.from.address),
    from_name: toStorableText(headers.from.name),
    to_addresses: headers.to.map((recipient) => toStorableText(recipient.address)),
    subject: toStorableText(headers.subject),
    snippet: toStoredSnippet(snippet, headers.kind),
    sent_at: sentAt,
    received_at: receivedAt,
    has_attachments: source.hasAttachments,
  };
  return {
    source,
    row,
    folderRoles: folders.map((folder) => folder.role),
    threadKeys: getMessageKeys(source),
    searchText: createSearchText(row, source),
  };
}
