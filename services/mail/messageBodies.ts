import { messageBodySchema, type MessageBody } from '@letterdone/core';
import { queryOptions } from '@tanstack/react-query';
import type { Backend } from '../api/backend';
import { readCachedJson, writeCachedJson } from '../device/cachedJson';

const BODY_GC_TIME_MS = 5 * 60_000;

function getCacheKey(messageId: string): string {
  return `bodies/${messageId}`;
}

async function fetchBody(backend: Backend, id: string, images?: 'show'): Promise<MessageBody> {
  // Parsing removes the header fields, which change while the body does not.
  return messageBodySchema.parse(await backend.getMessage({ params: { id }, query: { images } }));
}

async function loadBody(backend: Backend, messageId: string): Promise<MessageBody> {
  const cachedBody = await readCachedJson(getCacheKey(messageId), messageBodySchema);
  if (cachedBody) return cachedBody;
  const body = await fetchBody(backend, messageId);
  // A busy server may simplify a body that it can format on the next request.
  if (!body.simplified) void writeCachedJson(getCacheKey(messageId), body);
  return body;
}

/** The body with its remote content removed. It is kept on the device for reading offline. */
export function createBodyQuery(backend: Backend, messageId: string) {
  return queryOptions({
    queryKey: ['messageBody', messageId],
    queryFn: () => loadBody(backend, messageId),
    staleTime: Infinity,
    gcTime: BODY_GC_TIME_MS,
  });
}

export function fetchBodyWithRemoteContent(backend: Backend, messageId: string) {
  return fetchBody(backend, messageId, 'show');
}
