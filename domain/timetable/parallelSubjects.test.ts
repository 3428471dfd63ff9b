import { buildSlot } from '@/test/timetableBuilders';
import { listParallelGroups } from './parallelSubjects';

const buildCell = (subjectIds, overrides = {}) => subjectIds.map((subjectId) => buildSlot({ subjectId, ...overrides }));

it('lists subjects that share several periods once, with the first of them', () => {
  const slots = [...buildCell(['french', 'latin'], { weekday: 4 }), ...buildCell(['french', 'latin'], { weekday: 2 })];

  expect(listParallelGroups(slots)).toEqual([{ weekday: 2, period: 1, subjectIds: ['french', 'latin'] }]);
});

it('leaves out a group that is part of a larger one', () => {
  const slots = [...buildCell(['french', 'latin']), ...buildCell(['french', 'latin', 'spanish'], { period: 2 })];

  expect(listParallelGroups(slots)).toMatchObject([{ subjectIds: ['french', 'latin', 'spanish'] }]);
});

it.each([
  ['A', 'B', 0],
  ['B', 'B', 1],
  ['all', 'B', 1],
])('finds in slots of weeks %s and %s %i groups', (firstWeekType, secondWeekType, expectedCount) => {
  const slots = [
    buildSlot({ subjectId: 'art', weekType: firstWeekType }),
    buildSlot({ subjectId: 'music', weekType: secondWeekType }),
  ];

  expect(listParallelGroups(slots)).toHaveLength(expectedCount);
});
