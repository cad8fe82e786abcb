import express, { type Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves the routes that exist only in development, on a port of their own. */
export async function startControlServer(port: number, host: string, routers: Router[]) {
  const listener = createServer(express().use(routers));
  await once(listener.listen(port, host), 'listening');
  return {
    async stop() {
      listener.close().closeAllConnections();
      await once(listener, 'close');
    },
  };
}
