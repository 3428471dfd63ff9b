import { getLocalFileName } from './localFileName';

it.each([
  ['Übung 1.pdf', 'Übung 1.pdf'],
  ['../../"7b".pdf', '_._..__7b_.pdf'],
  [`${'📎'.repeat(100)}.pdf`, `${'📎'.repeat(60)}.pdf`],
])('turns a display name into one path segment (%#)', (name, expectedName) => {
  expect(getLocalFileName(name)).toBe(expectedName);
});
