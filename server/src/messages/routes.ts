import type { Feature, ServerContext } from '../context';

export function createMessagesFeature(_context: ServerContext): Feature {
  return { routes: [] };
}
