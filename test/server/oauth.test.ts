import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startGoogleServer } from '../../dev/stand-ins/google/google-server';
import { startMicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { findFreePort } from '../../dev/support/ports';
import { createAccessTokenSource } from '../../server/src/accounts/access-tokens';
import { getAccountRow } from '../../server/src/accounts/account-queries';
import { decryptCredentials } from '../../server/src/accounts/credentials';
import { startListener } from '../../server/src/http/listener';
import { verifyIdToken } from '../../server/src/oauth/id-tokens';
import { classifyConsentError } from '../../server/src/oauth/vendor-policies';
import { PRODUCTION_VENDORS } from '../../server/src/providers/vendor-endpoints';
import { startTestServer } from '../support/test-server';

const RETURN_URL = 'letterdone://consent';

let server;
let vendors;
beforeAll(async () => {
  vendors = { google: await startGoogleServer(), microsoft: await startMicrosoftServer() };
  server = await startTestServer({
    environment: { ROLE: 'api', ...vendors.google.settings, ...vendors.microsoft.settings },
    partOptions: {
      vendors: { google: vendors.google.endpoints, microsoft: vendors.microsoft.endpoints },
    },
    parts: { flagRules: [{ regions: ['AQ'], accountKinds: ['google'], disable: ['linking'] }] },
  });
});
afterAll(async () => {
  await server.stop();
  await Promise.all([vendors.google.stop(), vendors.microsoft.stop()]);
});
afterEach(() => vi.restoreAllMocks());

function addMailbox(provider, domain = 'vendor.example') {
  const address = `${randomUUID()}@${domain}`;
  vendors[provider].addMailbox(address, 'Robin Hale');
  return { provider, address };
}

async function getRedirectUrl(url) {
  return new URL((await fetch(url, { redirect: 'manual' })).headers.get('location'));
}

/** Plays the app and the browser, through the consent page and our callback. */
async function runConsent(
  client,
  path,
  { provider, address },
  { parameters = {}, consent = 'approve' } = {},
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const { body } = await client.post(path, { provider, codeChallenge, returnUrl: RETURN_URL });
  vendors[provider].imapkit.control.updateUser(address, { oauth: { consent } });
  const url = new URL(body.authorizationUrl);
  for (const [name, value] of Object.entries({ login_hint: address, ...parameters }))
    url.searchParams.set(name, value);
  const returnUrl = await getRedirectUrl(await getRedirectUrl(url));
  return { ...Object.fromEntries(returnUrl.searchParams), codeVerifier };
}

const getSignInGrant = (mailbox, options?) =>
  runConsent(server.anonymous, '/auth/provider/start', mailbox, options);
const getMailboxGrant = (client, mailbox, options?) =>
  runConsent(client, '/accounts/consent', mailbox, options);
const postSignIn = (grant) => server.anonymous.post('/auth/provider', grant);

async function signInWithProvider(mailbox, claims?) {
  if (claims) vendors[mailbox.provider].imapkit.control.queueOAuthTokenFault({ claims });
  return postSignIn(await getSignInGrant(mailbox));
}

async function linkMailbox(client, mailbox, options?) {
  return client.post('/accounts', {
    kind: mailbox.provider,
    ...(await getMailboxGrant(client, mailbox, options)),
  });
}

describe('provider sign-in', () => {
  const startSignIn = (body) =>
    server.anonymous.post('/auth/provider/start', {
      provider: 'google',
      codeChallenge: 'A'.repeat(43),
      returnUrl: RETURN_URL,
      ...body,
    });

  test.each(['google', 'microsoft'])('gives the same user each time with %s', async (provider) => {
    const mailbox = addMailbox(provider);
    const first = await signInWithProvider(mailbox);
    expect(first.body.user.email).toBe(mailbox.address);
    expect((await signInWithProvider(mailbox)).body.user.id).toBe(first.body.user.id);
  });

  test('gives one user for parallel first sign-ins', async () => {
    const mailbox = addMailbox('microsoft');
    const grants = [await getSignInGrant(mailbox), await getSignInGrant(mailbox)];
    const [first, second] = await Promise.all(grants.map(postSignIn));
    expect(first.body.user.id).toBe(second.body.user.id);
  });

  test('asks for identity only', async () => {
    expect(new URL((await startSignIn({})).body.authorizationUrl).searchParams.get('scope')).toBe(
      'openid email',
    );
  });

  test.each([
    { provider: 'google', domain: 'gmail.com', claims: undefined, isJoined: true },
    { provider: 'google', domain: 'firm.example', claims: { hd: 'firm.example' }, isJoined: true },
    { provider: 'google', domain: 'firm.example', claims: undefined, isJoined: false },
    { provider: 'microsoft', domain: 'gmail.com', claims: undefined, isJoined: false },
  ])(
    '$provider at $domain with claims $claims joins the user of that address: $isJoined',
    async ({ provider, domain, claims, isJoined }) => {
      const mailbox = addMailbox(provider, domain);
      const { body } = await signInWithProvider(mailbox, claims);
      expect(body.user.id === (await server.signIn(mailbox.address)).user.id).toBe(isJoined);
    },
  );

  test.each([
    { nonce: 'other' },
    { aud: 'other' },
    { iss: 'https://other.example' },
    { exp: 1 },
    { exp: null },
  ])('refuses an ID token with %o', async (claims) => {
    expect((await signInWithProvider(addMailbox('google'), claims)).body.error.code).toBe(
      'sign_in_failed',
    );
  });

  test('refuses a return address that is not the app', async () => {
    expect((await startSignIn({ returnUrl: 'https://other.example/consent' })).status).toBe(400);
  });

  test('refuses another PKCE verifier', async () => {
    const grant = await getSignInGrant(addMailbox('google'));
    expect((await postSignIn({ ...grant, codeVerifier: 'B'.repeat(43) })).body.error.code).toBe(
      'invalid_oauth_state',
    );
  });

  test('refuses a used state', async () => {
    const grant = await getSignInGrant(addMailbox('google'));
    await postSignIn(grant);
    expect((await postSignIn(grant)).body.error.code).toBe('invalid_oauth_state');
  });

  test('forwards a denied consent as cancelled', async () => {
    expect((await getSignInGrant(addMailbox('google'), { consent: 'deny' })).error).toBe(
      'cancelled',
    );
  });

  test('is neither offered nor started in a region without the provider', async () => {
    expect((await server.anonymous.get('/auth/providers?region=AQ')).body.providers).toEqual([
      'microsoft',
    ]);
    expect((await startSignIn({ region: 'AQ' })).body.error.code).toBe('region_unsupported');
  });
});

test.each([
  ['access_denied', 'AADSTS90094: The grant requires admin permission.', 'admin_approval_required'],
  ['admin_policy_enforced', '', 'admin_approval_required'],
  ['consent_required', 'AADSTS65004: User declined to consent.', 'cancelled'],
  ['server_error', '', 'failed'],
])('the consent error %s %s is %s', (error, description, expected) => {
  expect(classifyConsentError(error, description)).toBe(expected);
});

describe('mailbox consent', () => {
  test.each(['google', 'microsoft'])(
    'links a %s mailbox and returns no token',
    async (provider) => {
      const mailbox = addMailbox(provider);
      const { status, body } = await linkMailbox(await server.signIn(), mailbox);
      expect({ status, body }).toMatchObject({
        status: 201,
        body: { kind: provider, address: mailbox.address, senderName: 'Robin Hale' },
      });
      expect(JSON.stringify(body)).not.toMatch(/token/i);
    },
  );

  test.each([
    ['google', 'openid email'],
    ['microsoft', 'openid offline_access User.Read Mail.ReadWrite'],
  ])('refuses a %s grant of only "%s"', async (provider, scope) => {
    expect(
      (await linkMailbox(await server.signIn(), addMailbox(provider), { parameters: { scope } }))
        .body.error.code,
    ).toBe('scopes_missing');
  });

  test('cannot be redeemed by another user', async () => {
    const grant = await getMailboxGrant(await server.signIn(), addMailbox('google'));
    const otherClient = await server.signIn();
    expect(
      (await otherClient.post('/accounts', { kind: 'google', ...grant })).body.error.code,
    ).toBe('invalid_oauth_state');
  });

  test('for another mailbox does not re-authenticate an account', async () => {
    const client = await server.signIn();
    const { body: account } = await linkMailbox(client, addMailbox('google'));
    const response = await client.post(
      `/accounts/${account.id}/reauth`,
      await getMailboxGrant(client, addMailbox('google')),
    );
    expect(response.body.error.code).toBe('different_mailbox');
  });
});

describe('access tokens', () => {
  /** Each source stands for one process. */
  async function linkAndCreateSources(provider, sourceCount = 1) {
    const client = await server.signIn();
    const { body: account } = await linkMailbox(client, addMailbox(provider));
    const { tokens } = decryptCredentials(
      server.context.secrets,
      await getAccountRow(server.db, client.user.id, account.id),
    );
    const sources = Array.from({ length: sourceCount }, () =>
      createAccessTokenSource(server.context, account.id, tokens),
    );
    return { sources, firstToken: tokens.accessToken };
  }

  test('are refreshed once for parallel callers in several processes', async () => {
    const { sources, firstToken } = await linkAndCreateSources('microsoft', 3);
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    const accessTokens = await Promise.all(
      [...sources, ...sources].map((getAccessToken) => getAccessToken(firstToken)),
    );
    expect(accessTokens).not.toContain(firstToken);
    expect(
      fetchSpy.mock.calls.filter(([url]) => url === vendors.microsoft.endpoints.tokenUrl),
    ).toHaveLength(1);
  });

  test.each(['google', 'microsoft'])('can be refreshed repeatedly with %s', async (provider) => {
    const {
      sources: [getAccessToken],
      firstToken,
    } = await linkAndCreateSources(provider);
    const secondToken = await getAccessToken(firstToken);
    expect(new Set([firstToken, secondToken, await getAccessToken(secondToken)]).size).toBe(3);
  });

  test('are refreshed before they expire', async () => {
    const {
      sources: [getAccessToken],
      firstToken,
    } = await linkAndCreateSources('google');
    expect(await getAccessToken()).toBe(firstToken);
    server.clock.advance(59 * 60_000);
    expect(await getAccessToken()).not.toBe(firstToken);
  });

  test.each([
    [{ error: 'invalid_grant' }, 'needsSignIn'],
    [{ error: 'interaction_required' }, 'needsSignIn'],
    [{ error: 'invalid_client', status: 401 }, 'unavailable'],
    [{ error: 'temporarily_unavailable' }, 'unavailable'],
    [{ html: true, status: 502 }, 'unavailable'],
    [{ status: 429 }, 'throttled'],
  ])('fail on %o as %s', async (fault, kind) => {
    const {
      sources: [getAccessToken],
      firstToken,
    } = await linkAndCreateSources('microsoft');
    vendors.microsoft.imapkit.control.queueOAuthTokenFault(fault);
    await expect(getAccessToken(firstToken)).rejects.toMatchObject({ kind });
  });
});

describe("Microsoft's issuer template", () => {
  const [template] = PRODUCTION_VENDORS.microsoft.issuers;
  const [tenantId, otherTenantId] = [randomUUID(), randomUUID()];
  const getIssuer = (id) => template.replace('{tenantid}', id);
  let privateKey;
  let keyServer;
  let client;

  beforeAll(async () => {
    const keyPair = await generateKeyPair('RS256');
    privateKey = keyPair.privateKey;
    const key = await exportJWK(keyPair.publicKey);
    const keys = [
      { ...key, kid: 'common', issuer: template },
      { ...key, kid: 'other-tenant', issuer: getIssuer(otherTenantId) },
    ];
    const port = await findFreePort();
    keyServer = await startListener(
      (_request, response) => response.end(JSON.stringify({ keys })),
      '127.0.0.1',
      port,
    );
    client = {
      provider: 'microsoft',
      clientId: 'app',
      issuers: [template],
      keysUrl: `http://127.0.0.1:${port}`,
    };
  });
  afterAll(() => keyServer.stop());

  async function verifyToken({ kid = 'common', tid = tenantId, signingKey = privateKey } = {}) {
    const claims = { iss: getIssuer(tenantId), tid, sub: 'subject', aud: 'app', nonce: 'nonce' };
    const token = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid })
      .setExpirationTime('1h')
      .sign(signingKey);
    return verifyIdToken(client, token, 'nonce');
  }

  test("accepts the token's own tenant", async () => {
    expect(await verifyToken()).toMatchObject({ issuer: getIssuer(tenantId), subject: 'subject' });
  });

  test('refuses a tid that differs from iss', async () => {
    await expect(verifyToken({ tid: otherTenantId })).rejects.toThrow('iss differs');
  });

  test('refuses a key of another tenant', async () => {
    await expect(verifyToken({ kid: 'other-tenant' })).rejects.toThrow('iss differs');
  });

  test('refuses a signature by an unknown key', async () => {
    await expect(
      verifyToken({ signingKey: (await generateKeyPair('RS256')).privateKey }),
    ).rejects.toThrow('SIGNATURE');
  });
});
