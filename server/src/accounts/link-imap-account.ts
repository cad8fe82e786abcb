import { ApiError, type ImapAccountInput, type User } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import type { ImapLogin } from '../providers/imap/imap-adapter';
import { listAccountRows } from './account-queries';
import { decryptCredentials } from './credentials';
import { insertAccount, requireFreeAccountSlot, requireProviderInRegion } from './insert-account';

function isSameMailbox(first: ImapLogin, second: ImapLogin): boolean {
  return (
    first.imap.host === second.imap.host &&
    first.imap.port === second.imap.port &&
    first.username.toLowerCase() === second.username.toLowerCase()
  );
}

export async function linkImapAccount(
  context: ServerContext,
  user: User,
  input: ImapAccountInput,
): Promise<MailAccountRow> {
  requireProviderInRegion(context, user, 'imap');
  const linkedAccounts = await listAccountRows(context.db, user.id);
  requireFreeAccountSlot(linkedAccounts, input.address);

  const { login, maxMessageBytes } = await context.providers.imap.testConnection(input);
  const linkedCredentials = linkedAccounts.map((account) =>
    decryptCredentials(context.secrets, account),
  );
  if (linkedCredentials.some((credentials) => isSameMailbox(credentials.login, login))) {
    throw new ApiError('already_linked', 'This login is already linked under another address');
  }
  return insertAccount(context, user.id, {
    address: input.address,
    displayName: input.displayName,
    credentials: { kind: 'imap', login },
    maxMessageBytes,
  });
}
