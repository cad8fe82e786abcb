import { createHash, randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { GmailInterceptor } from '../../dev/stand-ins/google/gmail-app';
import { startGoogleServer, type GoogleServer } from '../../dev/stand-ins/google/google-server';
import { VENDOR_POLICIES } from '../../server/src/oauth/vendor-policies';
import { createGmailAdapter } from '../../server/src/providers/google/gmail-adapter';
import { createAddress } from '../support/mail-servers/test-mailbox';

export function createErrorReply(status: number, reason: string, message = 'Failed') {
  return { status, body: { error: { code: status, message, errors: [{ reason }] } } };
}

/** Runs the authorization code flow, for the scopes that production requests. */
async function requestAccessToken(server: GoogleServer, address: string): Promise<string> {
  const { endpoints, settings, imapkit } = server;
  imapkit.control.updateUser(address, { oauth: { consent: 'approve' } });
  const verifier = randomBytes(32).toString('base64url');
  const client = {
    client_id: settings.GOOGLE_CLIENT_ID,
    redirect_uri: 'http://127.0.0.1/oauth/callback',
  };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: VENDOR_POLICIES.google.mailScopes.join(' '),
    login_hint: address,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${endpoints.authorizationUrl}?${query}`, { redirect: 'manual' });
  const body = new URLSearchParams({
    ...client,
    client_secret: settings.GOOGLE_CLIENT_SECRET,
    grant_type: 'authorization_code',
    code: new URL(redirect.headers.get('location')).searchParams.get('code'),
    code_verifier: verifier,
  });
  return (await (await fetch(endpoints.tokenUrl, { method: 'POST', body })).json()).access_token;
}

/** Runs one Google stand-in for the calling test file. */
export function setUpGmail() {
  let server: GoogleServer;
  /** "METHOD path" of the current test's calls. */
  const requests: string[] = [];
  const deliveries = [];
  const interceptors: [RegExp, GmailInterceptor][] = [];

  beforeAll(async () => {
    server = await startGoogleServer({
      onDelivery: (delivery) => deliveries.push(delivery),
      intercept(call, execute) {
        const route = `${call.method} ${call.path}`;
        requests.push(route);
        const [, interceptor] = interceptors.find(([pattern]) => pattern.test(route)) ?? [];
        return interceptor ? interceptor(call, execute) : execute(call);
      },
    });
  });
  afterAll(() => server.stop());
  beforeEach(() => {
    for (const list of [requests, deliveries, interceptors]) list.length = 0;
  });

  function intercept(pattern: RegExp, interceptor: GmailInterceptor): void {
    interceptors.push([pattern, interceptor]);
  }

  async function createFixture({ quotaUnitsPerMinute = 1_000_000 } = {}) {
    const address = createAddress();
    const { control } = server.addMailbox(address);
    const accessToken = await requestAccessToken(server, address);
    const getAccessToken = async () => accessToken;
    const adapter = createGmailAdapter({
      apiOrigin: server.endpoints.apiOrigin,
      quotaUnitsPerMinute,
    });
    return {
      address,
      control,
      provider: adapter.createProvider({ address, getAccessToken }),
      testConnection: () => adapter.testConnection(getAccessToken),
      revokeTokens: () => server.revokeTokens(address),
      async deliver(raw, { receivedAt, isRead } = {}) {
        const flags = isRead ? ['\\Seen'] : [];
        return control.addMessage('INBOX', { raw, flags, internaldate: receivedAt }).uid;
      },
      setRead: async (uid, isRead) =>
        control.setFlags('INBOX', [uid], ['\\Seen'], isRead ? 'add' : 'remove'),
      moveToTrash: async (uid) => control.moveMessages('INBOX', [uid], 'Trash'),
      deletePermanently: async (uid) => control.expungeMessages('INBOX', [uid]),
      expireCursors: async () => intercept(/history/, () => createErrorReply(404, 'notFound')),
    };
  }

  return { createFixture, intercept, requests, deliveries };
}
