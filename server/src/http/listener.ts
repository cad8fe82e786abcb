import { once } from 'node:events';
import http from 'node:http';

/** An upload on a slow connection can take longer than Node's default of five minutes. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Longer than the 60 s for which common proxies reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;

export async function startListener(handler: http.RequestListener, host: string, port: number) {
  const listener = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handler,
  );
  await once(listener.listen(port, host), 'listening');
  return {
    async stop(): Promise<void> {
      // close() skips a keep-alive connection that becomes idle later.
      const idleTimer = setInterval(() => listener.closeIdleConnections(), 50);
      const drainTimer = setTimeout(() => listener.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(listener.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
