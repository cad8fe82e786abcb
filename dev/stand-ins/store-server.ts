import { planEventSchema, type PlanEvent } from '@letterdone/core';
import cors from 'cors';
import dayjs from 'dayjs';
import express from 'express';
import { randomBytes, randomUUID } from 'node:crypto';
import { startHttpListener } from './listen';

const OFFER = {
  price: '$4.99',
  period: 'month',
  terms:
    'Includes 500 AI credits each month. Renews monthly until you cancel in your store account. Unused monthly credits do not carry over.',
};

export interface StoreServerOptions {
  /** The API's address. A function, because the API starts later, with this store's secret. */
  getApiUrl: () => string;
  port?: number;
  host?: string;
}

/** An app store: it keeps each user's subscription events and posts them to the API. */
export async function startStoreServer({ getApiUrl, port, host }: StoreServerOptions) {
  const webhookSecret = randomBytes(24).toString('base64url');
  const events: PlanEvent[] = [];
  const listEvents = (userId: string) => events.filter((event) => event.userId === userId);

  async function deliverEvent(event: PlanEvent): Promise<void> {
    const response = await fetch(`${getApiUrl()}/billing/events`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${webhookSecret}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(event),
    });
    const responseText = await response.text();
    if (!response.ok)
      throw new Error(`POST /billing/events gave ${response.status}: ${responseText}`);
  }

  /** Resolves once the API has received the event. */
  function sendEvent(userId: string, type: PlanEvent['type']): Promise<void> {
    const startsPeriod = type === 'purchase' || type === 'renewal';
    const event = {
      id: randomUUID(),
      type,
      userId,
      // Derived from the user, because the API's database outlives this process.
      subscriptionId: `subscription-${userId}`,
      occurredAt: new Date().toISOString(),
      periodEnd: startsPeriod ? dayjs().add(1, 'month').toISOString() : undefined,
    };
    return deliverEvent(event).finally(() => events.push(event));
  }

  const app = express().use(cors());
  app.get('/offer', (_request, response) => response.json(OFFER));
  app.get('/users/:userId/events', ({ params }, response) =>
    response.json({ events: listEvents(params.userId) }),
  );
  app.post('/users/:userId/restore', async ({ params }, response) => {
    for (const event of listEvents(params.userId)) await deliverEvent(event);
    response.json({ events: listEvents(params.userId) });
  });
  app.post('/users/:userId/:type', async ({ params }, response) => {
    await sendEvent(params.userId, planEventSchema.shape.type.parse(params.type));
    response.json({ events: listEvents(params.userId) });
  });

  const listener = await startHttpListener(app, port, host);
  return { ...listener, settings: { BILLING_WEBHOOK_SECRET: webhookSecret }, sendEvent };
}

export type StoreServer = Awaited<ReturnType<typeof startStoreServer>>;
