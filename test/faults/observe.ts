import type { Cluster } from './cluster';
import { listFolder } from './users';
import { PATH_BY_ROLE, type Workload } from './workload';

async function readMailServer({ mailbox }: Workload) {
  const messages = [];
  for (const [folder, path] of Object.entries(PATH_BY_ROLE)) {
    for (const { subject, flags } of await mailbox.list(path)) {
      if (!flags.includes('\\Deleted'))
        messages.push({ subject, folder, unread: !flags.includes('\\Seen') });
    }
  }
  return messages;
}

async function readIndex({ user, accountId }: Workload) {
  const messages = [];
  for (const folder of Object.keys(PATH_BY_ROLE)) {
    for (const { subject, unread } of await listFolder(user, accountId, folder)) {
      messages.push({ subject, folder, unread });
    }
  }
  return messages;
}

/** The subject that each linked message id opens, or null. */
async function openLinks({ user }: Workload, todos) {
  const subjectsById = {};
  for (const id of new Set(todos.map(({ link }) => link.messageId))) {
    subjectsById[id] = (await user.requestOnce('GET', `/messages/${id}`))?.body.subject ?? null;
  }
  return subjectsById;
}

/** The state of one user's data in the API, the database and the mail server, as plain values. */
export async function observeWorkload({ db }: Cluster, workload: Workload) {
  const { user, accountId, mailHost } = workload;
  const selectRows = (table) => db.selectFrom(table).selectAll().where('user_id', '=', user.id);
  await user.requestSuccess('POST', '/sync');
  const { todos } = await user.requestSuccess('GET', '/todos');
  // Read before the mail server, where a queued Sent copy can appear at any moment.
  const unfinishedSends = await selectRows('sends')
    .where('next_attempt_at', 'is not', null)
    .execute();
  return {
    acknowledged: workload.acknowledged,
    todos,
    openedSubjects: await openLinks(workload, todos),
    unfinishedSendIds: unfinishedSends.map(({ id }) => id),
    serverMessages: await readMailServer(workload),
    indexMessages: await readIndex(workload),
    unreadCount: (await user.requestSuccess('GET', '/status')).unreadCounts[accountId] ?? 0,
    deliveredSubjects: mailHost.server.deliveries.map(
      ({ source }) => /^Subject: (.*)/m.exec(String(source))[1],
    ),
    wallet: await user.requestSuccess('GET', '/wallet'),
    usageEntries: await selectRows('usage_entries').execute(),
    holds: await selectRows('credit_holds').execute(),
  };
}
