/** A store whose content belongs to the signed-in user. */
export interface UserStore {
  /** Reads the stored state. The session starts after this resolves. */
  load?(userId: string): Promise<void>;
  /** For a store that goes on reading after `load` has resolved. */
  waitUntilLoaded?(): Promise<void>;
  /** Empties the in-memory state when the session ends. */
  reset(): void;
  /** Reads `key` again, if it belongs to this store, after another browser tab changed it. */
  reloadKey?(key: string): Promise<void>;
  countUnsent?(): number;
  /** The keys of values that the server also has, which a 401 removes. */
  listSyncedKeys?(): string[];
}

const userStores: UserStore[] = [];
let loadedUserId: string | null = null;

export function registerUserStore(store: UserStore): void {
  userStores.push(store);
  // A lazily imported module registers its store after the session has started.
  if (loadedUserId) void store.load?.(loadedUserId);
}

/** The user whose data the stores hold. It is set before the session store has the session. */
export function getLoadedUserId(): string | null {
  return loadedUserId;
}

export async function loadUserStores(userId: string): Promise<void> {
  loadedUserId = userId;
  await Promise.all(userStores.map(async (store) => store.load?.(userId)));
}

export async function waitForUserStores(): Promise<void> {
  await Promise.allSettled(userStores.map(async (store) => store.waitUntilLoaded?.()));
}

export function resetUserStores(): void {
  loadedUserId = null;
  for (const store of userStores) store.reset();
}

export async function reloadStorageKey(key: string): Promise<void> {
  await Promise.all(userStores.map(async (store) => store.reloadKey?.(key)));
}

/** Counts the to-do edits, mail actions, drafts and Outbox items that only this device has. */
export function countUnsentWork(): number {
  return userStores.reduce((total, store) => total + (store.countUnsent?.() ?? 0), 0);
}

export function listSyncedKeys(): string[] {
  return userStores.flatMap((store) => store.listSyncedKeys?.() ?? []);
}
