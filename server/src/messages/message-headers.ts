import { ApiError, type FolderRole, type MessageHeader } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { FolderRow, MessageRow } from '../db/tables/mail-index';
import { toAnyOf } from '../sync/store/sql-values';

/** Decides the `folder` of a message that is in several. */
const ROLE_PRECEDENCE: FolderRole[] = ['trash', 'spam', 'drafts', 'inbox', 'sent', 'archive'];

const HEADER_COLUMNS = [
  'id',
  'account_id',
  'thread_id',
  'folder_ids',
  'from_address',
  'from_name',
  'to_addresses',
  'subject',
  'snippet',
  'sent_at',
  'received_at',
  'sorted_at',
  'snoozed_until',
  'unread',
  'has_attachments',
] as const;
export type HeaderRow = Pick<MessageRow, (typeof HEADER_COLUMNS)[number]> &
  Pick<MessageHeader, 'thread'>;
export const HEADER_COLUMN_LIST = sql.raw(HEADER_COLUMNS.join(', '));

type HeaderFolder = Pick<FolderRow, 'id' | 'name' | 'role' | 'is_label'>;

export interface IndexedMessage {
  row: MessageRow;
  header: MessageHeader;
}

function toMessageHeader(row: HeaderRow, knownFolders: HeaderFolder[]): MessageHeader {
  const folders = knownFolders.filter((folder) => row.folder_ids.includes(folder.id));
  const role = ROLE_PRECEDENCE.find((role) => folders.some((folder) => folder.role === role));
  const date = row.sent_at && row.sent_at < row.received_at ? row.sent_at : row.received_at;
  return {
    id: row.id,
    accountId: row.account_id,
    threadId: row.thread_id,
    folder: role ?? row.folder_ids[0] ?? 'archive',
    from: row.from_address,
    fromName: row.from_name,
    to: row.to_addresses,
    subject: row.subject,
    snippet: row.snippet ?? '',
    date: date.toISOString(),
    receivedAt: row.received_at.toISOString(),
    sortedAt: row.sorted_at.toISOString(),
    snoozedUntil: role === 'inbox' && row.snoozed_until ? row.snoozed_until.toISOString() : null,
    unread: row.unread,
    hasAttachments: row.has_attachments,
    labels: folders.filter((folder) => folder.is_label).map((folder) => folder.name),
    thread: row.thread,
  };
}

async function loadFoldersOf(db: Database, rows: HeaderRow[]): Promise<HeaderFolder[]> {
  const folderIds = [...new Set(rows.flatMap((row) => row.folder_ids))];
  if (folderIds.length === 0) return [];
  return db
    .selectFrom('folders')
    .select(['id', 'name', 'role', 'is_label'])
    .where('id', '=', toAnyOf(folderIds))
    .orderBy('name')
    .execute();
}

/** Makes no query where `loadedFolders` has every folder of `rows`. */
export async function toMessageHeaders(
  db: Database,
  rows: HeaderRow[],
  loadedFolders: HeaderFolder[] = [],
): Promise<MessageHeader[]> {
  const loadedIds = new Set(loadedFolders.map((folder) => folder.id));
  const isLoaded = rows.every((row) => row.folder_ids.every((id) => loadedIds.has(id)));
  const folders = isLoaded ? loadedFolders : await loadFoldersOf(db, rows);
  return rows.map((row) => toMessageHeader(row, folders));
}

/** Throws `not_found` where `messageId` is unknown, gone or another user's. */
export async function getUserMessage(
  db: Database,
  userId: string,
  messageId: string,
): Promise<IndexedMessage> {
  const row = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .where('user_id', '=', userId)
    .where('presence', '<>', 'gone')
    .executeTakeFirst();
  if (!row) throw new ApiError('not_found', `Message ${messageId} does not exist`);
  return { row, header: toMessageHeader(row, await loadFoldersOf(db, [row])) };
}

/** SQL condition: the `messages` row named `tableAlias` is in a folder with one of `roles`. */
export function hasFolderRole(tableAlias: string, roles: FolderRole[]): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from folders
    where folders.id = any(${sql.ref(`${tableAlias}.folder_ids`)}) and folders.role = any(${roles})
  )`;
}
