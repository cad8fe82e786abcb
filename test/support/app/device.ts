const networkListeners = new Set();
let isConnected = true;

/** Stands in for the function of expo-network. */
export function addNetworkStateListener(listener) {
  networkListeners.add(listener);
  return { remove: () => networkListeners.delete(listener) };
}

export function isNetworkConnected() {
  return isConnected;
}

/** Switches airplane mode: the app gets the event, and the in-memory backend follows it. */
export function setNetworkConnected(nextIsConnected: boolean) {
  isConnected = nextIsConnected;
  for (const listener of networkListeners) listener({ isConnected });
}
