import { Headers } from '@zone-eu/mailsplit';
import { randomUUID } from 'node:crypto';
import MimeNode from 'nodemailer/lib/mime-node';
import { readHeaderFields, readMailboxes } from '../../../server/src/mime/header-fields';
import type { Delivery } from '../submission-server';
import { GraphError, readJson, type GraphCall, type GraphReply } from './graph-call';
import type { StoredMessage } from './graph-mailbox';
import { describeMessage, forwardMessageCall, requireMessage } from './messages';

export interface AttachmentFields {
  name: string;
  contentType?: string;
  contentId?: string;
  isInline?: boolean;
}

function readDraft({ mailbox }: GraphCall, { path, uid }: StoredMessage) {
  const { raw = Buffer.alloc(0) } = mailbox.control.getMessage(path, uid, { raw: true });
  const bodyOffset = raw.indexOf('\r\n\r\n') + 4;
  return { headers: new Headers(raw.subarray(0, bodyOffset)), body: raw.subarray(bodyOffset) };
}

function getNewestMessage({ mailbox }: GraphCall, path: string): StoredMessage {
  const message = mailbox.listMessages().findLast((item) => item.path === path);
  if (!message) throw new GraphError(404, 'ErrorItemNotFound');
  return message;
}

/** The request body is base64 MIME. imapkit creates drafts only from JSON. */
export async function createDraft(call: GraphCall): Promise<GraphReply> {
  const raw = Buffer.from(String(call.body), 'base64');
  if (!raw.includes('\r\n\r\n')) throw new GraphError(400, 'ErrorMimeContentInvalidBase64String');
  call.mailbox.control.addMessage('Drafts', { raw, flags: ['\\Seen', '\\Draft'] });
  const draft = getNewestMessage(call, 'Drafts');
  return { status: 201, body: await describeMessage(call, draft, call.query) };
}

/** Wraps the draft's body and the file in a multipart/mixed. The draft keeps its immutable id. */
export async function attachFile(
  call: GraphCall,
  draftId: string,
  { name, contentType, contentId, isInline }: AttachmentFields,
  content: Buffer,
): Promise<void> {
  const filePart = new MimeNode('multipart/mixed').createChild(contentType, { filename: name });
  filePart.setHeader('Content-Disposition', isInline ? 'inline' : 'attachment');
  filePart.setHeader('Content-Transfer-Encoding', 'base64');
  if (contentId) filePart.setHeader('Content-ID', `<${contentId}>`);
  const fileSource = await filePart.setContent(content).build();

  const draft = requireMessage(call, draftId);
  const { headers, body } = readDraft(call, draft);
  const bodyFields = [...headers.get('Content-Type'), ...headers.get('Content-Transfer-Encoding')];
  const boundary = randomUUID();
  headers.remove('Content-Transfer-Encoding');
  headers.update('Content-Type', `multipart/mixed; boundary="${boundary}"`);
  const raw = Buffer.concat([
    headers.build(),
    Buffer.from([`--${boundary}`, ...bodyFields, '', ''].join('\r\n')),
    body,
    Buffer.from(`\r\n--${boundary}\r\n`),
    fileSource,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  const { uid } = call.mailbox.control.replaceMessage(draft.path, draft.uid, { raw });
  call.mailbox.assignImmutableId(draft.path, uid, draft.immutableId);
}

export async function addAttachment(call: GraphCall, draftId: string): Promise<GraphReply> {
  const { contentBytes, ...fields } = readJson<AttachmentFields & { contentBytes: string }>(call);
  await attachFile(call, draftId, fields, Buffer.from(contentBytes, 'base64'));
  return { status: 201, body: fields };
}

/** imapkit sends the draft. Its copy in Sent Items then takes over the immutable id. */
export async function sendDraft(
  call: GraphCall,
  draftId: string,
  onDelivery?: (delivery: Delivery) => void,
): Promise<GraphReply> {
  const draft = requireMessage(call, draftId);
  const { headers, body } = readDraft(call, draft);
  const reply = await forwardMessageCall(call, draftId, '/send');
  call.mailbox.assignImmutableId('Sent', getNewestMessage(call, 'Sent').uid, draft.immutableId);

  const fields = readHeaderFields(headers.build());
  const recipients = ['to', 'cc', 'bcc'].flatMap((name) => readMailboxes(fields, name));
  headers.remove('Bcc');
  onDelivery?.({
    from: call.mailbox.address,
    to: recipients.map(({ address }) => address),
    source: Buffer.concat([headers.build(), body]),
  });
  return reply;
}
