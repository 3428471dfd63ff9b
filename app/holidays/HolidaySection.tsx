import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Section } from '@/components/ui/Section';
import type { HolidayEntry } from '@/domain/holidays';
import { useSchoolFreeDayWrites } from '@/stores/holidays';
import { useServices } from '@/stores/services';
import { useToday } from '@/stores/time';
import { useIsAdmin } from '../navigation/conditions';
import { showUndoToast } from '../shell/undoToast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { HolidayRow } from './HolidayRow';

function DeleteSchoolFreeDayButton({ holiday }: { holiday: HolidayEntry }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { createSchoolFreeDay, deleteSchoolFreeDay } = useSchoolFreeDayWrites();
  const deleteAction = useAsyncAction(async () => {
    await deleteSchoolFreeDay(holiday.id);
    showUndoToast(t('sync.deleted', { title: holiday.name }), () =>
      createSchoolFreeDay({ ...holiday, id: createId() }),
    );
  });
  return (
    <IconButton
      variant="plain"
      icon={Trash2}
      label={`${t('common.delete')}: ${holiday.name}`}
      onPress={deleteAction.run}
      isLoading={deleteAction.isPending}
      isCompact
    />
  );
}

/** Each row opens its first day in the Calendar, or lets an admin delete it. Renders nothing without `holidays`. */
export function HolidaySection({ title, holidays }: { title: string; holidays: HolidayEntry[] }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  if (holidays.length === 0) {
    return null;
  }

  function openCalendar(date: string): void {
    navigation.navigate('Tabs', { screen: 'Calendar', params: { date } }, { pop: true });
  }

  return (
    <Section title={title}>
      {holidays.map((holiday) => {
        const isDeletable = isAdmin && holiday.kind === 'class';
        return (
          <HolidayRow
            key={holiday.id}
            holiday={holiday}
            isFilled={holiday.kind === 'school' && holiday.endDate >= today}
            onPress={isDeletable ? undefined : () => openCalendar(holiday.startDate)}
            trailingControl={isDeletable && <DeleteSchoolFreeDayButton holiday={holiday} />}
          />
        );
      })}
    </Section>
  );
}
