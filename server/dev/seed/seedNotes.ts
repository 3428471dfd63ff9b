import { randomUUID } from 'node:crypto';
import { createNote } from '../../src/notes/service.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';

const DEMO_NOTES = [
  {
    author: 'Lena',
    ageHours: 2,
    title: 'Referat: Leben auf der Burg',
    body: 'Mit Elif, 10 Minuten\n\n1. Aufbau einer Burg (Bergfried, Palas, Zwinger)\n2. Ein Tag als Knappe\n3. Was gab es zu essen?\n\nElif macht das Plakat, ich das Quiz am Ende.\nBuch aus der Bücherei verlängern!',
  },
  {
    author: 'Lena',
    ageHours: 26,
    title: 'Brüche addieren',
    body: 'Erst auf den gleichen Nenner bringen, dann die Zähler addieren, am Ende kürzen.\n\n1/4 + 1/6 = 3/12 + 2/12 = 5/12',
  },
  {
    author: 'Lena',
    ageHours: 73,
    title: 'Packliste Klassenfahrt',
    body: 'Bettwäsche\nHausschuhe\nTaschenlampe\nRegenjacke\nKartenspiel\n15 € Taschengeld',
  },
  { author: 'Lena', ageHours: 192, title: '', body: 'Mia das Geodreieck zurückgeben\nSie sitzt in Kunst neben Daria.' },
  {
    author: 'Lena',
    ageHours: 624,
    title: 'Unregelmäßige Verben',
    body: 'catch, caught, caught\nteach, taught, taught\nthink, thought, thought',
  },
  {
    author: 'Jonas',
    ageHours: 30,
    title: 'Aufstellung Hallenturnier',
    body: 'Tor: Ben\nHinten: Amira, Paul\nVorn: Noah, ich',
  },
  {
    author: 'Katrin Fischer',
    ageHours: 50,
    title: 'Fragen für den Elternabend',
    body: 'Was kostet die Klassenfahrt?\nWelcher Taschenrechner wird gebraucht?',
  },
];

export async function seedNotes(demoClass: DemoClass): Promise<void> {
  for (const { author, ageHours, ...content } of DEMO_NOTES) {
    await createNote(backdateContext(demoClass.getUser(author), ageHours * 60), { ...content, id: randomUUID() });
  }
}
