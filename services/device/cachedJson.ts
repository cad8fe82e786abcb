import type { z } from 'zod';
import { readCachedText, writeCachedText } from './fileStore';

/** Reads a value from the file cache. An unreadable or partly written entry is a cache miss. */
export async function readCachedJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await readCachedText(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeCachedJson(key: string, value: unknown): Promise<void> {
  return writeCachedText(key, JSON.stringify(value));
}
