import { expect, it } from 'vitest';
import { deriveAppearance } from './appearance.ts';

it.each([
  ['Latein', 'Lat'],
  ['Mathe LK', 'Mat LK'],
  ['Mathe GK 2', 'Mat GK2'],
  ['ma2', 'ma2'],
  ['bio1', 'bio 1'],
  ['Darstellendes Spiel', 'Dar'],
])('shortens %s to %s', (name, expectedShortName) => {
  expect(deriveAppearance(name, 12).shortName).toBe(expectedShortName);
});

it('gives a course the style of its subject', () => {
  expect(deriveAppearance('Biologie LK', 12)).toMatchObject({ icon: 'leaf', colorIndex: 3 });
});

it('gives an unknown subject the next color', () => {
  expect(deriveAppearance('Imkerei', 14)).toMatchObject({ icon: 'notebook', colorIndex: 2 });
});
