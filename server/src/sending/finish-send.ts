import type { ServerContext } from '../context';
import { reportFolderChange } from '../sync/index-requests';
import { buildSendMessage, type Delivery } from './deliver-send';
import { runDraftDeletions } from './drafts/draft-deletions';
import { NO_LEASE, updateLeasedSend } from './send-leases';
import { deleteUnusedUploads } from './uploads/uploads';

const FIRST_COPY_RETRY_DELAY_MS = 5000;
/** With a doubling delay, about a day. */
const MAX_COPY_FAILURE_COUNT = 14;

/** Returns whether the Sent folder holds the copy. */
async function saveSentCopy(
  context: ServerContext,
  { sentRow, message }: Delivery,
): Promise<boolean> {
  const acceptedAt = sentRow.state_changed_at;
  try {
    const copy = message ?? (await buildSendMessage(context, sentRow, acceptedAt));
    await context.accountProviders.withProvider(sentRow.account_id, (provider) =>
      provider.ensureSentCopy(copy, acceptedAt),
    );
    return true;
  } catch (error) {
    context.logger.warn({ err: error, sendId: sentRow.id }, 'Sent copy failed');
    return false;
  }
}

/** Saves the Sent copy and erases the content. A failure retries the copy, never the send. */
export async function finishSend(context: ServerContext, delivery: Delivery): Promise<void> {
  const { db, clock } = context;
  const { sentRow } = delivery;
  await runDraftDeletions(context, sentRow.account_id);
  const hasSentCopy = delivery.hasSentCopy || (await saveSentCopy(context, delivery));
  if (!hasSentCopy && sentRow.failure_count < MAX_COPY_FAILURE_COUNT) {
    const delayMs = FIRST_COPY_RETRY_DELAY_MS * 2 ** sentRow.failure_count;
    await updateLeasedSend(db, sentRow, {
      ...NO_LEASE,
      failure_count: sentRow.failure_count + 1,
      next_attempt_at: new Date(clock.now().getTime() + delayMs),
    });
    return;
  }

  // Nobody has seen the refused recipients of a scheduled send yet, so it stays listed.
  const staysListed = sentRow.send_at !== null && sentRow.rejected.length > 0;
  await db.transaction().execute(async (transaction) => {
    await updateLeasedSend(transaction, sentRow, {
      ...NO_LEASE,
      next_attempt_at: null,
      encrypted_content: staysListed ? undefined : null,
    });
    await deleteUnusedUploads(transaction, sentRow.upload_ids);
  });
  await reportFolderChange(db, sentRow.account_id, { role: 'sent' });
}
