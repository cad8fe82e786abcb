import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listMessages, postAction, syncMail } from '../support/mail-account';
import {
  client,
  createAccount,
  listIds,
  mailServer,
  overrides,
  server,
  setUpSyncEnvironment,
} from '../support/sync-environment';

setUpSyncEnvironment();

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
