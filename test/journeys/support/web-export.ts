import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { spawnExpo } from '../../../dev/support/expo';
import { hashFiles, listFiles, resolveProjectPath } from '../../../dev/support/project-files';

export const WEB_EXPORT_DIRECTORY = resolveProjectPath('dev/app/dist');
const INPUT_HASH_PATH = resolveProjectPath(WEB_EXPORT_DIRECTORY, '.input-hash');

/** Everything else counts as an input, so that a new source directory cannot leave the export stale. */
const NON_INPUT_NAME =
  /^(\..*|.*\.(md|log)|node_modules|dist|server|dev|docs|bench|test|test-results|playwright-report)$/;

function listInputFiles(projectDirectory: string): string[] {
  return readdirSync(resolveProjectPath(projectDirectory))
    .filter((name) => !NON_INPUT_NAME.test(name))
    .flatMap((name) => listFiles(`${projectDirectory}/${name}`));
}

function generateServiceWorker(): void {
  execFileSync(
    resolveProjectPath('node_modules/.bin/workbox'),
    ['generateSW', 'workbox.config.js'],
    {
      cwd: resolveProjectPath(),
      env: { ...process.env, WEB_EXPORT_DIRECTORY, NO_UPDATE_NOTIFIER: '1' },
    },
  );
}

/** Exports the dev entry point for the browser, unless its inputs are those of the last export. */
export async function updateWebExport(): Promise<void> {
  const inputHash = hashFiles(['.', 'dev/app'].flatMap(listInputFiles));
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  rmSync(INPUT_HASH_PATH, { force: true });
  // Metro caches inlined EXPO_PUBLIC_ values. With no API address, the app calls its own origin.
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY],
    {
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_PUBLIC_STORE_URL: undefined,
      EXPO_NO_DOTENV: '1',
    },
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  generateServiceWorker();
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
