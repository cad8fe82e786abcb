import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(import.meta.dirname, '../..', ...segments);
}

/** The absolute paths of the files at or under `projectPath`, sorted. */
export function listFiles(projectPath: string): string[] {
  const absolutePath = resolveProjectPath(projectPath);
  if (statSync(absolutePath).isFile()) return [absolutePath];
  return readdirSync(absolutePath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

export function hashFiles(filePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}
