import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { applyMessageAction } from './apply-action';
import { listContacts } from './contacts';
import { createFolder } from './create-folder';
import { listUserFolders } from './folders';
import { listMessages } from './list-messages';
import { getMailStatus } from './mail-status';
import { getUserMessage } from './message-headers';
import { purgeMailIndex } from './purge-index';
import { searchMessages } from './search';
import { returnSnoozedMessages } from './snooze';
import { syncUserAccounts } from './sync-accounts';
import { listThreadMessages } from './threads';

export function createMessagesFeature(context: ServerContext): Feature {
  const { db, clock } = context;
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
      defineRoute(endpoints.createFolder, ({ user, body }) => createFolder(db, user.id, body)),
      defineRoute(endpoints.listMessages, ({ user, query }) => listMessages(db, user.id, query)),
      defineRoute(endpoints.getMessageHeader, async ({ user, params }) => {
        const { header } = await getUserMessage(db, user.id, params.id);
        return header;
      }),
      defineRoute(endpoints.applyMessageAction, ({ user, body }) =>
        applyMessageAction(context, user, body),
      ),
      defineRoute(endpoints.getThread, async ({ user, params }) => ({
        messages: await listThreadMessages(db, user.id, params.id),
      })),
      defineRoute(endpoints.searchMessages, ({ user, query }) =>
        searchMessages(context, user.id, query),
      ),
      defineRoute(endpoints.listContacts, async ({ user, query }) => ({
        contacts: await listContacts(db, user.id, query),
      })),
    ],
    jobs: [
      {
        name: 'return-snoozed-messages',
        intervalSeconds: 5,
        run: () => returnSnoozedMessages(db, clock.now()),
      },
      {
        name: 'purge-mail-index',
        intervalSeconds: 3600,
        run: () => purgeMailIndex(db, clock.now()),
      },
    ],
  };
}
