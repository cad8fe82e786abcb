import { Directory, File, Paths } from 'expo-file-system';
import { uuid } from 'expo-modules-core';
import { requireUserId } from '../../store/session';
import { STORAGE_VERSION } from '../../store/storageKeys';
import { selectEvictedEntries, type FileArea } from './fileCachePolicy';

const TEXT_FILE_NAME = 'content.txt';

function getAreaDirectory(area: FileArea): Directory {
  return new Directory(area === 'cache' ? Paths.cache : Paths.document, STORAGE_VERSION);
}

/** The directory's name is a hash of `key`, so no key is a path or too long for a file system. */
function getEntryDirectory(area: FileArea, key: string): Directory {
  return new Directory(getAreaDirectory(area), requireUserId(), uuid.v5(key, uuid.namespace.url));
}

function listDirectories(parent: Directory): Directory[] {
  return parent.exists ? parent.list().filter((child) => child instanceof Directory) : [];
}

function deleteDirectories(directories: Directory[]): Promise<void> {
  for (const directory of directories) if (directory.exists) directory.delete();
  return Promise.resolve();
}

/** Phone only: creates the directory of entry `key`, to download or copy a named file into. */
export function createEntryDirectory(area: FileArea, key: string): Directory {
  const directory = getEntryDirectory(area, key);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export async function readCachedText(key: string): Promise<string | null> {
  const file = new File(getEntryDirectory('cache', key), TEXT_FILE_NAME);
  return file.exists ? file.text() : null;
}

export async function writeCachedText(key: string, text: string): Promise<void> {
  try {
    new File(createEntryDirectory('cache', key), TEXT_FILE_NAME).write(text);
  } catch {
    // The disk is full. Clearing removes the partial file and leaves room for unsent work.
    await clearFileCache();
  }
}

export async function readDocumentText(key: string): Promise<string | null> {
  const file = new File(getEntryDirectory('documents', key), TEXT_FILE_NAME);
  return file.exists ? file.text() : null;
}

export function writeDocumentText(key: string, text: string): Promise<void> {
  new File(createEntryDirectory('documents', key), TEXT_FILE_NAME).write(text);
  return Promise.resolve();
}

export function removeFileEntry(area: FileArea, key: string): Promise<void> {
  return deleteDirectories([getEntryDirectory(area, key)]);
}

export function trimFileCache(): Promise<void> {
  const entries = listDirectories(getAreaDirectory('cache'))
    .flatMap(listDirectories)
    .map((directory) => {
      const { size, modificationTime } = directory.info();
      return { directory, byteCount: size ?? 0, writtenAt: modificationTime ?? 0 };
    });
  return deleteDirectories(selectEvictedEntries(entries).map((entry) => entry.directory));
}

export function clearFileCache(): Promise<void> {
  return deleteDirectories([getAreaDirectory('cache')]);
}

export function clearUserDocuments(userId: string): Promise<void> {
  return deleteDirectories([new Directory(getAreaDirectory('documents'), userId)]);
}
