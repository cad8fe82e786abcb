import type { OAuthAdapter } from '../oauth-adapter';

export function createGraphAdapter(_options: { apiOrigin: string }): OAuthAdapter {
  const throwNotImplemented = () => {
    throw new Error('The Graph adapter is not implemented');
  };
  return { testConnection: throwNotImplemented, createProvider: throwNotImplemented };
}
