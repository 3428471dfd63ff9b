import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '@/components/common/useLayout';
import { Columns } from '@/components/ui/Columns';
import { DeferredContent, DeferredRows } from '@/components/ui/DeferredContent';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { NoSearchResults } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import type { GradeFilter, SubjectResult } from '@/domain/grades/report';
import { findWeakestSubject } from '@/domain/grades/target';
import { searchItems } from '@/domain/search';
import { useGradeReport } from '@/stores/grades';
import { ReportHeader } from './ReportHeader';
import { SubjectResultRow } from './SubjectResultRow';
import { TargetSuggestion } from './TargetSuggestion';
import { TrendChart } from './trend/TrendChart';

export const GradeReportView = memo(function GradeReportView({
  filter,
  query,
}: {
  filter: GradeFilter;
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const report = useGradeReport(filter);
  const subjectsHeader = { title: t('grades.subjects'), note: t('grades.weightedAverage') };

  function openSubject({ name: subject, grades }: SubjectResult): void {
    if (grades.length === 0) {
      navigation.navigate('NewGrade', { ...filter, subject });
    } else {
      navigation.navigate('SubjectGrades', { ...filter, subject });
    }
  }

  function renderResult(result: SubjectResult): ReactElement {
    return <SubjectResultRow key={result.name} result={result} onPress={() => openSubject(result)} />;
  }

  if (query !== '') {
    const matches = searchItems(report.subjects, query, ({ name, grades }) => ({
      title: name,
      body: grades.map(({ label }) => label).join('\n'),
    }));
    return matches.length > 0 ? (
      <Section {...subjectsHeader}>{matches.map(renderResult)}</Section>
    ) : (
      <NoSearchResults query={query} />
    );
  }

  const gradedSubjects = report.subjects.filter(({ grades }) => grades.length > 0);
  const ungradedSubjects = report.subjects.filter(({ grades }) => grades.length === 0);
  const weakestSubject = findWeakestSubject(gradedSubjects, report.scale);
  const suggestion = weakestSubject && <TargetSuggestion report={report} result={weakestSubject} />;
  return (
    <Columns>
      <>
        <ReportHeader report={report} average={report.overallAverage} caption={t('grades.overall')} />
        {gradedSubjects.length > 0 ? (
          <TrendChart grades={report.grades} scale={report.scale} />
        ) : (
          <EmptyRow icon={GraduationCap} message={t('grades.emptyPeriod')} />
        )}
        {isWide && suggestion}
      </>
      <>
        {gradedSubjects.length > 0 && (
          <Section {...subjectsHeader}>
            <DeferredRows>{gradedSubjects.map(renderResult)}</DeferredRows>
          </Section>
        )}
        <DeferredContent>
          {!isWide && suggestion}
          {ungradedSubjects.length > 0 && (
            <Section title={t('grades.ungradedSubjects')}>{ungradedSubjects.map(renderResult)}</Section>
          )}
        </DeferredContent>
      </>
    </Columns>
  );
});
