import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';
import manifest from './package.json';

/** `outputDirectory` has to be inside the repository, so that Node finds node_modules. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: {
      main: 'server/src/main.ts',
      admin: 'server/src/admin.ts',
      'imap-worker': 'server/src/providers/imap/threads/imap-worker.ts',
      'mime-worker': 'server/src/mime/mime-worker.ts',
    },
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // core/ is TypeScript source, so it is the one dependency that goes into the bundle.
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@letterdone/core'),
  });
}
