import type { OAuthAdapter } from '../oauth-adapter';

export function createGmailAdapter(_options: { apiOrigin: string }): OAuthAdapter {
  const throwNotImplemented = () => {
    throw new Error('The Gmail adapter is not implemented');
  };
  return { testConnection: throwNotImplemented, createProvider: throwNotImplemented };
}
