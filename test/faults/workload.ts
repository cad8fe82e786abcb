import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { buildTodoInput } from '../../dev/support/todo-input';
import type { Cluster } from './cluster';
import { createRandom, type Random } from './random';
import { createUser, linkAccount, type User } from './users';

export const PATH_BY_ROLE = {
  inbox: 'INBOX',
  archive: 'Archive',
  trash: 'Trash',
  sent: 'Sent',
  drafts: 'Drafts',
};
const MOVE_TARGETS = ['inbox', 'archive', 'trash'];
const MESSAGE_COUNT = 24;
const MAX_SCHEDULED_POLL_COUNT = 120;
const MAX_PAUSE_MS = 1000;

export type Workload = Awaited<ReturnType<typeof createWorkload>>;

/** One user with one account. Every message has a unique subject, which identifies it everywhere. */
export async function createWorkload(cluster: Cluster, mailHost) {
  const user = await createUser(cluster);
  const subjects = Array.from({ length: MESSAGE_COUNT }, (_, index) => `Message ${index}.`);
  const account = await linkAccount(user, mailHost, subjects);
  return {
    user,
    mailHost,
    ...account,
    // The user and another client change different messages, so each has one right final state.
    ownMessages: account.messages.slice(0, 16),
    otherClientMessages: account.messages.slice(16),
    /** What the server or the mail server has acknowledged. */
    acknowledged: {
      messageStates: Object.fromEntries(
        subjects.map((subject) => [subject, { folder: 'inbox', unread: true }]),
      ),
      todos: {},
      draftSubjects: {},
      sends: [],
      usageIds: [],
    },
  };
}

async function applyAction({ user, ownMessages, acknowledged }: Workload, random: Random) {
  const messages = [...new Set([random.pickItem(ownMessages), random.pickItem(ownMessages)])];
  const action = random.pickItem(['move', 'move', 'read', 'unread']);
  const folder = action === 'move' ? random.pickItem(MOVE_TARGETS) : undefined;
  const messageIds = messages.map(({ id }) => id);
  await user.requestSuccess('POST', '/messages/actions', {
    id: randomUUID(),
    action,
    folder,
    messageIds,
  });
  const change = folder ? { folder } : { unread: action === 'unread' };
  for (const { subject } of messages) Object.assign(acknowledged.messageStates[subject], change);
}

async function moveInOtherClient(workload: Workload, random: Random) {
  const { subject } = random.pickItem(workload.otherClientMessages);
  const state = workload.acknowledged.messageStates[subject];
  const folder = random.pickItem(MOVE_TARGETS.filter((role) => role !== state.folder));
  await workload.mailbox.withClient(async (client) => {
    await client.mailboxOpen(PATH_BY_ROLE[state.folder]);
    await client.messageMove({ subject }, PATH_BY_ROLE[folder]);
  });
  state.folder = folder;
}

async function deliverMail({ mailbox, acknowledged }: Workload) {
  const subject = `Incoming ${randomUUID()}`;
  await mailbox.append('INBOX', { subject });
  acknowledged.messageStates[subject] = { folder: 'inbox', unread: true };
}

async function editTodo({ user, accountId, messages, acknowledged }: Workload, random: Random) {
  const id = random.pickItem([randomUUID(), ...Object.keys(acknowledged.todos).slice(-2)]);
  const { id: messageId, subject, from, date } = random.pickItem(messages);
  const updatedAt = new Date().toISOString();
  const todo = {
    ...buildTodoInput({}, updatedAt),
    source: 'fromEmail',
    link: { accountId, messageId, subject, from, date },
    ...acknowledged.todos[id],
    title: `Edited at ${updatedAt}`,
    updatedAt,
  };
  await user.requestSuccess('PUT', `/todos/${id}`, todo);
  acknowledged.todos[id] = todo;
}

async function saveDraft({ user, accountId, acknowledged }: Workload, random: Random) {
  const id = random.pickItem([randomUUID(), ...Object.keys(acknowledged.draftSubjects).slice(-3)]);
  const subject = `Draft ${randomUUID()}`;
  await user.requestSuccess('PUT', `/drafts/${id}`, { accountId, subject, body: 'Draft text' });
  acknowledged.draftSubjects[id] = subject;
}

/** What the user learns of a send. One whose retry is a minute away is cancelled instead. */
async function waitForOutcome(user: User, request): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_SCHEDULED_POLL_COUNT; pollCount++) {
    const { body } = await user.requestUntilAnswered('POST', '/send', request);
    if (body.state !== 'scheduled') return body.state ?? body.error.code;

    await setTimeout(1000);
    const { sends } = await user.requestSuccess('GET', '/scheduled-sends');
    const send = sends.find(({ id }) => id === request.id);
    if (send?.state === 'failed') return send.errorCode;
    if (send?.state === 'scheduled' && send.errorCode) {
      await user.requestUntilAnswered('DELETE', `/scheduled-sends/${request.id}`);
    }
  }
  return 'scheduled';
}

async function sendMail({ user, accountId, acknowledged }: Workload, random: Random) {
  const id = randomUUID();
  const subject = `Outgoing ${id}`;
  const sendAt = random.nextInteger(4) === 0 ? new Date(Date.now() + 1000).toISOString() : null;
  const request = { id, accountId, to: ['ann@other.example'], subject, body: 'Text', sendAt };
  acknowledged.sends.push({ id, subject, outcome: await waitForOutcome(user, request) });
}

async function callAi({ user, messages, acknowledged }: Workload, random: Random) {
  const [path, input] = random.pickItem([
    ['/ai/summarize', { messageId: random.pickItem(messages).id }],
    ['/ai/improve', { text: 'please send the plan by friday', tone: 'formal' }],
  ]);
  const { usage } = await user.requestSuccess('POST', path, { id: randomUUID(), ...input });
  acknowledged.usageIds.push(usage.id);
}

/** Each inner list is one task, which runs one of its operations at a time. */
const TASKS = [
  [applyAction],
  [editTodo],
  [saveDraft],
  [sendMail],
  [sendMail],
  [callAi],
  [moveInOtherClient, deliverMail],
];

/** Starts operations until `signal` aborts, and resolves with their counts once all have ended. */
export async function runWorkloads(workloads: Workload[], seed: number, signal: AbortSignal) {
  const operationCounts: Record<string, number> = {};
  const failures: string[] = [];

  async function runTask(workload: Workload, operations, random: Random) {
    while (!signal.aborted) {
      const operation = random.pickItem(operations);
      await operation(workload, random).catch((error) => failures.push(error.message));
      operationCounts[operation.name] = (operationCounts[operation.name] ?? 0) + 1;
      await setTimeout(1 + random.nextInteger(MAX_PAUSE_MS));
    }
  }

  const tasks = workloads.flatMap((workload) =>
    TASKS.map((operations) => ({ workload, operations })),
  );
  await Promise.all(
    tasks.map(({ workload, operations }, index) =>
      runTask(workload, operations, createRandom(`${seed}:task:${index}`)),
    ),
  );
  return { operationCounts, failures };
}
