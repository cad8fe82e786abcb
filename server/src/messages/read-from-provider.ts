import { ApiError } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { MessageRow } from '../db/tables/mail-index';
import type { MailProvider } from '../providers/mail-provider';
import { getSyncRequestState, requestSync, waitForSyncResult } from '../sync/sync-requests';

/** A message can move again between a sync and the next read, as in archive and undo. */
const MAX_READ_ATTEMPTS = 4;

type MessageLocation = Pick<MessageRow, 'id' | 'account_id' | 'provider_id'>;

function createUnreachableError(messageId: string): ApiError {
  return new ApiError('provider_unavailable', `Message ${messageId} could not be located`);
}

/** Syncs the account. Returns `staleProviderId` itself only where a complete sync confirms it. */
async function refreshProviderId(
  db: Database,
  message: MessageLocation,
  staleProviderId: string | null,
): Promise<string> {
  const request = await requestSync(db, message.account_id);
  const providerId = await waitForSyncResult(async () => {
    const requestState = await getSyncRequestState(db, request);
    const row = await db
      .selectFrom('messages')
      .select(['provider_id', 'presence'])
      .where('id', '=', message.id)
      .executeTakeFirst();
    if (!row || row.presence === 'gone') {
      throw new ApiError('not_found', `Message ${message.id} no longer exists`);
    }
    const isFresh = row.provider_id !== staleProviderId || requestState === 'completed';
    if (row.presence === 'present' && isFresh) return row.provider_id;
    return requestState === 'failed' ? null : undefined;
  });
  if (!providerId) throw createUnreachableError(message.id);
  return providerId;
}

/**
 * Runs `read` with the message's provider id. Where `read` returns null, it follows the message
 * to its new provider id and tries again. Throws `not_found` only once sync has found the message
 * in no folder. Returns null where the message is in place and `read` still finds nothing.
 */
export async function readFromProvider<Result>(
  { db, accountProviders }: Pick<ServerContext, 'db' | 'accountProviders'>,
  message: MessageLocation,
  read: (provider: MailProvider, providerId: string) => Promise<Result | null>,
): Promise<Result | null> {
  const readAt = (providerId: string) =>
    accountProviders.withProvider(message.account_id, (provider) => read(provider, providerId));

  let providerId = message.provider_id;
  let isConfirmed = false;
  for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
    const result = providerId === null ? null : await readAt(providerId);
    if (result !== null || isConfirmed) return result;
    const freshProviderId = await refreshProviderId(db, message, providerId);
    isConfirmed = freshProviderId === providerId;
    providerId = freshProviderId;
  }
  throw createUnreachableError(message.id);
}
