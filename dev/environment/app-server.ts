import { once } from 'node:events';
import { spawnExpo } from '../support/expo';
import { waitUntilListening } from '../support/wait-until';
import type { DevOptions } from './options';

export function startAppServer(
  { isLan, ports, urls }: DevOptions,
  onExit: (exitCode: number | null) => void,
) {
  const expo = spawnExpo(['start', '--port', String(ports.app), isLan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_API_URL: urls.api,
    EXPO_PUBLIC_STORE_URL: urls.store,
    EXPO_UNSTABLE_HEADLESS: isLan ? '0' : '1',
  });
  const exited = once(expo, 'exit');
  expo.on('exit', onExit);
  return {
    async stop() {
      expo.kill();
      await exited;
    },
  };
}

/** Metro bundles on the first request, during which a browser would show an empty page. */
export async function preloadWebBundle(appUrl: string, signal: AbortSignal): Promise<void> {
  await waitUntilListening(appUrl, signal);
  const html = await (await fetch(appUrl, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no script element`);
  await fetch(new URL(bundlePath, appUrl), { method: 'HEAD', signal });
}
