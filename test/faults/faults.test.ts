import { beforeAll, describe, expect, it } from 'vitest';
import { checkRun } from './invariants';
import { runHarness } from './run-harness';

const SEED = 1;
const FAULT_COUNT = 25;
/** Only `npm run test:faults` holds recovery to 30 s, since timings on a CI machine vary. */
const MAX_RECOVERY_MS = 150_000;

let run;
beforeAll(async () => {
  run = await runHarness(SEED, FAULT_COUNT);
}, 300_000);

it('keeps every invariant through a short run of faults', () => {
  const results = Object.entries(checkRun(run, MAX_RECOVERY_MS));
  expect(results.filter(([, violations]) => violations.length > 0)).toEqual([]);
});

describe('the invariants', () => {
  function addSend(data, outcome: string, deliveryCount: number, copyCount = 0) {
    data.acknowledged.sends.push({ id: 'added', subject: 'Added', outcome });
    data.deliveredSubjects.push(...Array(deliveryCount).fill('Added'));
    data.serverMessages.push(...Array(copyCount).fill({ subject: 'Added', folder: 'sent' }));
  }
  const toggleUnread = (message) => (message.unread = !message.unread);

  it.each([
    ['a lost action', /action/, (data) => toggleUnread(data.serverMessages[0])],
    ['a duplicated message', /action/, (data) => data.serverMessages.push(data.serverMessages[0])],
    ['a lost to-do edit', /to-do/, (data) => (data.todos[0].title = 'An older title')],
    ['a lost draft', /draft/, (data) => (data.acknowledged.draftSubjects.added = 'Added')],
    ['a double delivery', /delivered/, (data) => addSend(data, 'send_outcome_unknown', 2)],
    ['a dropped mail', /delivered/, (data) => addSend(data, 'sent', 0)],
    ['the delivery of a cancelled mail', /delivered/, (data) => addSend(data, 'cancelled', 1)],
    ['two Sent copies', /Sent copy/, (data) => addSend(data, 'sent', 1, 2)],
    ['a missing index row', /index/, (data) => data.indexMessages.pop()],
    ['a wrong unread count', /index/, (data) => (data.unreadCount += 1)],
    ['a broken link', /link/, (data) => (data.openedSubjects = {})],
    ['an unanswered charge', /ledger/, (data) => data.acknowledged.usageIds.pop()],
    ['a wrong balance', /ledger/, (data) => (data.wallet.prepaidBalance -= 1)],
    ['a remaining hold', /hold/, (data) => data.holds.push({ id: 'added' })],
  ])('detect %s', (_name, invariantPattern, corruptData) => {
    const corruptedRun = structuredClone(run);
    corruptData(corruptedRun.observations[0]);
    const results = Object.entries(checkRun(corruptedRun, MAX_RECOVERY_MS));
    const [, violations] = results.find(([name]) => invariantPattern.test(name));
    expect(violations).not.toEqual([]);
  });
});
