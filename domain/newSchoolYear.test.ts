import { getNextSchoolYear, suggestNextClassName } from './newSchoolYear';

it.each([
  ['7b', '8b'],
  ['9c', '10c'],
  ['05a', '06a'],
  ['10.2', '11.2'],
  ['Q1', 'Q2'],
  ['Abi 2029', 'Abi 2029'],
  ['Füchse', 'Füchse'],
])('suggests that class %s becomes %s', (name, expectedName) => {
  expect(suggestNextClassName(name)).toBe(expectedName);
});

it.each([
  ['2026/27', '2027-07-20', '2027/28'],
  ['2026/27', '2027-09-01', '2027/28'],
  ['2024/25', '2027-09-01', '2027/28'],
])('follows school year %s on %s with %s', (schoolYear, today, expectedYear) => {
  expect(getNextSchoolYear(schoolYear, today)).toBe(expectedYear);
});
