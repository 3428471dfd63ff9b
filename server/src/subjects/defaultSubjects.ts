import { randomUUID } from 'node:crypto';
import type { Locale } from '../auth/tables.ts';
import type { Write } from '../sync/write.ts';
import { subjectCollection } from './collections.ts';
import type { SubjectRow } from './tables.ts';

interface DefaultSubject extends Pick<SubjectRow, 'shortName' | 'colorIndex' | 'icon'> {
  names: Record<Locale, string>;
}

const DEFAULT_SUBJECTS: DefaultSubject[] = [
  { names: { de: 'Mathe', en: 'Maths' }, shortName: 'Ma', colorIndex: 0, icon: 'radical' },
  { names: { de: 'Deutsch', en: 'German' }, shortName: 'De', colorIndex: 1, icon: 'book-open' },
  { names: { de: 'Englisch', en: 'English' }, shortName: 'En', colorIndex: 2, icon: 'messages-square' },
  { names: { de: 'Sport', en: 'PE' }, shortName: 'Sp', colorIndex: 8, icon: 'volleyball' },
  { names: { de: 'Französisch', en: 'French' }, shortName: 'Fr', colorIndex: 9, icon: 'croissant' },
  { names: { de: 'Biologie', en: 'Biology' }, shortName: 'Bio', colorIndex: 3, icon: 'leaf' },
  { names: { de: 'Geschichte', en: 'History' }, shortName: 'Ge', colorIndex: 4, icon: 'landmark' },
  { names: { de: 'Kunst', en: 'Art' }, shortName: 'Ku', colorIndex: 6, icon: 'palette' },
  { names: { de: 'Erdkunde', en: 'Geography' }, shortName: 'Ek', colorIndex: 7, icon: 'earth' },
  { names: { de: 'Physik', en: 'Physics' }, shortName: 'Ph', colorIndex: 5, icon: 'atom' },
  { names: { de: 'Chemie', en: 'Chemistry' }, shortName: 'Ch', colorIndex: 11, icon: 'flask-conical' },
  { names: { de: 'Musik', en: 'Music' }, shortName: 'Mu', colorIndex: 10, icon: 'music' },
];

export async function createDefaultSubjects(write: Write, classId: string, locale: Locale): Promise<void> {
  const newRows = DEFAULT_SUBJECTS.map(({ names, ...appearance }, sortIndex) => ({
    ...appearance,
    id: randomUUID(),
    scopeId: classId,
    classId,
    name: names[locale],
    sortIndex,
  }));
  await write.insertMany(subjectCollection, newRows);
}
