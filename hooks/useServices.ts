import { createContext, useContext } from 'react';
import type { Backend } from '../services/api/backend';
import type { Billing } from '../services/ai/billing';

/** What an entry point hands to `createApp`. */
export interface Services {
  backend: Backend;
  /** Without it, the app shows no Subscribe and no Restore purchases. */
  billing?: Billing;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
