import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startTestServer } from '../support/test-server';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let server;
let email;
beforeAll(async () => {
  server = await startTestServer({ environment: { ROLE: 'api' } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  email = `${randomUUID()}@example.org`;
  await server.db.deleteFrom('rate_limits').execute();
});

const postEmailLink = (body = {}) => server.anonymous.post('/auth/email-link', { email, ...body });
const verifyCode = (code, body = {}) =>
  server.anonymous.post('/auth/email-link/verify', { email, code, ...body });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestMail(body = {}) {
  expect((await postEmailLink(body)).status).toBe(202);
  return server.mailCatcher.mails.at(-1);
}

describe('the sign-in mail', () => {
  test('has a code that gives a working token', async () => {
    const { code } = await requestMail();
    const { body } = await verifyCode(code, { region: 'de', language: 'de' });
    expect((await createApiClient(server.url, body.token).get('/me')).body).toMatchObject({
      id: body.user.id,
      email,
      region: 'DE',
      aiLanguage: 'de',
    });
  });

  test('has a link that can be fetched without using the code up', async () => {
    const { code, link } = await requestMail();
    expect(link).toBe(`${server.url}/app/sign-in#email=${encodeURIComponent(email)}&code=${code}`);
    await fetch(link);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('is written in the requested language, with no code in its subject', async () => {
    expect((await requestMail({ language: 'de' })).subject).toBe('Bei Letterdone anmelden');
  });

  test('is refused for an invalid address', async () => {
    expect(
      (await postEmailLink({ email: 'a@example.org\r\nBcc: b@example.org' })).body.error,
    ).toMatchObject({ code: 'invalid_request', details: { field: 'email' } });
  });

  test('is sent at most five times an hour to one address', async () => {
    const responses = await Promise.all(Array.from({ length: 7 }, () => postEmailLink()));
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect(server.mailCatcher.mails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('is sent at most 60 times an hour for one client', async () => {
    const responses = await Promise.all(
      Array.from({ length: 61 }, (_, index) => postEmailLink({ email: `${index}.${email}` })),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('does not count against the address while SMTP is down', async () => {
    const sendMail = vi
      .spyOn(server.context.mailer, 'sendMail')
      .mockRejectedValue(new Error('ECONNREFUSED'));
    for (let count = 0; count < 5; count++) expect((await postEmailLink()).status).toBe(503);
    sendMail.mockRestore();
    expect((await postEmailLink()).status).toBe(202);
  });
});

describe('a sign-in code', () => {
  test('is accepted with pasted spaces, for an address in capitals', async () => {
    const { code } = await requestMail();
    const response = await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`, {
      email: ` ${email.toUpperCase()} `,
    });
    expect(response.body.user.email).toBe(email);
  });

  test('works once, also for parallel calls', async () => {
    const { code } = await requestMail();
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    { wrongCount: 4, expectedStatus: 200 },
    { wrongCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus after $wrongCount wrong guesses',
    async ({ wrongCount, expectedStatus }) => {
      const { code } = await requestMail();
      await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(getWrongCode(code))));
      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  test('is void once a new one is sent', async () => {
    const { code } = await requestMail();
    while ((await requestMail()).code === code);
    expect((await verifyCode(code)).body.error.code).toBe('invalid_code');
  });

  test('stays valid when the mail with the next one fails', async () => {
    const { code } = await requestMail();
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await postEmailLink();
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('expires after 10 minutes', async () => {
    const { code } = await requestMail();
    server.clock.advance(10 * MINUTE_MS);
    expect((await verifyCode(code)).body.error.code).toBe('invalid_code');
  });
});

describe('a session', () => {
  test('ends on sign-out, and leaves the other devices signed in', async () => {
    const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
    await phone.post('/auth/signout');
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });

  test('ends on sign-out everywhere', async () => {
    const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
    await phone.post('/auth/signout', { everywhere: true });
    expect((await laptop.get('/me')).status).toBe(401);
  });

  test('ends when the user is deleted', async () => {
    const client = await server.signIn(email);
    await client.delete('/me');
    expect((await client.get('/me')).status).toBe(401);
  });

  test('expires after 90 days without use, and not while in use', async () => {
    const [used, unused] = [await server.signIn(email), await server.signIn(email)];
    server.clock.advance(60 * DAY_MS);
    await used.get('/me');
    server.clock.advance(60 * DAY_MS);
    expect([(await used.get('/me')).status, (await unused.get('/me')).status]).toEqual([200, 401]);
  });
});

test('PATCH /me changes only the given fields', async () => {
  const client = await server.signIn(email, 'FR');
  expect((await client.patch('/me', { aiLanguage: 'pt-BR' })).body).toMatchObject({
    region: 'FR',
    aiLanguage: 'pt-BR',
    aiEnabled: true,
  });
});

test('the cleanup job deletes expired codes, sessions and rate counters', async () => {
  await requestMail();
  await server.signIn(email);
  server.clock.advance(91 * DAY_MS);
  await server.runJob('delete-expired-sessions');
  for (const table of ['sign_in_codes', 'sessions', 'rate_limits']) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
