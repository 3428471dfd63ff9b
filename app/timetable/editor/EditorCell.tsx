import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { useIsWideLayout } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { CONTROL_HEIGHT } from '@/constants/layout';
import type { DraftSlot } from '@/domain/timetable/slotDraft';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import type { RecordsById } from '@/stores/sync/types';
import { gridStyles } from '../grid/gridLayout';
import { SlotTile } from '../grid/SlotTile';

const MAX_FULL_SIZE_SHORT_NAME_LENGTH = 4;

interface EditorCellProps {
  /** Names the weekday and period. */
  label: string;
  slots: DraftSlot[];
  subjectsById: RecordsById<Schemas['Subject']>;
  selectedSubjectId: string | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function EditorCell({
  label,
  slots,
  subjectsById,
  selectedSubjectId,
  ...pressHandlers
}: EditorCellProps): ReactElement {
  const { t } = useTranslation();
  const { dashed } = useSurfaceStyles();
  const isWide = useIsWideLayout();
  const isShared = slots.length > 1;
  const tiles = slots.map(({ id, subjectId, weekType, room, teacher }) => {
    const subject = subjectsById[subjectId];
    const title = joinPhrases(weekType !== 'all' && weekType, isWide ? subject?.name : subject?.shortName);
    const details = isWide && !isShared ? joinPhrases(room || subject?.room, teacher || subject?.teacher) : '';
    const isSmall = isShared || (!isWide && title.length > MAX_FULL_SIZE_SHORT_NAME_LENGTH);
    return { id, subject, title, details, isSmall, isSelected: subjectId === selectedSubjectId };
  });
  const fullNames = isWide ? [] : tiles.map(({ subject }) => subject?.name);
  const content = joinPhrases(...fullNames, ...tiles.flatMap(({ title, details }) => [title, details]));
  return (
    <Touchable
      {...pressHandlers}
      label={`${label}: ${content || t('timetable.editor.emptyCell')}`}
      style={[gridStyles.column, styles.cell]}
    >
      {tiles.map(({ id, ...tile }) => (
        <SlotTile key={id} {...tile} />
      ))}
      {slots.length === 0 && <View style={[dashed, styles.emptyTile]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: CONTROL_HEIGHT, gap: 2 },
  emptyTile: { flexGrow: 1 },
});
