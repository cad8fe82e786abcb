import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { computeFlags } from './flags';

export function createFlagsFeature(context: ServerContext): Feature {
  return {
    routes: [defineRoute(endpoints.getFlags, ({ user }) => computeFlags(context, user.region))],
  };
}
