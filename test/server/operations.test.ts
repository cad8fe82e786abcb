import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { addDatabase, dropDatabase } from '../../dev/support/databases';
import { findFreePort } from '../../dev/support/ports';
import { bundleServer } from '../../server/bundle-server';
import { startJobRunner } from '../../server/src/jobs/job-runner';
import { createApiClient } from '../support/api-client';
import { startImapkit } from '../support/mail-servers';
import { uploadFile } from '../support/sending';
import { startTestServer } from '../support/test-server';

const bundleDirectory = path.resolve('.cache', `server-${randomUUID()}`);
const SHARED_VARIABLES = {
  SECRET_KEY: randomBytes(32).toString('base64'),
  RATE_LIMIT_PER_MINUTE: '4',
  ROLE: 'api',
};

let server;
let proxiedProcess;
let metricsUrl;
beforeAll(async () => {
  await bundleServer(bundleDirectory);
  server = await startTestServer({ environment: SHARED_VARIABLES });
  const metricsPort = await findFreePort();
  metricsUrl = `http://127.0.0.1:${metricsPort}`;
  proxiedProcess = await startProcess({ TRUSTED_PROXIES: '127.0.0.1', METRICS_PORT: metricsPort });
});
afterAll(async () => {
  await proxiedProcess.stop();
  await server.stop();
  await rm(bundleDirectory, { recursive: true });
});

/** Runs the production entry on the test server's database, until it is ready or has exited. */
async function startProcess(variables = {}) {
  const { DATABASE_URL, PUBLIC_URL, SMTP_URL, MAIL_FROM } = server.context.settings;
  const PORT = await findFreePort();
  const child = spawn(process.execPath, [path.join(bundleDirectory, 'main.mjs')], {
    env: {
      ...process.env,
      ...SHARED_VARIABLES,
      DATABASE_URL,
      PUBLIC_URL,
      SMTP_URL,
      MAIL_FROM,
      PORT,
      ...variables,
    },
  });
  let output = '';
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  const started = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('api started')) resolve(undefined);
      });
    }
  });
  await Promise.race([started, exited]);
  return {
    url: `http://127.0.0.1:${PORT}`,
    exited,
    getOutput: () => output,
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}

async function listClientKeys(url, forwardedAddress) {
  await server.db.deleteFrom('rate_limits').execute();
  await fetch(`${url}/auth/email-link/verify`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedAddress },
    body: JSON.stringify({ email: 'sam@example.org', code: '000000' }),
  });
  return (await server.db.selectFrom('rate_limits').select('key').execute()).map(({ key }) => key);
}

test('a weak setting stops the start and is named', async () => {
  const { exited } = await startProcess({ SECRET_KEY: Buffer.alloc(32).toString('base64') });
  expect(await exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('SECRET_KEY: must be 32 random bytes'),
  });
});

test('a SECRET_KEY that does not fit the stored data stops the start', async () => {
  const mailServer = await startImapkit();
  onTestFinished(() => mailServer.stop());
  await (await server.signIn()).post('/accounts', (await mailServer.createMailbox()).accountInput);
  const { exited } = await startProcess({ SECRET_KEY: randomBytes(32).toString('base64') });
  expect(await exited).toEqual({
    exitCode: 1,
    output: expect.stringContaining('SECRET_KEY does not decrypt'),
  });
});

test('two processes migrate an empty database at once', async () => {
  const databaseName = `letterdone_test_${randomBytes(8).toString('hex')}`;
  const variables = { DATABASE_URL: await addDatabase(databaseName), ROLE: 'all' };
  onTestFinished(() => dropDatabase(databaseName));
  const processes = await Promise.all([startProcess(variables), startProcess(variables)]);
  expect(await Promise.all(processes.map(({ stop }) => stop()))).toMatchObject([
    { exitCode: 0 },
    { exitCode: 0 },
  ]);
});

test('SIGTERM lets a running request finish', async () => {
  const { url, stop, getOutput } = await startProcess();
  const content = new PassThrough();
  const response = uploadFile(
    createApiClient(url, (await server.signIn()).token),
    'plan.pdf',
    content,
  );
  content.write('first half,');
  await expect.poll(() => server.db.selectFrom('uploads').select('id').execute()).toHaveLength(1);
  const exited = stop();
  await expect.poll(getOutput).toContain('api stopping');
  content.end('second half');
  expect(await response).toMatchObject({ status: 201, body: { size: 22 } });
  expect((await exited).exitCode).toBe(0);
});

test("a user's rate limit holds across processes", async () => {
  const firstClient = await server.signIn();
  const secondClient = createApiClient(proxiedProcess.url, firstClient.token);
  const statuses = [];
  for (const client of [firstClient, secondClient, firstClient, secondClient, firstClient]) {
    statuses.push((await client.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 429]);
});

test('behind a trusted proxy, the client is the address that the proxy saw', async () => {
  expect(await listClientKeys(proxiedProcess.url, '198.51.100.1, 203.0.113.7')).toEqual([
    'sign-in-attempts-per-client:203.0.113.7',
  ]);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  expect(await listClientKeys(server.url, '203.0.113.7')).toEqual([
    'sign-in-attempts-per-client:127.0.0.1',
  ]);
});

test('metrics are served on their own port only', async () => {
  await fetch(`${proxiedProcess.url}/health`);
  expect(await (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
    'letterdone_request_duration_seconds_count{method="GET",path="/health",status="200"} 1',
  );
  expect((await fetch(`${proxiedProcess.url}/metrics`)).status).toBe(404);
});

test('a stalled job does not hold up the others', async () => {
  const release = new AbortController();
  const stalledJob = {
    name: 'stalled',
    intervalSeconds: 0.01,
    run: () => once(release.signal, 'abort'),
  };
  const quickJob = { name: 'quick', intervalSeconds: 0.05, run: vi.fn(async () => {}) };
  const runner = await startJobRunner(
    server.context.pool,
    [stalledJob, quickJob],
    server.context.logger,
  );
  await expect.poll(() => quickJob.run.mock.calls.length).toBeGreaterThan(5);
  stalledJob.run = async () => [];
  release.abort();
  await runner.stop();
});
