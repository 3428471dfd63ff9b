import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import { listPeriods, MAX_PERIOD } from '@/domain/timetable/periodTimes';
import { SLOT_WEEK_TYPES, type DraftSlot } from '@/domain/timetable/slotDraft';
import { WEEKDAYS } from '@/domain/timetable/week';
import { useDateFormat } from '@/locales/useDateFormat';
import { formatWeekday } from '../lessonText';

export function SlotPositionFields({ control }: { control: Control<DraftSlot> }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { field: weekday } = useController({ control, name: 'weekday' });
  const { field: period } = useController({ control, name: 'period' });
  const { field: weekType } = useController({ control, name: 'weekType' });
  return (
    <>
      <SelectField
        label={t('timetable.slot.weekday')}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(formatDate, value, 'weekday') }))}
        value={weekday.value}
        onChange={weekday.onChange}
      />
      <SelectField
        label={t('timetable.slot.period')}
        options={listPeriods(1, MAX_PERIOD).map((value) => ({
          value,
          label: t('timetable.periods.title', { period: value }),
        }))}
        value={period.value}
        onChange={period.onChange}
      />
      <SelectField
        label={t('timetable.slot.weeks')}
        options={SLOT_WEEK_TYPES.map((value) => ({ value, label: t(`timetable.weekTypes.${value}`) }))}
        value={weekType.value}
        onChange={weekType.onChange}
      />
    </>
  );
}
