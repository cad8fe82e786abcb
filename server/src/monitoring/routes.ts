import { serverEndpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { checkHealth } from './health';

export function createMonitoringFeature({ db }: ServerContext): Feature {
  return { routes: [defineRoute(serverEndpoints.getHealth, () => checkHealth(db))] };
}
