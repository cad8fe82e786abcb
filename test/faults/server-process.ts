import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { waitUntil } from '../../dev/support/wait-until';

/** Runs the bundle in `directory` and restarts it whenever it ends, as a service manager would. */
export function superviseServer(directory: string, name: string, env: Record<string, string>) {
  const logFile = createWriteStream(join(directory, `${name}.log`));
  let child: ChildProcess;
  let isReady = false;
  let isStopped = false;
  let crashCount = 0;

  function startChild() {
    child = spawn(process.execPath, [join(directory, 'main.mjs')], { env });
    child.stderr.pipe(logFile, { end: false });
    child.stdout.on('data', (chunk: Buffer) => {
      logFile.write(chunk);
      if (chunk.includes(`${env.ROLE} started`)) isReady = true;
    });
    child.once('close', () => {
      // A process may exit when its database fails during the start, but not later.
      if (isReady && !child.killed) crashCount += 1;
      isReady = false;
      if (!isStopped) startChild();
    });
  }

  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  startChild();

  return {
    role: env.ROLE,
    kill,
    isReady: () => isReady && !child.killed,
    getCrashCount: () => crashCount,
    waitUntilReady: () => waitUntil(`${name} to start`, async () => isReady),
    async stop() {
      isStopped = true;
      process.off('exit', kill);
      kill();
      await once(child, 'close');
      logFile.end();
    },
  };
}
