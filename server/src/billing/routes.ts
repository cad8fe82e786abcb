import { ApiError, serverEndpoints } from '@letterdone/core';
import { timingSafeEqual } from 'node:crypto';
import type { Feature, ServerContext } from '../context';
import { readBearerToken } from '../http/bearer-token';
import { defineRoute, type Route } from '../http/route';
import { applyPlanEvent } from './plan-events';

/** Checks the bearer before `route` validates the body. */
function requireWebhookSecret({ settings, secrets }: ServerContext, route: Route): Route {
  const secret = settings.BILLING_WEBHOOK_SECRET;
  return {
    endpoint: route.endpoint,
    handle(exchange, user) {
      const tokenHash = secrets.computeHmac(readBearerToken(exchange.request) ?? '');
      if (!secret || !timingSafeEqual(tokenHash, secrets.computeHmac(secret))) {
        throw new ApiError('unauthorized', 'The bearer is not BILLING_WEBHOOK_SECRET');
      }
      return route.handle(exchange, user);
    },
  };
}

export function createBillingFeature(context: ServerContext): Feature {
  const eventRoute = defineRoute(serverEndpoints.receivePlanEvent, async ({ body }) => ({
    applied: await applyPlanEvent(context, body),
  }));
  return { routes: [requireWebhookSecret(context, eventRoute)] };
}
