import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useSubjectStyle, type SubjectStyle } from '@/components/ui/subjectStyle';
import type { ReminderTarget } from '@/domain/reminders';
import { joinPhrases } from '@/locales/joinPhrases';
import { useOptionalClassId } from '@/stores/optionalClass';
import { useUserClass } from '@/stores/classes';
import { useRecord } from '@/stores/records';
import { useReminderTarget, type TargetReference } from '@/stores/reminders';
import { useTheme } from '@/stores/theme';
import { getEventStyle } from '../calendar/eventStyle';

interface ReminderAppearance extends SubjectStyle {
  target: ReminderTarget | undefined;
  /** The subject or kind of item, after the class if that is not the active one. Empty for plain free text. */
  category: string;
}

export function useReminderAppearance(reference: TargetReference): ReminderAppearance {
  const { t } = useTranslation();
  const theme = useTheme();
  const target = useReminderTarget(reference);
  const className = useUserClass(reference.classId)?.schoolClass.name;
  const isInActiveClass = useOptionalClassId() === reference.classId;
  const subject = useRecord('subjects', reference.classId ?? '', target?.subjectId ?? '');
  const subjectStyle = useSubjectStyle(subject);
  const isEvent = reference.targetType === 'event';
  return {
    ...subjectStyle,
    ...(!subject && { icon: Bell }),
    ...(target?.eventVisibility && getEventStyle(theme, target.eventVisibility)),
    target,
    category: joinPhrases(!isInActiveClass && className, subject?.name, isEvent && t('reminders.targetTypes.event')),
  };
}
