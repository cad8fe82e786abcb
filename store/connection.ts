import { create } from 'zustand';

interface ConnectionState {
  /** False from a lost network or an unanswered request until the next response or network. */
  isOnline: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (isOnline !== useConnectionStore.getState().isOnline) {
    useConnectionStore.setState({ isOnline });
  }
}
