import { readJson, type GraphCall, type GraphReply } from './graph-call';
import { decodeMailboxName, encodeMailboxName } from '../mailbox-names';

interface Folder {
  id: string;
  displayName: string;
  parentFolderId: string;
}

/** Reads the ids that imapkit has given to folders that are new since the last request. */
export async function loadFolderIds({ mailbox, callImapkit }: GraphCall): Promise<void> {
  const imapFolders = mailbox.control.listMailboxes().filter(({ selectable }) => selectable);
  if (imapFolders.every(({ mailboxId }) => mailbox.folderIds.has(mailboxId))) return;

  const { value: folders } = (await callImapkit<{ value: Folder[] }>('/mailFolders/delta')).body;
  function getPath({ displayName, parentFolderId }: Folder): string {
    const parent = folders.find(({ id }) => id === parentFolderId);
    if (parent) return `${getPath(parent)}/${displayName}`;
    return displayName === 'Inbox' ? 'INBOX' : displayName;
  }
  for (const folder of folders) {
    const imapFolder = imapFolders.find(({ path }) => path === getPath(folder));
    if (imapFolder) mailbox.folderIds.set(imapFolder.mailboxId, folder.id);
  }
}

/** imapkit takes and shows folder names in IMAP's modified UTF-7. */
export async function forwardFolderCall(call: GraphCall): Promise<GraphReply> {
  const { method, path, query } = call;
  const displayName = method === 'POST' && encodeMailboxName(readJson<Folder>(call).displayName);
  if (query.has('$top')) {
    query.set('$top', String(Math.min(Number(query.get('$top')), call.mailbox.maxPageSize)));
  }
  const reply = await call.callImapkit<Folder | { value: Folder[] }>(
    `${path}?${query.toString()}`,
    {
      method,
      body: displayName ? Buffer.from(JSON.stringify({ displayName })) : undefined,
    },
  );
  for (const folder of 'value' in reply.body ? reply.body.value : [reply.body]) {
    folder.displayName = decodeMailboxName(folder.displayName);
  }
  return reply;
}
