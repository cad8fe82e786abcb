import type { Message } from '@microsoft/microsoft-graph-types';
import { isUtf8 } from 'node:buffer';
import {
  GraphError,
  prefersImmutableIds,
  readJson,
  type GraphCall,
  type GraphReply,
} from './graph-call';
import type { StoredMessage } from './graph-mailbox';

/** Exchange has `internetMessageHeaders` only for mail that it received. */
const FOLDERS_WITHOUT_HEADERS = ['Sent', 'Drafts'];
const PROPERTY_IDS_BY_HEADER = new Map([
  ['references', 'String 0x1039'],
  ['in-reply-to', 'String 0x1042'],
]);

/** `id` can be of either format. */
export function requireMessage({ mailbox }: GraphCall, id: string): StoredMessage {
  const message = mailbox
    .listMessages()
    .find((item) => [item.immutableId, item.restId].includes(id));
  if (!message) throw new GraphError(404, 'ErrorItemNotFound');
  return message;
}

export function getPreferredId(call: GraphCall, message: StoredMessage): string {
  return prefersImmutableIds(call) ? message.immutableId : message.restId;
}

/** imapkit gives an RFC 2231 file name as one character for each UTF-8 byte. */
function decodeFileName(name: string): string {
  const bytes = Buffer.from(name, 'latin1');
  return isUtf8(bytes) && bytes.toString('latin1') === name ? bytes.toString() : name;
}

/** imapkit's resource, with the preferred ids and with extended properties. */
export async function describeMessage(
  call: GraphCall,
  message: StoredMessage,
  query: URLSearchParams,
): Promise<Message> {
  const expand = query.get('$expand') ?? '';
  if (/[=,]contentId/.test(expand)) throw new GraphError(400, 'BadRequest');
  const imapkitQuery = new URLSearchParams({
    $select: query.get('$select') ?? '',
    $expand: expand.includes('attachments') ? 'attachments' : '',
  });
  const { body } = await call.callImapkit<Message>(
    `/messages/${message.restId}?${imapkitQuery.toString()}`,
  );

  const id = getPreferredId(call, message);
  for (const attachment of body.attachments ?? []) {
    attachment.id = attachment.id?.replace(message.restId, id);
    attachment.name = decodeFileName(attachment.name ?? '');
  }
  const properties = (body.internetMessageHeaders ?? []).flatMap(({ name, value }) => {
    const propertyId = PROPERTY_IDS_BY_HEADER.get(name?.toLowerCase() ?? '');
    return propertyId && expand.includes(`'${propertyId}'`) ? [{ id: propertyId, value }] : [];
  });
  if (properties.length > 0) body.singleValueExtendedProperties = properties;
  if (FOLDERS_WITHOUT_HEADERS.includes(message.path) || !query.has('$select')) {
    delete body.internetMessageHeaders;
  }
  return { ...body, id };
}

export async function getMessage(call: GraphCall, id: string): Promise<GraphReply> {
  return { status: 200, body: await describeMessage(call, requireMessage(call, id), call.query) };
}

/** For the calls that imapkit implements: only their ids are translated. */
export async function forwardMessageCall(
  call: GraphCall,
  id: string,
  subpath: string,
): Promise<GraphReply> {
  const message = requireMessage(call, id);
  const path = `/messages/${message.restId}${subpath.replace(id, message.restId)}`;
  const reply = await call.callImapkit<Buffer | Message>(path, {
    method: call.method,
    body: call.body,
  });
  if ('id' in reply.body && prefersImmutableIds(call)) reply.body.id = message.immutableId;
  return reply;
}

export function translateIds(call: GraphCall): GraphReply {
  const { inputIds, sourceIdType, targetIdType } = readJson<{
    inputIds: string[];
    sourceIdType: string;
    targetIdType: string;
  }>(call);
  const isSupported = sourceIdType === 'restId' && targetIdType === 'restImmutableEntryId';
  const hasValidCount = inputIds.length > 0 && inputIds.length <= 1000;
  if (!isSupported || !hasValidCount || !inputIds.every((id) => id.startsWith('AAMk'))) {
    throw new GraphError(400, 'InvalidArgument');
  }
  const messages = new Map(call.mailbox.listMessages().map((item) => [item.restId, item]));
  const value = inputIds.map((sourceId) => {
    const targetId = messages.get(sourceId)?.immutableId;
    return targetId ? { sourceId, targetId } : { sourceId, errorDetails: { code: 'NotFound' } };
  });
  return { status: 200, body: { value } };
}
