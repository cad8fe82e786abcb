import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_oauth_state: 400,
  unauthorized: 401,
  out_of_credit: 402,
  feature_unavailable: 403,
  not_found: 404,
  already_linked: 409,
  needs_reauth: 409,
  request_conflict: 409,
  send_outcome_unknown: 409,
  already_sent: 409,
  too_large: 413,
  sign_in_failed: 422,
  server_unreachable: 422,
  host_not_allowed: 422,
  region_unsupported: 422,
  account_limit: 422,
  different_mailbox: 422,
  scopes_missing: 422,
  admin_approval_required: 422,
  mailbox_unavailable: 422,
  provider_refused: 422,
  send_rejected: 422,
  limit_reached: 422,
  no_text: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 502,
  model_failed: 502,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]);

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    /** Facts that a screen can act on, such as `field` or `retryAfterSeconds`. */
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorDetails = NonNullable<ErrorResponse['error']['details']>;

/** An error response of the API. The server throws it, and the app's client throws it again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}
