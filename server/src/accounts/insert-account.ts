import {
  ApiError,
  MAX_ACCOUNT_COUNT,
  pickUnusedColour,
  type AccountKind,
  type User,
} from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import type { MailAccountRow } from '../db/tables/accounts';
import { computeFlags } from '../flags/flags';
import { notifySyncWorkers } from '../sync/sync-requests';
import { listAccountRows } from './account-queries';
import { encryptCredentials, type AccountCredentials } from './credentials';
import { suggestDisplayName } from './display-name';

interface NewAccount {
  address: string;
  displayName?: string;
  credentials: AccountCredentials;
  maxMessageBytes: number | null;
}

export function requireProviderInRegion(
  context: ServerContext,
  user: User,
  kind: AccountKind,
): void {
  if (computeFlags(context, user.region).providers[kind]) return;
  throw new ApiError('region_unsupported', 'Provider not supported in your region');
}

export function requireFreeAccountSlot(linkedAccounts: MailAccountRow[], address: string): void {
  if (linkedAccounts.some((account) => account.address === address)) {
    throw new ApiError('already_linked', 'An account with this address is already linked');
  }
  if (linkedAccounts.length >= MAX_ACCOUNT_COUNT) {
    throw new ApiError('account_limit', `At most ${MAX_ACCOUNT_COUNT} accounts can be linked`);
  }
}

export function insertAccount(
  { db, secrets }: ServerContext,
  userId: string,
  account: NewAccount,
): Promise<MailAccountRow> {
  return db.transaction().execute(async (transaction) => {
    // The lock serializes parallel links, which keeps the limit and the colours right.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const linkedAccounts = await listAccountRows(transaction, userId);
    requireFreeAccountSlot(linkedAccounts, account.address);

    const id = randomUUID();
    const { imap, smtp } = account.credentials.login;
    const row = await transaction
      .insertInto('mail_accounts')
      .values({
        id,
        user_id: userId,
        kind: account.credentials.kind,
        address: account.address,
        display_name:
          account.displayName ||
          suggestDisplayName(
            account.address,
            linkedAccounts.map((linked) => linked.display_name),
          ),
        colour: pickUnusedColour(linkedAccounts.map((linked) => linked.colour)),
        imap_host: imap.host,
        imap_port: imap.port,
        smtp_host: smtp.host,
        smtp_port: smtp.port,
        tls: imap.security !== 'none',
        max_message_bytes: account.maxMessageBytes,
        encrypted_credentials: encryptCredentials(secrets, id, account.credentials),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notifySyncWorkers(transaction, id);
    return row;
  });
}
