import type { Feature, ServerContext } from '../context';

export function createAiFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
