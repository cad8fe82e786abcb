import { GRANTED_CREDITS } from './users';

/** Anything that waits for a dead account takes at least the adapters' shortest timeout of 9 s. */
const MAX_DEAD_ACCOUNT_DELAY_MS = 5000;

/** The deliveries that each answer to the user allows. */
const DELIVERY_COUNTS_BY_OUTCOME = { sent: [1], cancelled: [0], send_outcome_unknown: [0, 1] };

const formatMessage = ({ subject, folder, unread }) =>
  `"${subject}" ${unread ? 'unread' : 'read'} in ${folder}`;
const countItem = (items: unknown[], item: unknown) =>
  items.filter((other) => other === item).length;

export function getFolderSubjects({ serverMessages }, folder: string): string[] {
  return serverMessages
    .filter((message) => message.folder === folder)
    .map(({ subject }) => subject);
}

function compareLists(expected: string[], actual: string[]): string[] {
  return [...new Set([...expected, ...actual])]
    .filter((item) => countItem(expected, item) !== countItem(actual, item))
    .map(
      (item) => `${item}: expected ${countItem(expected, item)}, found ${countItem(actual, item)}`,
    );
}

function checkActions({ acknowledged, serverMessages }): string[] {
  const states = Object.entries(acknowledged.messageStates);
  const receivedMessages = serverMessages.filter(
    ({ folder }) => !['sent', 'drafts'].includes(folder),
  );
  return compareLists(
    states.map(([subject, state]) => formatMessage({ subject, ...state })),
    receivedMessages.map(formatMessage),
  );
}

function checkTodos({ acknowledged, todos }): string[] {
  return compareLists(
    Object.entries(acknowledged.todos).map(([id, { title }]) => `${id} "${title}"`),
    todos.map(({ id, title }) => `${id} "${title}"`),
  );
}

function checkDrafts(observation): string[] {
  const savedSubjects = getFolderSubjects(observation, 'drafts');
  return Object.values(observation.acknowledged.draftSubjects)
    .filter((subject) => !savedSubjects.includes(subject))
    .map((subject) => `"${subject}" is not in Drafts`);
}

function checkDeliveries({ acknowledged, deliveredSubjects }): string[] {
  return acknowledged.sends.flatMap(({ id, subject, outcome }) => {
    const deliveryCount = countItem(deliveredSubjects, subject);
    if (DELIVERY_COUNTS_BY_OUTCOME[outcome]?.includes(deliveryCount)) return [];
    return `send ${id} was answered ${outcome} and delivered ${deliveryCount} times`;
  });
}

function checkSentCopies(observation): string[] {
  const sentSubjects = getFolderSubjects(observation, 'sent');
  return observation.acknowledged.sends.flatMap(({ id, subject, outcome }) => {
    const copyCount = countItem(sentSubjects, subject);
    const isQueued = copyCount === 0 && observation.unfinishedSendIds.includes(id);
    if (isQueued || copyCount === (outcome === 'sent' ? 1 : 0)) return [];
    return `send ${id} was answered ${outcome} and has ${copyCount} Sent copies`;
  });
}

function checkIndex({ serverMessages, indexMessages, unreadCount }): string[] {
  const unreadMessages = serverMessages.filter(
    ({ folder, unread }) => folder === 'inbox' && unread,
  );
  return compareLists(
    [...serverMessages.map(formatMessage), `unread count ${unreadMessages.length}`],
    [...indexMessages.map(formatMessage), `unread count ${unreadCount}`],
  );
}

function checkLinks({ todos, openedSubjects }): string[] {
  return todos
    .filter(({ link }) => !link.available || openedSubjects[link.messageId] !== link.subject)
    .map(({ id, link }) => `to-do ${id} does not open "${link.subject}" (${link.messageId})`);
}

function checkLedger({ acknowledged, usageEntries, wallet }): string[] {
  const chargedCredits = usageEntries.reduce((total, entry) => total + entry.from_prepaid, 0);
  return compareLists(
    [...acknowledged.usageIds, `balance ${GRANTED_CREDITS - chargedCredits}`],
    [...usageEntries.map(({ id }) => id), `balance ${wallet.prepaidBalance}`],
  );
}

const DATA_INVARIANTS = {
  'every acknowledged action is on the mail server': checkActions,
  'every to-do has its last acknowledged edit': checkTodos,
  'every draft has its last acknowledged version': checkDrafts,
  'every send was delivered as often as its answer says': checkDeliveries,
  'every sent mail has one Sent copy, saved or queued': checkSentCopies,
  'the index equals the mail server': checkIndex,
  'every link opens its mail': checkLinks,
  'the ledger has one entry for each AI call and adds up': checkLedger,
  'no credit hold remains': ({ holds }) => holds.map(({ id }) => `hold ${id}`),
};

/** Violations by invariant name. */
export function checkData(observations): Record<string, string[]> {
  const invariants = Object.entries(DATA_INVARIANTS);
  return Object.fromEntries(invariants.map(([name, check]) => [name, observations.flatMap(check)]));
}

/** Violations by invariant name. */
export function checkRun(run, maxRecoveryMs: number): Record<string, string[]> {
  const { recoveryMs, crashCount, baselineMs, withDeadAccountsMs } = run;
  const delayMs = withDeadAccountsMs - baselineMs;
  return {
    ...checkData(run.observations),
    'every request is accepted in the end': run.failures,
    'no process exits by itself': crashCount > 0 ? [`${crashCount} crashes`] : [],
    'work resumes in time': recoveryMs > maxRecoveryMs ? [`recovery took ${recoveryMs} ms`] : [],
    'a dead account slows no other':
      delayMs > MAX_DEAD_ACCOUNT_DELAY_MS ? [`${delayMs} ms slower`] : [],
  };
}
