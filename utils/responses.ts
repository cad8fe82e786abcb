import { truncateText, type Message, type MessageHeader } from '@letterdone/core';
import { i18n } from '../locales';
import type { ResponseMode } from './composeRequest';
import { formatFullDate, formatTime } from './dates';
import type { Draft } from './drafts';
import {
  createRecipients,
  formatRecipient,
  listAddresses,
  removeDuplicateRecipients,
} from './recipients';

/** Keeps a draft far below the 2 MB that Android allows for one stored value. */
const MAX_QUOTED_LENGTH = 50_000;
const REPLY_PREFIX = /^\s*(re|aw|sv|antw|回复|回覆)\s*[:：]/i;
const FORWARD_PREFIX = /^\s*(fwd?|wg|tr|rv|转发|転送)\s*[:：]/i;

type ReplySource = MessageHeader & Pick<Message, 'cc' | 'replyTo' | 'names'>;

function getSenderFields({ from, fromName, date }: Message) {
  return {
    sender: formatRecipient({ address: from, name: fromName }),
    date: formatFullDate(date),
    time: formatTime(date),
  };
}

function quoteMessage(message: Message): string {
  const text = message.text.trimEnd();
  const quotedText =
    text.length > MAX_QUOTED_LENGTH ? `${truncateText(text, MAX_QUOTED_LENGTH)}\n[…]` : text;
  const lines = quotedText
    .split(/\r?\n/)
    .map((line) => (/^(>|$)/.test(line) ? `>${line}` : `> ${line}`));
  return [i18n.t('compose:quote.attribution', getSenderFields(message)), ...lines].join('\n');
}

/** A reply to a message that the user sent continues to its recipients. */
function listReplyAddresses(message: ReplySource, accountAddress: string): string[] {
  const isFromAccount = message.from.toLowerCase() === accountAddress.toLowerCase();
  if (message.folder === 'sent') return message.to;
  if (message.replyTo.length > 0) return message.replyTo;
  return isFromAccount ? message.to : [message.from].filter(Boolean);
}

interface UserAddresses {
  /** The address of the account that holds the message. */
  accountAddress: string;
  /** The addresses of all linked accounts. */
  ownAddresses: string[];
}

function getReplyRecipients(
  message: ReplySource,
  includesAll: boolean,
  { accountAddress, ownAddresses }: UserAddresses,
): Pick<Draft, 'to' | 'cc'> {
  const names = { [message.from]: message.fromName, ...message.names };
  const directRecipients = createRecipients(listReplyAddresses(message, accountAddress), names);
  const otherTo = createRecipients(includesAll ? message.to : [], names);
  const otherCc = createRecipients(includesAll ? message.cc : [], names);

  const to = removeDuplicateRecipients([...directRecipients, ...otherTo], ownAddresses);
  const cc = removeDuplicateRecipients(otherCc, [...ownAddresses, ...listAddresses(to)]);
  // Mail between the user's own accounts has nobody else to answer.
  return to.length + cc.length > 0 ? { to, cc } : { to: directRecipients, cc };
}

function createReplyFields(
  message: ReplySource,
  includesAll: boolean,
  userAddresses: UserAddresses,
): Partial<Draft> {
  return {
    ...getReplyRecipients(message, includesAll, userAddresses),
    subject: REPLY_PREFIX.test(message.subject) ? message.subject : `Re: ${message.subject}`,
    inReplyTo: message.id,
  };
}

function createForwardFields(message: Message): Partial<Draft> {
  const { id, subject, attachments } = message;
  const recipients = createRecipients(message.to, message.names).map(formatRecipient).join(', ');
  return {
    subject: FORWARD_PREFIX.test(subject) ? subject : `Fwd: ${subject}`,
    quote: i18n.t('compose:quote.forwardHeader', {
      ...getSenderFields(message),
      subject,
      recipients,
    }),
    attachments: attachments.map((attachment) => ({ ...attachment, origin: 'forward' })),
    forwardOf: id,
  };
}

/** The draft fields of a reply to `message`, or of its forward. */
export function createResponseFields(
  mode: ResponseMode,
  message: Message,
  userAddresses: UserAddresses,
): Partial<Draft> {
  if (mode === 'forward') return createForwardFields(message);
  return {
    ...createReplyFields(message, mode === 'replyAll', userAddresses),
    quote: quoteMessage(message),
  };
}

/** A reply for a message without its body, and so without a quotation or its Reply-To address. */
export function createHeaderReplyFields(
  header: MessageHeader,
  userAddresses: UserAddresses,
): Partial<Draft> {
  return createReplyFields({ ...header, cc: [], replyTo: [], names: {} }, false, userAddresses);
}
