import { memo, type ReactElement } from 'react';
import type { PeriodTime } from '@/domain/timetable/periodTimes';
import { formatTime } from '../lessonText';
import { gridStyles } from './gridLayout';
import { GridText } from './GridText';

export const PeriodLabel = memo(function PeriodLabel({
  period,
  time,
}: {
  period: number;
  time: PeriodTime | undefined;
}): ReactElement {
  return (
    <>
      <GridText variant="secondary" weight="medium">
        {period}
      </GridText>
      {time && (
        <GridText tone="textMuted" style={gridStyles.smallText}>
          {formatTime(time.startTime)}
        </GridText>
      )}
    </>
  );
});
