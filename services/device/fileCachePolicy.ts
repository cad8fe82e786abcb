/** `cache` is evictable and ends with the session. `documents` holds unsent files and paid AI results. */
export type FileArea = 'cache' | 'documents';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_CACHE_ENTRY_COUNT = 1000;

interface CacheEntry {
  byteCount: number;
  writtenAt: number;
}

/** Returns the oldest of `entries`, without which the cache is within its limits. */
export function selectEvictedEntries<Entry extends CacheEntry>(entries: Entry[]): Entry[] {
  const newestFirst = [...entries].sort((first, second) => second.writtenAt - first.writtenAt);
  let totalBytes = 0;
  return newestFirst.filter((entry, index) => {
    totalBytes += entry.byteCount;
    return totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_ENTRY_COUNT;
  });
}
