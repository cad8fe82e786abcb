import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { findFreePort } from '../../dev/support/ports';
import { decryptCredentials } from '../../server/src/accounts/credentials';
import { ENCRYPTED_COLUMNS } from '../../server/src/admin/encrypted-columns';
import { rotateKeyCommand } from '../../server/src/admin/rotate-key';
import { createServer } from '../../server/src/create-server';
import { createSecrets } from '../../server/src/runtime/secrets';
import { createApiClient } from '../support/api-client';
import { dumpDatabase, listTablesContaining } from '../support/database-dump';
import { startFullEnvironment } from '../support/full-environment';
import { createPopulatedUser } from '../support/populated-user';
import { createSendRequest } from '../support/sending';

/** They have rows only during a call, for a large Gmail account, or after a provider sign-in. */
const UNPOPULATED_TABLES = [
  'credit_holds',
  'draft_deletions',
  'identities',
  'index_requests',
  'list_horizons',
];

let environment, server, client, markers, ids, mailbox, credentials;

/** Requests that carry private values and fail. */
async function sendFailingRequests() {
  environment.model.setScript({ failure: 'error' });
  const responses = await Promise.all([
    client.post('/accounts', { ...mailbox.accountInput, address: `other-${mailbox.address}` }),
    client.post(`/accounts/${ids.account}/reauth`, { password: `${markers.password}!` }),
    client.post('/auth/email-link/verify', { email: client.user.email, code: markers.password }),
    client.post(
      '/send',
      createSendRequest(ids.account, { subject: markers.subject, to: [markers.body] }),
    ),
    client.post('/ai/chat', {
      id: randomUUID(),
      threadId: ids.chatThread,
      question: markers.question,
    }),
    client.get(`/search?q=${markers.searchWord}&cursor=${markers.searchWord}`),
    client.get(`/${markers.searchWord}`),
    client.fetchRaw('/accounts', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: `{"password":${markers.password}}`,
    }),
  ]);
  expect(responses.filter(({ status }) => status < 400)).toEqual([]);
}

async function collectCredentials() {
  const googleAccount = await server.db
    .selectFrom('mail_accounts')
    .selectAll()
    .where('id', '=', ids.googleAccount)
    .executeTakeFirst();
  const { accessToken, refreshToken } = decryptCredentials(
    server.context.secrets,
    googleAccount,
  ).tokens;
  return { accessToken, refreshToken, sessionToken: client.token };
}

beforeAll(async () => {
  environment = await startFullEnvironment();
  ({ server } = environment);
  ({ client, markers, ids, mailbox } = await createPopulatedUser(environment));
  await sendFailingRequests();
  credentials = await collectCredentials();
});
afterAll(() => environment.stop());

async function listTablesWithRows() {
  return Object.entries(await dumpDatabase(server.db))
    .filter(([, rows]) => rows.length > 0)
    .map(([name]) => name);
}

describe('the database', () => {
  test('has a row of the populated user in every table', async () => {
    const coveredTables = [...(await listTablesWithRows()), ...UNPOPULATED_TABLES];
    expect(new Set(coveredTables)).toEqual(new Set(Object.keys(await dumpDatabase(server.db))));
  });

  test('holds no credential, body, file, search word or AI text in the clear', async () => {
    const {
      subject: _subject,
      todoTitle: _title,
      ...privateValues
    } = { ...markers, ...credentials };
    for (const [name, value] of Object.entries(privateValues)) {
      expect.soft(await listTablesContaining(server.db, value), name).toEqual([]);
    }
  });

  test('holds a subject only in the index and in a linked to-do', async () => {
    expect(await listTablesContaining(server.db, markers.subject)).toEqual([
      'messages',
      'search_days',
      'search_entries',
      'todos',
    ]);
  });

  // Six digits can occur in other tables' ids and hashes by chance.
  test('holds the sign-in code only as a hash', async () => {
    const [{ code }] = server.mailCatcher.mails;
    expect(await listTablesContaining(server.db, code)).not.toContain('sign_in_codes');
  });
});

describe('the log', () => {
  test('holds no credential, address, subject, search word or content', () => {
    const log = server.logLines.join('');
    const privateValues = Object.values({
      ...markers,
      ...credentials,
      email: client.user.email,
      address: mailbox.address,
    });
    expect(log).toContain('model call failed');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });

  test('holds no sign-in code', () => {
    const [{ code }] = server.mailCatcher.mails;
    expect(server.logLines.join('')).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

test('GET /me/export has what exists only on this server, and no credential', async () => {
  const { body } = await client.get('/me/export');
  expect(body).toMatchObject({
    user: { email: client.user.email },
    accounts: [{ address: mailbox.address }, { kind: 'google' }],
    todos: [{ title: markers.todoTitle }],
    scheduledSends: [{ body: expect.stringContaining(markers.scheduledBody) }],
    wallet: { prepaidBalance: 10_000 },
    usage: [{ feature: 'chat' }],
    chatThreads: [{ turns: [{ text: markers.question }, { text: markers.answer }] }],
  });
  const secretValues = [markers.password, ...Object.values(credentials)];
  expect(secretValues.filter((value) => JSON.stringify(body).includes(value))).toEqual([]);
});

describe('rotate-key', () => {
  const newKey = randomBytes(32);
  afterEach(() => vi.unstubAllEnvs());

  function rotateKey(previousKey, currentKey) {
    vi.stubEnv('PREVIOUS_SECRET_KEY', previousKey.toString('base64'));
    vi.stubEnv('SECRET_KEY', currentKey.toString('base64'));
    return rotateKeyCommand.run(server.db, []);
  }

  async function rotateToNewKey() {
    const { SECRET_KEY: originalKey } = server.context.settings;
    onTestFinished(() => rotateKey(newKey, originalKey));
    return rotateKey(originalKey, newKey);
  }

  test('covers every encrypted column', async () => {
    const columnNames = (await server.db.introspection.getTables()).flatMap((table) =>
      table.columns
        .filter(({ name }) => name.startsWith('encrypted_'))
        .map(({ name }) => `${table.name}.${name}`),
    );
    expect(ENCRYPTED_COLUMNS.map(({ table, column }) => `${table}.${column}`).sort()).toEqual(
      columnNames.sort(),
    );
  });

  test('a server with only the new key reads everything afterwards', async () => {
    await rotateToNewKey();
    const settings = { ...server.context.settings, ROLE: 'api', PORT: await findFreePort() };
    const newServer = createServer({ ...server.context, settings, secrets: createSecrets(newKey) });
    await newServer.start();
    onTestFinished(() => newServer.stop());
    const newClient = createApiClient(`http://127.0.0.1:${settings.PORT}`, client.token);
    const responses = await Promise.all([
      newClient.get('/me/export'),
      newClient.post(`/messages/${ids.draftMessage}/draft`),
      newClient.post('/ai/chat', { id: ids.request, threadId: ids.chatThread, question: 'Again?' }),
      newClient.post('/send', createSendRequest(ids.account, { attachmentIds: [ids.upload] })),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  test('a second run changes nothing', async () => {
    await rotateToNewKey();
    expect(await rotateToNewKey()).toMatch(/^Re-encrypted 0 values/);
  });

  test('a wrong previous key is reported, and nothing is overwritten', async () => {
    await expect(rotateKey(randomBytes(32), newKey)).rejects.toThrow(
      /^Re-encrypted 0 .*Neither key decrypts/,
    );
  });
});

describe('DELETE /me', () => {
  test('every table cascades from users, or is cleared by key or by a delete trigger', async () => {
    const clearedByKey = ['rate_limits', 'sign_in_codes'];
    const clearedByTrigger = ['messages', 'folder_entries', 'search_entries', 'thread_keys'];
    const { rows } = await sql`
      with recursive cascaded (table_id) as (
        select 'users'::regclass::oid
        union
        select conrelid from pg_constraint join cascaded on confrelid = table_id where confdeltype = 'c'
      )
      select table_id::regclass::text as name from cascaded
    `.execute(server.db);
    const tableNames = Object.keys(await dumpDatabase(server.db));
    const uncascadedNames = tableNames.filter((name) => !rows.some((row) => row.name === name));
    expect(new Set(uncascadedNames)).toEqual(new Set([...clearedByKey, ...clearedByTrigger]));
  });

  test('leaves only rate-limit counters that do not name the user', async () => {
    expect((await client.delete('/me')).status).toBe(204);
    expect(await listTablesWithRows()).toEqual(['rate_limits']);
    expect(await listTablesContaining(server.db, client.user.id)).toEqual([]);
    expect(await listTablesContaining(server.db, client.user.email)).toEqual([]);
  });
});
