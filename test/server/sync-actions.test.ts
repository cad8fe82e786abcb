import { describe, expect, test } from 'vitest';
import { listMessages, postAction, syncMail } from '../support/mail-account';
import {
  client,
  createAccount,
  listIds,
  overrides,
  rejectWith,
  server,
  setUpSyncEnvironment,
  startWorker,
  suspendNextCall,
  workers,
} from '../support/sync-environment';

setUpSyncEnvironment();

describe('action queue', () => {
  test('archive creates the folder where there is none', async () => {
    const { mailbox, ids } = await createAccount();
    await postAction(client, 'archive', ids);
    await syncMail(client);
    expect(await mailbox.list('Archive')).toHaveLength(1);
    expect(await listIds('archive')).toEqual(ids);
  });

  test('runs in order after a worker restart', async () => {
    const { mailbox, ids } = await createAccount();
    await workers[0].stop();
    for (const action of ['trash', 'read', 'spam']) await postAction(client, action, ids);
    await startWorker();
    await syncMail(client);
    expect(await mailbox.list('Junk')).toMatchObject([{ flags: ['\\Seen'] }]);
  });

  test('a synced change does not undo a pending move', async () => {
    const { mailbox, ids } = await createAccount();
    overrides.moveMessages = rejectWith('unavailable');
    await postAction(client, 'trash', ids);
    await mailbox.addFlags('INBOX', 1, ['\\Seen']);
    await expect
      .poll(() => listMessages(client, { folder: 'trash' }))
      .toMatchObject([{ id: ids[0], unread: false }]);
  });

  test('rolls back and reports a refused action', async () => {
    const { account, ids } = await createAccount();
    overrides.moveMessages = rejectWith('refused');
    await postAction(client, 'trash', ids);
    await postAction(client, 'read', ids);
    await syncMail(client);
    expect(await listMessages(client)).toMatchObject([{ id: ids[0], unread: false }]);
    expect((await client.get('/status')).body.failedActions).toMatchObject([
      { accountId: account.id, action: 'trash', messageCount: 1 },
    ]);
  });

  test('a refused move keeps the snooze', async () => {
    const { ids } = await createAccount();
    await postAction(client, 'snooze', ids, { until: '2099-01-01T00:00:00Z' });
    overrides.moveMessages = rejectWith('refused');
    await postAction(client, 'trash', ids);
    await syncMail(client);
    expect(await listIds('snoozed')).toEqual(ids);
  });

  test('rolls back an action that keeps failing in a working account', async () => {
    const { ids } = await createAccount();
    overrides.moveMessages = () => {
      server.clock.advance(16 * 60_000);
      return rejectWith('unavailable')();
    };
    await postAction(client, 'trash', ids);
    await expect.poll(() => listIds('inbox')).toEqual(ids);
  });

  test('keeps the id where a move reports no new provider id', async () => {
    const { mailbox, ids } = await createAccount();
    overrides.moveMessages = async (provider, providerIds, folder) => {
      await provider.moveMessages(providerIds, folder);
      return new Map(providerIds.map((providerId) => [providerId, null]));
    };
    await postAction(client, 'trash', ids);
    await postAction(client, 'spam', ids);
    await syncMail(client);
    expect(await listIds('spam')).toEqual(ids);
    expect(await mailbox.list('Junk')).toHaveLength(1);
  });

  test('keeps the id where the result of a move is lost', async () => {
    const { ids } = await createAccount();
    overrides.moveMessages = async (provider, ...args) => {
      delete overrides.moveMessages;
      await provider.moveMessages(...args);
      return rejectWith('unavailable')();
    };
    await postAction(client, 'trash', ids);
    await syncMail(client);
    expect(await listIds('trash')).toEqual(ids);
  });

  test.each(['unknown', 'absent'])(
    'keeps the id where a move is synced half done, and ends as %s',
    async (result) => {
      const { mailbox, ids } = await createAccount();
      await mailbox.copy('INBOX', 1, 'Trash');
      await syncMail(client);
      overrides.moveMessages = async (_provider, [providerId]) => {
        await mailbox.expunge('INBOX', 1);
        return new Map(result === 'unknown' ? [[providerId, null]] : []);
      };
      await postAction(client, 'trash', ids);
      await syncMail(client);
      expect(await listIds('trash')).toEqual(ids);
    },
  );

  test('repeats a move that wrongly found no message', async () => {
    const { mailbox, ids } = await createAccount();
    overrides.moveMessages = async () => {
      delete overrides.moveMessages;
      return new Map();
    };
    await postAction(client, 'trash', ids);
    await syncMail(client);
    expect(await mailbox.list('Trash')).toHaveLength(1);
  });

  test('follows a message that another client moved first', async () => {
    const { mailbox, ids } = await createAccount();
    const call = suspendNextCall('setUnread');
    await postAction(client, 'read', ids);
    await call.called;
    await mailbox.move('INBOX', 1, 'Trash');
    call.resume();
    await syncMail(client);
    expect(await mailbox.list('Trash')).toMatchObject([{ flags: ['\\Seen'] }]);
  });
});
