import { Readable } from 'node:stream';
import { ProviderError } from '../provider-error';
import { getMessagePath, type GmailClient } from './gmail-client';
import type { GmailPart } from './payload';

const DATA_START_PATTERN = /"data"\s*:\s*"/;
/** The padding can be escaped as \u003d. */
const DATA_END_PATTERN = /["=\\]/;

/** Decodes the base64url `data` field of a JSON reply without holding all of it in memory. */
export async function* decodeDataField(json: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let text = '';
  let isInsideData = false;
  for await (const chunk of json) {
    text += chunk.toString('latin1');
    if (!isInsideData) {
      const start = DATA_START_PATTERN.exec(text);
      if (!start) continue;
      text = text.slice(start.index + start[0].length);
      isInsideData = true;
    }
    const endIndex = text.search(DATA_END_PATTERN);
    const decodableLength = endIndex === -1 ? text.length - (text.length % 4) : endIndex;
    yield Buffer.from(text.slice(0, decodableLength), 'base64url');
    if (endIndex !== -1) return;
    text = text.slice(decodableLength);
  }
  // The reply for an empty attachment has no data field.
  if (isInsideData) throw new ProviderError('unavailable', 'The attachment reply is incomplete');
}

async function* readPartContent(client: GmailClient, messageId: string, { body }: GmailPart) {
  if (!body?.attachmentId) {
    yield Buffer.from(body?.data ?? '', 'base64url');
    return;
  }
  const path = `${getMessagePath(messageId)}/attachments/${encodeURIComponent(body.attachmentId)}`;
  yield* decodeDataField(await client.requestStream('getAttachment', { path }));
}

/** `part` must come from a recent fetch, because its `attachmentId` expires. */
export function openPartContent(client: GmailClient, messageId: string, part: GmailPart): Readable {
  return Readable.from(readPartContent(client, messageId, part), { objectMode: false });
}
