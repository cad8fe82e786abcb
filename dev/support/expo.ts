import { spawn, type ChildProcess } from 'node:child_process';
import { resolveProjectPath } from './project-files';

/** Runs the Expo CLI on the dev entry point. `environment` overrides variables of this process. */
export function spawnExpo(args: string[], environment: NodeJS.ProcessEnv): ChildProcess {
  return spawn(resolveProjectPath('node_modules/.bin/expo'), args, {
    // NativeWind resolves its paths against the working directory.
    cwd: resolveProjectPath('dev/app'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads a debugger and announces itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
