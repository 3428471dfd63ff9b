import type { StaticScreenProps } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchActionBar } from '@/components/ui/SearchActionBar';
import type { GradeFilter } from '@/domain/grades/report';
import { useGrades } from '@/stores/grades';
import { useSession } from '@/stores/session';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { useHasActiveClass } from '../navigation/conditions';
import { GradeReportView } from './GradeReportView';
import { useAddGradeAction } from './useAddGradeAction';

const DEFAULT_FILTER: GradeFilter = {};

export function GradesScreen({
  route: { params = DEFAULT_FILTER },
}: StaticScreenProps<GradeFilter | undefined>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const hasGrades = useGrades().length > 0;
  const [query, setQuery] = useState('');
  const listQuery = useDeferredValue(query.trim());
  const hasActiveClass = useHasActiveClass();
  const addAction = useAddGradeAction(params);
  return (
    <Screen
      title={t('grades.title')}
      caption={t('grades.privacy')}
      headerAccessory={hasActiveClass && <ClassSwitcher />}
      footer={<SearchActionBar query={query} onQueryChange={setQuery} addAction={addAction} />}
    >
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        {hasGrades ? (
          <GradeReportView filter={params} query={listQuery} />
        ) : (
          <EmptyState
            icon={GraduationCap}
            title={t('grades.emptyTitle')}
            message={t(addAction ? 'grades.emptyMessage' : 'grades.classRequired')}
            action={addAction && { ...addAction, label: t('grades.addFirst') }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
