import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { startMicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { createErrorReply } from '../providers/gmail-fixture';
import {
  linkMailbox,
  listAllPages,
  listMessages,
  postAction,
  syncMail,
} from '../support/mail-account';
import { buildMessage, startImapkit } from '../support/mail-servers';
import { createAddress } from '../support/mail-servers/test-mailbox';
import { requestMailboxGrant } from '../support/mailbox-consent';
import { startTestServer } from '../support/test-server';

let server;
let mailServers;
/** Each answers the next Gmail call whose path matches its `pattern`. */
const gmailFaults = [];

function interceptGmailCall(call, execute) {
  return gmailFaults[0]?.pattern.test(call.path) ? gmailFaults.shift().reply : execute(call);
}

beforeAll(async () => {
  const [imap, google, microsoft] = await Promise.all([
    startImapkit(),
    startGoogleServer({ intercept: interceptGmailCall }),
    startMicrosoftServer(),
  ]);
  mailServers = { imap, google, microsoft };
  server = await startTestServer({
    environment: { ...google.settings, ...microsoft.settings, GMAIL_QUOTA_PER_MINUTE: '1000000' },
    partOptions: { vendors: { google: google.endpoints, microsoft: microsoft.endpoints } },
    parts: { flagRules: [{ regions: ['AQ'], disable: ['snooze'] }] },
  });
});
afterEach(() => {
  expect(gmailFaults.splice(0)).toEqual([]);
});
afterAll(async () => {
  await server.stop();
  await Promise.all(Object.values(mailServers).map((mailServer) => mailServer.stop()));
});

const getDate = (minute: number) => new Date(Date.UTC(2026, 0, 1, 0, minute));
const getIds = (messages) => messages.map((message) => message.id);
const getSubjects = (messages) => messages.map((message) => message.subject);
const listIds = async (client, folder: string) => getIds(await listMessages(client, { folder }));

/** `control` is imapkit's view of the mailbox, which stands for another client. */
async function createAccount(kind: string, messages = [{}], existingClient?) {
  const client = existingClient ?? (await server.signIn());
  const mailServer = mailServers[kind];
  const address = createAddress();
  const mailbox = await (kind === 'imap'
    ? mailServer.createMailbox({ address })
    : mailServer.addMailbox(address));
  const control = mailServer.imapkit.control.account(address);
  const requestGrant = (accountId?) =>
    requestMailboxGrant(client, mailServer, { provider: kind, address, accountId });

  async function addMessage({ path = 'INBOX', flags, ...fields } = {}) {
    control.addMessage(path, { raw: await buildMessage(fields), flags, internaldate: fields.date });
  }

  for (const message of messages) await addMessage(message);
  const accountInput = mailbox.accountInput ?? { kind, ...(await requestGrant()) };
  const account = await linkMailbox(client, { accountInput });
  const ids = getIds(await listMessages(client, { accountId: account.id, limit: 10 }));
  return { client, account, mailbox, control, ids, addMessage, requestGrant };
}

describe.each(['imap', 'google', 'microsoft'])('a %s account', (kind) => {
  test('a message opens under its id after each move and its undo', async () => {
    const { client, control, ids } = await createAccount(kind);
    for (const [folder, path] of [
      ['archive', 'Archive'],
      ['inbox', 'INBOX'],
      ['trash', 'Trash'],
      ['inbox', 'INBOX'],
      ['spam', 'Junk'],
      ['inbox', 'INBOX'],
    ]) {
      await postAction(client, 'move', ids, { folder });
      await syncMail(client);
      expect(control.listMessages(path)).toHaveLength(1);
      expect((await client.get(`/messages/${ids[0]}`)).body).toMatchObject({ folder });
    }
  });

  test('read reaches the provider', async () => {
    const { client, control, ids } = await createAccount(kind);
    await postAction(client, 'read', ids);
    await syncMail(client);
    expect(control.listMessages('INBOX')[0].flags).toContain('\\Seen');
  });

  test('a message moves to a folder that is still being created', async () => {
    const { client, account, control, ids } = await createAccount(kind);
    const folder = randomUUID();
    await client.post('/folders', { id: folder, accountId: account.id, name: 'Projects' });
    await postAction(client, 'move', ids, { folder });
    await syncMail(client);
    expect(control.listMessages('Projects')).toHaveLength(1);
    expect(await listIds(client, folder)).toEqual(ids);
    expect(await listIds(client, 'inbox')).toEqual([]);
  });

  test("shows another client's read, move and deletion", async () => {
    const messages = [1, 2, 3].map((minute) => ({ date: getDate(minute) }));
    const { client, mailbox, control, ids } = await createAccount(kind, messages);
    if (kind === 'microsoft') mailbox.hasIrregularDelta = true;
    control.setFlags('INBOX', [3], ['\\Seen']);
    control.moveMessages('INBOX', [2], 'Trash');
    control.expungeMessages('INBOX', [1]);
    await syncMail(client);
    expect(await listMessages(client)).toMatchObject([{ id: ids[0], unread: false }]);
    expect(await listIds(client, 'trash')).toEqual([ids[1]]);
    expect((await client.get(`/messages/${ids[2]}/header`)).status).toBe(404);
  });

  test("keeps the id where a move's destination is synced first", async () => {
    const { client, control } = await createAccount(kind, [{ path: 'Trash' }]);
    const [id] = await listIds(client, 'trash');
    control.moveMessages('Trash', [1], 'INBOX');
    await syncMail(client);
    expect(await listIds(client, 'inbox')).toEqual([id]);
  });

  test('recovers the changes that an expired cursor lost', async () => {
    const messages = [1, 2].map((minute) => ({ date: getDate(minute) }));
    const { client, mailbox, control, ids } = await createAccount(kind, messages);
    control.expungeMessages('INBOX', [1]);
    control.setFlags('INBOX', [2], ['\\Seen']);
    if (kind === 'imap') await mailbox.resetUidValidity();
    if (kind === 'google')
      gmailFaults.push({ pattern: /history/, reply: createErrorReply(404, 'notFound') });
    if (kind === 'microsoft') mailbox.expireDeltaTokens();
    await syncMail(client);
    await expect.poll(() => listMessages(client)).toMatchObject([{ id: ids[0], unread: false }]);
  });

  test('threads a reply in Sent with its original', async () => {
    const messageId = '<root@sender.example>';
    const reply = {
      path: 'Sent',
      subject: 'Re: Plans',
      inReplyTo: messageId,
      references: messageId,
    };
    const { client } = await createAccount(kind, [{ subject: 'Plans', messageId }, reply]);
    expect(await listMessages(client, { group: 'thread' })).toMatchObject([
      { thread: { messageCount: 2 } },
    ]);
  });

  test('searches bodies with every filter', async () => {
    const attachments = [{ filename: 'notes.txt', content: 'notes' }];
    const match = { from: 'ada@sender.example', text: 'The budget', attachments, date: getDate(2) };
    const { client } = await createAccount(kind, [
      { ...match, subject: 'first' },
      { ...match, subject: 'second', date: getDate(3), path: 'Archive' },
      { ...match, date: getDate(1) },
      { ...match, date: getDate(4) },
      { ...match, text: 'Other' },
      { ...match, from: 'ben@sender.example' },
      { ...match, attachments: [] },
      { ...match, path: 'Trash' },
    ]);
    const dates = `after=${getDate(2).toISOString()}&before=${getDate(4).toISOString()}`;
    const path = `/search?q=budget&from=${match.from}&hasAttachment=true&${dates}&limit=1`;
    expect(getSubjects(await listAllPages(client, path))).toEqual(['second', 'first']);
  });

  test('an action waits for re-authentication, and then runs', async () => {
    const { client, account, mailbox, control, ids, requestGrant } = await createAccount(kind);
    const password = 'changed';
    await (kind === 'imap'
      ? mailbox.changePassword(password)
      : mailServers[kind].revokeTokens(account.address));
    await client.post('/sync');
    await postAction(client, 'trash', ids);
    expect(await listIds(client, 'trash')).toEqual([]);

    const credentials = kind === 'imap' ? { password } : await requestGrant(account.id);
    await client.post(`/accounts/${account.id}/reauth`, credentials);
    await syncMail(client);
    expect(await listIds(client, 'trash')).toEqual(ids);
    expect(control.listMessages('Trash')).toHaveLength(1);
  });
});

test.each(['google', 'microsoft'])('a throttled %s action runs later', async (kind) => {
  const { client, mailbox, control, ids } = await createAccount(kind);
  if (kind === 'google')
    gmailFaults.push({
      pattern: /trash/,
      reply: createErrorReply(
        403,
        'userRateLimitExceeded',
        `Retry after ${new Date(Date.now() + 500).toISOString()}`,
      ),
    });
  else mailbox.faults.push({ status: 429, retryAfterSeconds: 1 });
  await postAction(client, 'trash', ids);
  await syncMail(client);
  expect(control.listMessages('Trash')).toHaveLength(1);
});

test('a flag rule refuses snooze', async () => {
  const { client, ids } = await createAccount('imap', [{}], await server.signIn(undefined, 'AQ'));
  const response = await postAction(client, 'snooze', ids, { until: '2099-01-01T00:00:00Z' });
  expect(response.body.error.code).toBe('feature_unavailable');
});

describe('labels', () => {
  async function createLabelledMessage(kind = 'google') {
    const fixture = await createAccount(kind);
    const folder = randomUUID();
    await fixture.client.post('/folders', {
      id: folder,
      accountId: fixture.account.id,
      name: 'Work',
    });
    const response = await postAction(fixture.client, 'label', fixture.ids, { folder });
    await syncMail(fixture.client);
    return { ...fixture, folder, response };
  }

  test('a labelled message is in the inbox and under the label', async () => {
    const { client, folder } = await createLabelledMessage();
    expect(await listMessages(client, { folder })).toMatchObject([
      { folder: 'inbox', labels: ['Work'] },
    ]);
  });

  test('archive keeps the label', async () => {
    const { client, ids } = await createLabelledMessage();
    await postAction(client, 'archive', ids);
    await syncMail(client);
    expect(await listMessages(client, { folder: 'archive' })).toMatchObject([{ labels: ['Work'] }]);
  });

  test('unlabel removes the label', async () => {
    const { client, ids, folder } = await createLabelledMessage();
    await postAction(client, 'unlabel', ids, { folder });
    await syncMail(client);
    expect(await listMessages(client)).toMatchObject([{ labels: [] }]);
  });

  test('are refused on other accounts', async () => {
    expect((await createLabelledMessage('imap')).response.status).toBe(403);
  });
});

describe('a Gmail account with more mail than its first sync takes', () => {
  const RECENT_COUNT = 340;
  let fixture;

  const countIndexed = async (q: string) =>
    (await listAllPages(fixture.client, `/search?scope=index&q=${q}`)).length;
  const createMessages = (count: number, firstMinute: number, fields) =>
    Array.from({ length: count }, (_, index) => ({
      flags: ['\\Seen'],
      date: getDate(firstMinute + index),
      ...fields,
    }));

  beforeAll(async () => {
    fixture = await createAccount('google', [
      { subject: 'unopened', date: getDate(1) },
      { subject: 'searched', text: 'The budget', path: 'Archive', date: getDate(2) },
      ...createMessages(60, 100, { subject: 'bulk', path: 'Archive' }),
      ...createMessages(60, 200, { subject: 'older' }),
      ...createMessages(RECENT_COUNT, 300, { subject: 'recent' }),
    ]);
  });

  test('search finds mail that is not indexed', async () => {
    expect(await countIndexed('searched')).toBe(0);
    expect(getSubjects(await listAllPages(fixture.client, '/search?q=budget'))).toEqual([
      'searched',
    ]);
  });

  test('indexed mail stays listed when older mail cannot be fetched', async () => {
    gmailFaults.push({ pattern: /messages/, reply: createErrorReply(400, 'failedPrecondition') });
    expect(getSubjects(await listMessages(fixture.client, { folder: 'archive' }))).toEqual([
      'searched',
    ]);
  });

  test('the unread filter finds old mail', async () => {
    const path = `/messages?unread=true&accountId=${fixture.account.id}`;
    expect(getSubjects(await listAllPages(fixture.client, path))).toEqual(['unopened']);
  });

  test('unified pages skip none of its older mail', async () => {
    await createAccount('imap', [{ subject: 'other', date: getDate(150) }], fixture.client);
    expect(getSubjects(await listAllPages(fixture.client, '/messages?limit=200'))).toEqual([
      ...Array(RECENT_COUNT).fill('recent'),
      ...Array(60).fill('older'),
      'other',
      'unopened',
    ]);
  });

  test('a bulk change to old mail is indexed only once its list is opened', async () => {
    const { client, control } = fixture;
    expect(await listIds(client, 'trash')).toEqual([]);
    control.moveMessages(
      'Archive',
      Array.from({ length: 60 }, (_, index) => index + 2),
      'Trash',
    );
    await syncMail(client);
    expect(await countIndexed('bulk')).toBe(0);
    expect(await listAllPages(client, '/messages?folder=trash')).toHaveLength(60);
  });
});
