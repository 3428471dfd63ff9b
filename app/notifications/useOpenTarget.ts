import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '@/services/push/types';
import { usePreferences } from '@/stores/preferences';
import { useHasActiveClass } from '../navigation/conditions';
import { useTargetAction } from './useTargetAction';

/** Returns a function that opens the item of a notification or reminder in its own class. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const hasActiveClass = useHasActiveClass();
  const getTargetAction = useTargetAction();

  return ({ classId, targetType, targetId }) => {
    if (classId === null || (hasActiveClass && classId === usePreferences.getState().activeClassId)) {
      navigation.dispatch(getTargetAction({ classId, targetType, targetId }, 'push'));
      return;
    }
    // Open editors belong to the active class. They close, and ask about unsaved changes, before it changes.
    const route = { name: 'ClassChange', params: { classId, targetType, targetId: targetId ?? undefined } };
    navigation.dispatch(CommonActions.reset({ routes: hasActiveClass ? [{ name: 'Tabs' }, route] : [route] }));
  };
}
