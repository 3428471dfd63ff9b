import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorText } from '@/components/common/ErrorText';
import { HStack, VStack } from '@/components/common/Stack';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { Section } from '@/components/ui/Section';
import { useActiveClass } from '@/stores/classes';
import { useLessonChangeWrites, useLessonSubstitutions, type LessonReference } from '@/stores/substitutions';
import { useTheme } from '@/stores/theme';
import { showToast } from '@/stores/toast';
import { showUndoToast } from '../shell/undoToast';
import { useSheetAction } from '../shell/useSheetAction';

const EDITOR_KINDS = ['room', 'teacher', 'moved'] as const;
const KIND_ICONS = { room: DoorOpen, teacher: UserRound, moved: ArrowRightLeft };

interface LessonChangeActionsProps {
  lesson: LessonReference;
  /** Called after a change is saved, and before the editor opens. */
  onDone: () => void;
}

function AdminActions({ lesson, onDone }: LessonChangeActionsProps & { lesson: { subjectId: string } }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const isSmallPhone = useIsSmallPhone();
  const { saveChange, withdrawChanges } = useLessonChangeWrites();
  const { date, periods, subjectId } = lesson;
  const substitutions = useLessonSubstitutions(lesson);
  const manualChanges = substitutions.filter(({ source }) => source === 'manual');
  const isMoved = manualChanges.some(({ linkedDate }) => linkedDate !== null);
  const isCancelled = substitutions.length > 0 && substitutions.every(({ kind }) => kind === 'cancelled');
  const canCancel = !isMoved && !isCancelled && !manualChanges.some(({ kind }) => kind === 'cancelled');

  const cancelAction = useSheetAction(async (cancelledPeriods: number[]) => {
    const records = await saveChange({ date, subjectId, periods: cancelledPeriods, kind: 'cancelled' });
    onDone();
    showUndoToast(t('substitutions.cancelledToast'), async () => {
      await withdrawChanges(records);
      for (const { period, kind, room, teacher, note } of manualChanges) {
        await saveChange({ date, subjectId, periods: [period], kind, room, teacher, note });
      }
    });
  });

  const withdrawAction = useSheetAction(async () => {
    await withdrawChanges(manualChanges);
    onDone();
    showToast({ message: t('substitutions.withdrawnToast') });
  });

  function openEditor(kind: (typeof EDITOR_KINDS)[number]): void {
    onDone();
    navigation.navigate('LessonChange', { date, subjectId, periods: periods.join('-'), kind });
  }

  return (
    <Section title={t('substitutions.changeLesson')} note={t('substitutions.forWholeClass')}>
      <VStack gap="sm">
        {canCancel && (
          <Button
            variant="danger"
            icon={CalendarX}
            label={t('substitutions.cancelLesson')}
            onPress={() => cancelAction.run(periods)}
            isLoading={cancelAction.isPending}
            isCompact
          />
        )}
        {canCancel && periods.length > 1 && (
          <HStack wraps>
            {periods.map((period) => (
              <Chip
                key={period}
                color={theme.danger}
                label={t('substitutions.cancelPeriod', { period })}
                onPress={() => cancelAction.run([period])}
              />
            ))}
          </HStack>
        )}
        {!isMoved && (
          <HStack wraps>
            {EDITOR_KINDS.map((kind) => (
              <Chip
                key={kind}
                icon={isSmallPhone ? undefined : KIND_ICONS[kind]}
                label={t(`substitutions.actions.${kind}`)}
                onPress={() => openEditor(kind)}
              />
            ))}
          </HStack>
        )}
        {manualChanges.length > 0 && (
          <Button
            variant="outline"
            icon={Undo2}
            label={t('substitutions.withdraw')}
            onPress={withdrawAction.run}
            isLoading={withdrawAction.isPending}
            isCompact
          />
        )}
        <ErrorText message={cancelAction.errorMessage ?? withdrawAction.errorMessage} />
      </VStack>
    </Section>
  );
}

/** An admin's controls for one lesson. Renders nothing for other roles, or for a lesson without a known subject. */
export function LessonChangeActions({ lesson, onDone }: LessonChangeActionsProps): ReactElement | null {
  const { subjectId } = lesson;
  if (useActiveClass().role !== 'admin' || subjectId === null) {
    return null;
  }
  return <AdminActions lesson={{ ...lesson, subjectId }} onDone={onDone} />;
}
