import { ApiError, type ErrorDetails } from '@letterdone/core';

/**
 * - `needsSignIn`: the credentials are no longer accepted.
 * - `throttled`: retry after `retryAfterMs`.
 * - `unavailable`: a temporary failure; retry with backoff.
 * - `refused`: a permanent failure of this one request.
 */
export type ProviderErrorKind = 'needsSignIn' | 'throttled' | 'unavailable' | 'refused';

/** `message` is logged and sent to the user, so it never holds credentials or mail content. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly kind: ProviderErrorKind;
  readonly retryAfterMs: number | undefined;

  constructor(
    kind: ProviderErrorKind,
    message: string,
    options: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.kind = kind;
    this.retryAfterMs = options.retryAfterMs;
  }

  /** Never 401, which is reserved for our own session token. */
  toApiError(): ApiError {
    if (this.kind === 'needsSignIn') return new ApiError('needs_reauth', this.message);
    if (this.kind === 'refused') return new ApiError('provider_refused', this.message);
    return new ApiError('provider_unavailable', this.message);
  }

  /** The error of a failed test-connect or consent. */
  toConnectionError(details?: ErrorDetails): ApiError {
    const isRefused = this.kind === 'needsSignIn' || this.kind === 'refused';
    return new ApiError(isRefused ? 'sign_in_failed' : 'server_unreachable', this.message, details);
  }
}
