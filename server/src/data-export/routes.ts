import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';

export function createDataExportFeature({ clock }: ServerContext, features: Feature[]): Feature {
  return {
    routes: [
      defineRoute(endpoints.exportUserData, async ({ user }) => {
        const userData = { exportedAt: clock.now().toISOString(), user };
        for (const feature of features)
          Object.assign(userData, await feature.exportUserData?.(user.id));
        return userData;
      }),
    ],
  };
}
