import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createEntryDirectory } from './fileStore';

/** Offers the file in the share sheet. It stays in the cache, which a sign-out clears. */
export async function saveJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(createEntryDirectory('cache', 'export'), fileName);
  file.write(json);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: fileName,
  });
}
