import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { HStack } from '@/components/common/Stack';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import {
  appendPeriod,
  buildPresetIntervals,
  DEFAULT_PERIOD_PRESET,
  findIntervalError,
  formatPeriodTime,
  MAX_PERIOD,
  parsePeriodTime,
  shiftPeriodsFrom,
  type PeriodInterval,
} from '@/domain/timetable/periodTimes';
import { useActiveClass } from '@/stores/classes';
import { usePeriodTimes, useSavePeriodTimes } from '@/stores/timetable';
import { useEditorSubmission } from '../../shell/useEditorSubmission';
import { PeriodTimeRow } from './PeriodTimeRow';
import { PresetChoices } from './PresetChoices';

export function PeriodTimesScreen(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass } = useActiveClass();
  const savePeriodTimes = useSavePeriodTimes();
  const savedIntervals = usePeriodTimes().map(parsePeriodTime);
  const initialIntervals = savedIntervals.length > 0 ? savedIntervals : buildPresetIntervals(DEFAULT_PERIOD_PRESET);
  const form = useForm({ defaultValues: { intervals: initialIntervals } });

  function validateIntervals(value: PeriodInterval[]): string | undefined {
    const invalidIndex = value.findIndex((interval, index) => findIntervalError(interval, value[index - 1]));
    return invalidIndex === -1 ? undefined : t('timetable.times.invalid', { period: invalidIndex + 1 });
  }

  const {
    field: { value: intervals, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'intervals', rules: { validate: validateIntervals } });
  const submission = useEditorSubmission(form, (values) => savePeriodTimes(values.intervals.map(formatPeriodTime)));

  return (
    <FormScreen
      title={t('timetable.times.title')}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('common.save')}
      {...submission}
      errorMessage={fieldState.error?.message ?? submission.errorMessage}
    >
      <Section title={t('timetable.times.presets')}>
        <PresetChoices intervals={intervals} onChoose={onChange} />
      </Section>
      <Section title={t('timetable.times.startAndEnd')}>
        <Hint text={t('timetable.times.shiftHint')} />
        {intervals.map((interval, index) => (
          <PeriodTimeRow
            key={index}
            period={index + 1}
            interval={interval}
            previousInterval={intervals[index - 1]}
            onStartChange={(minutes) => onChange(shiftPeriodsFrom(intervals, index, minutes - interval.startMinutes))}
            onEndChange={(endMinutes) =>
              onChange(intervals.map((other) => (other === interval ? { ...other, endMinutes } : other)))
            }
          />
        ))}
        <HStack>
          <IconButton
            variant="outline"
            icon={Minus}
            label={t('timetable.times.removePeriod')}
            onPress={() => onChange(intervals.slice(0, -1))}
            disabled={intervals.length === 1}
          />
          <Button
            variant="outline"
            icon={Plus}
            label={t('timetable.times.addPeriod')}
            onPress={() => onChange(appendPeriod(intervals))}
            disabled={intervals.length === MAX_PERIOD}
            fills
          />
        </HStack>
      </Section>
    </FormScreen>
  );
}
