import type { Feature, ServerContext } from '../context';

export function createReadingFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
