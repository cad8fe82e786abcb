import type { OAuthProvider } from '@letterdone/core';

export interface VendorEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  keysUrl: string;
  /** The accepted `iss` values of an ID token. `{tenantid}` stands for its `tid` claim. */
  issuers: string[];
  /** The origin of the mail API. */
  apiOrigin: string;
}

export type Vendors = Record<OAuthProvider, VendorEndpoints>;

export const PRODUCTION_VENDORS: Vendors = {
  google: {
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    apiOrigin: 'https://gmail.googleapis.com',
  },
  microsoft: {
    authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    keysUrl: 'https://login.microsoftonline.com/common/discovery/v2.0/keys',
    issuers: ['https://login.microsoftonline.com/{tenantid}/v2.0'],
    apiOrigin: 'https://graph.microsoft.com',
  },
};
