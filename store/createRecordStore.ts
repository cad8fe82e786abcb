import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { readValue, readValues, removeValues, writeValues } from './deviceStorage';
import { getUserPrefix } from './storageKeys';
import { registerUserStore } from './userStores';

export interface RecordState<Item> {
  /** By id, in no defined order. An unchanged record keeps its identity. */
  records: ReadonlyMap<string, Item>;
  isLoaded: boolean;
}

export interface RecordStore<Item> {
  useStore: UseBoundStore<StoreApi<RecordState<Item>>>;
  getRecord: (id: string) => Item | undefined;
  listRecords: () => Item[];
  waitUntilLoaded: () => Promise<void>;
  /** Updates memory synchronously. Resolves to whether storage accepted the write. */
  saveRecords: (items: Item[]) => Promise<boolean>;
  removeRecords: (ids: string[]) => Promise<void>;
}

interface RecordStoreOptions<Item> {
  /** The store's segment of the storage keys. */
  name: string;
  /** Whether only this device has `item`. Such an item survives a 401, and sign-out warns of it. */
  isUnsent: (item: Item) => boolean;
  /** For a large store: the session starts before it has loaded. */
  isDeferred?: boolean;
  /** Orders the loaded records. Sorting them again after a change then takes linear time. */
  sortItems?: (items: Item[]) => Item[];
}

/**
 * Creates a collection of the signed-in user's records. Each record has its own storage key,
 * so a change writes one small value and two browser tabs do not overwrite each other's records.
 */
export function createRecordStore<Item extends { id: string }>({
  name,
  isUnsent,
  isDeferred = false,
  sortItems = (items) => items,
}: RecordStoreOptions<Item>): RecordStore<Item> {
  const useStore = create<RecordState<Item>>(() => ({ records: new Map(), isLoaded: false }));
  let loading = Promise.resolve();
  /** Null while no user is signed in. */
  let keyPrefix: string | null = null;

  const waitUntilLoaded = () => loading;
  const getKey = (id: string) => `${keyPrefix}${id}`;
  const getRecord = (id: string) => useStore.getState().records.get(id);
  const listRecords = () => [...useStore.getState().records.values()];

  function updateMemory(items: Item[], removedIds: string[] = []) {
    const records = new Map(useStore.getState().records);
    for (const item of items) records.set(item.id, item);
    for (const id of removedIds) records.delete(id);
    useStore.setState({ records });
  }

  async function saveRecords(items: Item[]) {
    if (!keyPrefix) return false;
    if (items.length > 0) updateMemory(items);
    return writeValues(items.map((item) => [getKey(item.id), item]));
  }

  async function removeRecords(ids: string[]) {
    if (!keyPrefix || ids.length === 0) return;
    updateMemory([], ids);
    await removeValues(ids.map(getKey));
  }

  async function loadRecords(loadedPrefix: string) {
    const items = sortItems(await readValues<Item>(loadedPrefix));
    if (keyPrefix !== loadedPrefix) return;
    // A record that was saved during the read is newer than its stored version.
    const records = new Map([...items, ...listRecords()].map((item) => [item.id, item]));
    useStore.setState({ records, isLoaded: true });
  }

  registerUserStore({
    async load(userId) {
      keyPrefix = `${getUserPrefix(userId)}${name}/`;
      loading = loadRecords(keyPrefix);
      if (!isDeferred) await loading;
    },
    reset() {
      keyPrefix = null;
      useStore.setState({ records: new Map(), isLoaded: false });
    },
    waitUntilLoaded,
    async reloadKey(key) {
      await loading;
      if (!keyPrefix || !key.startsWith(keyPrefix)) return;
      const id = key.slice(keyPrefix.length);
      const itemBeforeRead = getRecord(id);
      const storedItem = await readValue<Item>(key);
      // A session change or a local write during the read is newer than `storedItem`.
      if (key !== getKey(id) || getRecord(id) !== itemBeforeRead) return;
      if (storedItem) updateMemory([storedItem]);
      else updateMemory([], [id]);
    },
    countUnsent: () => listRecords().filter(isUnsent).length,
    listSyncedKeys: () =>
      listRecords()
        .filter((item) => !isUnsent(item))
        .map((item) => getKey(item.id)),
  });

  return { useStore, getRecord, listRecords, waitUntilLoaded, saveRecords, removeRecords };
}
