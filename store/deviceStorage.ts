import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { CACHE_PREFIX } from './storageKeys';
import { listSyncedKeys, registerUserStore } from './userStores';

const READ_BATCH_SIZE = 250;

export type StorageEntry<Value = unknown> = [key: string, value: Value];

/** `hasUnsavedWrites` is true while a value exists only in memory because storage refused it. */
export const useStorageStatusStore = create(() => ({ hasUnsavedWrites: false }));

/** Serialized values that storage has not accepted yet, by key. Each write retries all of them. */
const unsavedValues = new Map<string, string>();
/** Once set, synced records stay in memory, so that no stored cursor covers an evicted record. */
let areSyncedRecordsEvicted = false;
let queuedKeyListing: Promise<readonly string[]> | null = null;
let lastOperation: Promise<unknown> = Promise.resolve();

/** Serializes operations, so that a retried write cannot overtake a later write or removal. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function parseJson<Value>(json: string | null): Value | null {
  try {
    return json === null ? null : (JSON.parse(json) as Value);
  } catch {
    // One corrupt value must not block the start of the app.
    return null;
  }
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function deleteKeys(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  for (const key of keys) unsavedValues.delete(key);
  await AsyncStorage.multiRemove(keys);
}

/** Resolves to whether storage accepted `entries`. */
async function tryWrite(entries = [...unsavedValues]): Promise<boolean> {
  try {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  } catch {
    return false;
  }
  for (const [key] of entries) unsavedValues.delete(key);
  return true;
}

async function flushUnsavedValues(): Promise<void> {
  if (areSyncedRecordsEvicted)
    await deleteKeys(listSyncedKeys().filter((key) => unsavedValues.has(key)));
  if (await tryWrite()) return;

  await deleteKeys(await listKeys(CACHE_PREFIX));
  if (await tryWrite()) return;

  areSyncedRecordsEvicted = true;
  await deleteKeys(listSyncedKeys());
  // One at a time, so that an oversized value blocks no other.
  for (const entry of [...unsavedValues]) await tryWrite([entry]);
}

registerUserStore({ reset: () => (areSyncedRecordsEvicted = false) });

export function readValue<Value>(key: string): Promise<Value | null> {
  return enqueueOperation(async () => parseJson<Value>(await AsyncStorage.getItem(key)));
}

/** The stores load together, and share one listing of the keys. */
function listKeysForRead(): Promise<readonly string[]> {
  queuedKeyListing ??= enqueueOperation(() => {
    queuedKeyListing = null;
    return AsyncStorage.getAllKeys();
  });
  return queuedKeyListing;
}

/** Reads the values of all keys that start with `prefix`. Rendering can run between two batches. */
export async function readValues<Value>(prefix: string): Promise<Value[]> {
  const keys = (await listKeysForRead()).filter((key) => key.startsWith(prefix));
  const values: Value[] = [];
  for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve));
    const batchKeys = keys.slice(index, index + READ_BATCH_SIZE);
    const entries = await enqueueOperation(() => AsyncStorage.multiGet(batchKeys));
    values.push(
      ...entries.map(([, json]) => parseJson<Value>(json)).filter((value) => value !== null),
    );
  }
  return values;
}

/**
 * Writes values that must not be lost, and evicts what the server also has if storage is full.
 * Resolves to false, and sets `hasUnsavedWrites`, if storage still refuses them.
 */
export function writeValues(entries: StorageEntry[]): Promise<boolean> {
  return enqueueOperation(async () => {
    for (const [key, value] of entries) unsavedValues.set(key, JSON.stringify(value));
    // Whatever a failed eviction leaves unsaved is reported below.
    await flushUnsavedValues().catch(() => undefined);
    useStorageStatusStore.setState({ hasUnsavedWrites: unsavedValues.size > 0 });
    return entries.every(([key]) => !unsavedValues.has(key));
  });
}

export function retryUnsavedWrites(): Promise<boolean> {
  return writeValues([]);
}

/** Writes a value that the server can supply again, so a full storage is not an error. */
export function writeEvictableJson(key: string, json: string): Promise<void> {
  return enqueueOperation(() => AsyncStorage.setItem(key, json).catch(() => undefined));
}

export function removeValues(keys: string[]): Promise<void> {
  return enqueueOperation(() => deleteKeys(keys));
}

export function removeValuesByPrefix(prefix: string): Promise<void> {
  return enqueueOperation(async () => {
    const unsavedKeys = [...unsavedValues.keys()].filter((key) => key.startsWith(prefix));
    await deleteKeys([...unsavedKeys, ...(await listKeys(prefix))]);
  });
}
