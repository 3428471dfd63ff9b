import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '@/locales/useLocale';
import { unwrapData } from '@/services/api/apiClient';
import { useCurrentUser, useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';

/**
 * Tells the server this device's language, which it uses for mail and notifications.
 * It does not react to the profile's own changes: two devices would overwrite each other forever.
 */
export function useLocaleUpload(): void {
  const { api, sync } = useSession();
  const locale = useLocale();
  const user = useCurrentUser();
  const canUpload = useIsOnline() && user !== undefined;

  const uploadLocale = useEffectEvent(() => {
    if (canUpload && user.locale !== locale) {
      // A failed upload is repeated on the next reconnect or start.
      void Promise.allSettled([sync.cacheResponse('users', unwrapData(api.PATCH('/me', { body: { locale } })))]);
    }
  });
  useEffect(() => uploadLocale(), [canUpload, locale]);
}
