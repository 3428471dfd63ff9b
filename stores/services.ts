import { createContext, use, useMemo } from 'react';
import { createApiClient, type ApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

/** An API client for the routes that need no session. */
export function usePublicApi(): ApiClient {
  const services = useServices();
  return useMemo(() => createApiClient(services), [services]);
}
