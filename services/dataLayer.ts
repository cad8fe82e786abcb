import { focusManager } from '@tanstack/react-query';
import { retryUnsavedWrites } from '../store/deviceStorage';
import { subscribeToExternalChanges } from '../store/externalChanges';
import { getSessionToken, useSessionStore } from '../store/session';
import { SESSION_KEY } from '../store/storageKeys';
import { registerUserStore, reloadStorageKey } from '../store/userStores';
import { hideToast } from '../utils/toast';
import type { Backend } from './api/backend';
import { backgroundLoops } from './backgroundLoops';
import { trimFileCache } from './device/fileStore';
import { startNetworkMonitor } from './device/network';
import { startQueryPersistence } from './api/queryPersistence';
import { restoreClockOffset } from './api/serverClock';
import { restoreSession } from './account/session';
import { startStorageFailureReports } from './device/storageFailure';

// A toast's Undo would otherwise write one user's data into the next user's stores.
registerUserStore({ reset: hideToast });

/** Runs the background loops for the duration of each session, until unsubscribed. */
function startBackgroundLoops(backend: Backend): () => void {
  let stopFunctions: (() => void)[] = [];
  const stopLoops = () => stopFunctions.forEach((stopLoop) => stopLoop());

  function restartLoops() {
    stopLoops();
    stopFunctions = getSessionToken() ? backgroundLoops.map((loop) => loop.start(backend)) : [];
  }

  restartLoops();
  const unsubscribe = useSessionStore.subscribe((state, previousState) => {
    if (state.session?.token !== previousState.session?.token) restartLoops();
  });
  return () => {
    unsubscribe();
    stopLoops();
  };
}

function maintainStorage(isFocused: boolean): void {
  void retryUnsavedWrites();
  // Listing files blocks the JavaScript thread on a phone, so it runs in the background.
  if (!isFocused) void trimFileCache();
}

function applyExternalChange(key: string): void {
  void (key === SESSION_KEY ? restoreSession() : reloadStorageKey(key));
}

/** Restores the session and keeps the device's data current. Returns the function that stops it. */
export function startDataLayer(backend: Backend): () => void {
  const stopFunctions = [
    startNetworkMonitor(),
    startQueryPersistence(),
    startStorageFailureReports(),
    startBackgroundLoops(backend),
    subscribeToExternalChanges(applyExternalChange),
    focusManager.subscribe(maintainStorage),
  ];
  void restoreClockOffset();
  void restoreSession();
  return () => stopFunctions.forEach((stop) => stop());
}
