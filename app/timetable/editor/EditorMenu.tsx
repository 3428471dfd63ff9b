import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { removeFromWeek } from '@/domain/timetable/slotDraft';
import { usePeriodTimes, useWeekRotation } from '@/stores/timetable';
import { confirmDiscard } from '../../shell/useDiscardGuard';
import { formatTime } from '../lessonText';
import { WeekRotationSheet } from '../settings/WeekRotationSheet';
import type { SlotDraft } from './useSlotDraft';

/** The editor's settings button and the sheet that it opens. */
export function EditorMenu({ draft }: { draft: SlotDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rotation = useWeekRotation();
  const periodTimes = usePeriodTimes();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rotation'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const timesSummary = periodTimes[0]
    ? t('timetable.times.summary', { count: periodTimes.length, time: formatTime(periodTimes[0].startTime) })
    : t('timetable.times.notSet');

  function openScreen(name: 'PeriodTimes' | 'Subjects'): void {
    closeSheet();
    navigation.navigate(name);
  }

  async function openImport(): Promise<void> {
    closeSheet();
    // An import replaces every slot that the draft is based on.
    if (!draft.hasEdits || (await confirmDiscard())) {
      draft.discardEdits();
      navigation.navigate('TimetableImport');
    }
  }

  function clearSlots(): void {
    closeSheet();
    draft.changeSlots(draft.slots.map((slot) => removeFromWeek(slot, 'all')));
  }

  return (
    <>
      <IconButton icon={Settings2} label={t('timetable.editor.settings')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={t('timetable.editor.settings')} onClose={closeSheet}>
          <Row
            icon={Clock}
            title={t('timetable.times.title')}
            subtitle={timesSummary}
            onPress={() => openScreen('PeriodTimes')}
          />
          <Row
            icon={Repeat}
            title={t('timetable.rotation.title')}
            subtitle={rotation ? t(`timetable.rotation.modes.${rotation.mode}`) : t('timetable.rotation.off')}
            onPress={() => setOpenSheet('rotation')}
          />
          <Row
            icon={LibraryBig}
            title={t('subjects.title')}
            subtitle={t('subjects.menuSubtitle')}
            onPress={() => openScreen('Subjects')}
          />
          <Row
            icon={FileUp}
            title={t('timetable.importFile')}
            subtitle={t('timetable.editor.importSubtitle')}
            onPress={() => void openImport()}
          />
          {draft.slots.length > 0 && (
            <Row
              icon={Trash2}
              title={t('timetable.editor.clear')}
              subtitle={t('timetable.editor.clearSubtitle')}
              onPress={clearSlots}
            />
          )}
        </Sheet>
      )}
      {openSheet === 'rotation' && <WeekRotationSheet onClose={closeSheet} />}
    </>
  );
}
