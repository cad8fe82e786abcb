import { useConnectionStore } from '../store/connection';

/** False while the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
