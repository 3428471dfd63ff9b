import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { NotificationTarget } from '@/services/push/types';
import { useSession } from '@/stores/session';
import { selectRecordsById } from '@/stores/sync/selectors';

/** Returns a function that gives the navigation action which shows a target of the active class. */
export function useTargetAction(): (target: NotificationTarget, mode: 'push' | 'replace') => NavigationAction {
  const { sync } = useSession();

  function findSubstitutionDate({ classId, targetId }: NotificationTarget): string | undefined {
    return selectRecordsById(sync.store.getState().scopes, 'substitutions', classId ?? '')[targetId ?? '']?.date;
  }

  return (target, mode) => {
    switch (target.targetType) {
      case 'task':
        return StackActions[mode]('TaskDetail', { taskId: target.targetId });
      case 'event':
        return StackActions[mode]('EventDetail', { eventId: target.targetId });
      case 'letter':
        return StackActions[mode]('LetterDetail', { letterId: target.targetId });
      case 'reminders':
        return StackActions[mode]('Reminders');
      case 'settings':
        return StackActions[mode]('NotificationSettings');
      case 'chat':
        return StackActions.popTo('Tabs', { screen: 'Chat' });
      case 'timetable':
        return StackActions.popTo('Tabs', { screen: 'Timetable', params: { date: findSubstitutionDate(target) } });
      default:
        // A type from a URL or from a newer server.
        return StackActions.popTo('Tabs', { screen: 'Overview' });
    }
  };
}
