import type { FolderRole } from '@letterdone/core';
import type { ImapFlow, ImapFlowError, ListResponse } from 'imapflow';
import type { ProviderFolder } from '../mail-provider';
import { ProviderError } from '../provider-error';
import type { FolderIdentity } from './message-ids';

export interface SelectedFolder extends FolderIdentity {
  /** Includes messages flagged \Deleted. */
  messageCount: number;
  /** Null where the server does not send UIDNEXT. */
  uidNext: number | null;
  /** Null without CONDSTORE (RFC 7162). */
  highestModseq: string | null;
}

/** imapflow gives each use to one folder: by SPECIAL-USE attribute, else by localized name. */
const ROLE_BY_SPECIAL_USE: Record<string, FolderRole> = {
  '\\Archive': 'archive',
  '\\Drafts': 'drafts',
  '\\Inbox': 'inbox',
  '\\Junk': 'spam',
  '\\Sent': 'sent',
  '\\Trash': 'trash',
};

const UNSELECTABLE_ATTRIBUTES = ['\\noselect', '\\nonexistent'];
/** These folders are views of messages that are stored in other folders. */
const VIRTUAL_ATTRIBUTES = ['\\all', '\\flagged', '\\important'];
const OMITTED_ATTRIBUTES = new Set([...UNSELECTABLE_ATTRIBUTES, ...VIRTUAL_ATTRIBUTES]);

function isStorageFolder({ flags }: ListResponse): boolean {
  return ![...flags].some((attribute) => OMITTED_ATTRIBUTES.has(attribute.toLowerCase()));
}

function getDisplayName({ path, delimiter }: ListResponse, namespacePrefix: string): string {
  const relativePath = path.startsWith(namespacePrefix) ? path.slice(namespacePrefix.length) : path;
  return delimiter ? relativePath.replaceAll(delimiter, '/') : relativePath;
}

export async function listFolders(client: ImapFlow): Promise<ProviderFolder[]> {
  const entries = await client.list();
  return entries.filter(isStorageFolder).map((entry) => ({
    providerId: entry.path,
    name: getDisplayName(entry, client.namespace?.prefix ?? ''),
    role: ROLE_BY_SPECIAL_USE[entry.specialUse ?? ''] ?? null,
  }));
}

export async function createFolder(
  client: ImapFlow,
  name: string,
  role: FolderRole | null,
): Promise<ProviderFolder> {
  const folders = await listFolders(client);
  const existingFolder =
    folders.find((folder) => role !== null && folder.role === role) ??
    folders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
  if (existingFolder) return existingFolder;

  // imapflow adds the namespace prefix and joins the levels with the server's delimiter.
  const { path } = await client.mailboxCreate(name.split('/'));
  const createdFolder = (await listFolders(client)).find((folder) => folder.providerId === path);
  if (!createdFolder) throw new ProviderError('refused', 'LIST omits the folder after CREATE');
  return createdFolder;
}

/** Sends SELECT even for the selected folder: some servers report others' changes late or never. */
export async function selectFolder(client: ImapFlow, path: string): Promise<SelectedFolder> {
  const { uidValidity, uidNext, exists, highestModseq, noModseq } = await client.mailboxOpen(path);
  const hasModseq = client.enabled.has('CONDSTORE') && !noModseq && highestModseq;
  return {
    path,
    uidValidity: String(uidValidity),
    messageCount: exists,
    uidNext: uidNext ?? null,
    highestModseq: hasModseq ? String(highestModseq) : null,
  };
}

/** False where the folder no longer exists, or a new UIDVALIDITY has voided its known UIDs. */
export async function selectKnownFolder(
  client: ImapFlow,
  folder: FolderIdentity,
): Promise<boolean> {
  try {
    return (await selectFolder(client, folder.path)).uidValidity === folder.uidValidity;
  } catch (error) {
    if ((error as ImapFlowError).mailboxMissing) return false;
    throw error;
  }
}

export function isFolderSelected({ mailbox }: ImapFlow, folder: FolderIdentity): boolean {
  if (!mailbox) return false;
  return mailbox.path === folder.path && String(mailbox.uidValidity) === folder.uidValidity;
}
