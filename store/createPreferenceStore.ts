import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { readValue, writeValues } from './deviceStorage';
import { getUserPrefix } from './storageKeys';
import { registerUserStore } from './userStores';

/** Creates a small store of the signed-in user's JSON values. Each `setState` is persisted. */
export function createPreferenceStore<State extends object>(
  name: string,
  defaults: State,
): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => defaults);
  /** Null while no user is signed in. */
  let storageKey: string | null = null;
  let lastReadState = defaults;

  async function reloadKey(key: string) {
    if (key !== storageKey) return;
    const storedState = await readValue<State>(key);
    if (key !== storageKey) return;
    lastReadState = { ...defaults, ...storedState };
    useStore.setState(lastReadState, true);
  }

  useStore.subscribe((state) => {
    if (storageKey && state !== lastReadState) void writeValues([[storageKey, state]]);
  });

  registerUserStore({
    load(userId) {
      storageKey = `${getUserPrefix(userId)}preferences/${name}`;
      return reloadKey(storageKey);
    },
    reset() {
      storageKey = null;
      useStore.setState(defaults, true);
    },
    reloadKey,
  });

  return useStore;
}
