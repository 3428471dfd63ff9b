import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '@/domain/changedFields';
import { listProvisionalOccurrences } from '@/domain/reminders';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useReminderWrites, type TargetReference } from '@/stores/reminders';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { selectRecordsById } from '@/stores/sync/selectors';
import { usePermissionRequest } from '../notifications/usePermissionRequest';

type Reminder = Schemas['Reminder'];
type ReminderContent = Pick<Reminder, 'text' | 'fireAt' | 'repeat'>;

export type ReminderInput = ReminderContent & TargetReference;

interface ReminderActions {
  createReminder: (input: ReminderInput) => Promise<void>;
  updateReminder: (reminder: Reminder, content: ReminderContent) => Promise<void>;
}

/** Saves through the offline queue, and asks for the notification permission if the user has not been asked yet. */
export function useReminderActions(): ReminderActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { sync, userId } = useSession();
  const { createRecord, updateRecord } = useReminderWrites();
  const requestPermission = usePermissionRequest();

  /** What the phone schedules until the server has answered. */
  function buildProvisionalFields({ classId, text, fireAt, repeat }: ReminderInput): Partial<Reminder> {
    const className = classId && selectRecordsById(sync.store.getState().scopes, 'classes', classId)[classId]?.name;
    const notificationText = joinPhrases(className, t('reminders.provisionalText', { text }));
    const laterOccurrences = listProvisionalOccurrences({ fireAt, notificationText }, repeat);
    return {
      userId,
      fireAt,
      notificationText,
      laterOccurrences,
      state: 'scheduled',
      cancelReason: null,
      lastSentAt: null,
    };
  }

  return {
    async createReminder(input) {
      await createRecord(
        userId,
        { ...input, id: createId() },
        buildProvisionalFields(input),
        input.targetId ?? undefined,
      );
      requestPermission();
    },
    async updateReminder(reminder, { text, fireAt, repeat }) {
      const changes = pickChangedFields(reminder, { text, fireAt, repeat });
      if (Object.keys(changes).length > 0) {
        await updateRecord(reminder, changes, buildProvisionalFields({ ...reminder, ...changes }));
        requestPermission();
      }
    },
  };
}
