import { z } from 'zod';
import { ProviderError } from '../providers/provider-error';
import type { OAuthClient } from './oauth-client';

export const TOKEN_REQUEST_TIMEOUT_MS = 10_000;

/** Only these need the user. `invalid_client` is the operator's fault, and disconnects nobody. */
const SIGN_IN_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
  id_token: z.string().optional(),
  scope: z.string().optional(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

const errorResponseSchema = z
  .object({ error: z.string().max(100) })
  .catch({ error: 'no error code' });

export interface OAuthTokens {
  accessToken: string;
  /** Epoch milliseconds. */
  accessTokenExpiresAt: number;
  refreshToken: string;
}

function createTokenError(client: OAuthClient, response: Response, body: unknown): ProviderError {
  const { error } = errorResponseSchema.parse(body);
  const message = `The ${client.provider} token endpoint answered ${response.status} with ${error}`;
  if (response.status === 429) {
    return new ProviderError('throttled', message, {
      retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || undefined,
    });
  }
  return new ProviderError(
    response.status < 500 && SIGN_IN_ERRORS.includes(error) ? 'needsSignIn' : 'unavailable',
    message,
  );
}

/** Posts `grant` to the token endpoint. Rejects with a ProviderError. */
export async function requestTokens(
  client: OAuthClient,
  grant: Record<string, string>,
): Promise<TokenResponse> {
  const response = await fetch(client.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      ...grant,
      client_id: client.clientId,
      client_secret: client.clientSecret,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(TOKEN_REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new ProviderError('unavailable', `The ${client.provider} token endpoint did not answer`, {
      cause,
    });
  });
  const body: unknown = await response.json().catch(() => null);
  const tokens = tokenResponseSchema.safeParse(body);
  if (!response.ok || !tokens.success) throw createTokenError(client, response, body);
  return tokens.data;
}

/** Microsoft rotates the refresh token. Google returns none, so `refreshToken` stays. */
export function convertTokenResponse(
  response: TokenResponse,
  refreshToken: string,
  now: Date,
): OAuthTokens {
  return {
    accessToken: response.access_token,
    accessTokenExpiresAt: now.getTime() + response.expires_in * 1000,
    refreshToken: response.refresh_token ?? refreshToken,
  };
}
