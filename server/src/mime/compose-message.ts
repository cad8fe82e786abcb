import { randomBytes } from 'node:crypto';
import type { Readable } from 'node:stream';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { ComposedBody } from './forward-body';
import type { Mailbox } from './header-fields';

/** MIME forbids base64 for these types, and no other encoding keeps every byte of a file. */
const COMPOSITE_TYPE = /^(?:message|multipart)\//;

export interface ComposedAttachment {
  name: string;
  contentType: string;
  openContent(): Readable;
}

export interface MessageFields {
  from: Mailbox;
  to: Mailbox[];
  cc: Mailbox[];
  bcc: Mailbox[];
  subject: string;
  date: Date;
  internetMessageId: string;
  /** Oldest first. The last one is the message that this one answers. */
  referenceIds: string[];
  body: ComposedBody;
  attachments: ComposedAttachment[];
}

export interface ComposedMessage {
  /** Gives the same bytes each time, with CRLF line ends and the Bcc header. */
  openSource: () => Readable;
  sourceBytes: number;
}

function createSourceStream(fields: MessageFields, baseBoundary: string): Readable {
  const { from, to, cc, bcc, date, body, referenceIds } = fields;
  const files = fields.attachments.map((attachment) => ({
    filename: attachment.name,
    contentType: COMPOSITE_TYPE.test(attachment.contentType)
      ? 'application/octet-stream'
      : attachment.contentType,
    content: attachment.openContent(),
  }));
  const rootNode = new MailComposer({
    from,
    to,
    cc,
    bcc,
    date,
    subject: fields.subject.replace(/[\p{Cc}\u2028\u2029]+/gu, ' '),
    messageId: fields.internetMessageId,
    inReplyTo: referenceIds.at(-1),
    references: referenceIds.join(' '),
    // Without a text part, nodemailer makes a lone attachment the body.
    text: body.text.replace(/\r\n?/g, '\n') || '\n',
    html: body.html,
    attachments: [...(body.inlinePictures ?? []), ...files],
    baseBoundary,
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  }).compile();
  rootNode.keepBcc = true;
  return rootNode.createReadStream();
}

/** Streams the message once to measure it, so that it is never whole in memory or on disk. */
export async function composeMessage(fields: MessageFields): Promise<ComposedMessage> {
  const baseBoundary = randomBytes(12).toString('hex');
  const openSource = () => createSourceStream(fields, baseBoundary);
  let sourceBytes = 0;
  for await (const chunk of openSource() as AsyncIterable<Buffer>) sourceBytes += chunk.length;
  return { openSource, sourceBytes };
}
