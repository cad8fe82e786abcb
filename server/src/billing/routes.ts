import type { Feature, ServerContext } from '../context';

export function createBillingFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
