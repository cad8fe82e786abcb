import { beforeAll, describe, expect, test } from 'vitest';
import { getDate, listSubjects, startIndexEnvironment } from '../support/index-environment';
import { listMessages, postAction, syncMail } from '../support/mail-account';

let server, createAccount;

beforeAll(async () => {
  const environment = await startIndexEnvironment();
  ({ server, createAccount } = environment);
  return environment.stop;
});

describe('snooze', () => {
  const HOUR_MS = 3_600_000;

  /** Snoozes the older of two messages, after marking it read. */
  async function createSnoozedMessage() {
    const fixture = await createAccount([
      { subject: 'snoozed', date: getDate(1) },
      { subject: 'newer', date: getDate(2) },
    ]);
    const until = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
    await postAction(fixture.client, 'read', [fixture.ids[1]]);
    await postAction(fixture.client, 'snooze', [fixture.ids[1]], { until });
    return { ...fixture, until };
  }

  function runJobAfter(durationMs: number) {
    server.clock.advance(durationMs);
    return server.runJob('return-snoozed-messages');
  }

  test('lists the message under Snoozed until its time', async () => {
    const { client, until } = await createSnoozedMessage();
    await runJobAfter(HOUR_MS / 2);
    expect(await listSubjects(client)).toEqual(['newer']);
    expect(await listMessages(client, { folder: 'snoozed' })).toMatchObject([
      { snoozedUntil: until },
    ]);
  });

  test('returns the message to the top, unread', async () => {
    const { client, mailbox } = await createSnoozedMessage();
    await runJobAfter(HOUR_MS);
    await syncMail(client);
    expect(await listMessages(client)).toMatchObject([
      { subject: 'snoozed', unread: true, snoozedUntil: null },
      {},
    ]);
    expect((await mailbox.list('INBOX'))[0].flags).toEqual([]);
  });

  test('unsnooze restores the earlier position and flag', async () => {
    const { client, ids } = await createSnoozedMessage();
    await postAction(client, 'unsnooze', [ids[1]]);
    expect(await listMessages(client)).toMatchObject([{}, { subject: 'snoozed', unread: false }]);
  });

  test('ends with a move to the inbox', async () => {
    const { client, ids } = await createSnoozedMessage();
    await postAction(client, 'move', [ids[1]], { folder: 'inbox' });
    expect(await listSubjects(client)).toEqual(['newer', 'snoozed']);
  });

  test('ends when another client archives the message', async () => {
    const { client, mailbox } = await createSnoozedMessage();
    await syncMail(client);
    await mailbox.move('INBOX', 1, 'Archive');
    await syncMail(client);
    await runJobAfter(HOUR_MS);
    expect(await listMessages(client, { folder: 'archive' })).toMatchObject([
      { unread: false, sortedAt: getDate(1).toISOString() },
    ]);
  });
});
