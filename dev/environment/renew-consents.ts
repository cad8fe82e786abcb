import { endpoints } from '@letterdone/core';
import { createSession } from '../../server/src/auth/sessions';
import type { ServerContext } from '../../server/src/context';
import type { MailProviders } from '../stand-ins/mail-providers';
import { createApiCaller } from '../support/api-caller';
import { requestMailboxGrant } from '../support/mailbox-consent';

/** The Google and Microsoft stand-ins keep their tokens in memory, so a restart revokes them all. */
export async function renewConsents(
  context: ServerContext,
  providers: MailProviders,
): Promise<void> {
  const accounts = await context.db
    .selectFrom('mail_accounts')
    .select(['id', 'user_id', 'kind', 'address'])
    .execute();
  for (const { id, user_id: userId, kind, address } of accounts) {
    if (kind === 'imap') continue;
    const callApi = createApiCaller(
      context.settings.PUBLIC_URL,
      await createSession(context, userId),
    );
    const body = await requestMailboxGrant(callApi, providers[kind].imapkit, {
      provider: kind,
      address,
      accountId: id,
    });
    await callApi(endpoints.reauthenticateAccount, { params: { id }, body });
  }
}
