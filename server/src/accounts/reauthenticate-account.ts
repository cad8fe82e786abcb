import { ApiError, type Endpoints, type ParsedRequest } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import { notifySyncWorkers } from '../sync/sync-requests';
import { createAccountNotFoundError, getAccountRow } from './account-queries';
import { connectImapMailbox, connectOAuthMailbox, type ConnectedMailbox } from './connect-mailbox';
import { decryptCredentials, encryptCredentials } from './credentials';

type ReauthRequest = ParsedRequest<Endpoints['reauthenticateAccount']>['body'];

function reconnectMailbox(
  context: ServerContext,
  account: MailAccountRow,
  request: ReauthRequest,
): Promise<ConnectedMailbox> {
  if (!('password' in request)) return connectOAuthMailbox(context, account.user_id, request);

  const credentials = decryptCredentials(context.secrets, account);
  if (credentials.kind !== 'imap') {
    throw new ApiError(
      'invalid_request',
      `A ${account.kind} account takes a consent and no password`,
      { field: 'password' },
    );
  }
  const { address, username, imap, smtp } = credentials.login;
  return connectImapMailbox(context, {
    kind: 'imap',
    address,
    username,
    password: request.password,
    imapHost: imap.host,
    imapPort: imap.port,
    smtpHost: smtp.host,
    smtpPort: smtp.port,
    tls: account.tls,
  });
}

/** The index, the links and the queued work all stay, because the account keeps its id. */
export async function reauthenticateAccount(
  context: ServerContext,
  userId: string,
  accountId: string,
  request: ReauthRequest,
): Promise<MailAccountRow> {
  const { db, secrets } = context;
  const account = await getAccountRow(db, userId, accountId);
  const mailbox = await reconnectMailbox(context, account, request);
  if (mailbox.address !== account.address || mailbox.credentials.kind !== account.kind) {
    throw new ApiError(
      'different_mailbox',
      "The consent is for another mailbox than the account's",
    );
  }
  const row = await db
    .updateTable('mail_accounts')
    .set((eb) => ({
      encrypted_credentials: encryptCredentials(secrets, accountId, mailbox.credentials),
      credentials_version: eb('credentials_version', '+', 1),
      max_message_bytes: mailbox.maxMessageBytes,
      status: 'active',
    }))
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createAccountNotFoundError(accountId));
  await notifySyncWorkers(db, accountId);
  return row;
}
