import { endpoints, type ImapAccountInput } from '@letterdone/core';
import { createSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import type { ServerContext } from '../../server/src/context';
import { createApiCaller } from '../support/api-caller';
import { waitUntil } from '../support/wait-until';
import type { DemoDates } from './dates';
import { OWNER_NAME } from './mail/people';
import { addDemoTodos } from './todos';

export const DEMO_USER_EMAIL = 'demo@letterdone.example';

/** Goes through the API, so the demo user has only data that the app could have created. */
export async function seedDemoUser(
  context: ServerContext,
  accountInputs: ImapAccountInput[],
  dates: DemoDates,
  signal: AbortSignal,
): Promise<void> {
  const user = await findOrCreateUser(context, DEMO_USER_EMAIL, 'GB');
  const callApi = createApiCaller(
    context.settings.PUBLIC_URL,
    await createSession(context, user.id),
  );

  for (const body of accountInputs) {
    const { id } = await callApi(endpoints.linkAccount, { body });
    await callApi(endpoints.updateAccount, { params: { id }, body: { senderName: OWNER_NAME } });
  }
  const isSynced = async () => {
    const { accounts } = await callApi(endpoints.listAccounts, {});
    return accounts.every((account) => !account.syncing);
  };
  await waitUntil('the first sync of the demo accounts', isSynced, signal);
  await addDemoTodos(callApi, dates);
}
