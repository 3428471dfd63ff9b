import { MAX_NOTE_LENGTH } from '../limits.ts';
import { truncateName, truncateText } from '../notation/cellText.ts';
import { readCourse } from '../notation/classNames.ts';
import { isChanged, type ValueChange } from '../notation/valueChanges.ts';
import type { SubstitutionKind } from '../tables.ts';
import type { ChangeText, PlanRow } from './types.ts';

const CANCELLATION_TYPE = /entf(a|ä|ae)ll|ausfall|f(ä|ae)llt aus|freis(etzung|tunde|\.)|\bfrei\.?$/i;
const MOVED_AWAY_TYPE = /^auf .* verschoben|^verlegt (nach|auf)/i;
const MOVE_TYPE = /verleg|tausch|verschoben|vorgezogen/i;
const MOVE_NOTE = /verlegt von|\bstatt (Mo|Di|Mi|Do|Fr) \(|^von .* verschoben/i;
const ROOM_TYPE = /^raum/i;
const SELF_STUDY_NOTE = /\bselbst\.|[Ss]tillarbeit|\bEVA\b/;
/** Types that say no more than the kind does. */
const GENERIC_TYPE = /^(vertretung|absenz|entfall|entfällt|ausfall|fällt aus|frei|verlegung|raum\S*)\.?$/i;

function isCancelled({ subject, teacher, room, type = '', movedTo }: PlanRow): boolean {
  const hasNoReplacement = subject.value === '' && teacher.value === '';
  const isVacated = hasNoReplacement && (Boolean(movedTo) || (teacher.isRemoved && room.isRemoved));
  return subject.isRemoved || isVacated || CANCELLATION_TYPE.test(type) || MOVED_AWAY_TYPE.test(type);
}

function isMoved({ type, note, movedFrom }: PlanRow): boolean {
  const hasMoveType = type ? MOVE_TYPE.test(type) && !ROOM_TYPE.test(type) : Boolean(movedFrom);
  return hasMoveType || MOVE_NOTE.test(note);
}

function isOnlyRoomChanged({ subject, teacher, room, type, note }: PlanRow): boolean {
  if (room.value === '' || room.value === room.original || isChanged(subject) || isChanged(teacher)) {
    return false;
  }
  // A plan that marks the changed room would mark a changed teacher too.
  if (room.isMarked) {
    return true;
  }
  const hasOtherReason = Boolean(type) || SELF_STUDY_NOTE.test(note);
  if (teacher.value === '') {
    return !hasOtherReason;
  }
  return teacher.value === teacher.original && (isChanged(room) || !hasOtherReason);
}

function classifyRow(row: PlanRow): SubstitutionKind {
  if (isCancelled(row)) {
    return 'cancelled';
  }
  if (isMoved(row)) {
    return 'moved';
  }
  return ROOM_TYPE.test(row.type ?? '') || isOnlyRoomChanged(row) ? 'room' : 'teacher';
}

function buildNote({ type = '', note, movedFrom = '', movedTo = '' }: PlanRow): string {
  const parts = [
    GENERIC_TYPE.test(type) ? '' : type,
    /\d/.test(movedFrom) ? `von ${movedFrom}` : '',
    /\d/.test(movedTo) ? `nach ${movedTo}` : '',
    note,
  ];
  return truncateText([...new Set(parts)].filter(Boolean).join('; '), MAX_NOTE_LENGTH);
}

/** A blank cell leaves the original in place; a placeholder does not. */
function getEffectiveValue({ value, original, isMarked }: ValueChange): string {
  return isMarked ? value : value || original;
}

/** Decides the kind of `row`. A cancellation carries the original subject, other kinds the values that apply. */
export function buildChangeText(row: PlanRow): ChangeText {
  const kind = classifyRow(row);
  const takesPlace = kind !== 'cancelled';
  const scheduledSubject = row.subject.original || row.subject.value;
  const subject = (takesPlace && row.subject.value) || scheduledSubject;
  const teacher = kind === 'room' ? getEffectiveValue(row.teacher) : row.teacher.value;
  return {
    kind,
    subject: truncateName(subject),
    originalSubject: scheduledSubject === subject ? '' : truncateName(scheduledSubject),
    originalTeacher: truncateName(row.teacher.original || (takesPlace ? '' : teacher)),
    course: truncateName(row.course || readCourse(row.classList)),
    room: takesPlace ? truncateName(getEffectiveValue(row.room)) : '',
    teacher: takesPlace ? truncateName(teacher) : '',
    note: buildNote(row),
  };
}
