import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { applyMessageAction } from './apply-action';
import { listUserFolders } from './folders';
import { listMessages } from './list-messages';
import { getMailStatus } from './mail-status';
import { getUserMessage } from './message-headers';
import { purgeMailIndex } from './purge-index';
import { syncUserAccounts } from './sync-accounts';

export function createMessagesFeature({ db, clock }: ServerContext): Feature {
  return {
    routes: [
      defineRoute(endpoints.syncAccounts, async ({ user, response }) => {
        const outcome = await syncUserAccounts(db, user.id);
        if (!outcome.done) response.status(202);
        return outcome;
      }),
      defineRoute(endpoints.getMailStatus, ({ user }) => getMailStatus(db, user.id, clock.now())),
      defineRoute(endpoints.listFolders, async ({ user, query }) => ({
        folders: await listUserFolders(db, user.id, query.accountId),
      })),
      defineRoute(endpoints.listMessages, ({ user, query }) => listMessages(db, user.id, query)),
      defineRoute(endpoints.getMessageHeader, async ({ user, params }) => {
        const { header } = await getUserMessage(db, user.id, params.id);
        return header;
      }),
      defineRoute(endpoints.applyMessageAction, ({ user, body }) =>
        applyMessageAction(db, user.id, body),
      ),
    ],
    jobs: [
      {
        name: 'purge-mail-index',
        intervalSeconds: 3600,
        run: () => purgeMailIndex(db, clock.now()),
      },
    ],
  };
}
