import { createStore, del, delMany, entries, get, keys, set } from 'idb-keyval';
import { requireUserId } from '../../store/session';
import { STORAGE_VERSION } from '../../store/storageKeys';
import { selectEvictedEntries, type FileArea } from './fileCachePolicy';

interface FileEntry {
  blob: Blob;
  writtenAt: number;
}

const CACHE_PREFIX = 'cache/';
const database = createStore(`letterdone-${STORAGE_VERSION}`, 'files');

function getEntryKey(area: FileArea, key: string): string {
  return `${area}/${requireUserId()}/${key}`;
}

async function deleteByPrefix(prefix: string): Promise<void> {
  const entryKeys = await keys<string>(database);
  const matchingKeys = entryKeys.filter((key) => key.startsWith(prefix));
  await delMany(matchingKeys, database);
}

/** Browser only. */
export async function readBlob(area: FileArea, key: string): Promise<Blob | null> {
  const entry = await get<FileEntry>(getEntryKey(area, key), database);
  return entry?.blob ?? null;
}

/** Browser only. Evicts the cache if the quota is used up, and rejects if that is not enough. */
export async function writeBlob(area: FileArea, key: string, blob: Blob): Promise<void> {
  const entryKey = getEntryKey(area, key);
  const entry: FileEntry = { blob, writtenAt: Date.now() };
  try {
    await set(entryKey, entry, database);
  } catch {
    await clearFileCache();
    await set(entryKey, entry, database);
  }
}

export async function readCachedText(key: string): Promise<string | null> {
  const blob = await readBlob('cache', key);
  return blob ? blob.text() : null;
}

export async function writeCachedText(key: string, text: string): Promise<void> {
  // The server can supply the text again, so a full storage is not an error.
  await writeBlob('cache', key, new Blob([text])).catch(() => undefined);
}

export async function readDocumentText(key: string): Promise<string | null> {
  const blob = await readBlob('documents', key);
  return blob ? blob.text() : null;
}

export function writeDocumentText(key: string, text: string): Promise<void> {
  return writeBlob('documents', key, new Blob([text]));
}

export function removeFileEntry(area: FileArea, key: string): Promise<void> {
  return del(getEntryKey(area, key), database);
}

export async function trimFileCache(): Promise<void> {
  const cacheEntries = (await entries<string, FileEntry>(database))
    .filter(([key]) => key.startsWith(CACHE_PREFIX))
    .map(([key, { blob, writtenAt }]) => ({ key, byteCount: blob.size, writtenAt }));
  const evictedKeys = selectEvictedEntries(cacheEntries).map((entry) => entry.key);
  await delMany(evictedKeys, database);
}

export function clearFileCache(): Promise<void> {
  return deleteByPrefix(CACHE_PREFIX);
}

export function clearUserDocuments(userId: string): Promise<void> {
  return deleteByPrefix(`documents/${userId}/`);
}
