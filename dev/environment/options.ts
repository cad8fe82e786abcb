import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { isPortFree } from '../support/ports';
import { StartupError } from './startup-error';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface DevOptions {
  isLan: boolean;
  shouldReset: boolean;
  listenHost: string;
  ports: Record<'api' | 'app' | 'control' | 'imap' | 'smtp' | 'store', number>;
  urls: Record<'api' | 'app' | 'control' | 'store', string>;
}

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] || defaultPort;
  const result = z.coerce.number().int().min(1).max(65_500).safeParse(value);
  if (!result.success)
    throw new StartupError(`${variableName} must be from 1 to 65500, not "${value}".`);
  return result.data;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new StartupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

export function readDevOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const apiPort = readPort('PORT', 3000);
  // Linked accounts store the mail ports, so these must be the same after a restart.
  const ports = {
    api: apiPort,
    app: readPort('APP_PORT', 8081),
    control: apiPort + 10,
    imap: apiPort + 20,
    smtp: apiPort + 30,
    store: apiPort + 40,
  };
  const publicHost = values.lan ? findLanAddress() : LOOPBACK_ADDRESS;
  const getUrl = (port: number) => `http://${publicHost}:${port}`;
  return {
    isLan: values.lan,
    shouldReset: values.reset,
    listenHost: values.lan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    ports,
    urls: {
      api: getUrl(ports.api),
      app: `${getUrl(ports.app)}/app/`,
      control: getUrl(ports.control),
      store: getUrl(ports.store),
    },
  };
}

export async function assertPortsFree({ ports, listenHost }: DevOptions): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const collidesWithApp = name !== 'app' && port === ports.app;
    if (!collidesWithApp && (await isPortFree(port, listenHost))) continue;
    const variableName = name === 'app' ? 'APP_PORT' : 'PORT';
    throw new StartupError(
      `Port ${port} (${name} server) is in use. Stop the process that listens on it, or set ${variableName} to another value.`,
    );
  }
}
