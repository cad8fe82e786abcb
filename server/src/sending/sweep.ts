import type { ServerContext } from '../context';
import { deleteExpiredUploads, UPLOAD_LIFETIME_MS } from './uploads/uploads';

/** For this long, a repeated cancellation returns the content and a failure waits for its caller. */
const ENDED_SEND_RETENTION_MS = 24 * 60 * 60_000;

/** The rows of sent messages stay, without content, so that a very late repeat sends nothing. */
export async function sweepOutgoingMail({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const sendCutoff = new Date(now.getTime() - ENDED_SEND_RETENTION_MS);
  await db
    .deleteFrom('sends')
    .where('state', '=', 'failed')
    .where('send_at', 'is', null)
    .where('state_changed_at', '<', sendCutoff)
    .execute();
  await db
    .updateTable('sends')
    .set({ encrypted_content: null })
    .where('encrypted_content', 'is not', null)
    .where('state', '=', 'cancelled')
    .where('state_changed_at', '<', sendCutoff)
    .execute();
  await db
    .updateTable('drafts')
    .set({ encrypted_content: null })
    .where('encrypted_content', 'is not', null)
    .where('saved_at', '<', new Date(now.getTime() - UPLOAD_LIFETIME_MS))
    .execute();
  await deleteExpiredUploads(db, now);
}
