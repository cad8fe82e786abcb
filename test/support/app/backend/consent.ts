import { ApiError, oauthProviderSchema } from '@letterdone/core';
import { createHash, randomUUID } from 'node:crypto';

/** Comes after the accounts part. An authorization code is the address that gave the consent. */
export function createConsentPart(server) {
  const challengesByState = new Map();
  const linkImapAccount = server.handlers.linkAccount;

  function startConsent({ body }) {
    const state = randomUUID();
    challengesByState.set(state, body.codeChallenge);
    return { state, authorizationUrl: `https://${body.provider}.example/authorize?state=${state}` };
  }

  function redeemGrant({ code, state, codeVerifier }) {
    const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    if (challengesByState.get(state) !== challenge) {
      throw new ApiError(
        'invalid_oauth_state',
        'state is unknown or used, or codeVerifier differs',
      );
    }
    challengesByState.delete(state);
    return code;
  }

  return {
    handlers: {
      listSignInProviders: () => ({
        providers: oauthProviderSchema.options.filter(
          (provider) => server.flags.providers[provider],
        ),
      }),
      startProviderSignIn: startConsent,
      startMailboxConsent: startConsent,
      signInWithProvider: ({ body }) =>
        server.createSession(server.findOrCreateUser(redeemGrant(body), body.region)),
      linkAccount({ user, body }) {
        if (body.kind === 'imap') return linkImapAccount({ user, body });
        return server.addAccount({ kind: body.kind, address: redeemGrant(body) }, user);
      },
      reauthenticateAccount({ user, params, body }) {
        const account = server.getAccount(params.id, user);
        if (!body.password && redeemGrant(body) !== account.address) {
          throw new ApiError('different_mailbox', 'The consent is for another mailbox');
        }
        return Object.assign(account, { status: 'active' });
      },
    },
  };
}
