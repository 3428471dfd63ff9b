import { randomUUID } from 'node:crypto';
import { minutesInDay } from 'date-fns/constants';
import { sendLetter } from '../../src/letters/letters.ts';
import { setChildNames } from '../../src/letters/parentProfiles.ts';
import { confirmLetter, markLetterRead } from '../../src/letters/receipts.ts';
import type { NewLetter } from '../../src/letters/schemas.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';
import { uploadDemoFile } from './demoFiles.ts';
import { getSiblingClass } from './seedClassSettings.ts';

const MINUTES_BETWEEN_RECEIPTS = 97;

const CHILD_NAMES_BY_PARENT = {
  'Katrin Fischer': ['Mia'],
  'Anja Brandt': ['Noah'],
  'Selin Demir': ['Elif'],
  'Olena Kovalenko': ['Daria'],
  'Marek Nowak': ['Jonas', 'Ben'],
  'Julia Weber': ['Lena'],
};
const ALL_PARENT_NAMES = Object.keys(CHILD_NAMES_BY_PARENT);

interface DemoLetter extends Pick<NewLetter, 'title' | 'body' | 'needsConfirm'> {
  ageInDays: number;
  file?: 'packingList';
  readBy?: string[];
  confirmedBy?: string[];
}

const DEMO_LETTERS: DemoLetter[] = [
  {
    title: 'Einladung zum Elternabend',
    body: 'Liebe Eltern,\n\nunser Elternabend ist am nächsten Dienstag um 19 Uhr im Klassenraum. Wir sprechen über die Klassenfahrt und wählen die Elternvertretung.',
    needsConfirm: true,
    ageInDays: 42,
    confirmedBy: ALL_PARENT_NAMES,
  },
  {
    title: 'Danke für den Kuchenverkauf',
    body: 'Liebe Eltern,\n\nmit Ihren Kuchen haben wir 184 € für die Klassenkasse eingenommen. Vielen Dank!',
    needsConfirm: false,
    ageInDays: 20,
    readBy: ALL_PARENT_NAMES,
  },
  {
    title: 'Ausflug ins Museum',
    body: 'Liebe Eltern,\nwir besuchen das Römermuseum und treffen uns um 8:00 Uhr am Haupteingang. Bitte geben Sie Ihrem Kind 6 € und ein Lunchpaket mit.',
    needsConfirm: true,
    ageInDays: 4,
    file: 'packingList',
    readBy: ['Selin Demir'],
    confirmedBy: ['Olena Kovalenko', 'Marek Nowak', 'Julia Weber'],
  },
];

async function seedLetter(demoClass: DemoClass, demoLetter: DemoLetter): Promise<void> {
  const { ageInDays, file, readBy = [], confirmedBy = [], ...content } = demoLetter;
  const { classId } = demoClass;
  const ageInMinutes = ageInDays * minutesInDay;
  const author = backdateContext(demoClass.admin, ageInMinutes);
  const upload = file && (await uploadDemoFile(author, classId, file));
  const { id } = await sendLetter(author, { ...content, id: randomUUID(), classId, attachmentId: upload?.id });
  for (const [index, parentName] of [...confirmedBy, ...readBy].entries()) {
    const parent = backdateContext(
      demoClass.getUser(parentName),
      ageInMinutes - (index + 1) * MINUTES_BETWEEN_RECEIPTS,
    );
    await (readBy.includes(parentName) ? markLetterRead(parent, id) : confirmLetter(parent, id));
  }
}

async function seedSiblingLetter(demoClass: DemoClass): Promise<void> {
  const { classId, admin } = await getSiblingClass(demoClass);
  await setChildNames(demoClass.parent, classId, ['Tim']);
  await sendLetter(backdateContext(admin, minutesInDay), {
    id: randomUUID(),
    classId,
    title: 'Schwimmunterricht',
    body: 'Liebe Eltern,\n\nin den nächsten sechs Wochen findet der Sportunterricht im Hallenbad statt. Bitte geben Sie Ihrem Kind Badesachen und ein Handtuch mit.',
    needsConfirm: true,
  });
}

export async function seedLetters(demoClass: DemoClass): Promise<void> {
  for (const [parentName, childNames] of Object.entries(CHILD_NAMES_BY_PARENT)) {
    await setChildNames(demoClass.getUser(parentName), demoClass.classId, childNames);
  }
  for (const demoLetter of DEMO_LETTERS) {
    await seedLetter(demoClass, demoLetter);
  }
  await seedSiblingLetter(demoClass);
}
