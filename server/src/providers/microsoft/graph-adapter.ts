import { ApiError } from '@letterdone/core';
import type { MailboxProfile, OAuthAdapter } from '../oauth-adapter';
import type { VendorClient } from '../vendor-client';
import { hasStatus } from '../vendor-errors';
import { createGraphClient, getFolderPath, USER_PATH } from './graph-client';
import { createGraphProvider } from './graph-provider';

/** The default of Exchange Online. Graph does not show a limit that an administrator has changed. */
const MAX_MESSAGE_BYTES = 35 * 1024 * 1024;

/** Guests, unlicensed users and on-premises mailboxes can sign in, and fail only here. */
async function probeInbox(client: VendorClient): Promise<void> {
  try {
    await client.requestJson({ path: getFolderPath('inbox'), query: { $select: 'id' } });
  } catch (error) {
    if (hasStatus(error, 401, 403, 404)) throw new ApiError('mailbox_unavailable', error.message);
    throw error;
  }
}

async function readProfile(client: VendorClient): Promise<MailboxProfile> {
  const user = await client.requestJson<{ mail: string | null; userPrincipalName: string }>({
    path: USER_PATH,
    query: { $select: 'mail,userPrincipalName' },
  });
  await probeInbox(client);
  // A personal account can have no `mail`.
  const address = (user.mail ?? user.userPrincipalName).toLowerCase();
  return { address, maxMessageBytes: MAX_MESSAGE_BYTES };
}

export function createGraphAdapter({ apiOrigin }: { apiOrigin: string }): OAuthAdapter {
  return {
    testConnection: (getAccessToken) => readProfile(createGraphClient(apiOrigin, getAccessToken)),
    createProvider({ address, getAccessToken }) {
      const client = createGraphClient(apiOrigin, getAccessToken);
      return createGraphProvider({ client, apiOrigin, address });
    },
  };
}
