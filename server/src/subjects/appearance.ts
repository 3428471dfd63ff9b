import { SUBJECT_COLOR_COUNT, type SubjectRow } from './tables.ts';

type Appearance = Pick<SubjectRow, 'shortName' | 'colorIndex' | 'icon'>;

const SHORT_NAME_LENGTH = 3;
const MAX_COURSE_LABEL_LENGTH = 3;

/** Gives a course such as "Mathe LK" the icon and colour of its subject. The first match wins. */
const SUBJECT_STYLES: [namePattern: RegExp, icon: Appearance['icon'], colorIndex: number][] = [
  [/^math/i, 'radical', 0],
  [/^(deutsch|german)/i, 'book-open', 1],
  [/^engli/i, 'messages-square', 2],
  [/^(bio|natur|sachunterricht)/i, 'leaf', 3],
  [/^(geschichte|history)/i, 'landmark', 4],
  [/^(physik|physics|astro)/i, 'atom', 5],
  [/^(kunst|art\b)/i, 'palette', 6],
  [/^(erdkunde|geogra)/i, 'earth', 7],
  [/^(sport|schwimm|pe\b)/i, 'volleyball', 8],
  [/^(franz|french)/i, 'croissant', 9],
  [/^(musi|chor|orchest)/i, 'music', 10],
  [/^chemi/i, 'flask-conical', 11],
  [/^(latein|latin|griechisch)/i, 'scroll-text', 4],
  [/^(spani|itali|russi|türk|niederl|chines)/i, 'languages', 6],
  [/reli/i, 'heart-handshake', 10],
  [/ethi|philo|werte/i, 'scale', 7],
  [/^(informati|comput)/i, 'cpu', 11],
  [/^(theater|darstell|drama)/i, 'drama', 1],
  [/^(technik|werken)/i, 'wrench', 8],
  [/^(wirtschaft|economics)/i, 'coins', 2],
  [/^(politi|sozial|gemeinschaft|klassen)/i, 'users', 5],
];

/** Keeps a trailing course label, so that parallel courses differ: "Mathe LK" gives "Mat LK". */
function deriveShortName(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(/\s+/);
  const stem = Array.from(firstWord).slice(0, SHORT_NAME_LENGTH).join('');
  const courseLabel = otherWords.join('') || (/\d+$/.exec(firstWord.slice(stem.length))?.[0] ?? '');
  return courseLabel && courseLabel.length <= MAX_COURSE_LABEL_LENGTH ? `${stem} ${courseLabel}` : stem;
}

export function deriveAppearance(name: string, subjectCount: number): Appearance {
  const [, icon = 'notebook', colorIndex = subjectCount % SUBJECT_COLOR_COUNT] =
    SUBJECT_STYLES.find(([namePattern]) => namePattern.test(name)) ?? [];
  return { shortName: deriveShortName(name), colorIndex, icon };
}
