import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '@/components/common/useLayout';
import { Columns } from '@/components/ui/Columns';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { useSlots } from '@/stores/timetable';
import { EmailVerificationRow } from '../auth/EmailVerificationRow';
import { EventsSection } from '../calendar/EventsSection';
import { UnreadChatSection } from '../chat/UnreadChatSection';
import { OpenLettersSection, WaitingLettersSection } from '../letters/LettersSection';
import { useIsStudent } from '../navigation/conditions';
import { OverviewRemindersSection } from '../reminders/OverviewRemindersSection';
import { LessonsSection } from '../timetable/overview/LessonsSection';
import { SchoolHoursLine } from '../timetable/overview/SchoolHoursLine';
import { TodayRow } from '../timetable/overview/TodayRow';
import { WeekSection } from '../timetable/overview/WeekSection';
import { WeatherStrip } from '../weather/WeatherStrip';
import { ExamsSection } from './ExamsSection';
import { HomeworkSection } from './HomeworkSection';
import { NewClassInvite } from './NewClassInvite';
import { SummaryCard } from './SummaryCard';

const THREE_COLUMN_MIN_WIDTH = 1240;

export const DayOverview = memo(function DayOverview({
  schoolDay: { date, weekType },
}: {
  schoolDay: Schemas['SchoolDay'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const isStudent = useIsStudent();
  const isWide = useIsWideLayout();
  const isToday = useToday() === date;
  const hasTimetable = useSlots().length > 0;
  const showsWeek = useWindowDimensions().width >= THREE_COLUMN_MIN_WIDTH && hasTimetable;
  const caption = joinPhrases(
    t(isToday ? 'common.today' : 'overview.nextSchoolDay'),
    weekType && t('timetable.weekCaption', { weekType }),
  );
  const messageSections = (
    <>
      <UnreadChatSection />
      <WaitingLettersSection />
    </>
  );
  return (
    <ScrollContent onRefresh={sync.synchronizeScopes}>
      <Columns>
        <>
          {!isToday && <TodayRow onPress={() => navigation.navigate('Today')} />}
          <SummaryCard caption={caption} date={date}>
            <SchoolHoursLine date={date} />
            <WeatherStrip date={date} />
          </SummaryCard>
          <OpenLettersSection />
          {!isStudent && <EmailVerificationRow />}
          <NewClassInvite />
          <LessonsSection date={date} />
          {isWide && messageSections}
        </>
        <>
          <HomeworkSection date={date} />
          <DeferredContent>
            <ExamsSection date={date} />
            <EventsSection date={date} />
            <OverviewRemindersSection date={date} />
            {!isWide && messageSections}
          </DeferredContent>
        </>
        {showsWeek && <WeekSection date={date} />}
      </Columns>
    </ScrollContent>
  );
});
