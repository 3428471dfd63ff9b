import ical, { type VEvent } from 'node-ical';

/** node-ical gives a property as a string, as `{ val, params }`, or as an array of those when it repeats. */
function listValues(property: unknown): { text: string; timeZone: string | undefined }[] {
  if (Array.isArray(property)) {
    return property.flatMap(listValues);
  }
  if (typeof property === 'string') {
    return [{ text: property, timeZone: undefined }];
  }
  if (!hasParameters(property)) {
    return [];
  }
  return [{ text: property.val, timeZone: property.params.TZID }];
}

function hasParameters(property: unknown): property is { val: string; params: { TZID?: string } } {
  return typeof property === 'object' && property !== null && 'val' in property && 'params' in property;
}

/** Returns the property's first value as trimmed text that PostgreSQL can store. */
export function readText(property: unknown, maxLength = Infinity): string {
  const text = (listValues(property)[0]?.text ?? '').trim();
  const shortenedText = text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
  return shortenedText.replace(/[\0\p{Surrogate}]/gu, '');
}

/** node-ical leaves RDATE as text. EXDATE has the same syntax, so its parser reads the values. */
export function readRecurrenceDates(event: VEvent): Date[] {
  const lines = listValues(event.rdate).map(({ text, timeZone }) => {
    const startsWithoutPeriods = text.replace(/\/[^,]*/g, '');
    return `EXDATE${timeZone ? `;TZID="${timeZone}"` : ''}:${startsWithoutPeriods}`;
  });
  if (lines.length === 0) {
    return [];
  }
  const { dates } = ical.parseICS(['BEGIN:VEVENT', 'UID:dates', ...lines, 'END:VEVENT'].join('\n'));
  return dates?.type === 'VEVENT' ? [...new Set(Object.values(dates.exdate ?? {}))] : [];
}
