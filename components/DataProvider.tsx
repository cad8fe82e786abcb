import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ServicesContext, type Services } from '../hooks/useServices';
import { startDataLayer } from '../services/dataLayer';
import { queryClient } from '../services/api/queryClient';

interface DataProviderProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services and the query client, and runs the data layer while it is mounted. */
export function DataProvider({ services, children }: DataProviderProps) {
  useEffect(() => startDataLayer(services.backend), [services.backend]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
