import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { linkMailbox, listMessages, postAction, syncMail } from '../support/mail-account';
import { startImapkit } from '../support/mail-servers';
import { requestMailboxGrant } from '../support/mailbox-consent';
import { startTestServer } from '../support/test-server';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
let server, mailServer, googleServer, client;

beforeAll(async () => {
  [mailServer, googleServer] = await Promise.all([startImapkit(), startGoogleServer()]);
  server = await startTestServer({
    environment: { ...googleServer.settings, GMAIL_QUOTA_PER_MINUTE: '1000000' },
    partOptions: { vendors: { google: googleServer.endpoints } },
  });
});
beforeEach(async () => {
  client = await server.signIn();
});
afterAll(async () => {
  await server.stop();
  await Promise.all([mailServer.stop(), googleServer.stop()]);
});

const getTimestamp = (offsetMs = 0) =>
  new Date(server.clock.now().getTime() + offsetMs).toISOString();

function buildTodo(fields = {}) {
  const createdAt = getTimestamp(-MINUTE_MS);
  return {
    id: randomUUID(),
    title: 'Buy stamps',
    priority: 'none',
    done: false,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  };
}

async function saveTodo(fields = {}) {
  const todo = buildTodo(fields);
  const response = await client.put(`/todos/${todo.id}`, todo);
  expect(response).toMatchObject({ status: 200 });
  return response.body;
}

async function pullTodos(since?: string) {
  return (await client.get(since ? `/todos?since=${since}` : '/todos')).body;
}

async function getLink() {
  return (await pullTodos()).todos[0].link;
}

describe('PUT /todos/:id', () => {
  test('stores every field', async () => {
    const todo = buildTodo({
      notes: 'Second class',
      dueAt: '2027-03-01',
      priority: 'high',
      done: true,
      doneAt: getTimestamp(),
    });
    await saveTodo(todo);
    expect((await pullTodos()).todos).toMatchObject([{ ...todo, userId: client.user.id }]);
  });

  test.each([
    ['title', ' \n '],
    ['title', 'a'.repeat(201)],
    ['priority', 'urgent'],
    ['dueAt', '2027-02-30'],
    ['updatedAt', 'yesterday'],
    ['createdAt', '0000-01-01T00:00:00Z'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await client.put(`/todos/${randomUUID()}`, buildTodo({ [field]: value }));
    expect(response).toMatchObject({ status: 400, body: { error: { details: { field } } } });
  });

  test('counts an emoji as one character of the title', async () => {
    const title = '😀'.repeat(200);
    expect(await saveTodo({ title })).toMatchObject({ title });
  });

  test('drops the characters that PostgreSQL cannot store', async () => {
    const link = {
      accountId: randomUUID(),
      messageId: randomUUID(),
      subject: 'Le\0ase\ud83d',
      from: '',
      date: getTimestamp(),
    };
    expect(await saveTodo({ title: 'Si\0gn', link })).toMatchObject({
      title: 'Sign',
      link: { subject: 'Lease' },
    });
  });

  test.each([
    [1, 'second'],
    [0, 'first'],
    [-1, 'first'],
  ])('keeps, of two writes %i ms apart, the %s', async (offsetMs, expectedTitle) => {
    const todo = await saveTodo({ title: 'first' });
    const updatedAt = new Date(Date.parse(todo.updatedAt) + offsetMs).toISOString();
    expect(await saveTodo({ ...todo, title: 'second', updatedAt })).toMatchObject({
      title: expectedTitle,
    });
  });

  test('keeps the latest of concurrent writes', async () => {
    const id = randomUUID();
    await Promise.all(
      [3, 1, 5, 2, 4].map((age) =>
        saveTodo({ id, title: `${age}`, updatedAt: getTimestamp(-age * MINUTE_MS) }),
      ),
    );
    expect((await pullTodos()).todos).toMatchObject([{ title: '1' }]);
  });

  test('counts a far future updatedAt as now', async () => {
    const startTime = getTimestamp();
    const { updatedAt } = await saveTodo({ updatedAt: getTimestamp(365 * DAY_MS) });
    expect(updatedAt >= startTime && updatedAt <= getTimestamp()).toBe(true);
  });

  test.each([1, 10])(
    'ignores the repeat of a future write after %i minutes',
    async (minuteCount) => {
      const futureWrite = buildTodo({ updatedAt: getTimestamp(5 * MINUTE_MS) });
      await saveTodo(futureWrite);
      const laterVersion = await saveTodo({
        ...futureWrite,
        title: 'Edited',
        updatedAt: getTimestamp(1),
      });
      server.clock.advance(minuteCount * MINUTE_MS);
      expect(await saveTodo(futureWrite)).toEqual(laterVersion);
    },
  );
});

describe('GET /todos', () => {
  test('gives only the changes after the cursor', async () => {
    await saveTodo();
    const { cursor } = await pullTodos();
    const backdatedTodo = await saveTodo({ updatedAt: getTimestamp(-365 * DAY_MS) });
    expect((await pullTodos(cursor)).todos).toEqual([backdatedTodo]);
  });

  test('misses no concurrent write', async () => {
    const pulledIds = new Set();
    let { cursor } = await pullTodos();
    async function pullChanges() {
      const changes = await pullTodos(cursor);
      for (const { id } of changes.todos) pulledIds.add(id);
      cursor = changes.cursor;
    }

    let isWriting = true;
    const writes = Promise.all(Array.from({ length: 60 }, () => saveTodo())).finally(
      () => (isWriting = false),
    );
    while (isWriting) await pullChanges();
    await pullChanges();
    expect(pulledIds).toEqual(new Set((await writes).map(({ id }) => id)));
  });

  test('gives everything for a cursor from before a database restore', async () => {
    const todo = await saveTodo();
    expect((await pullTodos('999999999999')).todos).toEqual([todo]);
  });

  test('refuses a malformed cursor', async () => {
    expect(await client.get('/todos?since=yesterday')).toMatchObject({ status: 400 });
  });
});

describe('DELETE /todos/:id', () => {
  test('removes the to-do from the list, even if it is dated slightly ahead', async () => {
    const { id } = await saveTodo({ updatedAt: getTimestamp(MINUTE_MS / 2) });
    await client.delete(`/todos/${id}`);
    expect((await pullTodos()).todos).toEqual([]);
  });

  test('appears among the changes', async () => {
    const { id } = await saveTodo();
    const { cursor } = await pullTodos();
    await client.delete(`/todos/${id}`);
    expect((await pullTodos(cursor)).todos).toMatchObject([{ id, deleted: true }]);
  });

  test('loses against a later edit, with updatedAt in the query or the body', async () => {
    const todo = await saveTodo();
    const updatedAt = getTimestamp(-DAY_MS);
    await client.delete(`/todos/${todo.id}?updatedAt=${updatedAt}`);
    await client.delete(`/todos/${todo.id}`, { updatedAt });
    expect((await pullTodos()).todos).toEqual([todo]);
  });

  test('answers 404 for an unknown id', async () => {
    expect(await client.delete(`/todos/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});

test.each(['PUT', 'DELETE'])("%s answers 404 for another user's to-do", async (method) => {
  const todo = await saveTodo();
  const otherClient = await server.signIn();
  const response = await otherClient.request(method, `/todos/${todo.id}`, {
    ...todo,
    updatedAt: getTimestamp(),
  });
  expect(response.status).toBe(404);
  expect((await pullTodos()).todos).toEqual([todo]);
});

describe('a link', () => {
  let mailbox, account, message, uid, todo;

  async function receiveReply(fields = {}, folderPath = 'INBOX') {
    const reply = {
      from: 'Dana <dana@harbour.example>',
      subject: 'Re: Lease',
      inReplyTo: '<lease@harbour.example>',
      references: '<lease@harbour.example>',
    };
    await mailbox.append(folderPath, { ...reply, ...fields });
    await syncMail(client);
  }

  beforeEach(async () => {
    mailbox = await mailServer.createMailbox();
    const date = new Date(Date.now() - DAY_MS);
    uid = await mailbox.append(
      'INBOX',
      { subject: 'Lease', messageId: '<lease@harbour.example>', date },
      { date },
    );
    account = await linkMailbox(client, mailbox);
    [message] = await listMessages(client);
    const { id: messageId, accountId, subject, from } = message;
    todo = await saveTodo({
      source: 'fromEmail',
      link: { accountId, messageId, subject, from, date: message.date },
    });
  });

  test.each(['archive', 'trash'])('stays available after the action %s', async (action) => {
    await postAction(client, action, [message.id]);
    await syncMail(client);
    expect(await getLink()).toMatchObject({ messageId: message.id, available: true });
  });

  test('keeps its snapshot and updatedAt when the mail is expunged', async () => {
    const { cursor } = await pullTodos();
    await mailbox.addFlags('INBOX', uid, ['\\Deleted']);
    await mailbox.expunge('INBOX', uid);
    await syncMail(client);
    expect((await pullTodos(cursor)).todos).toEqual([
      { ...todo, link: { ...todo.link, available: false, threadId: null } },
    ]);
  });

  test('becomes unavailable when its account is removed', async () => {
    await client.delete(`/accounts/${account.id}`);
    expect(await getLink()).toMatchObject({ subject: 'Lease', available: false });
  });

  test('gets the current ids when the mailbox is linked again', async () => {
    await client.delete(`/accounts/${account.id}`);
    await pullTodos();
    await linkMailbox(client, mailbox);
    const [{ id: messageId, accountId }] = await listMessages(client);
    expect(await getLink()).toMatchObject({ accountId, messageId, available: true });
  });

  test('stays revived when a device writes the earlier ids', async () => {
    await client.delete(`/accounts/${account.id}`);
    await linkMailbox(client, mailbox);
    const revivedLink = await getLink();
    expect((await saveTodo({ ...todo, updatedAt: getTimestamp() })).link).toEqual(revivedLink);
  });

  test("is unavailable for another user's mail", async () => {
    client = await server.signIn();
    expect((await saveTodo({ link: todo.link })).link).toMatchObject({
      available: false,
      threadId: null,
    });
  });

  test('shows a reply without changing updatedAt', async () => {
    await receiveReply();
    const reply = { kind: 'person', fromName: 'Dana', unread: true };
    expect((await pullTodos()).todos).toMatchObject([
      { updatedAt: todo.updatedAt, link: { reply } },
    ]);
  });

  test('ignores an auto-reply', async () => {
    await receiveReply({ headers: { 'Auto-Submitted': 'auto-replied' } });
    expect(await getLink()).toMatchObject({ reply: null });
  });

  test("ignores the user's own reply", async () => {
    await receiveReply({ from: 'alias@home.example' }, 'Sent');
    expect(await getLink()).toMatchObject({ reply: null });
  });

  test('is not among the changes after unrelated mail', async () => {
    const { cursor } = await pullTodos();
    await mailbox.append('INBOX', { subject: 'Newsletter' });
    await syncMail(client);
    expect(await pullTodos(cursor)).toEqual({ todos: [], cursor });
  });
});

test("a link revives for mail that is older than Gmail's first sync", async () => {
  const address = 'relinked@home.example';
  await googleServer.addMailbox(address);
  const control = googleServer.imapkit.control.account(address);
  function addMessage(index: number) {
    const raw = `Message-ID: <${index}@harbour.example>\r\nSubject: Mail ${index}\r\n\r\nText`;
    control.addMessage('INBOX', { raw, internaldate: new Date(Date.UTC(2026, 0, 1, index)) });
  }
  async function linkGoogleMailbox() {
    const grant = await requestMailboxGrant(client, googleServer, { provider: 'google', address });
    return linkMailbox(client, { accountInput: { kind: 'google', ...grant } });
  }

  addMessage(0);
  const account = await linkGoogleMailbox();
  const [message] = await listMessages(client);
  await saveTodo({ link: { ...message, messageId: message.id } });
  await client.delete(`/accounts/${account.id}`);
  for (let index = 1; index <= 400; index++) addMessage(index);
  await linkGoogleMailbox();

  expect(await getLink()).toMatchObject({ available: false });
  await expect.poll(getLink).toMatchObject({ available: true });
});

describe('a waiting to-do', () => {
  let mailbox, sentHeaders, internetMessageId;

  beforeEach(async () => {
    mailbox = await mailServer.createMailbox();
    const { id: accountId } = await linkMailbox(client, mailbox);
    const send = {
      id: randomUUID(),
      accountId,
      to: ['dana@harbour.example'],
      subject: 'Venue',
      body: 'Room for 40?',
    };
    expect(await client.post('/send', send)).toMatchObject({ status: 200 });
    [sentHeaders] = String(mailServer.deliveries.at(-1).source).split('\r\n\r\n');
    [, internetMessageId] = /^Message-ID:\s*(.+)/im.exec(sentHeaders);
    await saveTodo({
      waiting: true,
      link: { accountId, messageId: send.id, subject: 'Venue', from: '', date: getTimestamp() },
    });
    await expect.poll(getLink).toMatchObject({ available: true });
  });

  async function receiveMail(fields) {
    await mailbox.append('INBOX', fields, { date: server.clock.now() });
    await syncMail(client);
  }

  test('is linked to the Sent copy of its send', async () => {
    const [sentCopy] = await listMessages(client, { folder: 'sent' });
    expect(await getLink()).toMatchObject({ messageId: sentCopy.id, reply: null });
  });

  test("gets a person's answer", async () => {
    await receiveMail({ subject: 'Re: Venue', inReplyTo: internetMessageId });
    expect(await getLink()).toMatchObject({ reply: { kind: 'person' } });
  });

  test('gets a bounce that refers to it in a header', async () => {
    await receiveMail({
      from: 'mailer-daemon@harbour.example',
      subject: 'Undelivered mail',
      inReplyTo: internetMessageId,
    });
    expect(await getLink()).toMatchObject({ reply: { kind: 'bounce' } });
  });

  test('gets a bounce that only returns its headers in the body', async () => {
    await receiveMail(
      `From: MAILER-DAEMON@harbour.example\r\nMessage-ID: <bounce@harbour.example>\r\n\r\nUser unknown\r\n\r\n${sentHeaders}\r\n`,
    );
    await server.runJob('read-bounces');
    expect(await getLink()).toMatchObject({ reply: { kind: 'bounce' } });
  });
});

describe('the purge', () => {
  let todo, cursor;

  beforeEach(async () => {
    todo = await saveTodo({ notes: 'Second class' });
    ({ cursor } = await pullTodos());
    await client.delete(`/todos/${todo.id}`);
  });

  async function runPurgeAfter(dayCount: number) {
    server.clock.advance(dayCount * DAY_MS);
    await server.runJob('purge-todos');
    client = await server.signIn(client.user.email);
  }

  test('keeps a to-do that was deleted 29 days ago', async () => {
    await runPurgeAfter(29);
    expect((await pullTodos(cursor)).todos).toMatchObject([{ title: todo.title, deleted: true }]);
  });

  test('leaves only the id for a device that was absent', async () => {
    await runPurgeAfter(31);
    expect((await pullTodos(cursor)).todos).toMatchObject([
      { id: todo.id, title: '', notes: null, deleted: true },
    ]);
  });

  test('lets no later write revive the to-do', async () => {
    await runPurgeAfter(31);
    expect(await saveTodo({ ...todo, updatedAt: getTimestamp() })).toMatchObject({ deleted: true });
    expect((await pullTodos()).todos).toEqual([]);
  });
});
