import { z } from 'zod';
import { queryIntegerSchema, type Endpoint } from '../api';
import { creditWalletSchema, planEventSchema, usageEntrySchema } from './schemas';

export const creditEndpoints = {
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'Get the allowance, the prepaid balance and the state of the plan',
    response: creditWalletSchema,
  },
  listUsage: {
    method: 'GET',
    path: '/usage',
    summary: 'List the latest charges, newest first',
    query: z.object({ limit: queryIntegerSchema.min(1).max(1000).default(50) }),
    response: z.object({ entries: z.array(usageEntrySchema) }),
  },
} as const satisfies Record<string, Endpoint>;

export const billingEndpoints = {
  receivePlanEvent: {
    method: 'POST',
    path: '/billing/events',
    summary: "Apply a store's subscription event; the bearer is BILLING_WEBHOOK_SECRET",
    access: 'secret',
    body: planEventSchema,
    /** False for a repeated or late event, and for an unknown user. */
    response: z.object({ applied: z.boolean() }),
  },
} as const satisfies Record<string, Endpoint>;
