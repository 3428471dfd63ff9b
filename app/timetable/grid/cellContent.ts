import type { TFunction } from 'i18next';
import { countPeriods, isTakingPlace, type Lesson, type LessonChange } from '@/domain/timetable/lesson';
import { joinPhrases } from '@/locales/joinPhrases';
import { getChangeTone } from '../lessonText';

/** `detailed` has room for full names, `regular` for one word, `narrow` for a short word, `tiny` for three letters. */
export type CellSize = 'detailed' | 'regular' | 'narrow' | 'tiny';

/** A solid strip with one word at the bottom of a cell. */
export interface CellBand {
  label: string;
  tone: 'primary' | 'warning' | 'danger';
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

export function listCellBands(t: TFunction, lesson: Lesson, hasExam: boolean, size: CellSize): CellBand[] {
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
export function getCellDetails(lesson: Lesson, bands: CellBand[], size: CellSize): string {
  const isTall = countPeriods(lesson) > 1;
  if (size === 'detailed') {
    return isTall || bands.length < 2 ? joinPhrases(lesson.room, lesson.teacher) : '';
  }
  const fitsRoom = size !== 'tiny' && (isTall || bands.length === 0);
  return fitsRoom && isTakingPlace(lesson) && lesson.change?.kind !== 'room' ? lesson.room : '';
}
