import { ApiError } from '@letterdone/core';
import type { ServerContext } from '../../context';
import type { DatabaseTransaction } from '../../db/database';
import type { DraftRow } from '../../db/tables/sending';
import { reportFolderChange } from '../../sync/index-requests';

export type DraftVersion = Pick<DraftRow, 'account_id' | 'provider_id'>;

export async function queueVersionDeletion(
  transaction: DatabaseTransaction,
  { account_id, provider_id }: DraftVersion,
): Promise<void> {
  if (provider_id === null) return;
  await transaction
    .insertInto('draft_deletions')
    .values({ account_id, provider_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the deleted draft's version. Its uploads stay, because a queued send may use them. */
export async function queueDraftDeletion(
  transaction: DatabaseTransaction,
  userId: string,
  draftId: string,
): Promise<DraftVersion | undefined> {
  const version = await transaction
    .deleteFrom('drafts')
    .where('user_id', '=', userId)
    .where('id', '=', draftId)
    .returning(['account_id', 'provider_id'])
    .executeTakeFirst();
  if (version) await queueVersionDeletion(transaction, version);
  return version;
}

/** Leaves the deletion queued where the provider is out of reach. */
async function runDraftDeletion(
  { db, accountProviders, logger }: ServerContext,
  accountId: string,
  providerId: string,
): Promise<void> {
  try {
    await accountProviders.withProvider(accountId, (provider) => provider.deleteDraft(providerId));
  } catch (error) {
    logger.warn({ err: error, accountId }, 'draft deletion failed');
    if (!(error instanceof ApiError) || error.code !== 'provider_refused') return;
  }
  await db
    .deleteFrom('draft_deletions')
    .where('account_id', '=', accountId)
    .where('provider_id', '=', providerId)
    .execute();
  await reportFolderChange(db, accountId, { role: 'drafts', deletedProviderId: providerId });
}

/** Runs the queued deletions of one account, or of all. A deletion is safe to run twice. */
export async function runDraftDeletions(context: ServerContext, accountId?: string): Promise<void> {
  const query = context.db
    .selectFrom('draft_deletions')
    .innerJoin('mail_accounts', 'mail_accounts.id', 'account_id')
    .select(['account_id', 'provider_id'])
    .where('status', '<>', 'needsReauth');
  const deletions = await (accountId ? query.where('account_id', '=', accountId) : query).execute();
  await Promise.all(
    deletions.map((deletion) =>
      runDraftDeletion(context, deletion.account_id, deletion.provider_id),
    ),
  );
}

/** Returns whether the draft existed. */
export async function deleteDraft(
  context: ServerContext,
  userId: string,
  draftId: string,
): Promise<boolean> {
  const version = await context.db
    .transaction()
    .execute((transaction) => queueDraftDeletion(transaction, userId, draftId));
  if (version) await runDraftDeletions(context, version.account_id);
  return version !== undefined;
}
