import type { Feature, ServerContext } from '../context';

export function createAccountsFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
