import { removeUnstorableCharacters, truncateText } from '@letterdone/core';
import libmime from 'libmime';
import { parseAddressHeader } from 'mailparser';

const MAX_HEADER_BYTES = 256 * 1024;
const MAX_MAILBOX_COUNT = 500;
const MAX_ADDRESS_LENGTH = 254;
const MAX_NAME_LENGTH = 200;

export interface Mailbox {
  address: string;
  /** Empty where the header has no display name. */
  name: string;
}

/** Unfolded values by lowercase field name. Encoded words are not yet decoded. */
export type HeaderFields = Record<string, string[] | undefined>;

/** Parsed address fields by their text. Most of them repeat within a page of one mailbox. */
export type AddressCache = Map<string, Mailbox[]>;

/** `source` is a header block, or a whole message, whose body is ignored. */
export function readHeaderFields(source: Buffer): HeaderFields {
  // libmime discards a field whose value holds a Unicode line or paragraph separator.
  const text = source.toString('utf8', 0, MAX_HEADER_BYTES).replace(/[\u2028\u2029]/g, ' ');
  return libmime.decodeHeaders(text, { skipPrototypeKeys: true });
}

/** Returns one storable line of at most `maxLength` UTF-16 code units. */
export function normalizeHeaderText(text: string, maxLength: number): string {
  const line = removeUnstorableCharacters(text).replace(/[\p{Cc} ]+/gu, ' ');
  return truncateText(line.trim(), maxLength);
}

function parseAddressField(values: string[]): Mailbox[] {
  // Punycode stays: every SMTP server accepts it, and it exposes a homograph domain.
  const { value } = parseAddressHeader(values, { flatten: true, decodePunycode: false });
  return value.slice(0, MAX_MAILBOX_COUNT).map((mailbox) => ({
    address: normalizeHeaderText(mailbox.address ?? '', MAX_ADDRESS_LENGTH),
    name: normalizeHeaderText(mailbox.name, MAX_NAME_LENGTH),
  }));
}

function readAddressField(values: string[] = [], cache?: AddressCache): Mailbox[] {
  const cacheKey = values.join('\n');
  const mailboxes = cache?.get(cacheKey) ?? parseAddressField(values);
  cache?.set(cacheKey, mailboxes);
  return mailboxes;
}

/** Flattens groups, and leaves out entries that have no address. */
export function readMailboxes(
  fields: HeaderFields,
  fieldName: string,
  cache?: AddressCache,
): Mailbox[] {
  return readAddressField(fields[fieldName], cache).filter((mailbox) => mailbox.address !== '');
}

/** The address is empty where the message has none, as in `From: MAILER-DAEMON <>`. */
export function readAuthor(fields: HeaderFields, cache?: AddressCache): Mailbox {
  const authors = readAddressField(fields.from ?? fields.sender, cache);
  return authors.find((author) => author.address !== '') ?? authors[0] ?? { address: '', name: '' };
}
