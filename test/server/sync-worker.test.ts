import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { ProviderError } from '../../server/src/providers/provider-error';
import { startSyncWorker } from '../../server/src/sync/sync-worker';
import { linkMailbox, listMessages, postAction, syncMail } from '../support/mail-account';
import { startImapkit } from '../support/mail-servers';
import { startTestServer } from '../support/test-server';

const MESSAGE_TABLES = [
  'messages',
  'thread_keys',
  'search_entries',
  'search_days',
  'folder_entries',
];

let server;
let mailServer;
let client;
let workers;
/** Replaces provider methods. Each receives the real provider before the method's arguments. */
let overrides;

/** Shares only the database with the API, like a worker in another process. */
async function startWorker() {
  const createProvider = vi.fn(async (accountId: string) => {
    const provider = await server.context.accountProviders.createProvider(accountId);
    return new Proxy(provider, {
      get: (target, name) => overrides[name]?.bind(null, target) ?? target[name],
    });
  });
  const worker = await startSyncWorker({ ...server.context, accountProviders: { createProvider } });
  workers.push(worker);
  return { ...worker, createProvider };
}

beforeAll(async () => {
  [server, mailServer] = await Promise.all([
    startTestServer({ environment: { ROLE: 'api' } }),
    startImapkit({ omittedFolders: ['Archive'] }),
  ]);
});
beforeEach(async () => {
  workers = [];
  overrides = {};
  client = await server.signIn();
  await startWorker();
});
afterEach(async () => {
  await Promise.all(workers.map((worker) => worker.stop()));
  await server.db.deleteFrom('mail_accounts').execute();
});
afterAll(async () => {
  await server.stop();
  await mailServer.stop();
});

async function createAccount(messages = [{}]) {
  const mailbox = await mailServer.createMailbox();
  await mailbox.appendMany('INBOX', messages);
  const account = await linkMailbox(client, mailbox);
  return { mailbox, account, ids: await listIds('inbox') };
}

const listIds = async (folder: string) =>
  (await listMessages(client, { folder })).map(({ id }) => id);
const getAccountStatus = async () => (await client.get('/accounts')).body.accounts[0].status;
const rejectWith = (kind, options?) => () =>
  Promise.reject(new ProviderError(kind, 'Injected', options));

/** Makes the next call of a provider method wait for `resume`. */
function suspendNextCall(methodName: string) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const called = new Promise((resolve) => {
    overrides[methodName] = async (provider, ...args) => {
      delete overrides[methodName];
      resolve();
      await resumed;
      return provider[methodName](...args);
    };
  });
  return { called, resume };
}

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

test('a first sync renews statistics that were taken of an empty index', async () => {
  await sql`analyze messages`.execute(server.db);
  await createAccount(Array(200).fill({}));
  const { rows } = await sql`select reltuples from pg_class where relname = 'messages'`.execute(
    server.db,
  );
  expect(rows).toEqual([{ reltuples: 200 }]);
});

test('an endless backfill lets actions and new mail through', async () => {
  overrides.listMessages = async (provider, folder, pageToken) => {
    const page = pageToken
      ? { messages: [], changeCursor: null }
      : await provider.listMessages(folder, null);
    return { ...page, nextPageToken: 'next' };
  };
  const mailbox = await mailServer.createMailbox();
  await mailbox.append('INBOX');
  await client.post('/accounts', mailbox.accountInput);
  await expect.poll(() => listIds('inbox')).toHaveLength(1);

  await postAction(client, 'trash', await listIds('inbox'));
  await expect.poll(() => mailbox.list('Trash')).toHaveLength(1);
  await mailbox.append('INBOX', { subject: 'new' });
  await expect.poll(() => listMessages(client)).toMatchObject([{ subject: 'new' }]);
});

test('a search hit that is not indexed yet gets its lasting id', async () => {
  overrides.watchInbox = () => Promise.resolve(true);
  const { mailbox } = await createAccount([]);
  await mailbox.append('INBOX', { text: 'The budget' });
  const { body } = await client.get('/search?q=budget');
  await syncMail(client);
  expect(await listIds('inbox')).toEqual([body.messages[0].id]);
});

test('the purge leaves no row of a deleted message', async () => {
  const { mailbox } = await createAccount();
  await mailbox.expunge('INBOX', 1);
  await syncMail(client);
  server.clock.advance(31 * 24 * 3_600_000);
  await server.runJob('purge-mail-index');
  for (const table of MESSAGE_TABLES) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('removing an account leaves no row of its index', async () => {
  const { account } = await createAccount();
  await client.delete(`/accounts/${account.id}`);
  for (const table of MESSAGE_TABLES) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('a sign-in mail that only its preview identifies gets no snippet', async () => {
  overrides.listMessages = async (provider, ...args) => {
    const page = await provider.listMessages(...args);
    const toSummary = (message) => ({
      ...message,
      snippet: null,
      headers: { ...message.headers, kind: 'regular' },
    });
    return { ...page, messages: page.messages.map(toSummary) };
  };
  await createAccount([{}, { text: '123456', headers: { 'X-Letterdone-Kind': 'sign-in' } }]);
  await expect
    .poll(() => listMessages(client))
    .toMatchObject([{ snippet: '' }, { snippet: 'Test body' }]);
});

describe('account ownership', () => {
  test('a second worker takes half of the accounts', async () => {
    await createAccount();
    await createAccount();
    const { createProvider } = await startWorker();
    await expect.poll(() => createProvider).toHaveBeenCalled();
    await syncMail(client);
    expect(createProvider).toHaveBeenCalledTimes(1);
  });

  test('a worker resumes after losing its lock connection', async () => {
    const { mailbox, ids } = await createAccount();
    const { rows } = await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where application_name = 'letterdone-sync-locks' and datname = current_database()
    `.execute(server.db);
    expect(rows).not.toHaveLength(0);
    await postAction(client, 'trash', ids);
    await expect.poll(() => mailbox.list('Trash')).toHaveLength(1);
  });
});
