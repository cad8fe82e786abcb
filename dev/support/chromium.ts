import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first of `names` that is on PATH. */
function findExecutable(names: string[]): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${names.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export function findChromium(): string {
  return findExecutable(EXECUTABLE_NAMES);
}

/** Prefers the headless shell, which takes less CPU time for each new browser context. */
export function findHeadlessChromium(): string {
  return findExecutable(['chromium-headless-shell', ...EXECUTABLE_NAMES]);
}
