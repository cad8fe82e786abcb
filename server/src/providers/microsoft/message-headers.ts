import type { Message, Recipient } from '@microsoft/microsoft-graph-types';

/** Drafts and Sent copies have no `internetMessageHeaders`, but have these MAPI properties. */
const HEADER_NAMES_BY_PROPERTY_ID = new Map([
  ['String 0x1039', 'references'],
  ['String 0x1042', 'in-reply-to'],
]);
const PROPERTY_FILTER = [...HEADER_NAMES_BY_PROPERTY_ID.keys()]
  .map((id) => `id eq '${id}'`)
  .join(' or ');

/** The `$select` that `collectHeaders` needs. */
export const HEADER_PROPERTIES =
  'from,toRecipients,ccRecipients,bccRecipients,replyTo,subject,sentDateTime,internetMessageId,internetMessageHeaders';
/** The `$expand` that adds References and In-Reply-To to the user's own messages. */
export const REFERENCES_EXPANSION = `singleValueExtendedProperties($filter=${PROPERTY_FILTER})`;

/** The first value of each header, by its name in lower case. */
type HeaderValues = Map<string, string>;

/** Leaves out an Exchange directory name ("/O=EXCHANGELABS/..."), which is no mail address. */
function formatRecipients(recipients: (Recipient | null | undefined)[] | null | undefined): string {
  const mailboxes = (recipients ?? []).flatMap((recipient) => {
    const { address, name } = recipient?.emailAddress ?? {};
    if (!address?.includes('@')) return [];
    // Graph repeats the address where there is no display name.
    return name && name !== address
      ? `"${name.replace(/["\\]/g, '\\$&')}" <${address}>`
      : `<${address}>`;
  });
  return mailboxes.join(', ');
}

/**
 * Graph's decoded properties take precedence over the transport headers. A message that has
 * neither a sender nor transport headers is the user's own, from `mailboxAddress`.
 */
export function collectHeaders(message: Message, mailboxAddress: string): HeaderValues {
  const headers: HeaderValues = new Map();
  function addHeader(name?: string | null, value?: string | null): void {
    if (!name || !value || headers.has(name.toLowerCase())) return;
    headers.set(name.toLowerCase(), value.replace(/[\r\n]+/g, ' '));
  }

  addHeader('from', formatRecipients([message.from]));
  addHeader('to', formatRecipients(message.toRecipients));
  addHeader('cc', formatRecipients(message.ccRecipients));
  addHeader('bcc', formatRecipients(message.bccRecipients));
  addHeader('reply-to', formatRecipients(message.replyTo));
  addHeader('subject', message.subject);
  addHeader('date', message.sentDateTime && new Date(message.sentDateTime).toUTCString());
  addHeader('message-id', message.internetMessageId);
  for (const { name, value } of message.internetMessageHeaders ?? []) addHeader(name, value);
  for (const { id = '', value } of message.singleValueExtendedProperties ?? []) {
    addHeader(HEADER_NAMES_BY_PROPERTY_ID.get(id), value);
  }
  if (!hasTransportHeaders(message)) addHeader('from', mailboxAddress);
  return headers;
}

export function hasTransportHeaders(message: Message): boolean {
  return Boolean(message.internetMessageHeaders?.length);
}

/** In UTF-8 (RFC 6532), without line ends. */
export function formatHeaderLines(headers: HeaderValues): string[] {
  return [...headers].map(([name, value]) => `${name}: ${value}`);
}
