import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { requestConfirmation } from '@/stores/dialog';
import { useServices } from '@/stores/services';
import { signOut, useSession } from '@/stores/session';
import { useAsyncAction } from '../shell/useAsyncAction';
import { hasDrafts } from '../shell/useDraft';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const signOutAction = useAsyncAction(async () => {
    const unsentCount = session.sync.store.getState().mutations.length;
    const hasUnsentDrafts = await hasDrafts(services.storage, session.userId);
    const message = t('auth.signOutMessage', { count: unsentCount });
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message: hasUnsentDrafts ? `${message}\n\n${t('auth.signOutDraftWarning')}` : message,
      confirmLabel: t('auth.signOut'),
      isDestructive: unsentCount > 0 || hasUnsentDrafts,
    });
    if (isConfirmed) {
      await signOut(services, session);
    }
  });
  return <Button variant="outline" icon={LogOut} label={t('auth.signOut')} onPress={signOutAction.run} />;
}
