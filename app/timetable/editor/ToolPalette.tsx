import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack, VStack } from '@/components/common/Stack';
import { SubjectChip } from '@/components/ui/SubjectChip';
import { SPACING } from '@/constants/layout';
import { SLOT_WEEK_TYPES, type SlotWeekType } from '@/domain/timetable/slotDraft';
import { useClassSubjects } from '@/stores/subjects';
import { useWeekRotation } from '@/stores/timetable';
import { NewSubjectSheet } from '../../tasks/editor/NewSubjectSheet';
import { WeekRotationSheet } from '../settings/WeekRotationSheet';

// Both heights cut a row of chips in half, which shows that the palette scrolls.
const SHORT_PALETTE_HEIGHT = 108;
const TALL_PALETTE_HEIGHT = 152;
const TALL_WINDOW_MIN_HEIGHT = 760;

/** What a tap on a cell does. */
export type EditorTool = { type: 'subject'; subjectId: string } | { type: 'details' | 'eraser'; subjectId?: undefined };

interface ToolPaletteProps {
  tool: EditorTool;
  weekType: SlotWeekType;
  onToolChange: (tool: EditorTool) => void;
  onWeekTypeChange: (weekType: SlotWeekType) => void;
}

export const ToolPalette = memo(function ToolPalette({
  tool,
  weekType,
  onToolChange,
  onWeekTypeChange,
}: ToolPaletteProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const subjects = useClassSubjects();
  const rotation = useWeekRotation();
  const [openSheet, setOpenSheet] = useState<'newSubject' | 'rotation'>();
  const maxHeight = height >= TALL_WINDOW_MIN_HEIGHT ? TALL_PALETTE_HEIGHT : SHORT_PALETTE_HEIGHT;
  const selectSubject = (subjectId: string): void => onToolChange({ type: 'subject', subjectId });
  const closeSheet = (): void => setOpenSheet(undefined);

  // A new subject is selected and listed last, where it would be out of view.
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const isLastSubjectSelected = tool.type === 'subject' && tool.subjectId === subjects.at(-1)?.id;
  useEffect(() => {
    if (isLastSubjectSelected) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [isLastSubjectSelected, subjects.length]);

  function handleWeekTypeChange(value: SlotWeekType): void {
    onWeekTypeChange(value);
    if (value !== 'all' && !rotation) {
      setOpenSheet('rotation');
    }
  }

  return (
    <VStack gap="sm" style={styles.palette}>
      <HStack>
        <SegmentedControl
          label={t('timetable.slot.weeks')}
          options={SLOT_WEEK_TYPES.map((value) => ({ value, label: t(`timetable.weekTypes.${value}`) }))}
          value={weekType}
          onChange={handleWeekTypeChange}
          isCompact
        />
      </HStack>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <HStack gap="row" wraps>
          <Chip
            icon={SquarePen}
            label={t('timetable.editor.details')}
            isSelected={tool.type === 'details'}
            onPress={() => onToolChange({ type: 'details' })}
          />
          <Chip
            icon={Eraser}
            label={t('timetable.editor.eraser')}
            isSelected={tool.type === 'eraser'}
            onPress={() => onToolChange({ type: 'eraser' })}
          />
          <Chip icon={Plus} label={t('timetable.editor.newSubject')} onPress={() => setOpenSheet('newSubject')} />
          {subjects.map((subject) => (
            <SubjectChip
              key={subject.id}
              subject={subject}
              isSelected={subject.id === tool.subjectId}
              onPress={() => selectSubject(subject.id)}
            />
          ))}
        </HStack>
      </ScrollView>
      {openSheet === 'newSubject' && <NewSubjectSheet onCreated={selectSubject} onClose={closeSheet} />}
      {openSheet === 'rotation' && <WeekRotationSheet onClose={closeSheet} />}
    </VStack>
  );
});

const styles = StyleSheet.create({ palette: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs } });
