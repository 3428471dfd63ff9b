import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '@/services/push/types';
import { usePreferences } from '@/stores/preferences';
import { useTargetAction } from './useTargetAction';

/** Returns a function that opens the item of a notification or reminder in its own class. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const getTargetAction = useTargetAction();

  return ({ classId, targetType, targetId }) => {
    if (classId === null || classId === usePreferences.getState().activeClassId) {
      navigation.dispatch(getTargetAction({ classId, targetType, targetId }, 'push'));
      return;
    }
    // Open editors belong to the active class. They close, and ask about unsaved changes, before it changes.
    const route = { name: 'ClassChange', params: { classId, targetType, targetId: targetId ?? undefined } };
    navigation.dispatch((state) =>
      CommonActions.reset({ routes: [...state.routeNames.slice(0, 1).map((name) => ({ name })), route] }),
    );
  };
}
