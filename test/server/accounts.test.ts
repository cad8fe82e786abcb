import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { findFreePort } from '../../dev/support/ports';
import { startImapkit } from '../support/mail-servers';
import { startTestServer } from '../support/test-server';

let server;
let mailServer;
let client;
let mailbox;
beforeAll(async () => {
  mailServer = await startImapkit();
  server = await startTestServer({
    environment: { ROLE: 'api' },
    parts: { flagRules: [{ regions: ['AQ'], disable: ['linking'] }] },
  });
});
afterAll(async () => {
  await server.stop();
  await mailServer.stop();
});
beforeEach(async () => {
  client = await server.signIn();
  mailbox = await mailServer.createMailbox();
});

const linkAccount = (changes = {}) =>
  client.post('/accounts', { ...mailbox.accountInput, ...changes });
const listAccounts = async () => (await client.get('/accounts')).body.accounts;

test('a linked account is returned and listed, without credentials', async () => {
  const { status, body } = await linkAccount();
  expect(status).toBe(201);
  expect(body).toMatchObject({
    kind: 'imap',
    address: mailbox.address,
    status: 'active',
    syncing: true,
  });
  expect(JSON.stringify(body)).not.toMatch(/password|credential/i);
  expect(await listAccounts()).toEqual([body]);
});

test('the password is stored encrypted', async () => {
  const { body } = await linkAccount();
  const row = await server.db
    .selectFrom('mail_accounts')
    .selectAll()
    .where('id', '=', body.id)
    .executeTakeFirstOrThrow();
  expect(row.encrypted_credentials.includes(mailbox.accountInput.password)).toBe(false);
  expect(
    server.context.secrets
      .decrypt(row.encrypted_credentials, row.id)
      .includes(mailbox.accountInput.password),
  ).toBe(true);
});

test('pasted spaces and capitals do no harm', async () => {
  const { body } = await linkAccount({
    address: ` ${mailbox.address.toUpperCase()}\n`,
    imapHost: ' 127.0.0.1 ',
    username: ' ',
  });
  expect(body).toMatchObject({ address: mailbox.address, imapHost: '127.0.0.1' });
});

test.each([
  ['a wrong password', 'sign_in_failed', async () => ({ password: 'wrong' })],
  ['a closed IMAP port', 'server_unreachable', async () => ({ imapPort: await findFreePort() })],
  ['a closed SMTP port', 'server_unreachable', async () => ({ smtpPort: await findFreePort() })],
])('%s answers %s and saves nothing', async (_name, code, getChanges) => {
  expect(await linkAccount(await getChanges())).toMatchObject({
    status: 422,
    body: { error: { code } },
  });
  expect(await listAccounts()).toEqual([]);
});

test('a region without the provider answers region_unsupported', async () => {
  await client.patch('/me', { region: 'AQ' });
  expect(await linkAccount()).toMatchObject({
    status: 422,
    body: { error: { code: 'region_unsupported' } },
  });
});

test('one mailbox is linked once, also by parallel calls', async () => {
  const responses = await Promise.all([linkAccount(), linkAccount()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('one login is not linked again under an alias', async () => {
  await linkAccount();
  expect(
    (await linkAccount({ address: 'alias@example.org', username: mailbox.address })).status,
  ).toBe(409);
});

test('of eleven parallel links, ten succeed with distinct colours', async () => {
  const mailboxes = await Promise.all(Array.from({ length: 11 }, () => mailServer.createMailbox()));
  const responses = await Promise.all(
    mailboxes.map(({ accountInput }) => client.post('/accounts', accountInput)),
  );
  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual(['account_limit']);
  expect(new Set((await listAccounts()).map(({ colour }) => colour)).size).toBe(10);
});

test('PATCH changes only the given fields', async () => {
  const { body: account } = await linkAccount({ displayName: 'Work' });
  expect((await client.patch(`/accounts/${account.id}`, { signature: 'Sam' })).body).toEqual({
    ...account,
    displayName: 'Work',
    signature: 'Sam',
  });
});

test('a removed account leaves the list', async () => {
  const { body: account } = await linkAccount();
  expect((await client.delete(`/accounts/${account.id}`)).status).toBe(204);
  expect(await listAccounts()).toEqual([]);
});

test('re-authentication refuses a wrong password', async () => {
  const { body: account } = await linkAccount();
  expect(
    (await client.post(`/accounts/${account.id}/reauth`, { password: 'wrong' })).body.error.code,
  ).toBe('sign_in_failed');
});
