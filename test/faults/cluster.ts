import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { startModelServer } from '../../dev/stand-ins/model/model-server';
import { addDatabase, dropDatabase } from '../../dev/support/databases';
import { findFreePort } from '../../dev/support/ports';
import type { ServiceGroup } from '../../dev/support/service-group';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { bundleServer } from '../../server/bundle-server';
import { createDatabase, createPool } from '../../server/src/db/database';
import { createLogger } from '../../server/src/runtime/logger';
import { isDovecotAvailable, startDovecot, startImapkit } from '../support/mail-servers';
import { startFaultProxy } from './fault-proxy';
import { superviseServer } from './server-process';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startDatabase(services: ServiceGroup) {
  const name = `letterdone_faults_${randomBytes(4).toString('hex')}`;
  const url = new URL(await addDatabase(name));
  services.add({ stop: () => dropDatabase(name) });
  const pool = createPool(url.href, 3, createLogger('silent'));
  services.add({ stop: () => pool.end() });

  const port = Number(url.port || process.env.PGPORT || 5432);
  const proxy = services.add(await startFaultProxy(port, url.hostname));
  url.host = `127.0.0.1:${proxy.port}`;
  return { db: createDatabase(pool), proxy, proxiedUrl: url.href };
}

/** A mail server whose mailboxes the product reaches only through proxies. */
export async function startMailHost(services: ServiceGroup, startServer) {
  const server = services.add(await startServer());
  const { accountInput } = await server.createMailbox();
  const imapProxy = services.add(await startFaultProxy(accountInput.imapPort));
  const smtpProxy = services.add(await startFaultProxy(accountInput.smtpPort));
  return { server, imapProxy, smtpProxy };
}

/** Two API processes and two workers. Their bundle and logs go to `directory`. */
export async function startCluster(services: ServiceGroup, directory: string) {
  await mkdir(directory, { recursive: true });
  await bundleServer(directory);
  const database = await startDatabase(services);
  const model = services.add(await startModelServer({ chunkDelayMs: 20 }));
  const mailCatcher = services.add(await startMailCatcher());
  const mailHosts = [
    await startMailHost(services, isDovecotAvailable() ? startDovecot : startImapkit),
    await startMailHost(services, () => startImapkit({ hiddenExtensions: ['MOVE'] })),
    await startMailHost(services, () =>
      startImapkit({ hiddenExtensions: ['MOVE', 'UIDPLUS', 'CONDSTORE', 'QRESYNC'] }),
    ),
  ];

  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const secretKey = randomBytes(32);
  const environment = {
    ...Object.fromEntries(postgresVariables),
    ...model.settings,
    DATABASE_URL: database.proxiedUrl,
    DATABASE_POOL_SIZE: '6',
    SECRET_KEY: secretKey.toString('base64'),
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'sign-in@letterdone.example',
    MAIL_HOST_ALLOWLIST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };

  const processes = [];
  const apiProxies = [];
  for (const [index, role] of ['api', 'api', 'worker', 'worker'].entries()) {
    const port = await findFreePort();
    const env = { ...environment, ROLE: role, PORT: String(port) };
    processes.push(services.add(superviseServer(directory, `${role}-${index}`, env)));
    if (role === 'api') apiProxies.push(services.add(await startFaultProxy(port)));
  }
  await Promise.all(processes.map((server) => server.waitUntilReady()));

  return {
    db: database.db,
    databaseProxy: database.proxy,
    secretKey,
    isInjectingFaults: false,
    mailHosts,
    apiProxies,
    processes,
  };
}
