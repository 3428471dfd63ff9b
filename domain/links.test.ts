import { splitLinks } from './links';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

it.each([
  ['See https://example.org/a?b=1#c', 'https://example.org/a?b=1#c'],
  ['Is it on www.example.org?', 'https://www.example.org'],
  ['Https://example.org/A.', 'https://example.org/A'],
  ['(see https://example.org/a).', 'https://example.org/a'],
  ['https://example.org/Zelle_(Biologie)', 'https://example.org/Zelle_(Biologie)'],
  ['„https://example.org/Brüche“', 'https://example.org/Brüche'],
  ['https://example.org\u202Egro.elpmaxe', 'https://example.org'],
])('finds the link in %s', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'ranzen://join/CODE', 'S.42 Nr.3', 'https://', 'awww.so cute'])(
  'finds no link in %s',
  (text) => {
    expect(listUrls(text)).toEqual([]);
  },
);

it('keeps the text around links', () => {
  expect(splitLinks('a www.example.org, b').map(({ text }) => text)).toEqual(['a ', 'www.example.org', ', b']);
});
