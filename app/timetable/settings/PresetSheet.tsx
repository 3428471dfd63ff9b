import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { formatPeriodTime, type PeriodInterval } from '@/domain/timetable/periodTimes';
import { useSavePeriodTimes } from '@/stores/timetable';
import { useSheetAction } from '../../shell/useSheetAction';
import { PresetChoices } from './PresetChoices';

/** Gives a class its first period times with one tap. */
export function PresetSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePeriodTimes = useSavePeriodTimes();
  const [chosenIntervals, setChosenIntervals] = useState<PeriodInterval[]>([]);
  const saveAction = useSheetAction(async (intervals: PeriodInterval[]) => {
    setChosenIntervals(intervals);
    await savePeriodTimes(intervals.map(formatPeriodTime));
    onClose();
  });

  function openScreen(name: 'PeriodTimes' | 'TimetableImport'): void {
    onClose();
    navigation.navigate(name);
  }

  const actions = (
    <>
      <Button
        variant="outline"
        label={t('timetable.times.enterOwn')}
        onPress={() => openScreen('PeriodTimes')}
        isLoading={saveAction.isPending}
      />
      <Button
        variant="plain"
        label={t('timetable.importFile')}
        onPress={() => openScreen('TimetableImport')}
        isCompact
      />
    </>
  );
  return (
    <Sheet
      title={t('timetable.times.question')}
      description={t('timetable.times.presetHint')}
      onClose={onClose}
      actions={actions}
    >
      <PresetChoices intervals={chosenIntervals} onChoose={saveAction.run} />
      <ErrorText message={saveAction.errorMessage} />
    </Sheet>
  );
}
