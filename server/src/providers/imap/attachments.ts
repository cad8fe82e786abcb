import { MimeNode } from '@zone-eu/mailsplit';
import { pipeline, Readable, type Transform } from 'node:stream';
import type { AttachmentContent } from '../mail-provider';
import { ProviderError } from '../provider-error';
import { describeAttachment, listBodyParts, type BodyPart } from '../parts/body-structure';
import { fetchRow } from './fetch-rows';
import { INTERACTIVE, type ImapConnection } from './imap-connection';
import { parseProviderId, type MessageLocation } from './message-ids';

const CHUNK_BYTES = 1024 * 1024;
/** The decoder makes several strings of each input, and V8 frees small ones much sooner. */
const DECODER_INPUT_BYTES = 32 * 1024;

function createTransferDecoder(encoding = '7bit'): Transform {
  const node = new MimeNode();
  node.addHeaderChunk(Buffer.from(`Content-Transfer-Encoding: ${encoding}\r\n`));
  return node.getDecoder();
}

/**
 * Takes the connection for one chunk at a time. imapflow's `download` needs the folder to stay
 * selected until the end, so a slow reader would block every other request of the account.
 */
async function* fetchChunks(connection: ImapConnection, location: MessageLocation, part: BodyPart) {
  for (let start = 0; ; start += CHUNK_BYTES) {
    const query = { bodyParts: [{ key: part.section, start, maxLength: CHUNK_BYTES }] };
    const row = await connection.run((client) => fetchRow(client, location, query), INTERACTIVE);
    if (!row) throw new ProviderError('unavailable', 'The message was moved during the download');
    const chunk = row.bodyParts?.get(part.section) || Buffer.alloc(0);
    for (let offset = 0; offset < chunk.length; offset += DECODER_INPUT_BYTES) {
      yield chunk.subarray(offset, offset + DECODER_INPUT_BYTES);
    }
    // A longer chunk is the whole part, from a server that ignores the range.
    if (chunk.length !== CHUNK_BYTES) return;
  }
}

export async function openAttachment(
  connection: ImapConnection,
  providerId: string,
  attachmentId: string,
): Promise<AttachmentContent | null> {
  const location = parseProviderId(providerId);
  const row = await connection.run(
    (client) => fetchRow(client, location, { bodyStructure: true }),
    INTERACTIVE,
  );
  const part = listBodyParts(row?.bodyStructure).find(({ section }) => section === attachmentId);
  if (!part) return null;

  const encodedContent = Readable.from(fetchChunks(connection, location, part), {
    objectMode: false,
  });
  // `pipeline` passes an error on to `content`, whose reader handles it.
  const content = pipeline(encodedContent, createTransferDecoder(part.node.encoding), () => {});
  const { name, contentType } = describeAttachment(part);
  return { name, contentType, content };
}
