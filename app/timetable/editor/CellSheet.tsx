import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { buildDraftSlot, listCellSlots, type GridCell } from '@/domain/timetable/slotDraft';
import { joinPhrases } from '@/locales/joinPhrases';
import { useServices } from '@/stores/services';
import { useSubjectsById } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';
import { SlotSheet } from './SlotSheet';
import type { SlotDraft } from './useSlotDraft';

interface CellSheetProps {
  cell: GridCell;
  draft: SlotDraft;
  onClose: () => void;
}

/** Opens the form of the cell's slot, of a new slot in an empty cell, or first asks which of several. */
export function CellSheet({ cell, draft, onClose }: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { createId } = useServices();
  const subjectsById = useSubjectsById();
  const [cellSlots] = useState(() => listCellSlots(draft.slots, cell));
  const [openedSlot, setOpenedSlot] = useState(() =>
    cellSlots.length > 1 ? undefined : (cellSlots[0] ?? buildDraftSlot(createId(), '', cell)),
  );

  if (openedSlot) {
    return (
      <SlotSheet
        slot={openedSlot}
        isNew={cellSlots.length === 0}
        onApply={(slot) => draft.changeSlots([slot])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('timetable.slot.choose')} onClose={onClose}>
      {cellSlots.map((slot) => {
        const subject = subjectsById[slot.subjectId];
        const { icon, color } = getSubjectStyle(theme, subject);
        return (
          <Row
            key={slot.id}
            icon={icon}
            iconColor={color}
            title={subject?.name ?? t('timetable.unnamedLesson')}
            subtitle={joinPhrases(t(`timetable.weekTypes.${slot.weekType}`), slot.teacher || subject?.teacher)}
            onPress={() => setOpenedSlot(slot)}
          />
        );
      })}
    </Sheet>
  );
}
