import { create as createAxios } from 'axios';
import type { Billing, Offer } from '../../services/ai/billing';
import { requireUserId } from '../../store/session';

const POLL_INTERVAL_MS = 2000;

interface EventList {
  events: unknown[];
}

/** The Billing of development and tests: a client of dev/stand-ins/store-server.ts. */
export function createLocalBilling(storeUrl: string): Billing {
  const store = createAxios({ baseURL: storeUrl });
  const getUserPath = (action: string) => `/users/${requireUserId()}/${action}`;

  return {
    getOffer: async () => (await store.get<Offer>('/offer')).data,
    async purchase() {
      await store.post(getUserPath('purchase'));
      return 'purchased';
    },
    restore: async () =>
      (await store.post<EventList>(getUserPath('restore'))).data.events.length > 0,
    onRenewalOrExpiry(callback) {
      let eventCount = 0;
      async function checkEvents() {
        const { events } = (await store.get<EventList>(getUserPath('events'))).data;
        if (events.length !== eventCount) callback();
        eventCount = events.length;
      }
      const timer = setInterval(() => void checkEvents().catch(() => undefined), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
