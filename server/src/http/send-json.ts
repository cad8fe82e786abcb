import type { Request, Response } from 'express';
import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';

const MIN_COMPRESSED_LENGTH = 1024;
/** Up to this length, compressing in place is quicker than the round trips to the thread pool. */
const MAX_SYNCHRONOUS_LENGTH = 128 * 1024;
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

const gzipOnThreadPool = promisify(gzip);

export async function sendJson(request: Request, response: Response, body: unknown): Promise<void> {
  const json = JSON.stringify(body);
  response.type('json');
  if (json.length < MIN_COMPRESSED_LENGTH || !request.acceptsEncodings('gzip')) {
    response.send(json);
    return;
  }
  const compress = json.length > MAX_SYNCHRONOUS_LENGTH ? gzipOnThreadPool : gzipSync;
  const compressed = await compress(json, GZIP_OPTIONS);
  response.set('Content-Encoding', 'gzip').send(compressed);
}
