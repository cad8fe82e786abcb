import {
  ApiError,
  truncateText,
  type ChatThread,
  type ChatThreadSummary,
  type ChatTurn,
} from '@letterdone/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import type { ChatThreadRow } from '../db/tables/ai';
import { getUserMessage } from '../messages/message-headers';
import type { Secrets } from '../runtime/secrets';

const MAX_LISTED_THREAD_COUNT = 200;
const MAX_TITLE_LENGTH = 200;

export type ThreadAddition = Pick<ChatThread, 'id' | 'userId' | 'messageRefs' | 'turns'>;

function createThreadNotFoundError(threadId: string): ApiError {
  return new ApiError('not_found', `No chat thread has the id ${threadId}`);
}

function selectUserThreads(db: Database, userId: string) {
  return db.selectFrom('chat_threads').where('user_id', '=', userId).orderBy('updated_at', 'desc');
}

function convertToSummary(
  secrets: Secrets,
  row: Omit<ChatThreadRow, 'encrypted_turns'>,
): ChatThreadSummary {
  return {
    id: row.id,
    userId: row.user_id,
    messageRefs: row.message_ids,
    title: secrets.decrypt(row.encrypted_title, row.id).toString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

function convertToThread(secrets: Secrets, row: ChatThreadRow): ChatThread {
  const turns = JSON.parse(secrets.decrypt(row.encrypted_turns, row.id).toString()) as ChatTurn[];
  return { ...convertToSummary(secrets, row), turns };
}

export async function listChatThreads(
  { db, secrets }: ServerContext,
  userId: string,
  messageId: string | undefined,
): Promise<ChatThreadSummary[]> {
  if (messageId) await getUserMessage(db, userId, messageId);
  const rows = await selectUserThreads(db, userId)
    .select(['id', 'user_id', 'message_ids', 'encrypted_title', 'updated_at'])
    .$if(messageId !== undefined, (query) =>
      query.where(sql<boolean>`${messageId} = any(message_ids)`),
    )
    .limit(MAX_LISTED_THREAD_COUNT)
    .execute();
  return rows.map((row) => convertToSummary(secrets, row));
}

export async function exportChatThreads(
  { db, secrets }: ServerContext,
  userId: string,
): Promise<ChatThread[]> {
  const rows = await selectUserThreads(db, userId).selectAll().execute();
  return rows.map((row) => convertToThread(secrets, row));
}

export async function getChatThread(
  { db, secrets }: ServerContext,
  userId: string,
  threadId: string,
): Promise<ChatThread> {
  const row = await selectUserThreads(db, userId)
    .selectAll()
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(() => createThreadNotFoundError(threadId));
  return convertToThread(secrets, row);
}

export async function insertChatThread(
  { secrets, clock }: ServerContext,
  transaction: DatabaseTransaction,
  { id, userId, messageRefs, turns }: ThreadAddition,
): Promise<void> {
  await transaction
    .insertInto('chat_threads')
    .values({
      id,
      user_id: userId,
      message_ids: messageRefs,
      encrypted_title: secrets.encrypt(truncateText(turns[0]?.text ?? '', MAX_TITLE_LENGTH), id),
      encrypted_turns: secrets.encrypt(JSON.stringify(turns), id),
      updated_at: clock.now(),
    })
    .execute();
}

/** Does nothing where the thread was deleted during the call, which is charged all the same. */
export async function appendChatTurns(
  { secrets, clock }: ServerContext,
  transaction: DatabaseTransaction,
  { id, userId, messageRefs, turns }: ThreadAddition,
): Promise<void> {
  const row = await selectUserThreads(transaction, userId)
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return;
  const allTurns = [...convertToThread(secrets, row).turns, ...turns];
  await transaction
    .updateTable('chat_threads')
    .set({
      message_ids: messageRefs,
      encrypted_turns: secrets.encrypt(JSON.stringify(allTurns), id),
      updated_at: clock.now(),
    })
    .where('id', '=', id)
    .execute();
}

/** Also deletes the answers that are kept for repeated calls. */
export function deleteChatThread(db: Database, userId: string, threadId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('chat_threads')
      .where('user_id', '=', userId)
      .where('id', '=', threadId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createThreadNotFoundError(threadId));
    await transaction.deleteFrom('ai_results').where('thread_id', '=', threadId).execute();
  });
}
