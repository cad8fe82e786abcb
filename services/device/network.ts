import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { setOnline, useConnectionStore } from '../../store/connection';
import { createBackgroundLoop } from '../createBackgroundLoop';

const PROBE_INTERVAL_MS = 3000;
const MIN_RECONNECT_INTERVAL_MS = 3000;

/** While offline, calls the server until it answers. Any response sets the connection state. */
export const connectionProbeLoop = createBackgroundLoop(async ({ backend, signal }) => {
  if (useConnectionStore.getState().isOnline) return;
  await backend.getUser({ signal }).catch(() => undefined);
  return PROBE_INTERVAL_MS;
});

/** Feeds the network and foreground state to react-query's managers, until unsubscribed. */
export function startNetworkMonitor(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastReconnectTime = -Infinity;

  function reportReconnect() {
    lastReconnectTime = performance.now();
    onlineManager.setOnline(true);
  }

  function applyConnectionState({ isOnline }: { isOnline: boolean }) {
    clearTimeout(timer);
    if (isOnline) {
      // A reconnect repeats failed calls, so one call that always fails must not cause a busy loop.
      const delayMs = lastReconnectTime + MIN_RECONNECT_INTERVAL_MS - performance.now();
      timer = setTimeout(reportReconnect, Math.max(delayMs, 0));
    } else {
      onlineManager.setOnline(false);
      timer = setTimeout(() => void connectionProbeLoop.requestRun(), PROBE_INTERVAL_MS);
    }
  }

  // Replaces react-query's own listeners, so that the store is the only source of the state.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(useConnectionStore.getState().isOnline);
  const unsubscribeFromStore = useConnectionStore.subscribe(applyConnectionState);
  // `isInternetReachable` is not used, because the server may be on the local network.
  const networkSubscription = addNetworkStateListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status !== 'background'),
  );

  return () => {
    clearTimeout(timer);
    unsubscribeFromStore();
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
