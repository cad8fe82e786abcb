import { expect, it, onTestFinished } from 'vitest';
import { createImapClient } from '../../server/src/providers/imap/imap-client';
import { ImapConnection } from '../../server/src/providers/imap/imap-connection';
import { runCheckedCommand } from '../../server/src/providers/imap/imap-errors';
import { startImapkit } from '../support/mail-servers';
import { getImapLogin } from './imap-fixture';

/** Runs `operation` after the client has read a BYE, and before it has closed its socket. */
async function runAfterBye(operation) {
  const server = await startImapkit();
  onTestFinished(() => server.stop());
  const login = getImapLogin(await server.createMailbox());
  const connection = new ImapConnection(async () =>
    createImapClient({ host: login.imap.host }, login.imap, login, { emitLogs: true }),
  );
  onTestFinished(() => connection.close());
  const client = await connection.run(async (connectedClient) => connectedClient);
  await client.mailboxOpen('INBOX');
  return new Promise((resolve) => {
    client.on('log', ({ msg }) => {
      if (msg?.startsWith('* BYE')) process.nextTick(() => resolve(operation(connection, client)));
    });
    server.imapkit.control.disconnect({ user: login.username });
  });
}

it('an operation that starts right after a BYE gets a new connection', async () => {
  const result = runAfterBye((connection) =>
    connection.run((client) => client.mailboxOpen('INBOX')),
  );
  await expect(result).resolves.toMatchObject({ path: 'INBOX' });
});

it('a command right after a BYE is unavailable, and not refused', async () => {
  const result = runAfterBye((_connection, client) =>
    runCheckedCommand(client, () => client.messageFlagsAdd('1', ['\\Seen'], { uid: true })),
  );
  await expect(result).rejects.toMatchObject({ kind: 'unavailable' });
});
