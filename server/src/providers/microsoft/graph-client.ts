import { z } from 'zod';
import type { AccessTokenSource } from '../oauth-adapter';
import { createVendorClient, type VendorClient, type VendorRequest } from '../vendor-client';
import { hasStatus, type VendorFailure } from '../vendor-errors';

export const USER_PATH = '/v1.0/me';
/** Without it on every request, a message's id changes when the message moves. */
export const IMMUTABLE_ID_PREFERENCE = 'IdType="ImmutableId"';
/** These come with a 404, which is then about the whole mailbox and not the requested item. */
const MISSING_MAILBOX_CODES = ['MailboxNotEnabledForRESTAPI', 'ErrorNonExistentMailbox'];

const TEMPORARY_ERROR_CODES = [...MISSING_MAILBOX_CODES, 'ErrorIrresolvableConflict'];
/** Graph's limit for one application and mailbox. */
const MAX_CONCURRENT_REQUESTS = 4;
/** Work on many messages leaves half of the limit to the user's own requests. */
const BULK_CONCURRENCY = 2;

const errorBodySchema = z.object({
  error: z.object({ code: z.string().regex(/^[\w.-]{1,100}$/) }),
});

export interface GraphMailbox {
  client: VendorClient;
  apiOrigin: string;
  address: string;
}

export interface GraphPage<Item> {
  /** Can be empty although a next page exists. */
  value: Item[];
  '@odata.nextLink'?: string;
  '@odata.deltaLink'?: string;
}

export function getMessagePath(messageId: string): string {
  return `${USER_PATH}/messages/${encodeURIComponent(messageId)}`;
}

export function getFolderPath(folderId: string): string {
  return `${USER_PATH}/mailFolders/${encodeURIComponent(folderId)}`;
}

function readFailure(_status: number, body: unknown): VendorFailure {
  const code = errorBodySchema.safeParse(body).data?.error.code ?? null;
  return { code, kind: code && TEMPORARY_ERROR_CODES.includes(code) ? 'unavailable' : undefined };
}

/**
 * A worker and an API process can together exceed the concurrency limit. The second attempt waits
 * for a short Retry-After, and rejects at once for a long one. A 429 request was not executed.
 */
async function retryAfterThrottling<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (hasStatus(error, 429)) return sendRequest();
    throw error;
  }
}

function addIdPreference(request: VendorRequest): VendorRequest {
  return { ...request, headers: { Prefer: IMMUTABLE_ID_PREFERENCE, ...request.headers } };
}

/** Prefers immutable ids in each request that has no Prefer header of its own. */
export function createGraphClient(
  apiOrigin: string,
  getAccessToken: AccessTokenSource,
): VendorClient {
  const client = createVendorClient({
    vendorName: 'Microsoft Graph',
    apiOrigin,
    getAccessToken,
    maxConcurrentRequests: MAX_CONCURRENT_REQUESTS,
    readFailure,
  });
  return {
    ...client,
    requestJson: (request) =>
      retryAfterThrottling(() => client.requestJson(addIdPreference(request))),
    requestBuffer: (request) =>
      retryAfterThrottling(() => client.requestBuffer(addIdPreference(request))),
    requestStream: (request) =>
      retryAfterThrottling(() => client.requestStream(addIdPreference(request))),
  };
}

/** Yields the items of each page of a collection. */
export async function* listPages<Item>(
  client: VendorClient,
  request: VendorRequest,
): AsyncGenerator<Item[]> {
  let page = await client.requestJson<GraphPage<Item>>(request);
  yield page.value;
  while (page['@odata.nextLink']) {
    page = await client.requestJson({ path: page['@odata.nextLink'], headers: request.headers });
    yield page.value;
  }
}

/** Resolves with the results that are not null, in order. It stops at the first failure. */
export async function requestEach<Item, Result>(
  items: Item[],
  requestItem: (item: Item) => Promise<Result | null>,
): Promise<Result[]> {
  const results: (Result | null)[] = [];
  for (let index = 0; index < items.length; index += BULK_CONCURRENCY) {
    const batch = items.slice(index, index + BULK_CONCURRENCY);
    results.push(...(await Promise.all(batch.map(requestItem))));
  }
  return results.filter((result) => result !== null);
}
