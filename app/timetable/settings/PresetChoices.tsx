import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButton } from '@/components/common/ChoiceButton';
import { HStack, VStack } from '@/components/common/Stack';
import { buildPresetIntervals, PERIOD_PRESETS, type PeriodInterval } from '@/domain/timetable/periodTimes';
import { formatTime } from '../lessonText';

const PRESETS_PER_ROW = 3;
const PRESET_ROWS = [PERIOD_PRESETS.slice(0, PRESETS_PER_ROW), PERIOD_PRESETS.slice(PRESETS_PER_ROW)];

interface PresetChoicesProps {
  intervals: PeriodInterval[];
  onChoose: (intervals: PeriodInterval[]) => void;
}

export function PresetChoices({ intervals, onChoose }: PresetChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VStack gap="sm" role="radiogroup" aria-label={t('timetable.times.presets')}>
      {PRESET_ROWS.map((presets, rowIndex) => (
        <HStack key={rowIndex}>
          {presets.map((preset) => (
            <ChoiceButton
              key={`${preset.startTime}/${preset.lessonMinutes}`}
              title={formatTime(preset.startTime)}
              caption={t('timetable.times.minutes', { minutes: preset.lessonMinutes })}
              isSelected={JSON.stringify(buildPresetIntervals(preset)) === JSON.stringify(intervals)}
              onPress={() => onChoose(buildPresetIntervals(preset))}
            />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
