import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Section } from '@/components/ui/Section';
import { moveRange } from '@/domain/dateRange';
import { changeStartTime, findInvalidEndField } from '@/domain/eventPeriodInput';
import type { EventFormValues } from './eventFormValues';

export function PeriodFields({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: period, onChange },
  } = useController({ control, name: 'period', rules: { validate: (value) => !findInvalidEndField(value) } });
  const invalidField = findInvalidEndField(period);
  return (
    <Section title={t('calendar.fields.period')}>
      <SwitchRow
        label={t('calendar.fields.allDay')}
        isOn={period.allDay}
        onChange={(allDay) => onChange({ ...period, allDay })}
      />
      <DateTimeField
        mode="date"
        label={t('calendar.fields.startDate')}
        value={period.startDate}
        onChange={(startDate) => onChange({ ...period, ...moveRange(period, startDate) })}
      />
      {!period.allDay && (
        <DateTimeField
          mode="time"
          label={t('calendar.fields.startTime')}
          value={period.startTime}
          onChange={(startTime) => onChange(changeStartTime(period, startTime))}
        />
      )}
      <DateTimeField
        mode="date"
        label={t('calendar.fields.endDate')}
        value={period.endDate}
        onChange={(endDate) => onChange({ ...period, endDate })}
        errorMessage={invalidField === 'endDate' ? t('calendar.endBeforeStart') : undefined}
      />
      {!period.allDay && (
        <DateTimeField
          mode="time"
          label={t('calendar.fields.endTime')}
          value={period.endTime}
          onChange={(endTime) => onChange({ ...period, endTime })}
          errorMessage={invalidField === 'endTime' ? t('calendar.endBeforeStart') : undefined}
        />
      )}
    </Section>
  );
}
