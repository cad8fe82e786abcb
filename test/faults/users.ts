import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { waitUntil } from '../../dev/support/wait-until';
import { createSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import { grantCredits } from '../../server/src/credits/adjustments';
import { systemClock } from '../../server/src/runtime/clock';
import { createSecrets } from '../../server/src/runtime/secrets';
import type { Cluster } from './cluster';

export const GRANTED_CREDITS = 100_000;

/** The app's own timeout. */
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 250;
/** Counts only time without faults. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 120_000;

export type User = Awaited<ReturnType<typeof createUser>>;

/** A signed-in user whose requests alternate between the API processes. */
export async function createUser(cluster: Cluster) {
  const { db, secretKey, apiProxies } = cluster;
  const context = { db, clock: systemClock, secrets: createSecrets(secretKey) };
  const { id } = await findOrCreateUser(context, `${randomUUID()}@example.org`);
  const token = await createSession(context, id);
  await grantCredits(db, id, GRANTED_CREDITS, new Date());
  let requestCount = 0;

  /** Null where no complete answer arrived. */
  async function requestOnce(method: string, path: string, body?: unknown) {
    const { port } = apiProxies[requestCount++ % apiProxies.length];
    try {
      const response = await fetch(`http://127.0.0.1:${port}${path}`, {
        method,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return { status: response.status, body: JSON.parse((await response.text()) || '{}') };
    } catch {
      return null;
    }
  }

  /** Repeats the same request, as the app does, until its answer is final. */
  async function requestUntilAnswered(method: string, path: string, body?: unknown) {
    let deadline = Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const response = await requestOnce(method, path, body);
      const isInProgress = response?.status === 202 && ['/send', '/sync'].includes(path);
      if (response && response.status < 500 && !isInProgress) return response;
      if (cluster.isInjectingFaults) deadline = Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} had no final answer in ${ACKNOWLEDGEMENT_TIMEOUT_MS} ms`);
  }

  async function requestSuccess(method: string, path: string, body?: unknown) {
    const response = await requestUntilAnswered(method, path, body);
    if (response.status < 300) return response.body;
    throw new Error(
      `${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }

  return { id, requestOnce, requestUntilAnswered, requestSuccess };
}

export async function listFolder(user: User, accountId: string, folder: string) {
  const messages = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({
      accountId,
      folder,
      limit: '200',
      ...(cursor && { cursor }),
    });
    const page = await user.requestSuccess('GET', `/messages?${query}`);
    messages.push(...page.messages);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

/** Links a new mailbox of `mailHost` whose inbox has one message for each of `subjects`. */
export async function linkAccount(user: User, mailHost, subjects: string[]) {
  const mailbox = await mailHost.server.createMailbox();
  await mailbox.appendMany(
    'INBOX',
    subjects.map((subject) => ({ subject })),
  );
  const ports = { imapPort: mailHost.imapProxy.port, smtpPort: mailHost.smtpProxy.port };
  const { id } = await user.requestSuccess('POST', '/accounts', {
    ...mailbox.accountInput,
    ...ports,
  });
  await waitUntil(`the first sync of account ${id}`, async () => {
    const { accounts } = await user.requestSuccess('GET', '/accounts');
    return accounts.every((account) => !account.syncing);
  });
  return { accountId: id, mailbox, messages: await listFolder(user, id, 'inbox') };
}
