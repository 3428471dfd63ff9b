import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { Hint } from '@/components/ui/Hint';
import { OptionList } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import { getWeekStart } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { useHasFortnightlySlots, useWeekRotation } from '@/stores/timetable';
import { useSheetAction } from '../../shell/useSheetAction';
import { formatSchoolWeek } from '../lessonText';

type WeekRotation = Schemas['WeekRotation'];

const WEEK_TYPES: WeekRotation['anchorWeekType'][] = ['A', 'B'];
const ROTATION_MODES: WeekRotation['mode'][] = ['everyWeek', 'skipHolidayWeeks', 'calendarWeekParity'];

export function WeekRotationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const today = useToday();
  const rotation = useWeekRotation();
  const hasFortnightlySlots = useHasFortnightlySlots();
  // At the weekend and in the holidays, the admin names the letter of the next school week.
  const anchorDay = useSchoolCalendar().data?.schoolDays.find(({ date }) => date >= today);
  const anchorDate = anchorDay?.date ?? today;
  const [anchorWeekType, setAnchorWeekType] = useState(anchorDay?.weekType ?? 'A');
  const [mode, setMode] = useState(rotation?.mode ?? 'everyWeek');

  async function finishRequest(response: Promise<WeekRotation>): Promise<void> {
    await sync.cacheResponse('weekRotations', response);
    onClose();
  }

  const params = { path: { classId } };
  const body = { mode, anchorDate, anchorWeekType };
  const saveAction = useSheetAction(() =>
    finishRequest(unwrapData(api.PUT('/classes/{classId}/week-rotation', { params, body }))),
  );
  const turnOffAction = useSheetAction(() =>
    finishRequest(unwrapData(api.DELETE('/classes/{classId}/week-rotation', { params }))),
  );

  const isCurrentWeek = getWeekStart(anchorDate) === getWeekStart(today);
  const anchorLabel = t(isCurrentWeek ? 'timetable.rotation.thisWeek' : 'timetable.rotation.nextSchoolWeek');
  const actions = (
    <>
      <ErrorText message={saveAction.errorMessage ?? turnOffAction.errorMessage} />
      <Button label={t('common.save')} onPress={saveAction.run} isLoading={saveAction.isPending} />
      {rotation && !hasFortnightlySlots && (
        <Button
          variant="outline"
          label={t('timetable.rotation.turnOff')}
          onPress={turnOffAction.run}
          isLoading={turnOffAction.isPending}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('timetable.rotation.title')} onClose={onClose} actions={actions}>
      <Section title={anchorLabel} note={formatSchoolWeek(formatDate, getWeekStart(anchorDate))}>
        <HStack>
          <SegmentedControl
            label={anchorLabel}
            options={WEEK_TYPES.map((value) => ({ value, label: t(`timetable.weekTypes.${value}`) }))}
            value={anchorWeekType}
            onChange={setAnchorWeekType}
          />
        </HStack>
      </Section>
      <Section title={t('timetable.rotation.mode')}>
        <OptionList
          label={t('timetable.rotation.mode')}
          options={ROTATION_MODES.map((value) => ({ value, label: t(`timetable.rotation.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        <Hint text={t(`timetable.rotation.modeHints.${mode}`)} />
      </Section>
      {rotation && hasFortnightlySlots && <Hint text={t('timetable.rotation.inUse')} />}
    </Sheet>
  );
}
