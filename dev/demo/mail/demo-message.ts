import dayjs from 'dayjs';
import { createHash } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';
import type { DemoAttachment } from '../files/attachments';

export interface DemoMessage {
  /** Defaults to INBOX. */
  folder?: string;
  from: string;
  /** Defaults to the owner of the mailbox. */
  to?: string;
  cc?: string;
  subject: string;
  date: Date;
  unread?: boolean;
  text?: string;
  html?: string;
  attachments?: DemoAttachment[];
  headers?: Record<string, string>;
  /** The Message-IDs of the earlier messages of the thread, oldest first. */
  references?: string[];
}

function hashMessage({ from, subject, date }: DemoMessage): string {
  return createHash('sha256')
    .update(`${from}${subject}${date.getTime()}`)
    .digest('hex')
    .slice(0, 24);
}

function getMessageId(message: DemoMessage): string {
  return `<${hashMessage(message)}@mail.example>`;
}

function quoteMessage({ date, from, text = '' }: DemoMessage): string {
  const attribution = `On ${dayjs(date).format('ddd, D MMM YYYY [at] HH:mm')}, ${from} wrote:`;
  return `${attribution}\n${text.replace(/^/gm, '> ')}`;
}

/** Makes each of `entries` a reply that quotes the one before it. */
export function createThread(
  subject: string,
  entries: Omit<DemoMessage, 'subject'>[],
): DemoMessage[] {
  const thread: DemoMessage[] = [];
  for (const entry of entries) {
    const parent = thread.at(-1);
    const replyFields = parent && {
      subject: `Re: ${subject}`,
      text: `${entry.text}\n\n${quoteMessage(parent)}`,
      references: thread.map(getMessageId),
    };
    thread.push({ ...entry, subject, ...replyFields });
  }
  return thread;
}

/** The same `message` gives the same bytes, so that sync recognizes it after a restart. */
export function composeDemoMessage(message: DemoMessage, owner: string): Promise<Buffer> {
  const { folder, unread, ...fields } = message;
  return new MailComposer({
    newline: 'windows',
    to: owner,
    ...fields,
    messageId: getMessageId(message),
    inReplyTo: message.references?.at(-1),
    baseBoundary: hashMessage(message),
  })
    .compile()
    .build();
}
