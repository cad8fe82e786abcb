import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { postAction, syncMail } from '../support/mail-account';
import {
  client,
  createAccount,
  server,
  setUpSyncEnvironment,
  startWorker,
} from '../support/sync-environment';

setUpSyncEnvironment();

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
