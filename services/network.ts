import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { setOnline, useConnectionStore } from '../store/connection';
import { createBackgroundLoop } from './createBackgroundLoop';

const PROBE_INTERVAL_MS = 3000;

/** While offline, asks the server until it answers. Any response sets the connection state. */
export const connectionProbeLoop = createBackgroundLoop(async ({ backend, signal }) => {
  if (useConnectionStore.getState().isOnline) return;
  await backend.getUser({ signal }).catch(() => undefined);
  return PROBE_INTERVAL_MS;
});

/** Feeds the network and foreground state to react-query's managers, until unsubscribed. */
export function startNetworkMonitor(): () => void {
  // Replaces react-query's own listeners, so that the store is the only source of the state.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(useConnectionStore.getState().isOnline);
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromStore = useConnectionStore.subscribe(({ isOnline }) => {
    onlineManager.setOnline(isOnline);
    clearTimeout(probeTimer);
    if (isOnline) return;
    // Without the delay, one call that always fails would alternate with the probe in a busy loop.
    probeTimer = setTimeout(() => void connectionProbeLoop.requestRun(), PROBE_INTERVAL_MS);
  });
  // `isInternetReachable` is not used, because the server may be on the local network.
  const networkSubscription = addNetworkStateListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status !== 'background'),
  );

  return () => {
    clearTimeout(probeTimer);
    unsubscribeFromStore();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
