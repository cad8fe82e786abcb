import { endpoints, type AccountKind } from '@letterdone/core';
import type { MailProviders } from '../stand-ins/mail-providers';
import type { ApiCaller } from '../support/api-caller';
import { requestMailboxGrant } from '../support/mailbox-consent';
import { waitUntil } from '../support/wait-until';
import { HOME_ADDRESS, OWNER_NAME, STUDIO_ADDRESS, WORK_ADDRESS } from './mail/people';
import { MAILBOX_PASSWORD } from './mailboxes';

const DEMO_ACCOUNTS = [
  {
    kind: 'microsoft',
    address: WORK_ADDRESS,
    displayName: 'Work',
    signature: `${OWNER_NAME}\nFernhill Ceramics, Harbour Yard`,
  },
  { kind: 'google', address: HOME_ADDRESS, displayName: 'Home', signature: '' },
  {
    kind: 'imap',
    address: STUDIO_ADDRESS,
    displayName: 'Studio',
    signature: 'Kiln Yard pottery classes',
  },
] as const;

async function createLinkRequest(
  callApi: ApiCaller,
  providers: MailProviders,
  kind: AccountKind,
  address: string,
) {
  if (kind !== 'imap') {
    return {
      kind,
      ...(await requestMailboxGrant(callApi, providers[kind].imapkit, { provider: kind, address })),
    };
  }
  const { imapPort, smtpPort } = providers.imap;
  const servers = { imapHost: '127.0.0.1', imapPort, smtpHost: '127.0.0.1', smtpPort, tls: false };
  return { kind, address, password: MAILBOX_PASSWORD, ...servers };
}

/** Links one account of each kind, and waits for their first sync. */
export async function linkDemoAccounts(
  callApi: ApiCaller,
  providers: MailProviders,
  signal: AbortSignal,
): Promise<void> {
  for (const { kind, address, ...profile } of DEMO_ACCOUNTS) {
    const { id } = await callApi(endpoints.linkAccount, {
      body: await createLinkRequest(callApi, providers, kind, address),
    });
    await callApi(endpoints.updateAccount, {
      params: { id },
      body: { ...profile, senderName: OWNER_NAME },
    });
  }
  const isSynced = async () => {
    const { accounts } = await callApi(endpoints.listAccounts, {});
    return accounts.every((account) => !account.syncing);
  };
  await waitUntil('the first sync of the demo accounts', isSynced, { signal });
}
