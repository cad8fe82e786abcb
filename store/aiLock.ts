import { create } from 'zustand';
import { registerUserStore } from './userStores';

/** `isLocked` is true from a 402 until the wallet has been fetched again. */
export const useAiLockStore = create(() => ({ isLocked: false }));

registerUserStore({ reset: () => useAiLockStore.setState({ isLocked: false }) });
