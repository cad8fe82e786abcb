import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { createRateLimiter } from '../http/rate-limiter';
import { defineRoute } from '../http/route';
import { convertAccountRow, listAccountRows, updateAccountRow } from './account-queries';
import { linkAccount } from './link-account';
import { reauthenticateAccount } from './reauthenticate-account';
import { removeAccount } from './remove-account';

export function createAccountsFeature(context: ServerContext): Feature {
  const { db, pool } = context;
  // Without it, the test-connect would let anyone guess passwords from this server's address.
  const connectionTestsPerUser = createRateLimiter(pool, {
    name: 'connection-tests',
    maxCalls: 60,
    windowSeconds: 3600,
  });
  const listAccounts = async (userId: string) => ({
    accounts: (await listAccountRows(db, userId)).map(convertAccountRow),
  });

  return {
    exportUserData: listAccounts,
    routes: [
      defineRoute(endpoints.listAccounts, ({ user }) => listAccounts(user.id)),
      defineRoute(endpoints.linkAccount, async ({ user, body }) => {
        await connectionTestsPerUser.countCall(user.id);
        return convertAccountRow(await linkAccount(context, user, body));
      }),
      defineRoute(endpoints.reauthenticateAccount, async ({ user, params, body }) => {
        await connectionTestsPerUser.countCall(user.id);
        return convertAccountRow(await reauthenticateAccount(context, user.id, params.id, body));
      }),
      defineRoute(endpoints.updateAccount, async ({ user, params, body }) =>
        convertAccountRow(await updateAccountRow(db, user.id, params.id, body)),
      ),
      defineRoute(endpoints.removeAccount, ({ user, params }) =>
        removeAccount(context, user.id, params.id),
      ),
    ],
  };
}
