import { afterAll, beforeAll, expect, test } from 'vitest';
import { sliceJson } from '../../server/src/http/json-slices';
import { getClientNetwork } from '../../server/src/http/client-network';
import { createRateLimiter } from '../../server/src/http/rate-limiter';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer({ environment: { ROLE: 'api', RATE_LIMIT_PER_MINUTE: '3' } });
});
afterAll(() => server.stop());

test('GET /health answers 200 without a token', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('an unknown path answers 404 in the error shape', async () => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found', message: expect.any(String) } },
  });
});

test('malformed JSON answers 400', async () => {
  const response = await server.anonymous.fetchRaw('/auth/email-link', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email":',
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid_request']);
});

test('a JSON body over 2 MiB answers 413', async () => {
  const response = await server.anonymous.post('/auth/email-link', {
    email: 'a'.repeat(2 * 1024 * 1024),
  });
  expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
});

test('a user above RATE_LIMIT_PER_MINUTE gets 429 with Retry-After', async () => {
  const client = await server.signIn();
  for (let count = 0; count < 3; count++) expect((await client.get('/me')).status).toBe(200);
  const response = await client.get('/me');
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test.each([1, 3])(
  '%i processes that reserve calls admit exactly the limit',
  async (processCount) => {
    const limit = { name: `test-${processCount}`, maxCalls: 1205, windowSeconds: 600 };
    const limiters = Array.from({ length: processCount }, () =>
      createRateLimiter(server.context.pool, limit),
    );
    const results = [];
    for (let index = 0; index < 1300; index++) {
      results.push(
        ...(await Promise.allSettled([limiters[index % processCount].countCall('key')])),
      );
    }
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1205);
  },
);

test('a burst in one process leaves the rest of the limit to the others', async () => {
  const limit = { name: 'test-burst', maxCalls: 1200, windowSeconds: 600 };
  const busyLimiter = createRateLimiter(server.context.pool, limit);
  await Promise.all(Array.from({ length: 200 }, () => busyLimiter.countCall('key')));
  await expect(
    createRateLimiter(server.context.pool, limit).countCall('key'),
  ).resolves.toBeUndefined();
});

test('only the origin of the app is allowed by CORS', async () => {
  const getAllowedOrigin = async (Origin) =>
    (await server.anonymous.fetchRaw('/health', { headers: { Origin } })).headers.get(
      'Access-Control-Allow-Origin',
    );
  expect(await getAllowedOrigin(server.url)).toBe(server.url);
  expect(await getAllowedOrigin('https://other.example')).toBeNull();
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
])('the client at %s is rate-limited as %s', (ip, expected) => {
  expect(getClientNetwork({ ip })).toBe(expected);
});

test.each([0, 1])(
  'sliced JSON parses to its input, with surrogate pairs from index %i',
  (startIndex) => {
    const body = {
      id: 1,
      absent: undefined,
      html: `${'"'.repeat(startIndex)}${'😀'.repeat(150_000)}\n`,
      to: [null],
    };
    const bytes = Buffer.concat([...sliceJson(body)].map((slice) => Buffer.from(slice)));
    expect(JSON.parse(bytes.toString())).toEqual(body);
  },
);
