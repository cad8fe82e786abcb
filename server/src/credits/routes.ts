import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { defineRoute } from '../http/route';
import { listUsage } from './usage';
import { getWallet } from './wallets';

export function createCreditsFeature({ db, clock }: ServerContext): Feature {
  return {
    routes: [
      defineRoute(endpoints.getWallet, ({ user }) => getWallet(db, user.id, clock.now())),
      defineRoute(endpoints.listUsage, async ({ user, query }) => ({
        entries: await listUsage(db, user.id, query.limit),
      })),
    ],
    exportUserData: async (userId) => ({
      wallet: await getWallet(db, userId, clock.now()),
      usage: await listUsage(db, userId, null),
    }),
  };
}
