import { setMaxListeners } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { exchangeHttp, type HttpResponse, type RequestBody } from './http-exchange';
import type { AccessTokenSource } from './oauth-adapter';
import {
  createResponseError,
  createTransportError,
  VendorError,
  type VendorFailure,
} from './vendor-errors';

export interface VendorClientOptions {
  /** For error messages. */
  vendorName: string;
  apiOrigin: string;
  getAccessToken: AccessTokenSource;
  maxConcurrentRequests: number;
  /** `body` is the parsed JSON of an error response, or null. */
  readFailure: (status: number, body: unknown) => VendorFailure;
  stallTimeoutMs?: number;
}

export interface VendorRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path, or a link from a response. The request always goes to `apiOrigin`. */
  path: string;
  /** An array repeats its parameter; undefined omits it. */
  query?: Record<string, string | number | boolean | string[] | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  body?: RequestBody;
  signal?: AbortSignal;
}

/** The HTTP API of one mailbox. Any outcome but a 2xx response rejects with a ProviderError. */
export interface VendorClient {
  /** An empty response body resolves with `{}`. */
  requestJson<Result = unknown>(request: VendorRequest): Promise<Result>;
  requestBuffer(request: VendorRequest): Promise<Buffer>;
  /** Holds a request slot until the body ends or is destroyed. Streams get half of the slots. */
  requestStream(request: VendorRequest): Promise<HttpResponse>;
  /** Sends no access token. The caller checks the origin of `url`. */
  requestPreauthorized(url: URL, request: Omit<VendorRequest, 'path' | 'query'>): Promise<Buffer>;
  /** Aborted by `close`. */
  readonly signal: AbortSignal;
  close(): void;
}

const DEFAULT_STALL_TIMEOUT_MS = 60_000;
/** A request waits this long for throttling to end. Beyond it, it rejects as `throttled`. */
const MAX_THROTTLE_WAIT_MS = 2_000;

function buildUrl(apiOrigin: string, { path, query = {} }: VendorRequest): URL {
  const link = new URL(path, apiOrigin);
  const parameters = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${encodeQueryValue(String(value))}`),
  );
  const url = new URL(apiOrigin);
  url.pathname = link.pathname;
  url.search = [link.search.slice(1), ...parameters].filter(Boolean).join('&');
  return url;
}

/** The UTF-8 round trip replaces lone surrogates, on which encodeURIComponent throws. */
function encodeQueryValue(value: string): string {
  return encodeURIComponent(Buffer.from(value).toString());
}

function parseErrorBody(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return null;
  }
}

export function createVendorClient(options: VendorClientOptions): VendorClient {
  const { vendorName, apiOrigin, getAccessToken } = options;
  const limit = pLimit(options.maxConcurrentRequests);
  const limitStreams = pLimit(Math.ceil(options.maxConcurrentRequests / 2));
  const closeController = new AbortController();
  const { signal } = closeController;
  setMaxListeners(0, signal);
  const mapError = (error: unknown) => createTransportError(vendorName, error);
  let throttledUntil = 0;

  async function waitForThrottling(): Promise<void> {
    const remainingMs = Math.ceil(throttledUntil - performance.now());
    if (remainingMs > MAX_THROTTLE_WAIT_MS) {
      throw new VendorError('throttled', `${vendorName} is throttling requests`, {
        status: null,
        code: null,
        mayHaveBeenApplied: false,
        retryAfterMs: remainingMs,
      });
    }
    // After an abort, the exchange that follows rejects.
    if (remainingMs > 0) await sleep(remainingMs, undefined, { signal }).catch(() => undefined);
  }

  async function sendOnce(url: URL, request: Omit<VendorRequest, 'path'>): Promise<HttpResponse> {
    await waitForThrottling();
    const hasJson = request.json !== undefined;
    const response = await exchangeHttp({
      url,
      method: request.method ?? 'GET',
      headers: { ...(hasJson && { 'Content-Type': 'application/json' }), ...request.headers },
      body: hasJson ? Buffer.from(JSON.stringify(request.json)) : request.body,
      signals: request.signal ? [signal, request.signal] : [signal],
      stallTimeoutMs: options.stallTimeoutMs ?? DEFAULT_STALL_TIMEOUT_MS,
      mapError,
    });
    if (response.status < 300) return response;

    const body = parseErrorBody(await buffer(response.body));
    const failure = options.readFailure(response.status, body);
    const error = createResponseError(vendorName, response, failure);
    if (error.kind === 'throttled') {
      throttledUntil = Math.max(throttledUntil, performance.now() + (error.retryAfterMs ?? 0));
    }
    throw error;
  }

  /** A 401 means that the request was not executed, so repeating it is safe for a send too. */
  async function sendAuthorized(request: VendorRequest): Promise<HttpResponse> {
    const url = buildUrl(apiOrigin, request);
    const sendWithToken = (token: string) =>
      sendOnce(url, {
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${token}` },
      });
    if (signal.aborted) throw mapError(signal.reason);
    const token = await getAccessToken();
    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!(error instanceof VendorError) || error.status !== 401) throw error;
      return sendWithToken(await getAccessToken(token));
    }
  }

  const requestBuffer = (request: VendorRequest) =>
    limit(async () => buffer((await sendAuthorized(request)).body));

  return {
    signal,
    requestBuffer,
    async requestJson<Result>(request: VendorRequest) {
      const body = await requestBuffer(request);
      try {
        return JSON.parse(body.toString() || '{}') as Result;
      } catch (error) {
        throw mapError(error);
      }
    },
    requestStream: (request) =>
      new Promise((resolve, reject) => {
        async function streamResponse(): Promise<void> {
          const response = await sendAuthorized(request);
          resolve(response);
          await finished(response.body);
        }
        limitStreams(() => limit(streamResponse)).catch(reject);
      }),
    requestPreauthorized: (url, request) =>
      limit(async () => buffer((await sendOnce(url, request)).body)),
    close: () => closeController.abort(),
  };
}
