import type { Schemas } from '@/services/api/types';

type Subject = Schemas['Subject'];

export type SubjectFormValues = Pick<
  Subject,
  'name' | 'shortName' | 'colorIndex' | 'icon' | 'teacher' | 'room' | 'archived'
> & {
  /** Separated by commas. */
  feedNames: string;
};

export function parseFeedNames(text: string): string[] {
  const names = text.split(',').map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export function buildFormValues(subject: Subject): SubjectFormValues {
  const { name, shortName, colorIndex, icon, teacher, room, archived, feedNames } = subject;
  return { name, shortName, colorIndex, icon, teacher, room, archived, feedNames: feedNames.join(', ') };
}
