import { ApiError, type OutgoingContent } from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { DraftRow } from '../../db/tables/sending';
import { reportFolderChange } from '../../sync/index-requests';
import { buildMessage, createInternetMessageId } from '../build-message';
import { decryptContent, encryptContent } from '../stored-content';
import { validateContent } from '../validate-content';
import { queueVersionDeletion, runDraftDeletions, type DraftVersion } from './draft-deletions';
import { computeSourceHash } from './source-hash';

const INDEX_POLL_INTERVAL_MS = 50;
const MAX_INDEX_POLL_COUNT = 60;

/**
 * Returns the version that is now obsolete. Of parallel saves the last one stays, and where the
 * draft was deleted meanwhile, none does.
 */
function replaceVersion(db: Database, newVersion: DraftRow): Promise<DraftVersion> {
  return db.transaction().execute(async (transaction) => {
    const oldVersion = await transaction
      .selectFrom('drafts')
      .select(['account_id', 'provider_id'])
      .where('user_id', '=', newVersion.user_id)
      .where('id', '=', newVersion.id)
      .forUpdate()
      .executeTakeFirst();
    await queueVersionDeletion(transaction, oldVersion ?? newVersion);
    if (!oldVersion) return newVersion;
    await transaction
      .updateTable('drafts')
      .set(newVersion)
      .where('user_id', '=', newVersion.user_id)
      .where('id', '=', newVersion.id)
      .execute();
    return oldVersion;
  });
}

/** Null where sync takes too long, as during an account's first sync. */
async function waitForMessageId(
  db: Database,
  accountId: string,
  providerId: string,
): Promise<string | null> {
  await reportFolderChange(db, accountId, { role: 'drafts' });
  for (let pollCount = 0; pollCount < MAX_INDEX_POLL_COUNT; pollCount++) {
    await setTimeout(INDEX_POLL_INTERVAL_MS);
    const message = await db
      .selectFrom('messages')
      .select('id')
      .where('account_id', '=', accountId)
      .where('provider_id', '=', providerId)
      .executeTakeFirst();
    if (message) return message.id;
  }
  return null;
}

/** The message id of the draft's current version, where that already has `content`. */
async function findSavedVersion(
  { db, secrets }: ServerContext,
  userId: string,
  draftId: string,
  content: OutgoingContent,
): Promise<string | null> {
  const draft = await db
    .selectFrom('drafts')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.account_id', '=', 'drafts.account_id')
        .onRef('messages.provider_id', '=', 'drafts.provider_id'),
    )
    .select(['drafts.id', 'encrypted_content', 'messages.id as message_id'])
    .where('drafts.id', '=', draftId)
    .where('drafts.user_id', '=', userId)
    .where('presence', '=', 'present')
    .executeTakeFirst();
  if (!draft?.encrypted_content) return null;
  return isDeepStrictEqual(decryptContent(secrets, draft), content) ? draft.message_id : null;
}

/** Saves the new version before it deletes the old one. Returns its message id, once indexed. */
export async function saveDraft(
  context: ServerContext,
  userId: string,
  draftId: string,
  content: OutgoingContent,
): Promise<string | null> {
  const { db, clock, secrets, accountProviders } = context;
  const account = await validateContent(context, userId, content);
  // A large save can outlast the caller's timeout, and its repeat must not upload it all again.
  const savedMessageId = await findSavedVersion(context, userId, draftId, content);
  if (savedMessageId) return savedMessageId;

  const row = { user_id: userId, id: draftId, account_id: account.id, saved_at: clock.now() };
  await db
    .insertInto('drafts')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ saved_at: row.saved_at })
        .where('drafts.user_id', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No draft has the id ${draftId}`));

  const internetMessageId = createInternetMessageId(randomUUID(), account);
  const message = await buildMessage(context, account, content, {
    internetMessageId,
    date: row.saved_at,
  });
  const providerId = await accountProviders.withProvider(account.id, (provider) =>
    provider.saveDraft(message),
  );
  // Without the hash, reopening parses the draft, so a failed fetch does not fail the save.
  const sourceHash = await accountProviders
    .withProvider(account.id, (provider) => provider.fetchMessage(providerId))
    .then((fetched) => fetched && computeSourceHash(context.mime, fetched))
    .catch(() => null);
  const obsoleteVersion = await replaceVersion(db, {
    ...row,
    provider_id: providerId,
    source_hash: sourceHash,
    encrypted_content: encryptContent(secrets, draftId, content),
  });
  try {
    await runDraftDeletions(context, obsoleteVersion.account_id);
    return await waitForMessageId(db, account.id, providerId);
  } catch (error) {
    // The draft is saved, and the deletion stays queued.
    context.logger.warn({ err: error, accountId: account.id }, 'draft clean-up failed');
    return null;
  }
}
