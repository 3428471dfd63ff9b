import type { Schemas } from '@/services/api/types';
import { compareText } from '../compareText';
import { includesDate } from '../dateRange';
import { groupItems } from '../grouping';
import { calculateOverallAverage, calculateWeightedAverage, getSubjectKey } from './averages';
import { getHalfYearPeriod, getSchoolYearPeriod, listPeriods, type GradePeriod } from './periods';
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
interface GradeSelection {
  period: GradePeriod;
  availablePeriods: GradePeriod[];
  scale: GradeScale;
  /** The scales that have grades in `period`. */
  usedScales: GradeScale[];
  grades: Grade[];
  overallAverage: number | undefined;
}

export interface GradeReport extends GradeSelection {
  subjects: SubjectResult[];
}

interface SelectionInput {
  grades: readonly Grade[];
  userScale: GradeScale;
  today: string;
}

interface ReportInput extends SelectionInput {
  /** The subjects that are listed even without grades, in display order. */
  subjectNames: readonly string[];
}

function compareByDate(first: Grade, second: Grade): number {
  return compareText(first.date, second.date) || compareText(first.createdAt, second.createdAt);
}

function listSubjectResults(grades: Grade[], subjectNames: readonly string[]): SubjectResult[] {
  const gradesBySubject = groupItems(grades, ({ subject }) => getSubjectKey(subject));
  const namesBySubject = groupItems([...subjectNames, ...new Set(grades.map(({ subject }) => subject))], getSubjectKey);
  return [...namesBySubject].map(([key, [name = key]]) => {
    const subjectGrades = gradesBySubject.get(key);
    return { name, grades: subjectGrades ?? [], average: subjectGrades && calculateWeightedAverage(subjectGrades) };
  });
}

/** The upper school, which awards points, reports each half-year on its own. */
function getDefaultPeriod(date: string, userScale: GradeScale): GradePeriod {
  return userScale === '0-15' ? getHalfYearPeriod(date) : getSchoolYearPeriod(date);
}

/** Defaults to the period of the latest grade up to `today`, and to the user's scale if it has grades there. */
export function selectGrades(input: SelectionInput, filter: GradeFilter = {}): GradeSelection {
  const dates = [...new Set(input.grades.map(({ date }) => date))].sort();
  const latestDate = dates.filter((date) => date <= input.today).at(-1) ?? input.today;
  const availablePeriods = listPeriods([input.today, ...dates]);
  const period =
    availablePeriods.find(({ key }) => key === filter.period) ?? getDefaultPeriod(latestDate, input.userScale);

  const periodGrades = input.grades.filter(({ date }) => includesDate(period, date));
  const usedScales = GRADE_SCALES.filter((scale) => periodGrades.some((grade) => grade.scale === scale));
  const defaultScale = usedScales.includes(input.userScale) ? input.userScale : usedScales[0];
  const scale = usedScales.find((usedScale) => usedScale === filter.scale) ?? defaultScale ?? input.userScale;

  const grades = periodGrades.filter((grade) => grade.scale === scale);
  const overallAverage = grades.length > 0 ? calculateOverallAverage(grades) : undefined;
  return { period, availablePeriods, scale, usedScales, grades, overallAverage };
}

export function buildGradeReport(input: ReportInput, filter: GradeFilter = {}): GradeReport {
  const selection = selectGrades(input, filter);
  const sortedGrades = [...selection.grades].sort(compareByDate);
  return { ...selection, subjects: listSubjectResults(sortedGrades, input.subjectNames) };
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
