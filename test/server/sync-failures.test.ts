import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listMessages, postAction, syncMail } from '../support/mail-account';
import {
  client,
  createAccount,
  getAccountStatus,
  mailServer,
  overrides,
  rejectWith,
  setUpSyncEnvironment,
  suspendNextCall,
} from '../support/sync-environment';

setUpSyncEnvironment();

describe('provider failures', () => {
  test('a refused login hides the account from the unified list', async () => {
    const { mailbox, account } = await createAccount();
    await mailbox.changePassword('changed');
    expect((await client.post('/sync')).body.failedAccounts).toEqual([account.id]);
    expect(await getAccountStatus()).toBe('needsReauth');
    expect(await listMessages(client)).toEqual([]);
    expect(await listMessages(client, { accountId: account.id })).toHaveLength(1);
  });

  test('an outage sets the error status until a sync succeeds', async () => {
    const { account } = await createAccount();
    overrides.listFolders = rejectWith('unavailable');
    expect((await client.post('/sync')).body.failedAccounts).toEqual([account.id]);
    expect(await getAccountStatus()).toBe('error');
    delete overrides.listFolders;
    await syncMail(client);
    expect(await getAccountStatus()).toBe('active');
  });

  test('a failing inbox watch does not stop the sync', async () => {
    overrides.watchInbox = rejectWith('throttled');
    expect((await createAccount()).ids).toHaveLength(1);
  });

  test('one unreadable message leaves the other snippets intact', async () => {
    let unreadableId;
    overrides.listMessages = async (provider, ...args) => {
      const page = await provider.listMessages(...args);
      unreadableId ??= page.messages[0].providerId;
      return { ...page, messages: page.messages.map((message) => ({ ...message, snippet: null })) };
    };
    overrides.fetchPreviews = (provider, providerIds) =>
      providerIds.includes(unreadableId)
        ? rejectWith('unavailable')()
        : provider.fetchPreviews(providerIds);
    await createAccount([{}, {}]);
    await expect
      .poll(() => listMessages(client))
      .toMatchObject([{ snippet: '' }, { snippet: 'Test body' }]);
  });

  test('an action waits for a folder that is refused once', async () => {
    const { mailbox, ids } = await createAccount();
    const call = suspendNextCall('setUnread');
    await postAction(client, 'read', ids);
    await call.called;
    await mailbox.move('INBOX', 1, 'Trash');
    overrides.listChanges = (provider, folder, cursor) => {
      if (folder !== 'Trash') return provider.listChanges(folder, cursor);
      delete overrides.listChanges;
      return rejectWith('refused')();
    };
    call.resume();
    await expect.poll(() => mailbox.list('Trash')).toMatchObject([{ flags: ['\\Seen'] }]);
  });

  test('a folder that never opens does not hold up a deletion', async () => {
    overrides.listMessages = (provider, folder, pageToken) =>
      folder === 'Junk' ? rejectWith('refused')() : provider.listMessages(folder, pageToken);
    const { mailbox, ids } = await createAccount();
    await mailbox.expunge('INBOX', 1);
    await syncMail(client);
    expect((await client.get(`/messages/${ids[0]}/header`)).status).toBe(404);
  });

  test('a stalled account does not delay another', async () => {
    const call = suspendNextCall('listMessages');
    await client.post('/accounts', (await mailServer.createMailbox()).accountInput);
    await call.called;
    expect((await createAccount()).ids).toHaveLength(1);
    call.resume();
  });

  test('every message gets a row, whatever its header values', async () => {
    const unit = fc.constantFrom('a', '\0', '\ud83d', '\\', '"', '語');
    const text = fc.string({ unit, maxLength: 5000, size: 'max' });
    const mailbox = fc.record({ address: text, name: text });
    const values = fc.record({
      receivedAt: fc.date(),
      snippet: text,
      headers: fc.record({
        from: mailbox,
        to: fc.array(mailbox, { maxLength: 2 }),
        cc: fc.array(mailbox, { maxLength: 2 }),
        subject: text,
        sentAt: fc.date(),
        internetMessageId: text,
        referenceIds: fc.array(text, { maxLength: 2 }),
        kind: fc.constant('regular'),
      }),
    });
    const samples = fc.sample(values, { seed: 1, numRuns: 10 });
    overrides.listMessages = async (provider, ...args) => {
      const page = await provider.listMessages(...args);
      const messages = page.messages.map((message, index) => ({ ...message, ...samples[index] }));
      return { ...page, messages };
    };
    expect((await createAccount(samples.map(() => ({})))).ids).toHaveLength(samples.length);
  });
});

test('a listing whose every second fetch fails stores each page that it fetched', async () => {
  const fetchedTokens = [];
  let callCount = 0;
  overrides.listMessages = async (provider, folder, pageToken) => {
    const page = await provider.listMessages(folder, null);
    if (folder !== 'INBOX') return page;
    if (pageToken && callCount++ % 2 === 1) return rejectWith('unavailable')();
    fetchedTokens.push(pageToken);
    const index = Number(pageToken);
    const nextPageToken = index < 3 ? String(index + 1) : null;
    return { ...page, messages: [page.messages[index]], nextPageToken };
  };
  expect((await createAccount([{}, {}, {}, {}])).ids).toHaveLength(4);
  expect(fetchedTokens).toEqual([null, '1', '2', '3']);
});

test('an account whose previews keep failing keeps its error status', async () => {
  const statuses = [];
  overrides.listMessages = async (provider, ...args) => {
    const page = await provider.listMessages(...args);
    return { ...page, messages: page.messages.map((message) => ({ ...message, snippet: null })) };
  };
  overrides.fetchPreviews = async () => {
    statuses.push(await getAccountStatus());
    throw new Error('Injected');
  };
  await createAccount();
  await expect.poll(() => statuses.length).toBeGreaterThan(3);
  expect(statuses[3]).toBe('error');
});
