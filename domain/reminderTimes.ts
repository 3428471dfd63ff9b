import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { compareText } from './compareText';
import { addPlainDays, formatPlainDate } from './plainDate';

/** When a task is due or an event starts. */
export interface TargetTime {
  date: string;
  /** The instant at which a timed event starts. */
  startAt?: string;
}

const TARGET_PRESETS = [
  { name: 'eveningBefore', dayOffset: -1, time: '18:00' },
  { name: 'morningOf', dayOffset: 0, time: '07:00' },
  { name: 'threeDaysBefore', dayOffset: -3, time: '18:00' },
  { name: 'weekBefore', dayOffset: -7, time: '18:00' },
  { name: 'afternoonBefore', dayOffset: -1, time: '15:00' },
] as const;

const GENERAL_PRESETS = [
  { name: 'thisEvening', dayOffset: 0, time: '18:00' },
  { name: 'tomorrowMorning', dayOffset: 1, time: '07:00' },
  { name: 'tomorrowEvening', dayOffset: 1, time: '18:00' },
  { name: 'inOneWeek', dayOffset: 7, time: '18:00' },
] as const;

const MAX_SUGGESTION_COUNT = 4;
// A task or an all-day event counts as starting with the school day.
const DEFAULT_START_TIME = '08:00';

export type TargetPresetName = (typeof TARGET_PRESETS)[number]['name'];
type SuggestionName = TargetPresetName | (typeof GENERAL_PRESETS)[number]['name'] | 'hourBefore' | 'inOneHour';

export interface FireTimeSuggestion<Name = SuggestionName> {
  name: Name;
  fireAt: string;
}

/** Returns the instant of `time` (HH:mm) on `date` in the device's time zone. */
export function combineDateAndTime(date: string, time: string): string {
  return parseISO(`${date}T${time}`).toISOString();
}

export function compareFireTimes(first: { fireAt: string }, second: { fireAt: string }): number {
  return compareText(first.fireAt, second.fireAt);
}

function resolvePresets<Name>(
  presets: readonly { name: Name; dayOffset: number; time: string }[],
  date: string,
  now: Date,
): FireTimeSuggestion<Name>[] {
  return presets
    .map(({ name, dayOffset, time }) => ({ name, fireAt: combineDateAndTime(addPlainDays(date, dayOffset), time) }))
    .filter(({ fireAt }) => fireAt > now.toISOString());
}

/** The choices relative to `date` that have not passed, earliest first. */
export function listTargetPresets(date: string, now: Date): FireTimeSuggestion<TargetPresetName>[] {
  return resolvePresets(TARGET_PRESETS, date, now).sort(compareFireTimes);
}

function listTargetSuggestions({ date, startAt }: TargetTime, now: Date): FireTimeSuggestion[] {
  const presets = resolvePresets(TARGET_PRESETS, date, now);
  if (startAt === undefined) {
    return presets;
  }
  const hourBefore: FireTimeSuggestion = { name: 'hourBefore', fireAt: addHours(startAt, -1).toISOString() };
  return [...presets.slice(0, 1), hourBefore, ...presets.slice(1)].filter(
    ({ fireAt }) => fireAt > now.toISOString() && fireAt < startAt,
  );
}

function listGeneralSuggestions(now: Date): FireTimeSuggestion[] {
  const presets = resolvePresets(GENERAL_PRESETS, formatPlainDate(now), now);
  const inOneHour = roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 }).toISOString();
  return [...presets.slice(0, 1), { name: 'inOneHour', fireAt: inOneHour }, ...presets.slice(1)];
}

/** Keeps the suggestions before the target starts. Keeps all if there is none, as for overdue homework. */
function filterBeforeTarget(suggestions: FireTimeSuggestion[], target: TargetTime): FireTimeSuggestion[] {
  const startAt = target.startAt ?? combineDateAndTime(target.date, DEFAULT_START_TIME);
  const earlierSuggestions = suggestions.filter(({ fireAt }) => fireAt < startAt);
  return earlierSuggestions.length > 0 ? earlierSuggestions : suggestions;
}

/** The editor's quick choices, most useful first. General ones fill in for those of the target that have passed. */
export function suggestFireTimes(target: TargetTime | undefined, now: Date): FireTimeSuggestion[] {
  const generalSuggestions = listGeneralSuggestions(now);
  const candidates = target
    ? filterBeforeTarget([...listTargetSuggestions(target, now), ...generalSuggestions], target)
    : generalSuggestions;
  return candidates
    .filter((candidate) => candidates.find(({ fireAt }) => fireAt === candidate.fireAt) === candidate)
    .slice(0, MAX_SUGGESTION_COUNT);
}
