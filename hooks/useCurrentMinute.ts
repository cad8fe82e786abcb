import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const CHECK_INTERVAL_MS = 5000;

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The start of the current minute in epoch milliseconds. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
