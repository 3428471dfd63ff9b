import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { mergePlanEntries } from '@/domain/substitutions';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { useHiddenSubjectIds } from '@/stores/subjects';
import { useUpcomingSubstitutions } from '@/stores/substitutions';
import { PlanActionBar } from './PlanActionBar';
import { PlanEntryList } from './PlanEntryList';
import { PlanStatus } from './PlanStatus';
import { UnmatchedNames } from './UnmatchedNames';
import { usePlanTime } from './useSubstitutionCaption';

function NoChangesState({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const { t } = useTranslation();
  if (usePlanTime() !== undefined) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('substitutions.noChangesTitle')}
        message={t('substitutions.noChangesMessage')}
      />
    );
  }
  const message = t(isAdmin ? 'substitutions.noPlanAdminMessage' : 'substitutions.noPlanMessage');
  return <EmptyState icon={CalendarSync} title={t('substitutions.noPlanTitle')} message={message} />;
}

export function SubstitutionPlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { role, schoolClass } = useActiveClass();
  const school = useSchool(schoolClass.schoolId);
  const hiddenSubjectIds = useHiddenSubjectIds();
  const substitutions = useUpcomingSubstitutions().filter(({ subjectId }) => !hiddenSubjectIds.has(subjectId ?? ''));
  const isAdmin = role === 'admin';
  return (
    <Screen
      title={t('substitutions.title')}
      caption={school?.name}
      footer={isAdmin ? <PlanActionBar /> : <BackBar />}
      isNarrow
    >
      <ScrollContent onRefresh={sync.synchronize}>
        <PlanStatus />
        {isAdmin && <UnmatchedNames />}
        {substitutions.length > 0 ? (
          <PlanEntryList entries={mergePlanEntries(substitutions)} />
        ) : (
          <NoChangesState isAdmin={isAdmin} />
        )}
      </ScrollContent>
    </Screen>
  );
}
