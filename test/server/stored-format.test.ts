import { sql } from 'kysely';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addDatabase, dropDatabase, withDatabase } from '../../dev/support/databases';
import { decryptCredentials } from '../../server/src/accounts/credentials';
import { ENCRYPTED_COLUMNS } from '../../server/src/admin/encrypted-columns';
import { migrateDatabase } from '../../server/src/db/migrate';
import sample from '../fixtures/stored-formats/database-v1.json';
import { dumpDatabase } from '../support/database-dump';
import { listMessages } from '../support/mail-account';
import { createTestDatabase, startTestServer } from '../support/test-server';

const SAMPLE_URL = new URL('../fixtures/stored-formats/database-v1.sql', import.meta.url);
const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_sample`;
const { markers } = sample;

let server, client;

beforeAll(async () => {
  const databaseUrl = await addDatabase(databaseName);
  await withDatabase(databaseUrl, (db) => sql.raw(readFileSync(SAMPLE_URL, 'utf8')).execute(db));
  await withDatabase(databaseUrl, migrateDatabase);
  // With no worker and no allowlist, nothing connects to the sample's mail servers.
  server = await startTestServer({
    environment: {
      DATABASE_URL: databaseUrl,
      SECRET_KEY: sample.throwawayKey,
      ROLE: 'api',
      MAIL_HOST_ALLOWLIST: '',
    },
  });
  client = await server.signIn(sample.email);
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseName);
});

async function describeSchema(db) {
  const { rows } = await sql`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    order by line
  `.execute(db);
  return rows.map(({ line }) => line);
}

test('the migrated sample has the schema of a new database, so no migration was edited', async () => {
  const newDatabase = await createTestDatabase();
  const expectedSchema = await withDatabase(newDatabase.url, describeSchema).finally(
    newDatabase.drop,
  );
  expect(await describeSchema(server.db)).toEqual(expectedSchema);
});

test.each(ENCRYPTED_COLUMNS)(
  'every value of $table $column decrypts',
  async ({ table, column, getAssociatedData }) => {
    const rows = (await dumpDatabase(server.db))[table].filter((row) => row[column]);
    const plaintexts = rows.map((row) =>
      server.context.secrets.decrypt(row[column], getAssociatedData(row)),
    );
    expect(plaintexts).not.toEqual([]);
  },
);

test('the stored credentials are readable', async () => {
  const accounts = await server.db
    .selectFrom('mail_accounts')
    .selectAll()
    .orderBy('kind')
    .execute();
  expect(
    accounts.map((account) => decryptCredentials(server.context.secrets, account)),
  ).toMatchObject([
    { kind: 'google', tokens: { refreshToken: expect.any(String) } },
    { kind: 'imap', login: { password: markers.password } },
  ]);
});

test('the stored mail is listed, and its to-do still links to it', async () => {
  const [message] = await listMessages(client);
  expect(message.subject).toBe(markers.subject);
  expect((await client.get('/todos')).body.todos).toMatchObject([
    { title: markers.todoTitle, link: { messageId: message.id, available: true } },
  ]);
});

test('the stored index is searchable', async () => {
  const response = await client.get(`/search?scope=index&q=${markers.subject}`);
  expect(response.body.messages).toMatchObject([{ subject: markers.subject }]);
});

test('the stored wallet, usage and chat are readable', async () => {
  expect((await client.get('/me/export')).body).toMatchObject({
    wallet: { prepaidBalance: 10_000 },
    usage: [{ feature: 'chat', credits: 1 }],
    chatThreads: [{ turns: [{ text: markers.question }, { text: markers.answer }] }],
  });
});

test('the stored scheduled send comes back with its attachment', async () => {
  const [{ id }] = (await client.get('/scheduled-sends')).body.sends;
  expect((await client.delete(`/scheduled-sends/${id}`)).body).toMatchObject({
    body: expect.stringContaining(markers.scheduledBody),
    attachments: [{ name: markers.fileName }],
  });
});
