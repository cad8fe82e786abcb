import { z } from 'zod';
import { idSchema, textSchema, type Endpoint } from '../api';
import { deviceLocaleSchema, regionSchema, sessionSchema } from '../users';
import {
  consentGrantSchema,
  consentRequestSchema,
  consentStartSchema,
  oauthProviderSchema,
} from './schemas';

export const oauthEndpoints = {
  listSignInProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'List the providers that offer sign-in in a region',
    access: 'public',
    query: z.object({ region: regionSchema.optional() }),
    response: z.object({ providers: z.array(oauthProviderSchema) }),
  },
  startProviderSignIn: {
    method: 'POST',
    path: '/auth/provider/start',
    summary: 'Get the consent address for a sign-in, which asks for identity only',
    access: 'public',
    body: consentRequestSchema.extend({ region: regionSchema.optional() }),
    response: consentStartSchema,
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/provider',
    summary: "Exchange a provider's authorization code for a session token",
    access: 'public',
    body: consentGrantSchema.extend(deviceLocaleSchema.shape),
    response: sessionSchema,
  },
  startMailboxConsent: {
    method: 'POST',
    path: '/accounts/consent',
    summary:
      'Get the consent address for linking a mailbox or, with accountId, for signing in to it again',
    body: consentRequestSchema.extend({ accountId: idSchema.optional() }),
    response: consentStartSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const oauthCallbackEndpoints = {
  forwardConsent: {
    method: 'GET',
    path: '/oauth/callback',
    summary: "The redirect URI of both OAuth clients: forwards the provider's answer to the app",
    access: 'public',
    query: z
      .object({
        state: textSchema,
        code: textSchema,
        error: textSchema,
        error_description: textSchema,
      })
      .partial(),
    status: 302,
  },
} as const satisfies Record<string, Endpoint>;
