import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { useIsWideLayout } from '@/components/common/useLayout';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { CONTROL_HEIGHT } from '@/constants/layout';
import type { DraftSlot } from '@/domain/timetable/slotDraft';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import type { RecordsById } from '@/stores/sync/types';
import { gridStyles } from '../grid/gridLayout';
import { GridText } from '../grid/GridText';

const MAX_FULL_SIZE_SHORT_NAME_LENGTH = 4;

interface SlotTileProps {
  slot: DraftSlot;
  subject: Schemas['Subject'] | undefined;
  isSelected: boolean;
  isShared: boolean;
}

function SlotTile({ slot, subject, isSelected, isShared }: SlotTileProps): ReactElement {
  const { surface } = useSurfaceStyles();
  const isWide = useIsWideLayout();
  const { color, fillColor } = useSubjectStyle(subject);
  const title = joinPhrases(isWide ? subject?.name : subject?.shortName, slot.weekType !== 'all' && slot.weekType);
  const details = joinPhrases(slot.room || subject?.room, slot.teacher || subject?.teacher);
  const isSmall = isShared || (!isWide && title.length > MAX_FULL_SIZE_SHORT_NAME_LENGTH);
  return (
    <View style={[surface, styles.tile, { borderColor: color, backgroundColor: isSelected ? color : fillColor }]}>
      <GridText
        variant={isSmall ? 'caption' : 'body'}
        weight="semibold"
        tone="onPrimary"
        color={isSelected ? undefined : color}
      >
        {title}
      </GridText>
      {isWide && !isShared && details !== '' && (
        <GridText tone={isSelected ? 'onPrimary' : 'textMuted'}>{details}</GridText>
      )}
    </View>
  );
}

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
  const slotNames = slots.map(({ subjectId, weekType }) =>
    joinPhrases(subjectsById[subjectId]?.name, weekType !== 'all' && t(`timetable.weekTypes.${weekType}`)),
  );
  return (
    <Touchable
      {...pressHandlers}
      label={`${label}: ${slotNames.join(', ') || t('timetable.editor.emptyCell')}`}
      style={[gridStyles.column, styles.cell]}
    >
      {slots.map((slot) => (
        <SlotTile
          key={slot.id}
          slot={slot}
          subject={subjectsById[slot.subjectId]}
          isSelected={slot.subjectId === selectedSubjectId}
          isShared={slots.length > 1}
        />
      ))}
      {slots.length === 0 && <View style={[dashed, styles.tile]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: CONTROL_HEIGHT, gap: 2 },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 1 },
});
