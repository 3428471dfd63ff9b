import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '@/locales/useLocale';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { Services } from '@/services/services';
import { CACHE_PREFIX } from '@/services/storage';
import { useIsOnline } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';

// Removed with the session, so that the server cannot link two accounts that share a phone.
const INSTALLATION_ID_KEY = `${CACHE_PREFIX}push/installationId`;

async function registerPhone({ storage, createId, pushGateway }: Services, api: ApiClient): Promise<void> {
  const platform = Platform.OS;
  if (platform !== 'ios' && platform !== 'android') {
    return;
  }
  const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? createId();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  await pushGateway.register(installationId, platform, api);
}

function handleFailure(error: unknown): void {
  // A failed request is repeated when the connection returns or the app starts.
  if (!(error instanceof NetworkError || error instanceof ApiError)) {
    console.error(error);
  }
}

/** Registers again after a change of language, which renames Android's notification channels. */
export function useDeviceRegistration(): void {
  const services = useServices();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const locale = useLocale();
  useEffect(() => void registerPhone(services, api).catch(handleFailure), [api, isOnline, locale, services]);
}
