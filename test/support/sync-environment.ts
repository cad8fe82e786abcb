import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { ProviderError } from '../../server/src/providers/provider-error';
import { startSyncWorker } from '../../server/src/sync/sync-worker';
import { linkMailbox, listMessages } from './mail-account';
import { startImapkit } from './mail-servers';
import { startTestServer } from './test-server';

export let server;
export let mailServer;
export let client;
export let workers;
/** Replaces provider methods. Each receives the real provider before the method's arguments. */
export let overrides;

/** Shares only the database with the API, like a worker in another process. */
export async function startWorker() {
  const createProvider = vi.fn(async (accountId: string) => {
    const provider = await server.context.accountProviders.createProvider(accountId);
    return new Proxy(provider, {
      get: (target, name) => overrides[name]?.bind(null, target) ?? target[name],
    });
  });
  const worker = await startSyncWorker({ ...server.context, accountProviders: { createProvider } });
  workers.push(worker);
  return { ...worker, createProvider };
}

/** Starts the servers for a test file, and a worker and a new user before each test. */
export function setUpSyncEnvironment() {
  beforeAll(async () => {
    [server, mailServer] = await Promise.all([
      startTestServer({ environment: { ROLE: 'api' } }),
      startImapkit({ omittedFolders: ['Archive'] }),
    ]);
  });
  beforeEach(async () => {
    workers = [];
    overrides = {};
    client = await server.signIn();
    await startWorker();
  });
  afterEach(async () => {
    await Promise.all(workers.map((worker) => worker.stop()));
    await server.db.deleteFrom('mail_accounts').execute();
  });
  afterAll(async () => {
    await server.stop();
    await mailServer.stop();
  });
}

export async function createAccount(messages = [{}]) {
  const mailbox = await mailServer.createMailbox();
  await mailbox.appendMany('INBOX', messages);
  const account = await linkMailbox(client, mailbox);
  return { mailbox, account, ids: await listIds('inbox') };
}

export const listIds = async (folder: string) =>
  (await listMessages(client, { folder })).map(({ id }) => id);
export const getAccountStatus = async () => (await client.get('/accounts')).body.accounts[0].status;
export const rejectWith = (kind, options?) => () =>
  Promise.reject(new ProviderError(kind, 'Injected', options));

/** Makes the next call of a provider method wait for `resume`. */
export function suspendNextCall(methodName: string) {
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  const called = new Promise((resolve) => {
    overrides[methodName] = async (provider, ...args) => {
      delete overrides[methodName];
      resolve();
      await resumed;
      return provider[methodName](...args);
    };
  });
  return { called, resume };
}
