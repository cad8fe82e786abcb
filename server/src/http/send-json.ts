import type { Request, Response } from 'express';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { constants, createGzip, gzip, gzipSync } from 'node:zlib';
import { hasLongText, sliceJson } from './json-slices';

const MIN_COMPRESSED_LENGTH = 1024;
/** Up to this length, compressing in place is quicker than the round trips to the thread pool. */
const MAX_SYNCHRONOUS_LENGTH = 128 * 1024;
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

const gzipOnThreadPool = promisify(gzip);

/** Returns the JSON itself where it is too short to compress. */
async function compressJson(body: object): Promise<Buffer | string> {
  // Other requests are served between the slices of a large mail.
  if (hasLongText(body))
    return buffer(Readable.from(sliceJson(body)).pipe(createGzip(GZIP_OPTIONS)));
  const json = JSON.stringify(body);
  if (json.length < MIN_COMPRESSED_LENGTH) return json;
  const compress = json.length > MAX_SYNCHRONOUS_LENGTH ? gzipOnThreadPool : gzipSync;
  return compress(json, GZIP_OPTIONS);
}

export async function sendJson(request: Request, response: Response, body: object): Promise<void> {
  const content = request.acceptsEncodings('gzip')
    ? await compressJson(body)
    : JSON.stringify(body);
  if (Buffer.isBuffer(content)) response.set('Content-Encoding', 'gzip');
  response.type('json').send(content);
}
