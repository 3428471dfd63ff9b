import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isPlainDate } from '@/domain/plainDate';
import { listPeriods, MAX_PERIOD } from '@/domain/timetable/periodTimes';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { CHANGE_KINDS, LessonChangeForm } from './LessonChangeForm';

/** `periods` lists the lesson's periods, separated by hyphens. */
type LessonChangeParams = { date: string; periods: string; subjectId: string; kind?: Schemas['Substitution']['kind'] };

export function LessonChangeScreen({ route: { params } }: StaticScreenProps<LessonChangeParams>): ReactElement {
  // The parameters can come from a URL.
  const subject = useSubjectsById()[params.subjectId];
  const periods = listPeriods(1, MAX_PERIOD).filter((period) => params.periods.split('-').includes(String(period)));
  if (!subject || periods.length === 0 || !isPlainDate(params.date)) {
    return <NotFoundScreen />;
  }
  return (
    <LessonChangeForm
      lesson={{ date: params.date, periods, subjectId: subject.id }}
      subjectName={subject.name}
      initialKind={CHANGE_KINDS.find((kind) => kind === params.kind) ?? 'room'}
    />
  );
}
