import type { Schemas } from '@/services/api/types';

export type ReminderFormValues = Pick<Schemas['Reminder'], 'targetType' | 'targetId' | 'text' | 'repeat'> & {
  /** Null follows the first quick choice, which can change with the target. */
  fireAt: string | null;
};
