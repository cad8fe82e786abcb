import type { Feature, ServerContext } from '../context';

export function createTodosFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
