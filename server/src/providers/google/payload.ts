import type { gmail_v1 } from '@googleapis/gmail';
import libmime from 'libmime';
import type { PartNode } from '../parts/body-structure';

export type GmailPart = gmail_v1.Schema$MessagePart;

/** `name` is lower case. Gmail keeps the sender's spelling of header names. */
export function getHeader(part: GmailPart | undefined, name: string): string | undefined {
  return part?.headers?.find((header) => header.name?.toLowerCase() === name)?.value ?? undefined;
}

export function buildHeaderBlock({ headers = [] }: GmailPart): Buffer {
  // Gmail decodes encoded words, so a value can hold line breaks that would start a new field.
  const lines = headers.map(({ name, value }) =>
    `${name}: ${value ?? ''}`.replace(/[\r\n]+/g, ' '),
  );
  return Buffer.from([...lines, '\r\n'].join('\r\n'));
}

/** An attached message without content of its own is reachable only through its parts. */
function getContentType({ mimeType, parts, body }: GmailPart): string {
  const type = mimeType?.toLowerCase() ?? 'text/plain';
  const isExpandedMessage =
    type === 'message/rfc822' && parts && !body?.attachmentId && !body?.data;
  return isExpandedMessage ? 'multipart/mixed' : type;
}

export function toPartNode(part: GmailPart): PartNode {
  return {
    part: part.partId || undefined,
    type: getContentType(part),
    parameters: { name: libmime.decodeWords(part.filename ?? '') },
    id: getHeader(part, 'content-id'),
    location: getHeader(part, 'content-location'),
    disposition: getHeader(part, 'content-disposition')?.split(';')[0]?.trim().toLowerCase(),
    size: part.body?.size ?? 0,
    childNodes: part.parts?.map(toPartNode),
  };
}

export function findPart(root: GmailPart, node: PartNode): GmailPart | undefined {
  if ((root.partId || undefined) === node.part) return root;
  return root.parts?.map((child) => findPart(child, node)).find((part) => part !== undefined);
}
