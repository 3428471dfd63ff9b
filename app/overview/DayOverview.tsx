import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { EventsSection } from '../calendar/EventsSection';
import { OverviewRemindersSection } from '../reminders/OverviewRemindersSection';
import { ExamsSection } from './ExamsSection';
import { HomeworkSection } from './HomeworkSection';
import { NewClassInvite } from './NewClassInvite';
import { SummaryCard } from './SummaryCard';

export function DayOverview({ schoolDay }: { schoolDay: Schemas['SchoolDay'] }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { date } = schoolDay;
  return (
    <ScrollContent onRefresh={sync.synchronize}>
      <Columns>
        <>
          <SummaryCard caption={t('overview.nextSchoolDay')} date={date} />
          <NewClassInvite />
        </>
        <>
          <HomeworkSection date={date} />
          <ExamsSection date={date} />
          <EventsSection date={date} />
          <OverviewRemindersSection date={date} />
        </>
      </Columns>
    </ScrollContent>
  );
}
