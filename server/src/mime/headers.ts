import libmime from 'libmime';
import {
  normalizeHeaderText,
  readAuthor,
  readHeaderFields,
  readMailboxes,
  type AddressCache,
  type HeaderFields,
  type Mailbox,
} from './header-fields';

export type { Mailbox };

/** Marks our own sign-in mail, of which the index keeps no snippet. */
export const MESSAGE_KIND_HEADER_NAME = 'X-Letterdone-Kind';
export const SIGN_IN_HEADER_VALUE = 'sign-in';

/** With only these fields, `parseHeaders` gets everything right except `kind`. */
export const SUMMARY_HEADER_FIELDS = [
  'from',
  'sender',
  'to',
  'cc',
  'subject',
  'date',
  'message-id',
  'references',
  'in-reply-to',
  'content-type',
];

/** The fields that `parseMessageKind` reads. */
export const KIND_HEADER_FIELDS = [
  'from',
  'sender',
  'content-type',
  'auto-submitted',
  'precedence',
  'x-autoreply',
  'x-autorespond',
  'x-failed-recipients',
  MESSAGE_KIND_HEADER_NAME.toLowerCase(),
];

/** The fields that `parseHeaders` reads. A provider need not fetch any other. */
export const INDEXED_HEADER_FIELDS = [
  ...new Set([...SUMMARY_HEADER_FIELDS, ...KIND_HEADER_FIELDS]),
];

const MAX_SUBJECT_LENGTH = 1000;
const MAX_DATE_LENGTH = 200;
const MAX_MESSAGE_ID_LENGTH = 500;
const MAX_REFERENCE_COUNT = 50;
/** An earlier date comes from an unset clock. */
const MIN_SENT_YEAR = 1971;

const DATE_WITH_ZONE = /^.*\d:\d\d.*?(?:[+-]\d\d:?\d\d|(?:Z|UTC?|GMT|[ECMP][SD]T)\b(?![+-]))/i;
const BOUNCE_SENDER = /^mailer-daemon(?:@|$)/i;
const DELIVERY_REPORT_TYPE = /^multipart\/report\b.*delivery-status/i;

export type MessageKind = 'regular' | 'autoReply' | 'bounce' | 'signIn';

/** The decoded header fields that the index keeps. */
export interface ParsedHeaders {
  from: Mailbox;
  to: Mailbox[];
  cc: Mailbox[];
  subject: string;
  /** Null where the Date header is missing or invalid. */
  sentAt: Date | null;
  /** With its angle brackets. Can be missing, or shared by several messages. */
  internetMessageId: string | null;
  /** The ids in References and In-Reply-To, oldest first. */
  referenceIds: string[];
  kind: MessageKind;
}

export function readSubject(fields: HeaderFields): string {
  return normalizeHeaderText(libmime.decodeWords(fields.subject?.[0] ?? ''), MAX_SUBJECT_LENGTH);
}

/** A date without a zone is invalid: `Date` would read it in the server's time zone. */
function parseDate(value = ''): Date | null {
  const text = normalizeHeaderText(value, MAX_DATE_LENGTH)
    .replace(/\([^()]*\)/g, '')
    .replace(/ *: */g, ':');
  const date = new Date(DATE_WITH_ZONE.exec(text)?.[0] ?? NaN);
  return date.getUTCFullYear() >= MIN_SENT_YEAR && date.getUTCFullYear() <= 9999 ? date : null;
}

/** Also accepts a lone id without angle brackets, which some senders write. */
function parseMessageIds(value = ''): string[] {
  const ids = /^[^\s<>]+$/.test(value) ? [`<${value}>`] : (value.match(/<[^<>]+>/g) ?? []);
  return ids.map((id) => normalizeHeaderText(id, MAX_MESSAGE_ID_LENGTH).replaceAll(' ', ''));
}

/** A long chain keeps its root and its newest ids. */
function readReferenceIds(fields: HeaderFields): string[] {
  const values = [...(fields.references ?? []), ...(fields['in-reply-to'] ?? [])];
  const ids = [...new Set(values.flatMap((value) => parseMessageIds(value)))];
  if (ids.length <= MAX_REFERENCE_COUNT) return ids;
  return [...ids.slice(0, 1), ...ids.slice(1 - MAX_REFERENCE_COUNT)];
}

function isBounce(fields: HeaderFields, from: Mailbox): boolean {
  return (
    'x-failed-recipients' in fields ||
    DELIVERY_REPORT_TYPE.test(fields['content-type']?.[0] ?? '') ||
    BOUNCE_SENDER.test(from.address || from.name)
  );
}

/** Any `auto-` value of RFC 3834 counts: Exchange marks out-of-office replies `auto-generated`. */
function isAutoReply(fields: HeaderFields): boolean {
  return (
    'x-autoreply' in fields ||
    'x-autorespond' in fields ||
    /^auto-/i.test(fields['auto-submitted']?.[0] ?? '') ||
    /^auto[_-]reply/i.test(fields.precedence?.[0] ?? '')
  );
}

function classifyMessage(fields: HeaderFields, from: Mailbox): MessageKind {
  if (fields[MESSAGE_KIND_HEADER_NAME.toLowerCase()]?.[0] === SIGN_IN_HEADER_VALUE) return 'signIn';
  if (isBounce(fields, from)) return 'bounce';
  return isAutoReply(fields) ? 'autoReply' : 'regular';
}

/** `source` is a header block or a whole message. Malformed fields give empty values, not errors. */
export function parseHeaders(source: Buffer, addressCache?: AddressCache): ParsedHeaders {
  const fields = readHeaderFields(source);
  const from = readAuthor(fields, addressCache);
  return {
    from,
    to: readMailboxes(fields, 'to', addressCache),
    cc: readMailboxes(fields, 'cc', addressCache),
    subject: readSubject(fields),
    sentAt: parseDate(fields.date?.[0]),
    internetMessageId: parseMessageIds(fields['message-id']?.[0])[0] ?? null,
    referenceIds: readReferenceIds(fields),
    kind: classifyMessage(fields, from),
  };
}

export function parseMessageKind(source: Buffer): MessageKind {
  const fields = readHeaderFields(source);
  return classifyMessage(fields, readAuthor(fields));
}
