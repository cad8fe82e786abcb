import type { Feature, ServerContext } from '../context';

export function createCreditsFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
