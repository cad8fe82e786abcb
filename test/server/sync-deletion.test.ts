import { expect, test } from 'vitest';
import { syncMail } from '../support/mail-account';
import { client, createAccount, server, setUpSyncEnvironment } from '../support/sync-environment';

const MESSAGE_TABLES = [
  'messages',
  'thread_keys',
  'search_entries',
  'search_days',
  'folder_entries',
];

setUpSyncEnvironment();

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
