import { calculateRequiredGrade, suggestTarget } from './target';

const GRADES = [
  { value: 2, weight: 1 },
  { value: 3, weight: 2 },
];

it('names the worst grade that reaches the target', () => {
  expect(calculateRequiredGrade(GRADES, { average: 2.4, weight: 2 }, '1-6')).toEqual({
    status: 'reachable',
    value: 2,
    resultingAverage: 2.4,
  });
});

it('names the best possible average for a target that is out of reach', () => {
  expect(calculateRequiredGrade(GRADES, { average: 1.5, weight: 2 }, '1-6')).toEqual({
    status: 'unreachable',
    value: 0.75,
    resultingAverage: 1.9,
  });
});

it('reports a target that every result reaches as guaranteed', () => {
  expect(calculateRequiredGrade(GRADES, { average: 4, weight: 2 }, '1-6').status).toBe('guaranteed');
});

it('rounds required points up to a whole point', () => {
  expect(calculateRequiredGrade([{ value: 9, weight: 1 }], { average: 10, weight: 2 }, '0-15').value).toBe(11);
});

it.each([
  [2.67, '1-6', 2.5],
  [2.5, '1-6', 2],
  [1, '1-6', 1],
  [0.75, '1-6', 0.75],
  [9, '0-15', 10],
  [15, '0-15', 15],
])('suggests improving %d on the scale %s to %d', (value, scale, expectedAverage) => {
  expect(suggestTarget([{ value, weight: 1 }], scale).average).toBe(expectedAverage);
});

it('suggests only an average that one test can reach', () => {
  const grades = [
    { value: 11, weight: 1 },
    { value: 14, weight: 2 },
  ];

  expect(suggestTarget(grades, '0-15')).toEqual({ average: 13.8, weight: 2 });
});
