import { memo, type ReactElement } from 'react';
import { ResponsibilityNote } from '../../classSettings/ResponsibilityNote';
import { DaySection } from './DaySection';
import { HolidayDataNotice } from './HolidayDataNotice';
import { UpcomingSection } from './UpcomingSection';

/** Everything below or beside the month grid. */
export const Agenda = memo(function Agenda({ date }: { date: string }): ReactElement {
  return (
    <>
      <DaySection date={date} />
      <HolidayDataNotice date={date} />
      <ResponsibilityNote responsibility="events" />
      <UpcomingSection date={date} />
    </>
  );
});
