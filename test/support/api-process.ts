import { fork } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../../dev/support/ports';

/** Starts an API in a process of its own, with the settings and the database of a test server. */
export async function startApiProcess(settings) {
  const port = await findFreePort();
  const child = fork(new URL('./api-process-entry.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  child.send({ ...settings, ROLE: 'api', PORT: port, LOG_LEVEL: 'error' });
  await once(child, 'message');
  return {
    url: `http://127.0.0.1:${port}`,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
