import type { gmail_v1 } from '@googleapis/gmail';
import type { FolderRole } from '@letterdone/core';
import type { ProviderFolder } from '../mail-provider';
import { API_PATH, type GmailClient } from './gmail-client';

/** Gmail has no such label: archived mail is the mail in no other system folder. */
export const ARCHIVE_FOLDER_ID = 'archive';

/** The other system labels are flags or inbox tabs, not folders. */
const SYSTEM_FOLDERS: ProviderFolder[] = [
  { providerId: 'INBOX', name: 'Inbox', role: 'inbox' },
  { providerId: 'SENT', name: 'Sent', role: 'sent' },
  { providerId: 'DRAFT', name: 'Drafts', role: 'drafts' },
  { providerId: ARCHIVE_FOLDER_ID, name: 'Archive', role: 'archive' },
  { providerId: 'SPAM', name: 'Spam', role: 'spam' },
  { providerId: 'TRASH', name: 'Trash', role: 'trash' },
];

const USER_LABEL_ID_PREFIX = 'Label_';

function getFolderIds(labelIds: string[]): string[] {
  if (labelIds.includes('TRASH')) return ['TRASH'];
  if (labelIds.includes('SPAM')) return ['SPAM'];
  const systemIds = ['INBOX', 'SENT', 'DRAFT'].filter((id) => labelIds.includes(id));
  const userIds = labelIds.filter((id) => id.startsWith(USER_LABEL_ID_PREFIX));
  return [...(systemIds.length > 0 ? systemIds : [ARCHIVE_FOLDER_ID]), ...userIds];
}

export function readLabels(labelIds: string[]): { folderProviderIds: string[]; unread: boolean } {
  return { folderProviderIds: getFolderIds(labelIds), unread: labelIds.includes('UNREAD') };
}

function toFolder({ id, name }: gmail_v1.Schema$Label): ProviderFolder {
  return { providerId: id ?? '', name: name ?? '', role: null };
}

export async function listFolders(client: GmailClient): Promise<ProviderFolder[]> {
  const { labels = [] } = await client.requestJson<gmail_v1.Schema$ListLabelsResponse>(
    'listLabels',
    { path: `${API_PATH}/labels` },
  );
  return [...SYSTEM_FOLDERS, ...labels.filter((label) => label.type === 'user').map(toFolder)];
}

export async function createFolder(
  client: GmailClient,
  name: string,
  role: FolderRole | null,
): Promise<ProviderFolder> {
  const existingFolder = (await listFolders(client)).find((folder) =>
    role === null ? folder.name.toLowerCase() === name.toLowerCase() : folder.role === role,
  );
  if (existingFolder) return existingFolder;
  const request = { method: 'POST', path: `${API_PATH}/labels`, json: { name } } as const;
  return toFolder(await client.requestJson<gmail_v1.Schema$Label>('createLabel', request));
}
