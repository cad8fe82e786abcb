import { ApiError, serverEndpoints } from '@letterdone/core';
import { sql } from 'kysely';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';

export function createMonitoringFeature({ db }: ServerContext): Feature {
  return {
    routes: [
      defineRoute(serverEndpoints.getHealth, async () => {
        await sql`select 1`.execute(db).catch(() => {
          throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
        });
        return { status: 'ok' };
      }),
    ],
  };
}
