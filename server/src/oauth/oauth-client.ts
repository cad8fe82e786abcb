import { ApiError, type OAuthProvider } from '@letterdone/core';
import type { ServerParts } from '../context';
import type { VendorEndpoints } from '../providers/vendor-endpoints';

export interface OAuthClient extends VendorEndpoints {
  provider: OAuthProvider;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

/** Throws `feature_unavailable` where the operator has registered no client. */
export function getOAuthClient(
  { settings, vendors }: ServerParts,
  provider: OAuthProvider,
): OAuthClient {
  const prefix = provider === 'google' ? 'GOOGLE' : 'MICROSOFT';
  const clientId = settings[`${prefix}_CLIENT_ID`];
  const clientSecret = settings[`${prefix}_CLIENT_SECRET`];
  if (!clientId || !clientSecret)
    throw new ApiError('feature_unavailable', `${prefix}_CLIENT_ID is not set`);
  return {
    ...vendors[provider],
    provider,
    clientId,
    clientSecret,
    redirectUri: `${settings.PUBLIC_URL}/oauth/callback`,
  };
}
