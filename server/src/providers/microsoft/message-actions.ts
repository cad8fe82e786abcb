import type { VendorClient } from '../vendor-client';
import { allowNotFound } from '../vendor-errors';
import { getFolderPath, getMessagePath, requestEach } from './graph-client';

export function setUnread(
  client: VendorClient,
  providerIds: string[],
  unread: boolean,
): Promise<string[]> {
  return requestEach(providerIds, async (providerId) => {
    const message = await allowNotFound(
      client.requestJson({
        method: 'PATCH',
        path: getMessagePath(providerId),
        json: { isRead: !unread },
      }),
    );
    return message ? providerId : null;
  });
}

export async function moveMessages(
  client: VendorClient,
  providerIds: string[],
  destinationId: string,
): Promise<Map<string, string>> {
  const idPairs = await requestEach(providerIds, async (providerId) => {
    const path = `${getMessagePath(providerId)}/move`;
    const message = await allowNotFound(
      client.requestJson<{ id: string }>({ method: 'POST', path, json: { destinationId } }),
    );
    return message && ([providerId, message.id] as const);
  });
  // A missing destination gives the same 404 as a missing message. This request then rejects.
  if (idPairs.length < providerIds.length) {
    await client.requestJson({ path: getFolderPath(destinationId), query: { $select: 'id' } });
  }
  return new Map(idPairs);
}
