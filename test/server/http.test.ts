import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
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
