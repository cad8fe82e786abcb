import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { AccessTokenSource } from '../oauth-adapter';
import type { ProviderErrorKind } from '../provider-error';
import { createVendorClient, type VendorRequest } from '../vendor-client';
import type { VendorFailure } from '../vendor-errors';
import { DEFAULT_QUOTA_UNITS_PER_MINUTE, QUOTA_UNITS, QuotaWindow } from './quota-window';

export const API_PATH = '/gmail/v1/users/me';
export const INVALID_RECIPIENT_CODE = 'invalidRecipient';

const MAX_CONCURRENT_REQUESTS = 8;

/** Gmail answers 403 for throttling, for missing scopes and for blocks by an administrator. */
const KIND_BY_REASON: Record<string, ProviderErrorKind> = {
  rateLimitExceeded: 'throttled',
  userRateLimitExceeded: 'throttled',
  dailyLimitExceeded: 'throttled',
  insufficientPermissions: 'needsSignIn',
  domainPolicy: 'unavailable',
  accessNotConfigured: 'unavailable',
};

const INVALID_RECIPIENT_PATTERN = /^(Invalid (To|Cc|Bcc) header|Recipient address required)/i;

const errorBodySchema = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: z.array(z.object({ reason: z.string() })).default([]),
  }),
});

type GmailCall = keyof typeof QUOTA_UNITS;

export interface GmailOptions {
  apiOrigin: string;
  quotaUnitsPerMinute?: number;
}

/** A call waits while it would exceed the user's quota. */
export interface GmailClient {
  readonly quota: QuotaWindow;
  requestJson<Result>(call: GmailCall, request: VendorRequest): Promise<Result>;
  requestStream(call: GmailCall, request: VendorRequest): Promise<Readable>;
  close(): void;
}

function readFailure(_status: number, body: unknown): VendorFailure {
  const { message = '', errors = [] } = errorBodySchema.safeParse(body).data?.error ?? {};
  if (INVALID_RECIPIENT_PATTERN.test(message)) return { code: INVALID_RECIPIENT_CODE };
  const reason = errors[0]?.reason ?? null;
  const retryAt = Date.parse(/Retry after (\d{4}-[\d-]+T[\d:.]+Z)/.exec(message)?.[1] ?? '');
  return {
    code: reason,
    kind: KIND_BY_REASON[reason ?? ''],
    retryAfterMs: retryAt > Date.now() ? retryAt - Date.now() : undefined,
  };
}

export function getMessagePath(messageId: string): string {
  return `${API_PATH}/messages/${encodeURIComponent(messageId)}`;
}

export function createGmailClient(
  { apiOrigin, quotaUnitsPerMinute = DEFAULT_QUOTA_UNITS_PER_MINUTE }: GmailOptions,
  getAccessToken: AccessTokenSource,
): GmailClient {
  const quota = new QuotaWindow(quotaUnitsPerMinute);
  const client = createVendorClient({
    vendorName: 'Gmail',
    apiOrigin,
    getAccessToken,
    maxConcurrentRequests: MAX_CONCURRENT_REQUESTS,
    readFailure,
  });

  async function reserveQuota(call: GmailCall): Promise<void> {
    const { signal } = client;
    let delayMs = quota.getDelayMs(QUOTA_UNITS[call]);
    while (delayMs > 0 && !signal.aborted) {
      // After an abort, the request that follows rejects.
      await setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
      delayMs = quota.getDelayMs(QUOTA_UNITS[call]);
    }
    quota.record(QUOTA_UNITS[call]);
  }

  return {
    quota,
    async requestJson<Result>(call: GmailCall, request: VendorRequest) {
      await reserveQuota(call);
      return client.requestJson<Result>(request);
    },
    async requestStream(call, request) {
      await reserveQuota(call);
      return (await client.requestStream(request)).body;
    },
    close: () => client.close(),
  };
}

/** A view of `client` whose requests abort with `signal`. */
export function bindSignal(client: GmailClient, signal: AbortSignal): GmailClient {
  return {
    ...client,
    requestJson: (call, request) => client.requestJson(call, { ...request, signal }),
    requestStream: (call, request) => client.requestStream(call, { ...request, signal }),
  };
}
