import { applyKeypadKey, findModifierNotation, parseGradeValue, parseWeight } from './input';

describe('parseGradeValue', () => {
  it.each([
    ['2', 2],
    ['2+', 1.75],
    ['2-', 2.25],
    ['2–', 2.25],
    ['1+', 0.75],
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 6 ', 6],
  ])('reads the grade "%s" as %d', (text, expectedValue) => {
    expect(parseGradeValue(text, '1-6')).toBe(expectedValue);
  });

  it.each(['', '0', '0,5', '6-', '7', '2,5+', '+2', '1e0', 'good'])('rejects the grade "%s"', (text) => {
    expect(parseGradeValue(text, '1-6')).toBeUndefined();
  });

  it('reads 0 points as a grade', () => {
    expect(parseGradeValue('0', '0-15')).toBe(0);
  });

  it.each(['16', '2+', '-1'])('rejects "%s" points', (text) => {
    expect(parseGradeValue(text, '0-15')).toBeUndefined();
  });
});

it.each([
  ['0,1', 0.1],
  ['10', 10],
  ['0', undefined],
  ['10,5', undefined],
])('reads the weight "%s" as %s', (text, expectedWeight) => {
  expect(parseWeight(text)).toBe(expectedWeight);
});

it.each([
  [1.75, '1-6', '2+'],
  [2.25, '1-6', '2-'],
  [1.5, '1-6', undefined],
  [1.75, '0-15', undefined],
])('writes %d on the scale %s with the modifier notation %s', (value, scale, expectedText) => {
  expect(findModifierNotation(value, scale)).toBe(expectedText);
});

it.each([
  ['', '2', '2'],
  ['2', '+', '2+'],
  ['2+', '-', '2-'],
  ['2+', '3', '3'],
  ['1,', '5', '1,5'],
  ['1,75', '3', '3'],
  ['', '+', ''],
])('turns "%s" and the key %s into "%s"', (text, key, expectedText) => {
  expect(applyKeypadKey(text, key)).toBe(expectedText);
});
