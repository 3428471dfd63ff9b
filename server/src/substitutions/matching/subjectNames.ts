import type { Locale } from '../../auth/tables.ts';
import type { SubjectRow } from '../../subjects/tables.ts';

type NamedSubject = Pick<SubjectRow, 'name' | 'shortName' | 'feedNames'>;

/** Abbreviations that differ in meaning between schools, such as S and K, are left out. */
const COMMON_SUBJECTS: (Record<Locale, string> & { aliases: string })[] = [
  { de: 'Mathe', en: 'Maths', aliases: 'm ma mat math mathematik' },
  { de: 'Deutsch', en: 'German', aliases: 'd de deu' },
  { de: 'Englisch', en: 'English', aliases: 'e en eng' },
  { de: 'Französisch', en: 'French', aliases: 'f fr fra frz franz' },
  { de: 'Latein', en: 'Latin', aliases: 'l la lat' },
  { de: 'Spanisch', en: 'Spanish', aliases: 'sn spa span' },
  { de: 'Russisch', en: 'Russian', aliases: 'rus russ' },
  { de: 'Biologie', en: 'Biology', aliases: 'b bi bio' },
  { de: 'Chemie', en: 'Chemistry', aliases: 'c ch che' },
  { de: 'Physik', en: 'Physics', aliases: 'ph phy' },
  { de: 'Geschichte', en: 'History', aliases: 'g ge ges gesch' },
  { de: 'Erdkunde', en: 'Geography', aliases: 'ek erd geo geografie geographie' },
  { de: 'Politik', en: 'Politics', aliases: 'pk po pol' },
  { de: 'Kunst', en: 'Art', aliases: 'ku kun bk' },
  { de: 'Musik', en: 'Music', aliases: 'mu mus' },
  { de: 'Sport', en: 'PE', aliases: 'sp spo' },
  { de: 'Religion', en: 'Religion', aliases: 'rel reli' },
  { de: 'Ethik', en: 'Ethics', aliases: 'eth' },
  { de: 'Informatik', en: 'Computing', aliases: 'if inf info' },
];

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s._-]/g, '');
}

const commonSubjectsByAlias = new Map(
  COMMON_SUBJECTS.flatMap((subject) =>
    [subject.de, subject.en, ...subject.aliases.split(' ')].map((alias) => [normalizeName(alias), subject]),
  ),
);

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Returns the full names of a common subject for one of its names or abbreviations. */
export function findCommonSubject(name: string): Record<Locale, string> | undefined {
  return commonSubjectsByAlias.get(normalizeName(name));
}

/** Finds the subjects that a plan can mean by `planName`: by assignment, else by name, else by a common abbreviation. */
export function findSubjectsByPlanName<Subject extends NamedSubject>(subjects: Subject[], planName: string): Subject[] {
  const commonSubject = findCommonSubject(planName);
  const matchesByPriority = [
    subjects.filter(({ feedNames }) => feedNames.some((feedName) => isSameName(feedName, planName))),
    subjects.filter(({ name, shortName }) => isSameName(name, planName) || isSameName(shortName, planName)),
    subjects.filter(({ name }) => commonSubject !== undefined && findCommonSubject(name) === commonSubject),
  ];
  return matchesByPriority.find((matches) => matches.length > 0) ?? [];
}

function getSurname(teacher: string): string {
  return teacher.toLowerCase().split(' ').at(-1) ?? '';
}

/** Compares surnames, of which plans often give only the first letters. */
export function isSameTeacher(first: string, second: string): boolean {
  const [firstName, secondName] = [getSurname(first), getSurname(second)];
  return (
    firstName !== '' && secondName !== '' && (firstName.startsWith(secondName) || secondName.startsWith(firstName))
  );
}
