import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { NotificationTarget } from '@/services/push/types';
import { useUserClass } from '@/stores/classes';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useIsOnline, useRecord } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useTargetAction } from './useTargetAction';

type ClassChangeParams = { classId: string; targetType: NotificationTarget['targetType']; targetId?: string };

/** Makes a target's class the active one as soon as it is cached, then replaces itself with the target. */
export function ClassChangeScreen({ route }: StaticScreenProps<ClassChangeParams>): ReactElement {
  const { classId, targetType, targetId = null } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTargetAction = useTargetAction();
  const isOnline = useIsOnline();
  const isMember = useRecord('memberships', useSession().userId, classId)?.deleted === false;
  const isCached = useUserClass(classId) !== undefined;
  const isActive = usePreferences((state) => state.activeClassId === classId);

  const showTarget = useEffectEvent(() =>
    navigation.dispatch(getTargetAction({ classId, targetType, targetId }, 'replace')),
  );
  useEffect(() => {
    if (isCached && isActive) {
      showTarget();
    } else if (isCached) {
      setPreferences({ activeClassId: classId });
    }
  }, [classId, isActive, isCached]);

  return (
    <Screen footer={<BackBar />} isNarrow>
      {isCached || (isMember && isOnline) ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={SearchX}
          showsSubjects={false}
          title={t('notifications.unavailableTitle')}
          message={t('notifications.unavailableMessage')}
        />
      )}
    </Screen>
  );
}
