import type { gmail_v1 } from '@googleapis/gmail';
import { Headers } from '@zone-eu/mailsplit';
import libmime from 'libmime';
import { isAscii, isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import type { AttachmentContent, FetchedMessage } from '../mail-provider';
import {
  describeAttachment,
  getHeaderSection,
  listBodyParts,
  type BodyPart,
} from '../parts/body-structure';
import { buildReducedSource, planReducedSource } from '../parts/reduced-source';
import { allowNotFound } from '../vendor-errors';
import { getMessagePath, type GmailClient } from './gmail-client';
import { getMessage } from './message-summaries';
import { openPartContent } from './part-content';
import { buildHeaderBlock, findPart, getHeader, toPartNode, type GmailPart } from './payload';

/** A longer `raw` reply is abandoned, which is cheaper than asking for the size first. */
const MAX_RAW_REPLY_BYTES = 1024 * 1024;

/** Null where the reply exceeds the limit. */
async function readRawSource(reply: AsyncIterable<Buffer>): Promise<Buffer | null> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of reply) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_RAW_REPLY_BYTES) return null;
  }
  const { raw } = JSON.parse(Buffer.concat(chunks).toString()) as gmail_v1.Schema$Message;
  return Buffer.from(raw ?? '', 'base64url');
}

/** Gmail removes the transfer encoding, and can convert text to UTF-8, but keeps the headers. */
function buildPartHeaderBlock(part: GmailPart, { role, node }: BodyPart, content: Buffer): Buffer {
  const headers = new Headers(buildHeaderBlock(part));
  headers.update('Content-Transfer-Encoding', 'binary');
  if (role === 'text' && isUtf8(content) && !isAscii(content)) {
    const { value, params } = libmime.parseHeaderValue(
      getHeader(part, 'content-type') ?? node.type,
    );
    const contentType = libmime.buildHeaderValue({
      value,
      params: { ...params, charset: 'utf-8' },
    });
    headers.update('Content-Type', contentType);
  }
  return headers.build();
}

async function fetchByParts(
  client: GmailClient,
  messageId: string,
): Promise<FetchedMessage | null> {
  const { payload } = (await getMessage(client, messageId, { format: 'full' })) ?? {};
  if (!payload) return null;
  const structure = toPartNode(payload);
  const { displayedParts, detachedAttachments } = planReducedSource(structure);

  const sections = new Map([['header', buildHeaderBlock(payload)]]);
  await Promise.all(
    displayedParts.map(async (bodyPart) => {
      const part = findPart(payload, bodyPart.node) ?? {};
      const content = await buffer(openPartContent(client, messageId, part));
      const headerBlock = buildPartHeaderBlock(part, bodyPart, content);
      sections
        .set(getHeaderSection(bodyPart.node.part), headerBlock)
        .set(bodyPart.section, content);
    }),
  );
  return { source: buildReducedSource(structure, sections), detachedAttachments };
}

export async function fetchMessage(
  client: GmailClient,
  messageId: string,
): Promise<FetchedMessage | null> {
  const request = { path: getMessagePath(messageId), query: { format: 'raw' } };
  const reply = await allowNotFound(client.requestStream('getMessage', request));
  if (!reply) return null;
  const source = await readRawSource(reply);
  return source ? { source, detachedAttachments: [] } : fetchByParts(client, messageId);
}

/** Our attachment id is Gmail's `partId`, which unlike its `attachmentId` never changes. */
export async function openAttachment(
  client: GmailClient,
  messageId: string,
  attachmentId: string,
): Promise<AttachmentContent | null> {
  const { payload } = (await getMessage(client, messageId, { format: 'full' })) ?? {};
  if (!payload) return null;
  const bodyPart = listBodyParts(toPartNode(payload)).find(
    ({ section }) => section === attachmentId,
  );
  const part = bodyPart && findPart(payload, bodyPart.node);
  if (!part) return null;
  const { name, contentType } = describeAttachment(bodyPart);
  return { name, contentType, content: openPartContent(client, messageId, part) };
}
