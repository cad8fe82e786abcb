import {
  ApiError,
  MAX_ACCOUNT_COUNT,
  pickUnusedColour,
  type Endpoints,
  type ParsedRequest,
  type User,
} from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import { requireProviderInRegion } from '../flags/flags';
import { notifySyncWorkers } from '../sync/sync-requests';
import { listAccountRows } from './account-queries';
import { connectImapMailbox, connectOAuthMailbox, type ConnectedMailbox } from './connect-mailbox';
import {
  decryptCredentials,
  encryptCredentials,
  isSameImapLogin,
  type AccountCredentials,
} from './credentials';
import { suggestDisplayName } from './display-name';

type LinkRequest = ParsedRequest<Endpoints['linkAccount']>['body'];

function requireFreeAccountSlot(linkedAccounts: MailAccountRow[], address: string): void {
  if (linkedAccounts.some((account) => account.address === address)) {
    throw new ApiError('already_linked', 'An account with this address is already linked');
  }
  if (linkedAccounts.length >= MAX_ACCOUNT_COUNT) {
    throw new ApiError('account_limit', `At most ${MAX_ACCOUNT_COUNT} accounts can be linked`);
  }
}

function getServerColumns(credentials: AccountCredentials) {
  if (credentials.kind !== 'imap') return { tls: true };
  const { imap, smtp } = credentials.login;
  return {
    imap_host: imap.host,
    imap_port: imap.port,
    smtp_host: smtp.host,
    smtp_port: smtp.port,
    tls: imap.security !== 'none',
  };
}

function insertAccount(
  { db, secrets }: ServerContext,
  userId: string,
  mailbox: ConnectedMailbox,
  displayName?: string,
): Promise<MailAccountRow> {
  const { address, credentials } = mailbox;
  return db.transaction().execute(async (transaction) => {
    // The lock serializes parallel links, which keeps the limit and the colours right.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const linkedAccounts = await listAccountRows(transaction, userId);
    requireFreeAccountSlot(linkedAccounts, address);
    if (
      linkedAccounts.some((linked) =>
        isSameImapLogin(decryptCredentials(secrets, linked), credentials),
      )
    ) {
      throw new ApiError('already_linked', 'This login is already linked under another address');
    }

    const id = randomUUID();
    const usedNames = linkedAccounts.map((linked) => linked.display_name);
    const row = await transaction
      .insertInto('mail_accounts')
      .values({
        id,
        user_id: userId,
        kind: credentials.kind,
        address,
        display_name: displayName || suggestDisplayName(address, usedNames),
        sender_name: mailbox.senderName,
        colour: pickUnusedColour(linkedAccounts.map((linked) => linked.colour)),
        max_message_bytes: mailbox.maxMessageBytes,
        encrypted_credentials: encryptCredentials(secrets, id, credentials),
        ...getServerColumns(credentials),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notifySyncWorkers(transaction, id);
    return row;
  });
}

export async function linkAccount(
  context: ServerContext,
  user: User,
  request: LinkRequest,
): Promise<MailAccountRow> {
  requireProviderInRegion(context, user.region, request.kind);
  if (request.kind !== 'imap') {
    return insertAccount(context, user.id, await connectOAuthMailbox(context, user.id, request));
  }
  // Checked here too, to spare the user the wait for a test-connect.
  requireFreeAccountSlot(await listAccountRows(context.db, user.id), request.address);
  return insertAccount(
    context,
    user.id,
    await connectImapMailbox(context, request),
    request.displayName,
  );
}
