import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { findSubjectByName, type GradeFilter } from '@/domain/grades/report';
import { useGradeReport } from '@/stores/grades';
import { useSession } from '@/stores/session';
import { GradeRow } from './GradeRow';
import { ReportHeader } from './ReportHeader';
import { TargetSuggestion } from './TargetSuggestion';
import { TrendChart } from './trend/TrendChart';
import { useAddGradeAction } from './useAddGradeAction';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

export function SubjectGradesScreen({ route }: StaticScreenProps<GradeFilter & { subject: string }>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { subject, ...filter } = route.params;
  const report = useGradeReport(filter);
  const result = findSubjectByName(report.subjects, subject);
  const { color, icon } = useSubjectStyleLookup()(subject);
  const addAction = useAddGradeAction(route.params);

  const header = <ReportHeader report={report} average={result?.average} caption={t('grades.average')} color={color} />;
  const footer = (
    <ActionBar>
      <BackButton />
      {addAction && <Button {...addAction} icon={Plus} fills />}
    </ActionBar>
  );
  return (
    <Screen title={subject} caption={t('grades.privacy')} footer={footer}>
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        {result && result.grades.length > 0 ? (
          <Columns>
            <>
              {header}
              <TrendChart grades={result.grades} scale={report.scale} color={color} />
            </>
            <>
              <Section title={t('grades.title')} note={String(result.grades.length)}>
                {[...result.grades].reverse().map((grade) => (
                  <GradeRow key={grade.id} grade={grade} filter={filter} />
                ))}
              </Section>
              <TargetSuggestion report={report} result={result} />
            </>
          </Columns>
        ) : (
          <>
            {header}
            <EmptyState
              icon={icon}
              showsSubjects={false}
              title={t('grades.emptyPeriod')}
              message={addAction ? t('grades.emptySubjectMessage', { subject }) : t('grades.classRequired')}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
