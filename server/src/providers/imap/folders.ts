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
  isGmailArchive: boolean;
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

const GMAIL_ROLE_BY_SPECIAL_USE: Record<string, FolderRole | null> = {
  ...ROLE_BY_SPECIAL_USE,
  '\\All': 'archive',
  '\\Archive': null,
};

/** A writable selection clears \Recent, which on a Maildir renames files and forces a rescan. */
const READ_ONLY = { readOnly: true };

const UNSELECTABLE_ATTRIBUTES = ['\\noselect', '\\nonexistent'];
/** These folders are views of messages that are stored in other folders. */
const VIRTUAL_ATTRIBUTES = ['\\all', '\\flagged', '\\important'];
const OMITTED_ATTRIBUTES = new Set([...UNSELECTABLE_ATTRIBUTES, ...VIRTUAL_ATTRIBUTES]);

/** On Gmail, archived mail is the part of All Mail that is in no other system folder. */
function isGmailArchive(client: ImapFlow, { specialUse }: { specialUse?: string }): boolean {
  return specialUse === '\\All' && client.capabilities.has('X-GM-EXT-1');
}

function isStorageFolder({ flags }: ListResponse): boolean {
  return ![...flags].some((attribute) => OMITTED_ATTRIBUTES.has(attribute.toLowerCase()));
}

/** Proton Mail Bridge keeps the user's folders below "Folders", and creates them nowhere else. */
function getUserFolderParents(entries: ListResponse[]): string[] {
  const hasContainer = (path: string) =>
    entries.some((entry) => entry.path === path && !isStorageFolder(entry));
  return hasContainer('Folders') && hasContainer('Labels') ? ['Folders'] : [];
}

function removePrefix(text: string, prefix: string): string {
  return text.startsWith(prefix) ? text.slice(prefix.length) : text;
}

function toProviderFolders(client: ImapFlow, entries: ListResponse[]): ProviderFolder[] {
  const parentPrefix = [...getUserFolderParents(entries), ''].join('/');
  const listedEntries = entries.filter(
    (entry) => isStorageFolder(entry) || isGmailArchive(client, entry),
  );
  const roles = client.capabilities.has('X-GM-EXT-1')
    ? GMAIL_ROLE_BY_SPECIAL_USE
    : ROLE_BY_SPECIAL_USE;
  return listedEntries.map(({ path, delimiter, specialUse = '' }) => {
    const relativePath = removePrefix(path, client.namespace?.prefix ?? '');
    const fullName = delimiter ? relativePath.replaceAll(delimiter, '/') : relativePath;
    return {
      providerId: path,
      name: removePrefix(fullName, parentPrefix),
      role: roles[specialUse] ?? null,
    };
  });
}

export async function listFolders(client: ImapFlow): Promise<ProviderFolder[]> {
  return toProviderFolders(client, await client.list());
}

export async function createFolder(
  client: ImapFlow,
  name: string,
  role: FolderRole | null,
): Promise<ProviderFolder> {
  const entries = await client.list();
  const folders = toProviderFolders(client, entries);
  const existingFolder =
    folders.find((folder) => role !== null && folder.role === role) ??
    folders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
  if (existingFolder) return existingFolder;

  // imapflow adds the namespace prefix and joins the levels with the server's delimiter.
  const { path } = await client.mailboxCreate([
    ...getUserFolderParents(entries),
    ...name.split('/'),
  ]);
  const createdFolder = (await listFolders(client)).find((folder) => folder.providerId === path);
  if (!createdFolder) throw new ProviderError('refused', 'LIST omits the folder after CREATE');
  return createdFolder;
}

/**
 * Opens the folder again even where it is selected, because some servers report other sessions'
 * changes late or never.
 */
export async function selectFolder(
  client: ImapFlow,
  path: string,
  options = READ_ONLY,
): Promise<SelectedFolder> {
  const mailbox = await client.mailboxOpen(path, options);
  const { uidValidity, uidNext, exists, highestModseq, noModseq } = mailbox;
  // Archiving changes no flag in All Mail, so that folder is always searched.
  const hasModseq =
    client.enabled.has('CONDSTORE') &&
    !noModseq &&
    highestModseq &&
    !isGmailArchive(client, mailbox);
  return {
    path,
    uidValidity: String(uidValidity),
    messageCount: exists,
    uidNext: uidNext ?? null,
    highestModseq: hasModseq ? String(highestModseq) : null,
    isGmailArchive: isGmailArchive(client, mailbox),
  };
}

/** False where the folder no longer exists, or a new UIDVALIDITY has voided its known UIDs. */
export async function selectKnownFolder(
  client: ImapFlow,
  folder: FolderIdentity,
  options = READ_ONLY,
): Promise<boolean> {
  try {
    return (await selectFolder(client, folder.path, options)).uidValidity === folder.uidValidity;
  } catch (error) {
    if ((error as ImapFlowError).mailboxMissing) return false;
    throw error;
  }
}

export function isFolderSelected({ mailbox }: ImapFlow, folder: FolderIdentity): boolean {
  if (!mailbox) return false;
  return mailbox.path === folder.path && String(mailbox.uidValidity) === folder.uidValidity;
}
