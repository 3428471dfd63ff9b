import type { Schemas } from '@/services/api/types';
import { groupItems } from '../grouping';
import { calculateOverallAverage, calculateWeightedAverage, getSubjectKey } from './averages';
import { getSchoolYearPeriod, listPeriods, type GradePeriod } from './periods';
import { GRADE_SCALES, type GradeScale } from './scales';

type Grade = Schemas['Grade'];

/** Can come from a URL, so an unknown value selects the default. */
export type GradeFilter = { period?: string; scale?: string };

export interface SubjectResult {
  name: string;
  /** Oldest first. */
  grades: Grade[];
  average: number | undefined;
}

/** The grades of one period on one scale. */
export interface GradeReport {
  period: GradePeriod;
  availablePeriods: GradePeriod[];
  scale: GradeScale;
  /** The scales that have grades in `period`. */
  usedScales: GradeScale[];
  /** Oldest first. */
  grades: Grade[];
  subjects: SubjectResult[];
  overallAverage: number | undefined;
}

interface ReportInput {
  grades: readonly Grade[];
  /** The subjects that are listed even without grades, in display order. */
  subjectNames: readonly string[];
  userScale: GradeScale;
  today: string;
}

function compareByDate(first: Grade, second: Grade): number {
  return first.date + first.createdAt < second.date + second.createdAt ? -1 : 1;
}

function listSubjectResults(grades: Grade[], subjectNames: readonly string[]): SubjectResult[] {
  const gradesBySubject = groupItems(grades, ({ subject }) => getSubjectKey(subject));
  const namesBySubject = groupItems([...subjectNames, ...grades.map(({ subject }) => subject)], getSubjectKey);
  return [...namesBySubject].map(([key, [name = key]]) => {
    const subjectGrades = gradesBySubject.get(key);
    return { name, grades: subjectGrades ?? [], average: subjectGrades && calculateWeightedAverage(subjectGrades) };
  });
}

/** Defaults to the school year of the latest grade up to `today`, and to the user's scale if it has grades there. */
export function buildGradeReport(input: ReportInput, filter: GradeFilter = {}): GradeReport {
  const sortedGrades = [...input.grades].sort(compareByDate);
  const dates = sortedGrades.map(({ date }) => date);
  const latestDate = dates.filter((date) => date <= input.today).at(-1) ?? input.today;
  const availablePeriods = listPeriods([input.today, ...dates]);
  const period = availablePeriods.find(({ key }) => key === filter.period) ?? getSchoolYearPeriod(latestDate);

  const periodGrades = sortedGrades.filter(({ date }) => date >= period.startDate && date <= period.endDate);
  const usedScales = GRADE_SCALES.filter((scale) => periodGrades.some((grade) => grade.scale === scale));
  const defaultScale = usedScales.includes(input.userScale) ? input.userScale : usedScales[0];
  const scale = usedScales.find((usedScale) => usedScale === filter.scale) ?? defaultScale ?? input.userScale;

  const grades = periodGrades.filter((grade) => grade.scale === scale);
  return {
    period,
    availablePeriods,
    scale,
    usedScales,
    grades,
    subjects: listSubjectResults(grades, input.subjectNames),
    overallAverage: grades.length > 0 ? calculateOverallAverage(grades) : undefined,
  };
}

/** The filter that selects `report` on another screen. */
export function getReportFilter({ period, scale }: GradeReport): GradeFilter {
  return { period: period.key, scale };
}

export function findSubjectByName<Subject extends { name: string }>(
  subjects: readonly Subject[],
  name: string,
): Subject | undefined {
  return subjects.find((subject) => getSubjectKey(subject.name) === getSubjectKey(name));
}
