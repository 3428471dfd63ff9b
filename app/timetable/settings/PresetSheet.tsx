import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { formatPeriodTime, type PeriodInterval } from '@/domain/timetable/periodTimes';
import { useSavePeriodTimes } from '@/stores/timetable';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { PresetChoices } from './PresetChoices';

/** Gives a class its first period times with one tap. */
export function PresetSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePeriodTimes = useSavePeriodTimes();
  const [chosenIntervals, setChosenIntervals] = useState<PeriodInterval[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const saveAction = useAsyncAction(
    async (intervals: PeriodInterval[]) => {
      setChosenIntervals(intervals);
      setErrorMessage(undefined);
      await savePeriodTimes(intervals.map(formatPeriodTime));
      onClose();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  function openPeriodTimes(): void {
    onClose();
    navigation.navigate('PeriodTimes');
  }

  return (
    <Sheet
      title={t('timetable.times.question')}
      description={t('timetable.times.presetHint')}
      onClose={onClose}
      actions={
        <Button
          variant="outline"
          label={t('timetable.times.enterOwn')}
          onPress={openPeriodTimes}
          isLoading={saveAction.isPending}
        />
      }
    >
      <PresetChoices intervals={chosenIntervals} onChoose={saveAction.run} />
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
