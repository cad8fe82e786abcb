import { readValues, removeValues, writeEvictableJson } from './deviceStorage';
import { getUserCachePrefix } from './storageKeys';
import { getLoadedUserId } from './userStores';

/** Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const MAX_JSON_LENGTH = 500_000;

function getCacheKey(name: string): string | null {
  const userId = getLoadedUserId();
  return userId && getUserCachePrefix(userId) + name;
}

export async function readCaches<Value>(namePrefix: string): Promise<Value[]> {
  const prefix = getCacheKey(namePrefix);
  return prefix ? readValues<Value>(prefix) : [];
}

/** Caches `value` until the session ends or storage is full. An oversized value is not cached. */
export async function writeCache(name: string, value: unknown): Promise<void> {
  const key = getCacheKey(name);
  if (!key) return;
  const json = JSON.stringify(value);
  await (json.length <= MAX_JSON_LENGTH ? writeEvictableJson(key, json) : removeValues([key]));
}

export async function removeCache(name: string): Promise<void> {
  const key = getCacheKey(name);
  if (key) await removeValues([key]);
}
