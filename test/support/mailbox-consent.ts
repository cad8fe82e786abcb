import { createHash, randomBytes } from 'node:crypto';

/**
 * Runs the consent flow against a Google or Microsoft stand-in, without a browser. Returns the
 * grant for `POST /accounts` or, with `accountId`, for `POST /accounts/:id/reauth`.
 */
export async function requestMailboxGrant(client, vendorServer, { provider, address, accountId }) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const { body } = await client.post('/accounts/consent', {
    provider,
    accountId,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    returnUrl: 'letterdone://consent',
  });
  vendorServer.imapkit.control.updateUser(address, { oauth: { consent: 'approve' } });
  const authorizationUrl = new URL(body.authorizationUrl);
  authorizationUrl.searchParams.set('login_hint', address);
  const redirect = await fetch(authorizationUrl, { redirect: 'manual' });
  const code = new URL(redirect.headers.get('location')).searchParams.get('code');
  return { code, codeVerifier, state: body.state };
}
