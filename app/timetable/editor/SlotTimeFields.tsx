import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DateTimeField } from '@/components/ui/DateTimeField';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import type { DraftSlot } from '@/domain/timetable/slotDraft';
import { usePeriodTimes } from '@/stores/timetable';
import { formatTimeRange } from '../lessonText';

const INITIAL_CUSTOM_TIME: PeriodTime = { startTime: '08:00', endTime: '08:45' };

export function SlotTimeFields({ control }: { control: Control<DraftSlot> }): ReactElement {
  const { t } = useTranslation();
  const periodTime = usePeriodTimes()[useWatch({ control, name: 'period' }) - 1];

  function validateEndTime(endTime: string | null, { startTime }: DraftSlot): string | undefined {
    return startTime && endTime && endTime <= startTime ? t('timetable.times.errors.endsBeforeStart') : undefined;
  }

  const start = useController({ control, name: 'startTime', rules: { deps: 'endTime' } });
  const end = useController({ control, name: 'endTime', rules: { validate: validateEndTime } });

  function handleCustomTimeChange(hasCustomTime: boolean): void {
    const time = hasCustomTime ? (periodTime ?? INITIAL_CUSTOM_TIME) : undefined;
    start.field.onChange(time?.startTime ?? null);
    end.field.onChange(time?.endTime ?? null);
  }

  return (
    <>
      <SwitchRow
        label={t('timetable.slot.customTime')}
        description={periodTime && t('timetable.slot.defaultTime', { time: formatTimeRange(periodTime) })}
        isOn={start.field.value !== null}
        onChange={handleCustomTimeChange}
      />
      {start.field.value !== null && end.field.value !== null && (
        <>
          <DateTimeField
            mode="time"
            label={t('timetable.slot.start')}
            value={start.field.value}
            onChange={start.field.onChange}
          />
          <DateTimeField
            mode="time"
            label={t('timetable.slot.end')}
            value={end.field.value}
            onChange={end.field.onChange}
            errorMessage={end.fieldState.error?.message}
          />
        </>
      )}
    </>
  );
}
