import { createSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import type { ServerContext } from '../../server/src/context';
import { grantCredits } from '../../server/src/credits/adjustments';
import type { MailProviders } from '../stand-ins/mail-providers';
import { createApiCaller } from '../support/api-caller';
import { linkDemoAccounts } from './accounts';
import type { DemoDates } from './dates';
import { addDemoTodos } from './todos';

export const DEMO_USER_EMAIL = 'demo@letterdone.example';
const PREPAID_CREDITS = 50;

/** Goes through the API, so the demo user has only data that the app could have created. */
export async function seedDemoUser(
  context: ServerContext,
  providers: MailProviders,
  dates: DemoDates,
  signal: AbortSignal,
): Promise<void> {
  const user = await findOrCreateUser(context, DEMO_USER_EMAIL, { region: 'GB' });
  const callApi = createApiCaller(
    context.settings.PUBLIC_URL,
    await createSession(context, user.id),
  );
  await linkDemoAccounts(callApi, providers, signal);
  await addDemoTodos(callApi, dates);
  await grantCredits(context.db, user.id, PREPAID_CREDITS, context.clock.now());
}
