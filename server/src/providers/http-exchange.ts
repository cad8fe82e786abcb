import { Readable } from 'node:stream';

/** A stream is opened once for each attempt. */
export type RequestBody = Buffer | (() => AsyncIterable<Uint8Array>);

export interface HttpRequest {
  url: URL;
  method: string;
  headers: Record<string, string>;
  body?: RequestBody;
  /** Each of them aborts the exchange. */
  signals: AbortSignal[];
  /** The exchange is aborted after this long without a byte in either direction. */
  stallTimeoutMs: number;
  /** Maps a failure of the request, or of reading its response, to the error that is thrown. */
  mapError: (error: unknown) => Error;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  /** The caller reads it to its end or destroys it. */
  body: Readable;
}

const UPLOAD_CHUNK_BYTES = 64 * 1024;

async function* readRequestBody(body: RequestBody, onProgress: () => void) {
  for await (const chunk of typeof body === 'function' ? body() : [body]) {
    for (let offset = 0; offset < chunk.length; offset += UPLOAD_CHUNK_BYTES) {
      onProgress();
      yield chunk.subarray(offset, offset + UPLOAD_CHUNK_BYTES);
    }
  }
}

/** One `fetch` that may take any time while bytes move. It follows no redirect. */
export async function exchangeHttp(request: HttpRequest): Promise<HttpResponse> {
  const { body, signals, mapError } = request;
  const controller = new AbortController();
  const abort = () => controller.abort();
  const stallTimer = setTimeout(
    () => controller.abort(new DOMException('The exchange stalled', 'TimeoutError')),
    request.stallTimeoutMs,
  );
  const release = () => {
    clearTimeout(stallTimer);
    for (const signal of signals) signal.removeEventListener('abort', abort);
    abort();
  };
  for (const signal of signals) signal.addEventListener('abort', abort);

  let response: Response;
  try {
    for (const signal of signals) signal.throwIfAborted();
    response = await fetch(request.url, {
      method: request.method,
      headers: {
        ...(Buffer.isBuffer(body) && { 'Content-Length': String(body.length) }),
        ...request.headers,
      },
      body: body && readRequestBody(body, () => stallTimer.refresh()),
      duplex: 'half',
      redirect: 'error',
      signal: controller.signal,
    });
  } catch (error) {
    release();
    throw mapError(error);
  }

  async function* readResponseBody() {
    try {
      for await (const chunk of response.body ?? []) {
        stallTimer.refresh();
        yield chunk;
      }
    } catch (error) {
      throw mapError(error);
    }
  }
  const responseBody = Readable.from(readResponseBody(), { objectMode: false });
  responseBody.once('close', release);
  // An unread body would not notice the abort, and would never close.
  controller.signal.addEventListener('abort', () => {
    if (!responseBody.destroyed) responseBody.destroy(mapError(controller.signal.reason));
  });
  return { status: response.status, headers: response.headers, body: responseBody };
}
