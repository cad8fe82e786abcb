import { create } from 'zustand';
import { createPreferenceStore } from './createPreferenceStore';
import { registerUserStore } from './userStores';

interface MailStatusState {
  /** Unread inbox messages by account id, without the pending actions. */
  unreadCounts: Record<string, number>;
  /** The server's failed actions that the user has already been notified of. */
  reportedFailureIds: string[];
}

export const useMailStatusStore = createPreferenceStore<MailStatusState>('mailStatus', {
  unreadCounts: {},
  reportedFailureIds: [],
});

/** The server revision that this process's queries reflect. Browser tabs must not share it. */
export const useMailRevisionStore = create<{ revision: string | null }>(() => ({ revision: null }));

registerUserStore({ reset: () => useMailRevisionStore.setState({ revision: null }) });
