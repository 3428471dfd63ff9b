import type { TFunction } from 'i18next';
import { countPeriods, isLessonCancelled, type Lesson, type LessonChange } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { formatPeriods, getChangeTone } from '../lessonText';
import { getLessonNames } from '../useLessonSubject';

/** `detailed` has room for full names, `regular` for one word, `narrow` for a short word, `tiny` for three letters. */
type CellSize = 'detailed' | 'regular' | 'narrow' | 'tiny';

/** A solid strip with one word at the bottom of a cell. */
interface CellBand {
  label: string;
  tone: 'primary' | 'warning' | 'danger';
}

interface CellInput {
  lesson: Lesson;
  weekdayName: string;
  subject: Schemas['Subject'] | undefined;
  tasks: Schemas['Task'][];
  size: CellSize;
  isRunning: boolean;
}

export interface CellContent extends Pick<CellInput, 'subject' | 'size' | 'isRunning'> {
  /** The lesson without abbreviations, for screen readers. */
  description: string;
  title: string;
  details: string;
  bands: CellBand[];
  homework: Schemas['Task'][];
  status: 'planned' | 'changed' | 'cancelled';
  isTall: boolean;
}

const MIN_CELL_WIDTHS: [CellSize, number][] = [
  ['detailed', 96],
  ['regular', 58],
  ['narrow', 40],
];

export function getCellSize(width: number): CellSize {
  return MIN_CELL_WIDTHS.find(([, minWidth]) => width >= minWidth)?.[0] ?? 'tiny';
}

/** A cell too small for its room and teacher shows the new one in the band. */
function getChangeLabel(t: TFunction, lesson: Lesson, { kind }: LessonChange, size: CellSize): string {
  if (size === 'detailed') {
    return t(`timetable.changes.${kind}`);
  }
  const hasNewValue = (kind === 'room' || kind === 'teacher') && !['', lesson.planned?.[kind]].includes(lesson[kind]);
  return hasNewValue && size !== 'tiny' ? lesson[kind] : t(`timetable.bands.${size}.${kind}`);
}

function listCellBands(t: TFunction, lesson: Lesson, hasExam: boolean, size: CellSize): CellBand[] {
  const bands: CellBand[] = [];
  if (hasExam) {
    bands.push({ tone: 'primary', label: t(size === 'tiny' ? 'timetable.bands.tiny.exam' : 'tasks.types.exam') });
  }
  if (lesson.change) {
    bands.push({ tone: getChangeTone(lesson.change), label: getChangeLabel(t, lesson, lesson.change, size) });
  }
  return bands;
}

/** The line under the subject's name. Empty where the bands leave no room for it or already say it. */
function getCellDetails(lesson: Lesson, bands: CellBand[], size: CellSize): string {
  const isTall = countPeriods(lesson) > 1;
  if (size === 'detailed') {
    return isTall || bands.length < 2 ? joinPhrases(lesson.room, lesson.teacher) : '';
  }
  const fitsRoom = size !== 'tiny' && (isTall || bands.length === 0);
  return fitsRoom && !isLessonCancelled(lesson) && lesson.change?.kind !== 'room' ? lesson.room : '';
}

function getCellStatus(lesson: Lesson): CellContent['status'] {
  if (!lesson.change) {
    return 'planned';
  }
  return isLessonCancelled(lesson) ? 'cancelled' : 'changed';
}

export function buildCellContent(
  t: TFunction,
  { lesson, weekdayName, subject, tasks, size, isRunning }: CellInput,
): CellContent {
  const { name, shortName } = getLessonNames(t, lesson, subject);
  const homework = tasks.filter(({ type }) => type === 'homework');
  const hasExam = tasks.some(({ type }) => type === 'exam');
  const title = size === 'detailed' ? name : shortName;
  const bands = listCellBands(t, lesson, hasExam, size);
  const details = getCellDetails(lesson, bands, size);

  const changeName = lesson.change && t(`timetable.changes.${lesson.change.kind}`);
  const description = joinPhrases(
    name,
    `${weekdayName}, ${formatPeriods(t, lesson)}`,
    !bands.some(({ label }) => label === changeName) && changeName,
    homework.length > 0 && t('tasks.types.homework'),
    isRunning && t('timetable.now'),
  );
  const isTall = countPeriods(lesson) > 1;
  const status = getCellStatus(lesson);
  return { description, title, details, bands, homework, status, isTall, subject, size, isRunning };
}

/** The label of a touch target that holds `contents`. Voice control needs its whole visible text as one sequence. */
export function formatCellLabel(contents: CellContent[]): string {
  const visibleTexts = contents.flatMap(({ title, details, bands }) => [
    title,
    details,
    ...bands.map(({ label }) => label),
  ]);
  return joinPhrases(...contents.map(({ description }) => description), ...visibleTexts);
}
