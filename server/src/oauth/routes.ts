import { endpoints, oauthProviderSchema, serverEndpoints } from '@letterdone/core';
import { getAccountRow } from '../accounts/account-queries';
import { createSession } from '../auth/sessions';
import { UNKNOWN_REGION } from '../auth/users';
import type { Feature, ServerContext } from '../context';
import { computeFlags, requireProviderInRegion } from '../flags/flags';
import { getClientNetwork } from '../http/client-network';
import { createRateLimiter } from '../http/rate-limiter';
import { defineRoute } from '../http/route';
import { redeemConsent, startConsent } from './consent';
import { deleteExpiredConsentStates, findReturnUrl } from './consent-states';
import { findOrCreateIdentityUser } from './identities';
import { classifyConsentError } from './vendor-policies';

export function createOAuthFeature(context: ServerContext): Feature {
  const consentsPerCaller = createRateLimiter(context.pool, {
    name: 'consents',
    maxCalls: 120,
    windowSeconds: 3600,
  });

  return {
    routes: [
      defineRoute(endpoints.listSignInProviders, ({ query }) => {
        const { providers } = computeFlags(context, query.region ?? UNKNOWN_REGION);
        return { providers: oauthProviderSchema.options.filter((provider) => providers[provider]) };
      }),

      defineRoute(endpoints.startProviderSignIn, async ({ body, request }) => {
        await consentsPerCaller.countCall(getClientNetwork(request));
        requireProviderInRegion(context, body.region ?? UNKNOWN_REGION, body.provider);
        return startConsent(context, body, null);
      }),

      defineRoute(endpoints.signInWithProvider, async ({ body }) => {
        const { identity } = await redeemConsent(context, body, null);
        const user = await findOrCreateIdentityUser(context, identity, body);
        return { token: await createSession(context, user.id), user };
      }),

      defineRoute(endpoints.startMailboxConsent, async ({ user, body }) => {
        await consentsPerCaller.countCall(user.id);
        const account = body.accountId
          ? await getAccountRow(context.db, user.id, body.accountId)
          : null;
        if (!account) requireProviderInRegion(context, user.region, body.provider);
        return startConsent(context, body, { userId: user.id, loginHint: account?.address });
      }),

      // Redeems nothing: only the app that holds the PKCE verifier can use the code.
      defineRoute(serverEndpoints.forwardConsent, async ({ query, response }) => {
        const { state = '', code } = query;
        const returnUrl = await findReturnUrl(context, state);
        const parameters = new URLSearchParams({ state });
        if (returnUrl && code) parameters.set('code', code);
        else parameters.set('error', classifyConsentError(query.error, query.error_description));
        response.redirect(
          `${returnUrl ?? `${context.webApp.url}consent`}?${parameters.toString()}`,
        );
      }),
    ],
    jobs: [
      {
        name: 'delete-expired-consent-states',
        intervalSeconds: 3600,
        run: () => deleteExpiredConsentStates(context),
      },
    ],
  };
}
