import { ProviderError, type ProviderErrorKind } from './provider-error';

/** What an adapter reads from the body of an error response. */
export interface VendorFailure {
  /** The vendor's error code or reason. Never its message, which can quote the request. */
  code: string | null;
  /** Overrides the kind that follows from the status. */
  kind?: ProviderErrorKind;
  /** Applies where the response has no Retry-After header. */
  retryAfterMs?: number;
}

interface VendorErrorDetails {
  status: number | null;
  code: string | null;
  mayHaveBeenApplied: boolean;
  retryAfterMs?: number;
}

/** A failed request to a vendor's HTTP API. */
export class VendorError extends ProviderError {
  /** Null where no complete response arrived. */
  readonly status: number | null;
  readonly code: string | null;
  /** False only where the vendor certainly did not execute the request. */
  readonly mayHaveBeenApplied: boolean;

  constructor(kind: ProviderErrorKind, message: string, details: VendorErrorDetails) {
    super(kind, message, { retryAfterMs: details.retryAfterMs });
    this.status = details.status;
    this.code = details.code;
    this.mayHaveBeenApplied = details.mayHaveBeenApplied;
  }
}

const DEFAULT_RETRY_AFTER_MS = 10_000;

/** Failures that occur before a connection exists, so no request byte was written. */
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

export function hasStatus(error: unknown, ...statuses: number[]): error is VendorError {
  return error instanceof VendorError && error.status !== null && statuses.includes(error.status);
}

/** Resolves with null where `request` rejects with a permanent 404. */
export async function allowNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasStatus(error, 404) && error.kind === 'refused') return null;
    throw error;
  }
}

/** Retry-After holds seconds or an HTTP date (RFC 9110, section 10.2.3). */
function parseRetryAfter(header: string | null): number | undefined {
  if (!header) return undefined;
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * 1000;
  return Number.isFinite(delayMs) ? Math.max(0, delayMs) : undefined;
}

function getKindOfStatus(status: number, hasRetryAfter: boolean): ProviderErrorKind {
  if (status === 401) return 'needsSignIn';
  if (status === 429 || (status === 503 && hasRetryAfter)) return 'throttled';
  return status === 408 || status >= 500 ? 'unavailable' : 'refused';
}

export function createResponseError(
  vendorName: string,
  response: { status: number; headers: Headers },
  failure: VendorFailure,
): VendorError {
  const { status } = response;
  const { code } = failure;
  const delayMs = parseRetryAfter(response.headers.get('retry-after')) ?? failure.retryAfterMs;
  const kind = failure.kind ?? getKindOfStatus(status, delayMs !== undefined);
  return new VendorError(kind, `${vendorName} answered ${status} (${code ?? 'no error code'})`, {
    status,
    code,
    mayHaveBeenApplied: status >= 500,
    retryAfterMs: kind === 'throttled' ? (delayMs ?? DEFAULT_RETRY_AFTER_MS) : delayMs,
  });
}

/** For a rejection of `fetch` or of its body. The cause is dropped, since it can hold the URL. */
export function createTransportError(vendorName: string, error: unknown): ProviderError {
  if (error instanceof ProviderError) return error;
  const cause = error instanceof Error ? error.cause : undefined;
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : null;
  const reason = code ?? (error instanceof Error ? error.name : 'unknown error');
  return new VendorError('unavailable', `The request to ${vendorName} failed (${reason})`, {
    status: null,
    code,
    mayHaveBeenApplied: code === null || !CONNECT_ERROR_CODES.includes(code),
  });
}
