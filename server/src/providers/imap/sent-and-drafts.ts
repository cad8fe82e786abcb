import type { ImapFlow } from 'imapflow';
import { setTimeout } from 'node:timers/promises';
import { parseHeaders } from '../../mime/headers';
import type { ProviderMessage } from '../mail-provider';
import type { OutgoingMessage } from '../outgoing-mail';
import { ProviderError } from '../provider-error';
import { fetchRows } from './fetch-rows';
import { searchUids } from './folder-state';
import { createFolder, listFolders, selectFolder, selectKnownFolder } from './folders';
import type { ImapConnection } from './imap-connection';
import { runCheckedCommand } from './imap-errors';
import { deleteMessages } from './message-actions';
import { formatProviderId, parseProviderId } from './message-ids';
import { fetchSummaries } from './message-summaries';
import { toDateCriteria } from './search';

const WRITABLE = { readOnly: false };
const MAX_COMPARED_MESSAGE_COUNT = 500;
const MIN_UPLOAD_BYTES_PER_SECOND = 50_000;

const SENT_COPY_POLL_INTERVAL_MS = 1000;
const SENT_COPY_WAIT_MS = { knownHost: 10_000, otherHost: 1000 };
/** SMTP hosts that are known to save their own Sent copy. Any other host might. */
const SAVING_HOST_PATTERN = /\.(gmail|googlemail|yahoo|aol|zoho|office365|outlook)\.[a-z.]+$/;

/** Compares the headers of the selected folder's newest mail: SEARCH HEADER fails on some hosts. */
async function findRecentUid(client: ImapFlow, internetMessageId: string, after: Date) {
  const uids = await searchUids(client, { deleted: false, ...toDateCriteria({ after }) });
  const recentUids = uids.slice(-MAX_COMPARED_MESSAGE_COUNT);
  const rows = await fetchRows(client, recentUids, { headers: ['message-id'] });
  return rows.find(
    ({ headers }) => headers && parseHeaders(headers).internetMessageId === internetMessageId,
  )?.uid;
}

/** A server sends nothing while it receives a message. */
function getUploadOptions({ sourceBytes }: OutgoingMessage) {
  return { stallTimeoutSeconds: 60 + sourceBytes / MIN_UPLOAD_BYTES_PER_SECOND };
}

/** The folder must be selected and writable: imapflow drops the flags that a selection forbids. */
async function appendMessage(
  client: ImapFlow,
  path: string,
  message: OutgoingMessage,
  flags: string[],
) {
  const source = Buffer.alloc(message.sourceBytes);
  let offset = 0;
  for await (const chunk of message.openSource() as AsyncIterable<Buffer>) {
    source.set(chunk, offset);
    offset += chunk.length;
  }
  return runCheckedCommand(client, () => client.append(path, source.subarray(0, offset), flags));
}

export async function findSentMessage(
  client: ImapFlow,
  internetMessageId: string,
  sendStartedAt: Date,
): Promise<ProviderMessage | null> {
  const sentFolder = (await listFolders(client)).find(({ role }) => role === 'sent');
  if (!sentFolder) return null;
  const folder = await selectFolder(client, sentFolder.providerId);
  const uid = await findRecentUid(client, internetMessageId, sendStartedAt);
  if (uid === undefined) return null;
  const messages = await fetchSummaries(client, { ...folder, uids: [uid] }, { withSnippets: true });
  return messages[0] ?? null;
}

export async function ensureSentCopy(
  connection: ImapConnection,
  smtpHost: string,
  message: OutgoingMessage,
  acceptedAt: Date,
): Promise<void> {
  const waitMs = SENT_COPY_WAIT_MS[SAVING_HOST_PATTERN.test(smtpHost) ? 'knownHost' : 'otherHost'];
  const deadline = Math.min(acceptedAt.getTime(), Date.now()) + waitMs;
  const { providerId: path } = await connection.run((client) =>
    createFolder(client, 'Sent', 'sent'),
  );

  /** Returns whether the folder holds the copy afterwards. */
  async function appendCopyIfOverdue(client: ImapFlow): Promise<boolean> {
    const isOverdue = Date.now() >= deadline;
    await selectFolder(client, path, WRITABLE);
    if (await findRecentUid(client, message.internetMessageId, acceptedAt)) return true;
    if (isOverdue) await appendMessage(client, path, message, ['\\Seen']);
    return isOverdue;
  }

  while (!(await connection.run(appendCopyIfOverdue, getUploadOptions(message))))
    await setTimeout(SENT_COPY_POLL_INTERVAL_MS);
}

export function saveDraft(connection: ImapConnection, message: OutgoingMessage): Promise<string> {
  let mayBeAppended = false;
  return connection.run(async (client) => {
    const { providerId: path } = await createFolder(client, 'Drafts', 'drafts');
    const folder = await selectFolder(client, path, WRITABLE);
    const findUid = () => findRecentUid(client, message.internetMessageId, new Date());
    // This runs again after a dropped connection, which may have lost only the answer.
    let uid = mayBeAppended ? await findUid() : undefined;
    mayBeAppended = true;
    uid ??= (await appendMessage(client, path, message, ['\\Draft', '\\Seen'])).uid;
    uid ??= await selectFolder(client, path).then(findUid);
    if (uid === undefined) throw new ProviderError('refused', 'The draft is missing after APPEND');
    return formatProviderId(folder, uid);
  }, getUploadOptions(message));
}

export async function deleteDraft(client: ImapFlow, providerId: string): Promise<void> {
  const location = parseProviderId(providerId);
  const draftsFolder = (await listFolders(client)).find(({ role }) => role === 'drafts');
  if (draftsFolder?.providerId !== location.path) return;
  if (!(await selectKnownFolder(client, location, WRITABLE))) return;
  await deleteMessages(client, [location.uid]);
}
