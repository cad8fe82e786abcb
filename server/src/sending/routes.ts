import type { Feature, ServerContext } from '../context';

export function createSendingFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
