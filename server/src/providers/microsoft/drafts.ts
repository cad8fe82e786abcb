import { simpleParser, type Attachment } from 'mailparser';
import { buffer } from 'node:stream/consumers';
import type { OutgoingMessage } from '../outgoing-mail';
import type { VendorClient } from '../vendor-client';
import { allowNotFound, hasStatus } from '../vendor-errors';
import { getMessagePath, USER_PATH, type GraphMailbox } from './graph-client';
import { rebuildSource } from './rebuild-source';
import { uploadAttachment } from './upload-attachment';

/** In base64, this stays under Graph's limit of 4 MB a request. */
const MAX_SOURCE_BYTES = 2_900_000;

export interface GraphDraft {
  id: string;
  internetMessageId?: string | null;
}

/** Takes the files out of a source that exceeds the request limit. */
async function splitMessage(
  message: OutgoingMessage,
): Promise<{ source: Buffer; files: Attachment[] }> {
  if (message.sourceBytes <= MAX_SOURCE_BYTES) {
    return { source: await buffer(message.openSource()), files: [] };
  }
  const { headerLines, text, html, attachments } = await simpleParser(message.openSource(), {
    ignoreEmbedded: true,
    keepCidLinks: true,
    skipHtmlToText: true,
    skipTextToHtml: true,
    checksumAlgo: false,
  });
  // mailparser gives header lines with one character for each byte.
  const lines = headerLines.map(({ line }) => Buffer.from(line, 'latin1').toString());
  const source = await rebuildSource(lines, { text, html: html || undefined });
  return { source, files: attachments };
}

/** DELETE can leave the message in Deleted Items, so it is only for a mailbox that refuses to purge. */
async function purgeMessage(client: VendorClient, path: string): Promise<void> {
  try {
    await client.requestBuffer({ method: 'POST', path: `${path}/permanentDelete` });
  } catch (error) {
    if (!hasStatus(error, 400, 403, 405)) throw error;
    await client.requestBuffer({ method: 'DELETE', path });
  }
}

/** A sent draft keeps its id in Sent Items, so `isDraft` is checked first. */
export async function deleteDraft({ client }: GraphMailbox, providerId: string): Promise<void> {
  const path = getMessagePath(providerId);
  const message = await allowNotFound(
    client.requestJson<{ isDraft: boolean }>({ path, query: { $select: 'isDraft' } }),
  );
  if (!message?.isDraft) return;
  try {
    await purgeMessage(client, path);
  } catch (error) {
    // An immutable id still finds a deleted message, and deleting that again gives this 403.
    const isAlreadyDeleted = hasStatus(error, 403) && error.code === 'ErrorCannotDeleteObject';
    if (!isAlreadyDeleted && !hasStatus(error, 404)) throw error;
  }
}

/** Cleans up after a failure, which is the error to report whether or not this succeeds. */
export function discardDraft(mailbox: GraphMailbox, providerId: string): Promise<void> {
  return deleteDraft(mailbox, providerId).catch(() => undefined);
}

/** Created from MIME, since JSON accepts no In-Reply-To or References header. */
export async function createDraft(
  mailbox: GraphMailbox,
  message: OutgoingMessage,
): Promise<GraphDraft> {
  const { source, files } = await splitMessage(message);
  const draft = await mailbox.client.requestJson<GraphDraft>({
    method: 'POST',
    path: `${USER_PATH}/messages`,
    headers: { 'Content-Type': 'text/plain' },
    body: Buffer.from(source.toString('base64')),
  });
  try {
    for (const file of files) await uploadAttachment(mailbox, draft.id, file);
  } catch (error) {
    await discardDraft(mailbox, draft.id);
    throw error;
  }
  return draft;
}
