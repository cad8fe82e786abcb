import type { Feature, ServerContext } from '../context';

export function createFlagsFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
