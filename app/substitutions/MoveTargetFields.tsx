import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { SelectField } from '@/components/ui/SelectField';
import { listPeriods, MAX_PERIOD } from '@/domain/timetable/periodTimes';
import type { Schemas } from '@/services/api/types';
import { formatPeriods } from '../timetable/lessonText';

export interface LessonChangeValues extends Pick<Schemas['Substitution'], 'kind' | 'room' | 'teacher' | 'note'> {
  /** Null if the change applies to every period of the lesson. */
  singlePeriod: number | null;
  targetDate: string;
  targetPeriod: number | null;
}

interface MoveTargetFieldsProps {
  control: Control<LessonChangeValues>;
  /** The length of the lesson that moves. */
  periodCount: number;
}

export function MoveTargetFields({ control, periodCount }: MoveTargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const date = useController({ control, name: 'targetDate' });
  const period = useController({
    control,
    name: 'targetPeriod',
    rules: { required: t('substitutions.periodRequired') },
  });
  const periodOptions = listPeriods(1, MAX_PERIOD - periodCount + 1).map((firstPeriod) => ({
    value: firstPeriod,
    label: formatPeriods(t, { firstPeriod, lastPeriod: firstPeriod + periodCount - 1 }),
  }));
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('substitutions.newDate')}
        value={date.field.value}
        onChange={date.field.onChange}
        errorMessage={date.fieldState.error?.message}
      />
      <SelectField
        label={t('substitutions.newPeriod')}
        options={periodOptions}
        value={period.field.value}
        onChange={period.field.onChange}
        errorMessage={period.fieldState.error?.message}
      />
    </>
  );
}
