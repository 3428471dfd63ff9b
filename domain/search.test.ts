import { searchItems } from './search';

const ITEMS = [
  { title: 'Vokabeln Unit 3', body: 'Englisch' },
  { title: 'Brüche kürzen', body: 'Mathe mit Rechenweg' },
];

it.each([
  ['vokbeln', ['Vokabeln Unit 3']],
  ['BRÜCHE', ['Brüche kürzen']],
  ['rechenweg brüche', ['Brüche kürzen']],
  ['mmr', []],
])('matches "%s" to %j', (query, expectedTitles) => {
  expect(searchItems(ITEMS, query, (item) => item).map(({ title }) => title)).toEqual(expectedTitles);
});
