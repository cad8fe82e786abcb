import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { resolveProjectPath } from './project-files';
import { findFreePort } from './ports';
import { waitUntilListening } from './wait-until';

/** Runs the entry point of `npm start`, which `npm run build` must have written. */
export async function startProductionServer(
  databaseUrl: string,
  smtpUrl: string,
  settings: Record<string, string> = {},
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(process.execPath, [resolveProjectPath('dist/server/main.mjs')], {
    stdio: ['ignore', process.stderr.fd, 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('base64'),
      PUBLIC_URL: url,
      PORT: String(port),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'sign-in@letterdone.example',
      MAIL_HOST_ALLOWLIST: '127.0.0.1',
      LOG_LEVEL: 'warn',
      ...settings,
    },
  });
  const startup = new AbortController();
  const exited = once(serverProcess, 'exit').then(([exitCode]) =>
    startup.abort(new Error(`The server exited with code ${exitCode}`)),
  );
  await waitUntilListening(`${url}/health`, startup.signal);

  return {
    url,
    pid: serverProcess.pid,
    async stop() {
      serverProcess.kill();
      await exited;
    },
  };
}
