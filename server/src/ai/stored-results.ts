import { ApiError, type AiFeature, type AiResult } from '@letterdone/core';
import type { ServerContext } from '../context';
import { convertUsageRow } from '../credits/usage';
import type { DatabaseTransaction } from '../db/database';
import type { UsageEntryRow } from '../db/tables/credits';
import type { Secrets } from '../runtime/secrets';

const RESULT_LIFETIME_MS = 24 * 60 * 60_000;

/** The usage entry is read from its row, because a refund changes it. */
function decryptResult(secrets: Secrets, entry: UsageEntryRow, ciphertext: Buffer): AiResult {
  const result = JSON.parse(secrets.decrypt(ciphertext, entry.id).toString()) as AiResult;
  return { ...result, usage: convertUsageRow(entry) };
}

export async function storeResult(
  { secrets, clock }: ServerContext,
  transaction: DatabaseTransaction,
  result: AiResult,
  messageId: string | undefined,
): Promise<void> {
  await transaction
    .insertInto('ai_results')
    .values({
      id: result.usage.id,
      message_id: messageId,
      thread_id: result.threadId,
      encrypted_result: secrets.encrypt(JSON.stringify(result), result.usage.id),
      expires_at: new Date(clock.now().getTime() + RESULT_LIFETIME_MS),
    })
    .execute();
}

/** Null where the request has not been charged. Throws where it has, but cannot be answered again. */
export async function findRequestResult(
  { db, secrets }: ServerContext,
  userId: string,
  requestId: string,
  feature: AiFeature,
): Promise<AiResult | null> {
  const row = await db
    .selectFrom('usage_entries')
    .leftJoin('ai_results', 'ai_results.id', 'usage_entries.id')
    .selectAll('usage_entries')
    .select('encrypted_result')
    .where('user_id', '=', userId)
    .where('request_id', '=', requestId)
    .executeTakeFirst();
  if (!row) return null;
  if (row.feature === feature && row.encrypted_result)
    return decryptResult(secrets, row, row.encrypted_result);
  throw new ApiError(
    'request_conflict',
    `id: ${requestId} was used for another tool, or its answer is no longer stored`,
  );
}

export async function listMessageResults(
  { db, secrets }: ServerContext,
  userId: string,
  messageId: string,
): Promise<AiResult[]> {
  const rows = await db
    .selectFrom('usage_entries')
    .innerJoin('ai_results', 'ai_results.id', 'usage_entries.id')
    .selectAll('usage_entries')
    .select('encrypted_result')
    .where('user_id', '=', userId)
    .where('message_id', '=', messageId)
    .orderBy('sequence_number', 'desc')
    .execute();
  return rows.map((row) => decryptResult(secrets, row, row.encrypted_result));
}

export async function deleteExpiredResults({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('ai_results').where('expires_at', '<', clock.now()).execute();
}
