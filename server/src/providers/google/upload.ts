import { randomUUID } from 'node:crypto';
import type { OutgoingMessage } from '../outgoing-mail';
import type { VendorRequest } from '../vendor-client';
import { hasStatus } from '../vendor-errors';
import { API_PATH } from './gmail-client';

/** Gmail's limit on the MIME source of an upload. */
export const MAX_MESSAGE_BYTES = 36_700_160;

/** Gmail replaces the Message-ID, so this header identifies the Sent copy after a lost reply. */
export const SOURCE_ID_HEADER_NAME = 'X-Letterdone-Message-ID';

/** A multipart upload, which unlike a JSON request streams and can exceed 5 MB. */
export function buildUploadRequest(
  resourcePath: string,
  metadata: object,
  message: OutgoingMessage,
): VendorRequest {
  const boundary = randomUUID();
  const prefix = Buffer.from(
    [
      `--${boundary}`,
      'Content-Type: application/json; charset=UTF-8',
      '',
      JSON.stringify(metadata),
      `--${boundary}`,
      'Content-Type: message/rfc822',
      '',
      `${SOURCE_ID_HEADER_NAME}: ${message.internetMessageId}\r\n`,
    ].join('\r\n'),
  );
  const suffix = Buffer.from(`\r\n--${boundary}--`);
  return {
    method: 'POST',
    path: `/upload${API_PATH}${resourcePath}`,
    query: { uploadType: 'multipart' },
    headers: {
      'Content-Type': `multipart/related; boundary=${boundary}`,
      'Content-Length': String(prefix.length + message.sourceBytes + suffix.length),
    },
    async *body() {
      yield prefix;
      yield* message.openSource() as AsyncIterable<Buffer>;
      yield suffix;
    },
  };
}

/** Repeats `upload` without the thread where that was deleted. A 404 has stored or sent nothing. */
export async function uploadToThread<Result>(
  { providerThreadId }: OutgoingMessage,
  upload: (thread: { threadId?: string }) => Promise<Result>,
): Promise<Result> {
  if (providerThreadId === null) return upload({});
  try {
    return await upload({ threadId: providerThreadId });
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    return upload({});
  }
}
