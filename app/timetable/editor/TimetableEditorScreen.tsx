import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import {
  listCellSlots,
  removeFromWeek,
  toggleSubject,
  type GridCell,
  type SlotWeekType,
} from '@/domain/timetable/slotDraft';
import { useIsOnline } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useClassSubjects } from '@/stores/subjects';
import { usePeriodTimes } from '@/stores/timetable';
import { PresetSheet } from '../settings/PresetSheet';
import { CellSheet } from './CellSheet';
import { EditorActions } from './EditorActions';
import { EditorGrid } from './EditorGrid';
import { ToolPalette, type EditorTool } from './ToolPalette';
import { useSlotDraft } from './useSlotDraft';

export function TimetableEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const draft = useSlotDraft();
  const [firstSubject] = useClassSubjects();
  const [tool, setTool] = useState<EditorTool>(
    firstSubject ? { type: 'subject', subjectId: firstSubject.id } : { type: 'details' },
  );
  const [weekType, setWeekType] = useState<SlotWeekType>('all');
  const [openedCell, setOpenedCell] = useState<GridCell>();
  const [isChoosingPreset, setIsChoosingPreset] = useState(usePeriodTimes().length === 0);

  function handleCellPress(cell: GridCell): void {
    const cellSlots = listCellSlots(draft.slots, cell);
    if (tool.type === 'subject') {
      draft.changeSlots(toggleSubject(draft.slots, cell, tool.subjectId, createId()));
    } else if (tool.type === 'details') {
      setOpenedCell(cell);
    } else if (cellSlots.length > 0) {
      draft.changeSlots(cellSlots.map((slot) => removeFromWeek(slot, weekType)));
    }
  }

  return (
    <Screen
      title={t('timetable.title')}
      caption={t(isOnline ? `timetable.editor.captions.${tool.type}` : 'timetable.editor.offline')}
      footer={<EditorActions draft={draft} />}
    >
      <EditorGrid
        slots={draft.slots}
        weekType={weekType}
        selectedSubjectId={tool.subjectId}
        onPressCell={handleCellPress}
        onLongPressCell={setOpenedCell}
      />
      <ToolPalette tool={tool} weekType={weekType} onToolChange={setTool} onWeekTypeChange={setWeekType} />
      {openedCell && <CellSheet cell={openedCell} draft={draft} onClose={() => setOpenedCell(undefined)} />}
      {isChoosingPreset && <PresetSheet onClose={() => setIsChoosingPreset(false)} />}
    </Screen>
  );
}
