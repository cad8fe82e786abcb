import type { Session } from '@letterdone/core';
import { create } from 'zustand';

interface SessionState {
  /** False until the stored session and its user's data have been read. */
  isRestored: boolean;
  session: Session | null;
  /** True when a 401 ended the last session. */
  hasExpired: boolean;
}

/** Written only by services/session.ts. */
export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasExpired: false,
}));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function requireUserId(): string {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('requireUserId was called without a session');
  return session.user.id;
}
