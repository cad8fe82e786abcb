import { addMessages, HEADER_BATCH_SIZE } from './check-scope';
import { saveMessageStates, selectMessageStates, type MessageState } from './store/message-states';
import type { AccountSync } from './sync-context';

/** Fetches a batch of the messages whose changes an expired cursor lost. False where none is left. */
export async function refreshStaleMessages(sync: AccountSync): Promise<boolean> {
  const states = await selectMessageStates(sync.db, sync.account.id)
    .where('is_stale', '=', true)
    .where('presence', '=', 'present')
    .orderBy('received_at', 'desc')
    .limit(HEADER_BATCH_SIZE)
    .execute();
  if (states.length === 0) return false;

  const sources = await sync.provider.fetchHeaders(
    states.flatMap((state) => state.provider_id ?? []),
  );
  const foundIds = new Set<string | null>(await addMessages(sync, sources));
  const missingStates = states
    .filter((state) => !foundIds.has(state.provider_id))
    .map((state): MessageState => ({ ...state, presence: 'missing' }));
  await sync.runTransaction((transaction) =>
    saveMessageStates(transaction, sync.account.id, missingStates),
  );
  return true;
}
