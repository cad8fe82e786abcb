import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function findFreePort(): Promise<number> {
  const listener = createServer();
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

export async function isPortFree(port: number, host: string): Promise<boolean> {
  const listener = createServer();
  try {
    await once(listener.listen(port, host), 'listening');
  } catch {
    return false;
  }
  await once(listener.close(), 'close');
  return true;
}
