import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { linkMailbox, listMessages, postAction, syncMail } from '../support/mail-account';
import { requestMailboxGrant } from '../support/mailbox-consent';
import {
  client,
  DAY_MS,
  getLink,
  getTimestamp,
  googleServer,
  mailServer,
  pullTodos,
  saveTodo,
  server,
  setUpTodoEnvironment,
  signIn,
} from '../support/todo-environment';

setUpTodoEnvironment();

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
    await signIn();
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
