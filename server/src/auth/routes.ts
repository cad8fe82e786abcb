import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { readBearerToken } from '../http/bearer-token';
import { defineRoute } from '../http/route';
import { deleteUser } from './delete-user';
import { createEmailSignInRoutes } from './email-sign-in-routes';
import { deleteSession, deleteUserSessions } from './sessions';
import { updateUser } from './users';

async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db.deleteFrom('rate_limits').where('expire', '<=', String(now.getTime())).execute();
}

export function createAuthFeature(context: ServerContext): Feature {
  return {
    routes: [
      ...createEmailSignInRoutes(context),
      defineRoute(endpoints.signOut, ({ user, body, request }) =>
        body.everywhere
          ? deleteUserSessions(context, user.id)
          : deleteSession(context, readBearerToken(request) ?? ''),
      ),
      defineRoute(endpoints.getUser, ({ user }) => user),
      defineRoute(endpoints.updateUser, ({ user, body }) => updateUser(context, user.id, body)),
      defineRoute(endpoints.deleteUser, ({ user }) => deleteUser(context, user)),
    ],
    jobs: [
      {
        name: 'delete-expired-sessions',
        intervalSeconds: 3600,
        run: () => deleteExpiredRows(context),
      },
    ],
  };
}
