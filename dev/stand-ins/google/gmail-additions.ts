import type { gmail_v1 } from '@googleapis/gmail';
import { randomUUID } from 'node:crypto';
import { readHeaderFields, readMailboxes } from '../../../server/src/mime/header-fields';
import { decodeMailboxName, encodeMailboxName } from '../mailbox-names';
import type { Delivery } from '../submission-server';

export interface GmailCall {
  method: string;
  /** Below /gmail/v1/users/me. */
  path: string;
  isUpload?: boolean;
  query?: URLSearchParams;
  contentType?: string;
  body?: Buffer;
}

export interface GmailReply<Body = unknown> {
  status: number;
  headers?: Record<string, string>;
  body?: Body;
}

export type GmailHandler = <Body = unknown>(call: GmailCall) => Promise<GmailReply<Body>>;

function withJson(call: GmailCall, json: unknown): GmailCall {
  return { ...call, contentType: 'application/json', body: Buffer.from(JSON.stringify(json)) };
}

async function getMessage(
  callImapkit: GmailHandler,
  id: string | null | undefined,
  format: string,
) {
  const call = { method: 'GET', path: `/messages/${id}`, query: new URLSearchParams({ format }) };
  return (await callImapkit<gmail_v1.Schema$Message>(call)).body ?? {};
}

function hasFile({ filename, parts = [] }: gmail_v1.Schema$MessagePart = {}): boolean {
  return Boolean(filename) || parts.some(hasFile);
}

/** Adds the operators `has:attachment` and `in:drafts`. */
async function listMessages(call: GmailCall, callImapkit: GmailHandler): Promise<GmailReply> {
  const query = new URLSearchParams(call.query);
  const terms = (query.get('q') ?? '').split(' ');
  const supportedTerms = terms
    .filter((term) => term !== 'has:attachment')
    .map((term) => term.replace(/^(-?in:draft)s$/, '$1'));
  query.set('q', supportedTerms.join(' '));
  const reply = await callImapkit<gmail_v1.Schema$ListMessagesResponse>({ ...call, query });
  if (!terms.includes('has:attachment') || !reply.body?.messages) return reply;

  const messages = [];
  for (const message of reply.body.messages) {
    if (hasFile((await getMessage(callImapkit, message.id, 'full')).payload))
      messages.push(message);
  }
  return { ...reply, body: { ...reply.body, messages } };
}

/** imapkit uses a label's name as an IMAP mailbox name, without converting it. */
function decodeLabel(label: gmail_v1.Schema$Label): gmail_v1.Schema$Label {
  return { ...label, name: label.name && decodeMailboxName(label.name) };
}

async function listLabels(call: GmailCall, callImapkit: GmailHandler): Promise<GmailReply> {
  const reply = await callImapkit<gmail_v1.Schema$ListLabelsResponse>(call);
  return { ...reply, body: { ...reply.body, labels: reply.body?.labels?.map(decodeLabel) } };
}

async function createLabel(call: GmailCall, callImapkit: GmailHandler): Promise<GmailReply> {
  const { name } = JSON.parse(String(call.body)) as { name: string };
  const encodedCall = withJson(call, { name: encodeMailboxName(name) });
  const reply = await callImapkit<gmail_v1.Schema$Label>(encodedCall);
  return { ...reply, body: decodeLabel(reply.body ?? {}) };
}

/** imapkit's own trash call drops the user's labels, which Gmail keeps. */
function trashMessage(call: GmailCall, callImapkit: GmailHandler): Promise<GmailReply> {
  const change = { addLabelIds: ['TRASH'], removeLabelIds: ['INBOX', 'SPAM'] };
  return callImapkit(withJson({ ...call, path: call.path.replace(/trash$/, 'modify') }, change));
}

/** Gmail refuses to add or remove SENT and DRAFT. */
async function modifyMessages(call: GmailCall, callImapkit: GmailHandler): Promise<GmailReply> {
  if (!/"(SENT|DRAFT)"/.test(String(call.body))) return callImapkit(call);
  const errors = [{ reason: 'invalidArgument' }];
  return { status: 400, body: { error: { code: 400, message: 'Invalid label', errors } } };
}

function toDelivery(source: Buffer): Delivery {
  const fields = readHeaderFields(source);
  const readAddresses = (name: string) => readMailboxes(fields, name).map(({ address }) => address);
  const textWithoutBcc = source.toString('latin1').replace(/^Bcc:.*(\r\n[ \t].*)*\r\n/im, '');
  return {
    from: readAddresses('from')[0] ?? '',
    to: ['to', 'cc', 'bcc'].flatMap(readAddresses),
    source: Buffer.from(textWithoutBcc, 'latin1'),
  };
}

/** Replaces the Message-ID, as Gmail does. */
async function sendMessage(
  call: GmailCall,
  callImapkit: GmailHandler,
  onDelivery?: (delivery: Delivery) => void,
): Promise<GmailReply> {
  const upload = (call.body?.toString('latin1') ?? '').replace(
    /^Message-ID:\s*<[^>]*>/im,
    `Message-ID: <${randomUUID()}@mail.gmail.example>`,
  );
  const body = Buffer.from(upload, 'latin1');
  const reply = await callImapkit<gmail_v1.Schema$Message>({ ...call, body });
  if (reply.status === 200 && onDelivery) {
    const { raw } = await getMessage(callImapkit, reply.body?.id, 'raw');
    onDelivery(toDelivery(Buffer.from(raw ?? '', 'base64url')));
  }
  return reply;
}

/** Passes `call` to imapkit's Gmail server, and adds the behaviour which that lacks. */
export function handleGmailCall(
  call: GmailCall,
  callImapkit: GmailHandler,
  onDelivery?: (delivery: Delivery) => void,
): Promise<GmailReply> {
  const route = `${call.method} ${call.path}`;
  if (route === 'GET /messages') return listMessages(call, callImapkit);
  if (route === 'GET /labels') return listLabels(call, callImapkit);
  if (route === 'POST /labels') return createLabel(call, callImapkit);
  if (route === 'POST /messages/send') return sendMessage(call, callImapkit, onDelivery);
  if (/^POST \/messages\/\w+\/trash$/.test(route)) return trashMessage(call, callImapkit);
  if (/modify$/i.test(route)) return modifyMessages(call, callImapkit);
  return callImapkit(call);
}
