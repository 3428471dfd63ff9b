import { useTranslation } from 'react-i18next';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useSession } from '@/stores/session';

interface SafetyActions {
  setUserHidden: (userId: string, hidden: boolean) => Promise<void>;
  setMemberMuted: (userId: string, muted: boolean) => Promise<void>;
  /** Asks first, because a deleted message cannot be restored. */
  deleteMessage: (messageId: string) => Promise<void>;
}

export function useSafetyActions(): SafetyActions {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  return {
    async setUserHidden(userId, hidden) {
      const options = { params: { path: { classId, userId } }, body: { hidden } };
      const response = api.PUT('/classes/{classId}/chat/hidden-users/{userId}', options);
      await sync.cacheResponse('chatHiddenUsers', unwrapData(response));
    },
    async setMemberMuted(userId, muted) {
      const options = { params: { path: { classId, userId } }, body: { muted } };
      await sync.cacheResponse('chatMutes', unwrapData(api.PUT('/classes/{classId}/chat/mutes/{userId}', options)));
    },
    async deleteMessage(id) {
      const isConfirmed = await requestConfirmation({
        title: t('chat.deleteTitle'),
        message: t('chat.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await sync.cacheResponse('chatMessages', unwrapData(api.DELETE('/chat/{id}', { params: { path: { id } } })));
      }
    },
  };
}
