import { messagePageSchema } from '@letterdone/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  getDate,
  listAllSubjects,
  listSubjects,
  startIndexEnvironment,
} from '../support/index-environment';
import { listMessages, postAction, syncMail } from '../support/mail-account';

let server, createAccount;

beforeAll(async () => {
  const environment = await startIndexEnvironment();
  ({ server, createAccount } = environment);
  return environment.stop;
});

const getStatus = async (client) => (await client.get('/status')).body;

describe('GET /messages', () => {
  test('returns the header fields', async () => {
    const from = 'Ada Byron <ada@sender.example>';
    const { client, account } = await createAccount([
      { from, subject: 'Plans', text: 'See you there', date: getDate(1) },
    ]);
    const { body } = await client.get('/messages');
    expect(messagePageSchema.parse(body).messages).toMatchObject([
      {
        accountId: account.id,
        folder: 'inbox',
        from: 'ada@sender.example',
        fromName: 'Ada Byron',
        to: [account.address],
        subject: 'Plans',
        snippet: 'See you there',
        date: getDate(1).toISOString(),
        unread: true,
        hasAttachments: false,
        labels: [],
      },
    ]);
  });

  test('pages through two accounts by arrival time', async () => {
    const createMessages = (days) => days.map((day) => ({ subject: `${day}`, date: getDate(day) }));
    const { client } = await createAccount(createMessages([1, 4, 5]));
    await createAccount(createMessages([2, 3, 6]), client);
    expect(await listAllSubjects(client, 'limit=2')).toEqual(['6', '5', '4', '3', '2', '1']);
  });

  test('pages through the threads of two accounts by their newest messages', async () => {
    const createThread = (root, days) =>
      days.map((day) => ({
        subject: `${day}`,
        references: `<${root}@sender.example>`,
        date: getDate(day),
      }));
    const { client } = await createAccount([
      ...createThread('a', [1, 6]),
      ...createThread('b', [2, 4]),
    ]);
    await createAccount(createThread('c', [3, 5]), client);
    expect(await listAllSubjects(client, 'group=thread&limit=2')).toEqual(['6', '5', '4']);
  });

  test('is empty for a user without accounts', async () => {
    expect(await listMessages(await server.signIn())).toEqual([]);
  });

  test('keeps the order of messages that arrived in the same second', async () => {
    const createMessages = (subjects) =>
      [...subjects].map((subject) => ({ subject, date: getDate(1) }));
    const { client, mailbox } = await createAccount(createMessages('abcd'));
    await mailbox.appendMany('INBOX', createMessages('efgh'));
    await syncMail(client);
    expect(await listAllSubjects(client, 'limit=3')).toEqual([...'hgfedcba']);
  });

  test('replaces a Date header that is later than the arrival', async () => {
    const { client, mailbox } = await createAccount([]);
    await mailbox.append('INBOX', { date: new Date('2099-01-01') }, { date: getDate(1) });
    await syncMail(client);
    expect(await listMessages(client)).toMatchObject([{ date: getDate(1).toISOString() }]);
  });

  test('does not pin a message whose arrival time is in the future', async () => {
    const { client } = await createAccount([{ date: new Date('2099-01-01') }]);
    const [{ sortedAt }] = await listMessages(client);
    expect(Date.parse(sortedAt)).toBeLessThanOrEqual(server.clock.now().getTime());
  });

  test('filters by unread and by attachment', async () => {
    const attachments = [{ filename: 'notes.txt', content: 'notes' }];
    const { client, ids } = await createAccount([
      { subject: 'plain' },
      { subject: 'file', attachments },
    ]);
    await postAction(client, 'read', [ids[0]]);
    expect(await listSubjects(client, { unread: true })).toEqual(['plain']);
    expect(await listSubjects(client, { hasAttachment: true })).toEqual(['file']);
  });

  test('gives one row for a thread, and counts the replies in Sent', async () => {
    const messageId = '<root@sender.example>';
    const { client, mailbox, ids } = await createAccount([
      { subject: 'question', messageId, date: getDate(1) },
      { subject: 'other', date: getDate(2) },
      { subject: 'thanks', references: messageId, date: getDate(4) },
    ]);
    await mailbox.append('Sent', { subject: 'answer', inReplyTo: messageId, date: getDate(3) });
    await syncMail(client);

    expect(await listAllSubjects(client, 'group=thread&limit=1')).toEqual(['thanks', 'other']);
    const [{ thread }] = await listMessages(client, { group: 'thread' });
    const messageIds = [ids[2], ids[0]];
    expect(thread).toEqual({ messageCount: 3, messageIds, unreadMessageIds: messageIds });
  });

  test('keeps no snippet of a sign-in mail', async () => {
    const { client } = await createAccount([
      { text: '123456', headers: { 'X-Letterdone-Kind': 'sign-in' } },
    ]);
    expect(await listMessages(client)).toMatchObject([{ snippet: '' }]);
  });

  test('rejects a forged cursor', async () => {
    const client = await server.signIn();
    const time = fc.oneof(fc.constantFrom('-1', '1e3', '', '9'.repeat(17)), fc.lorem());
    const content = fc.oneof(
      fc.string({ minLength: 1 }),
      time.map((text) => `${text} ${randomUUID()}`),
    );
    const property = fc.asyncProperty(content, async (text) => {
      const response = await client.get(
        `/messages?cursor=${Buffer.from(text).toString('base64url')}`,
      );
      expect(response.status).toBe(400);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('POST /messages/actions', () => {
  test.each([
    ['archive', 'archive', 'Archive'],
    ['trash', 'trash', 'Trash'],
    ['spam', 'spam', 'Junk'],
  ])('%s moves the message in the index and at the provider', async (action, folder, path) => {
    const { client, mailbox, ids } = await createAccount([{}]);
    await postAction(client, action, ids);
    expect(await listMessages(client)).toEqual([]);
    expect(await listMessages(client, { folder })).toMatchObject([{ id: ids[0], folder }]);
    await syncMail(client);
    expect(await mailbox.list(path)).toHaveLength(1);
  });

  test('applies one action to messages of two accounts', async () => {
    const first = await createAccount([{}]);
    const second = await createAccount([{}], first.client);
    await postAction(first.client, 'archive', [...first.ids, ...second.ids]);
    await syncMail(first.client);
    expect(await first.mailbox.list('Archive')).toHaveLength(1);
    expect(await second.mailbox.list('Archive')).toHaveLength(1);
  });

  test('ignores a repeated id', async () => {
    const { client, ids } = await createAccount([{}]);
    const id = randomUUID();
    await postAction(client, 'archive', ids, { id });
    await postAction(client, 'move', ids, { folder: 'inbox' });
    expect((await postAction(client, 'archive', ids, { id })).status).toBe(204);
    expect(await listMessages(client)).toHaveLength(1);
  });

  test('rejects a move to a folder of another account', async () => {
    const { client, ids } = await createAccount([{}]);
    const { account } = await createAccount([], client);
    const [folder] = (await client.get(`/folders?accountId=${account.id}`)).body.folders;
    expect((await postAction(client, 'move', ids, { folder: folder.id })).status).toBe(400);
  });
});

test('GET /threads/:id lists the messages of all folders, oldest first', async () => {
  const messageId = '<root@sender.example>';
  const { client, mailbox } = await createAccount([{ messageId, date: getDate(1) }]);
  await mailbox.append('Sent', { inReplyTo: messageId, date: getDate(2) });
  await syncMail(client);
  const [{ threadId }] = await listMessages(client);
  expect((await client.get(`/threads/${threadId}`)).body.messages).toMatchObject([
    { folder: 'inbox' },
    { folder: 'sent' },
  ]);
});

describe('POST /folders', () => {
  test('a repeated request creates one folder', async () => {
    const { client, account, mailbox } = await createAccount([]);
    const body = { id: randomUUID(), accountId: account.id, name: 'Büro' };
    const responses = await Promise.all([
      client.post('/folders', body),
      client.post('/folders', body),
    ]);
    expect(responses).toMatchObject(Array(2).fill({ status: 201, body }));
    await syncMail(client);
    expect(await mailbox.listFolders()).toContain('Büro');
  });

  test('a taken name gives the existing folder', async () => {
    const { client, account } = await createAccount([]);
    const response = await client.post('/folders', {
      id: randomUUID(),
      accountId: account.id,
      name: 'archive',
    });
    expect(response.body).toMatchObject({ name: 'Archive', role: 'archive' });
  });
});

describe('GET /status', () => {
  test('counts the unread messages of each inbox', async () => {
    const { client, account, ids } = await createAccount([{}, {}, {}]);
    await postAction(client, 'read', [ids[0]]);
    await postAction(client, 'archive', [ids[1]]);
    expect((await getStatus(client)).unreadCounts).toEqual({ [account.id]: 1 });
  });

  test('keeps the revision when a sync finds nothing', async () => {
    const { client } = await createAccount([{}]);
    const { revision } = await getStatus(client);
    await syncMail(client);
    expect((await getStatus(client)).revision).toBe(revision);
  });

  test('changes the revision on new mail', async () => {
    const { client, mailbox } = await createAccount([]);
    const { revision } = await getStatus(client);
    await mailbox.append('INBOX');
    await syncMail(client);
    expect((await getStatus(client)).revision).not.toBe(revision);
  });
});

test("another user's ids are not found", async () => {
  const owner = await createAccount([{}]);
  const { client, account, ids } = await createAccount([{}]);
  const [{ threadId }] = await listMessages(owner.client);
  const [folder] = (await owner.client.get('/folders')).body.folders;
  const responses = await Promise.all([
    client.get(`/messages/${owner.ids[0]}/header`),
    client.get(`/messages?accountId=${owner.account.id}`),
    client.get(`/messages?folder=${folder.id}`),
    client.get(`/folders?accountId=${owner.account.id}`),
    client.get(`/threads/${threadId}`),
    client.get(`/search?accountId=${owner.account.id}`),
    client.post('/folders', { id: randomUUID(), accountId: owner.account.id, name: 'New' }),
    client.post('/folders', { id: folder.id, accountId: account.id, name: 'New' }),
    postAction(client, 'archive', [...ids, ...owner.ids]),
    postAction(client, 'move', ids, { folder: folder.id }),
  ]);
  expect(responses.map((response) => response.status)).toEqual(Array(10).fill(404));
  expect(await listMessages(client)).toHaveLength(1);
});
