import { randomUUID } from 'node:crypto';
import type { ServiceGroup } from '../../dev/support/service-group';
import { waitUntil } from '../../dev/support/wait-until';
import { startImapkit } from '../support/mail-servers';
import { startMailHost, type Cluster } from './cluster';
import { createUser, linkAccount, type User } from './users';

/** Several for each worker, and more requests than an API process has database connections. */
const DEAD_ACCOUNT_COUNT = 8;
const ROUND_COUNT = 7;

/** The longest time to list, open and mark a message, until the mark is on the mail server. */
async function measureRoundMs(user: User, { mailbox, messages }): Promise<number> {
  const isRead = async () => (await mailbox.list('INBOX'))[0].flags.includes('\\Seen');
  const durations = [];
  for (let round = 0; round < ROUND_COUNT; round++) {
    const wasRead = await isRead();
    const action = {
      id: randomUUID(),
      action: wasRead ? 'unread' : 'read',
      messageIds: [messages[0].id],
    };
    const startTime = performance.now();
    await user.requestSuccess('GET', '/messages');
    await user.requestSuccess('GET', `/messages/${messages[0].id}`);
    await user.requestSuccess('POST', '/messages/actions', action);
    await waitUntil('the flag to change', async () => (await isRead()) !== wasRead);
    durations.push(performance.now() - startTime);
  }
  return Math.round(Math.max(...durations));
}

function startRequests(user: User, { accountId, messages: [{ id }] }): void {
  const mail = { accountId, to: ['ann@other.example'], subject: 'Stalled', body: 'Text' };
  void user.requestOnce('POST', '/messages/actions', {
    id: randomUUID(),
    action: 'archive',
    messageIds: [id],
  });
  void user.requestOnce('GET', `/messages/${id}`);
  void user.requestOnce('POST', '/send', { id: randomUUID(), ...mail });
}

/** Times a working account before and while the user's other accounts hang. They stay hung. */
export async function measureDeadAccountEffect(services: ServiceGroup, cluster: Cluster) {
  const user = await createUser(cluster);
  const deadHost = await startMailHost(services, startImapkit);
  const hosts = [cluster.mailHosts[1], ...Array(DEAD_ACCOUNT_COUNT).fill(deadHost)];
  const [liveAccount, ...deadAccounts] = await Promise.all(
    hosts.map((host) => linkAccount(user, host, ['Only message'])),
  );

  const baselineMs = await measureRoundMs(user, liveAccount);
  deadHost.imapProxy.setStalled(true);
  deadHost.smtpProxy.setStalled(true);
  for (const account of deadAccounts) startRequests(user, account);
  return { baselineMs, withDeadAccountsMs: await measureRoundMs(user, liveAccount) };
}
