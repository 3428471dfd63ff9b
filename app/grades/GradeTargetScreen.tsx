import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { findSubjectByName, type GradeFilter } from '@/domain/grades/report';
import { useGradeReport } from '@/stores/grades';
import { SubjectNameChips } from './SubjectNameChips';
import { TargetCalculator } from './TargetCalculator';
import { useAddGradeAction } from './useAddGradeAction';
import { useGradeFormat } from './useGradeFormat';

export function GradeTargetScreen({ route }: StaticScreenProps<GradeFilter & { subject: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useGradeFormat();
  const { subject, ...filter } = route.params;
  const { period, scale, subjects } = useGradeReport(filter);
  const gradedSubjects = subjects.filter(({ grades }) => grades.length > 0);
  const result = findSubjectByName(gradedSubjects, subject);
  const addAction = useAddGradeAction(route.params);
  return (
    <Screen title={t('grades.target.title')} caption={formatPeriod(period)} footer={<BackBar />} isNarrow isForm>
      {result ? (
        <>
          <TargetCalculator key={result.name} result={result} scale={scale} />
          <Section title={t('grades.subject')}>
            <SubjectNameChips
              names={gradedSubjects.map(({ name }) => name)}
              value={result.name}
              onChange={(name) => navigation.dispatch(CommonActions.setParams({ subject: name }))}
            />
          </Section>
        </>
      ) : (
        <EmptyState
          icon={Flag}
          showsSubjects={false}
          title={t('grades.emptyPeriod')}
          message={addAction ? t('grades.emptySubjectMessage', { subject }) : t('grades.classRequired')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
