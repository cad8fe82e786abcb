import { ApiError, type EditableContent, type ScheduledSend } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { SendRow, SendUpdate } from '../db/tables/sending';
import { incrementRevision } from '../sync/store/folder-entries';
import { NO_LEASE } from './send-leases';
import { decryptContent } from './stored-content';
import { renewUploads } from './uploads/uploads';

const MAX_SCHEDULED_SEND_COUNT = 200;

function selectListedSends(db: Database, userId: string) {
  return db
    .selectFrom('sends')
    .where('user_id', '=', userId)
    .where('send_at', 'is not', null)
    .where('encrypted_content', 'is not', null)
    .where('state', '<>', 'cancelled');
}

export async function assertScheduleCapacity(db: Database, userId: string): Promise<void> {
  const sends = await selectListedSends(db, userId).select('id').execute();
  if (sends.length < MAX_SCHEDULED_SEND_COUNT) return;
  throw new ApiError(
    'limit_reached',
    `At most ${MAX_SCHEDULED_SEND_COUNT} messages can be scheduled`,
  );
}

/** Changes the revision in `GET /status`, so that open apps fetch the list again. */
export function announceScheduleChange(db: Database, accountId: string): Promise<void> {
  return db.transaction().execute((transaction) => incrementRevision(transaction, accountId));
}

function getListedState({ state }: SendRow): ScheduledSend['state'] {
  if (state === 'scheduled') return 'scheduled';
  return state === 'preparing' || state === 'transmitted' ? 'sending' : 'failed';
}

export async function listScheduledSends(
  { db, secrets }: ServerContext,
  userId: string,
): Promise<ScheduledSend[]> {
  const rows = await selectListedSends(db, userId)
    .selectAll()
    .orderBy('send_at')
    .$narrowType<{ send_at: Date }>()
    .execute();
  return rows
    .filter((row) => row.state !== 'sent' || row.rejected.length > 0)
    .map((row) => {
      const { to, cc, bcc, subject } = decryptContent(secrets, row);
      return {
        id: row.id,
        accountId: row.account_id,
        recipients: [...to, ...cc, ...bcc],
        subject,
        sendAt: row.send_at.toISOString(),
        state: getListedState(row),
        errorCode: row.state === 'sent' ? 'send_rejected' : (row.error?.code ?? null),
        rejected: row.rejected,
      };
    });
}

/** A sent message can only be dismissed: where some recipients were refused, after its Sent copy. */
function planCancellation(send: SendRow, now: Date): SendUpdate {
  if (send.state !== 'sent' && send.state !== 'transmitted') {
    return {
      ...NO_LEASE,
      state: 'cancelled',
      state_changed_at: now,
      next_attempt_at: null,
      upload_ids: [],
    };
  }
  if (send.encrypted_content && !send.next_attempt_at) return { encrypted_content: null };
  throw new ApiError('already_sent', `Send ${send.id} has already left`);
}

/** A repeat returns the content again, so a lost response loses no text. */
export async function cancelScheduledSend(
  context: ServerContext,
  userId: string,
  sendId: string,
): Promise<EditableContent> {
  const { db, clock, secrets } = context;
  const notFoundError = new ApiError('not_found', `No scheduled send has the id ${sendId}`);
  const send = await db
    .selectFrom('sends')
    .selectAll()
    .where('user_id', '=', userId)
    .where('id', '=', sendId)
    .where('send_at', 'is not', null)
    .executeTakeFirstOrThrow(() => notFoundError);
  const update = planCancellation(send, clock.now());
  if (!send.encrypted_content) throw notFoundError;

  const content = decryptContent(secrets, send);
  const attachments = await renewUploads(context, userId, content.attachmentIds);
  const { numUpdatedRows } = await db
    .updateTable('sends')
    .set(update)
    .where('user_id', '=', userId)
    .where('id', '=', sendId)
    .where('state', '=', send.state)
    .executeTakeFirst();
  // An attempt changed the state after it was read.
  if (numUpdatedRows === 0n) return cancelScheduledSend(context, userId, sendId);
  await announceScheduleChange(db, send.account_id);
  return { ...content, attachments };
}

export async function exportScheduledSends({ db, secrets }: ServerContext, userId: string) {
  const rows = await selectListedSends(db, userId).selectAll().orderBy('send_at').execute();
  return rows.map((row) => ({ id: row.id, sendAt: row.send_at, ...decryptContent(secrets, row) }));
}
