import type { MessageBody } from '@letterdone/core';
import libmime from 'libmime';
import { readMailboxes, type HeaderFields } from './header-fields';
import { parseAbsoluteUrl, WEB_PROTOCOLS } from './html/urls';

/** Where fields give one address different names, the last one wins. */
const ADDRESS_FIELDS = ['bcc', 'cc', 'to', 'reply-to', 'from'];

export type BodyHeaders = Pick<MessageBody, 'cc' | 'bcc' | 'replyTo' | 'names' | 'unsubscribe'>;

/** RFC 2369: URLs in angle brackets, inside which white space is ignored. */
function readUnsubscribeTargets(fields: HeaderFields): MessageBody['unsubscribe'] {
  const value = libmime.decodeWords(fields['list-unsubscribe']?.[0] ?? '').replace(/\s+/g, '');
  const candidates = value.match(/(?<=<)[^<>]+(?=>)/g) ?? value.split(',');
  const findUrl = (protocols: string[]) =>
    candidates.map((candidate) => parseAbsoluteUrl(candidate, protocols)).find(Boolean) ?? null;
  const targets = { url: findUrl(WEB_PROTOCOLS), mailto: findUrl(['mailto:']) };
  return targets.url || targets.mailto ? targets : null;
}

/** Reads the header fields that an opened message shows and the index does not keep. */
export function readBodyHeaders(fields: HeaderFields): BodyHeaders {
  const readAddresses = (fieldName: string) =>
    readMailboxes(fields, fieldName).map((mailbox) => mailbox.address);
  const namedMailboxes = ADDRESS_FIELDS.flatMap((name) => readMailboxes(fields, name)).filter(
    (mailbox) => mailbox.name !== '',
  );
  return {
    cc: readAddresses('cc'),
    bcc: readAddresses('bcc'),
    replyTo: readAddresses('reply-to'),
    names: Object.fromEntries(namedMailboxes.map(({ address, name }) => [address, name])),
    unsubscribe: readUnsubscribeTargets(fields),
  };
}
