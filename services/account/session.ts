import type { Session, User } from '@letterdone/core';
import {
  readValue,
  removeValues,
  removeValuesByPrefix,
  writeValues,
} from '../../store/deviceStorage';
import { getSessionToken, useSessionStore } from '../../store/session';
import { CACHE_PREFIX, getUserPrefix, SESSION_KEY } from '../../store/storageKeys';
import {
  listSyncedKeys,
  loadUserStores,
  resetUserStores,
  waitForUserStores,
} from '../../store/userStores';
import type { Backend } from '../api/backend';
import { clearFileCache, clearUserDocuments } from '../device/fileStore';
import { clearQueries, restoreQueries } from '../api/queryPersistence';

let lastTransition: Promise<unknown> = Promise.resolve();

/** Serializes session changes, so that one user's load never overlaps another's clean-up. */
function enqueueTransition(transition: () => Promise<void>): Promise<void> {
  const result = lastTransition.then(transition);
  lastTransition = result.catch(() => undefined);
  return result;
}

function unloadSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
  resetUserStores();
  clearQueries();
}

async function loadSession(session: Session): Promise<void> {
  const currentUserId = useSessionStore.getState().session?.user.id;
  if (currentUserId !== session.user.id) {
    if (currentUserId) unloadSession();
    // Together, so that they share one listing of the storage keys.
    await Promise.all([loadUserStores(session.user.id), restoreQueries()]);
  }
  useSessionStore.setState({ session, hasExpired: false });
}

/** Adopts the stored session: at the app's start, and after another browser tab changed it. */
export function restoreSession(): Promise<void> {
  return enqueueTransition(async () => {
    try {
      const session = await readValue<Session>(SESSION_KEY);
      if (session) await loadSession(session);
      else if (getSessionToken()) unloadSession();
    } finally {
      useSessionStore.setState({ isRestored: true });
    }
  });
}

/** Signs in with a session that the server issued. */
export function startSession(session: Session): Promise<void> {
  return enqueueTransition(async () => {
    await writeValues([[SESSION_KEY, session]]);
    await loadSession(session);
  });
}

export function updateSessionUser(user: User): Promise<void> {
  return enqueueTransition(async () => {
    const currentSession = useSessionStore.getState().session;
    if (currentSession?.user.id !== user.id) return;
    const session = { ...currentSession, user };
    useSessionStore.setState({ session });
    await writeValues([[SESSION_KEY, session]]);
  });
}

/** Handles a 401 for `token`. Unsent work stays in storage for the same user's next sign-in. */
export function expireSession(token: string): Promise<void> {
  return enqueueTransition(async () => {
    if (token !== getSessionToken()) return;
    await waitForUserStores();
    // Before the keys are listed, because an open draft then saves itself and is no longer synced.
    useSessionStore.setState({ session: null, hasExpired: true });
    const syncedKeys = listSyncedKeys();
    resetUserStores();
    clearQueries();
    await removeValues([SESSION_KEY, ...syncedKeys]);
    await Promise.all([removeValuesByPrefix(CACHE_PREFIX), clearFileCache()]);
  });
}

/** Ends the session on this device, and erases all data of `userId`, unsent work included. */
export function eraseUserData(userId: string): Promise<void> {
  return enqueueTransition(async () => {
    unloadSession();
    await Promise.all([
      removeValues([SESSION_KEY]),
      removeValuesByPrefix(getUserPrefix(userId)),
      removeValuesByPrefix(CACHE_PREFIX),
      clearUserDocuments(userId),
      clearFileCache(),
    ]);
  });
}

/** Signing out of this device also works offline. `everywhere` rejects unless the server confirms. */
export async function signOut(backend: Backend, { everywhere = false } = {}): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const revocation = backend.signOut({ body: { everywhere } });
  if (everywhere) await revocation;
  else revocation.catch(() => undefined);
  await eraseUserData(session.user.id);
}
