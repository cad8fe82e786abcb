import { ApiError } from '@letterdone/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { OAuthClient } from './oauth-client';

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  email: string;
  /** Whether the provider is the authority for `email`. */
  isEmailVerified: boolean;
  name: string;
}

const claimsSchema = z.object({
  iss: z.string(),
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  tid: z.guid().optional(),
  email: z.string().optional(),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
  preferred_username: z.string().optional(),
  name: z.string().default(''),
});
type Claims = z.infer<typeof claimsSchema>;

const keySets = new Map<string, ReturnType<typeof createRemoteJWKSet>>();

/** jose caches the keys, and fetches them again for an unknown `kid`. */
function getKeySet(keysUrl: string) {
  const keySet = keySets.get(keysUrl) ?? createRemoteJWKSet(new URL(keysUrl));
  keySets.set(keysUrl, keySet);
  return keySet;
}

function createInvalidTokenError(reason: string): ApiError {
  return new ApiError('sign_in_failed', `The ID token is invalid: ${reason}`);
}

/** Google vouches only for the addresses that it hosts. A Microsoft tenant can claim any address. */
function isEmailVerified(client: OAuthClient, email: string, claims: Claims): boolean {
  if (client.provider !== 'google') return false;
  return email.endsWith('@gmail.com') || (claims.email_verified === true && Boolean(claims.hd));
}

export async function verifyIdToken(
  client: OAuthClient,
  idToken: string,
  nonce: string,
): Promise<ProviderIdentity> {
  const keySet = getKeySet(client.keysUrl);
  const { payload, protectedHeader } = await jwtVerify(idToken, keySet, {
    algorithms: ['RS256'],
    audience: client.clientId,
    clockTolerance: 60,
  }).catch((error: unknown) => {
    if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout))
      throw createInvalidTokenError(error.code);
    throw new ApiError('server_unreachable', `The ${client.provider} signing keys are unreachable`);
  });
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) throw createInvalidTokenError('a claim is missing or malformed');
  if (claims.nonce !== nonce) throw createInvalidTokenError('nonce differs');

  // Microsoft's issuer is a template, and each of its keys names the issuer that it may sign for.
  const insertTenant = (template: string) => template.replace('{tenantid}', claims.tid ?? '');
  const issuers = client.issuers.map(insertTenant);
  const key = keySet.jwks()?.keys.find(({ kid }) => kid === protectedHeader.kid);
  const keyIssuer = key && 'issuer' in key ? insertTenant(String(key.issuer)) : claims.iss;
  if (!issuers.includes(claims.iss) || keyIssuer !== claims.iss)
    throw createInvalidTokenError('iss differs');

  const email = (claims.email ?? claims.preferred_username ?? '').toLowerCase();
  return {
    // Google spells its issuer in two ways, and both are one identity.
    issuer: issuers[0] ?? claims.iss,
    subject: claims.sub,
    email,
    isEmailVerified: isEmailVerified(client, email, claims),
    name: claims.name,
  };
}
