import { buildPlanEntry } from '@/test/substitutionBuilders';
import { listUnmatchedNames, mergePlanEntries } from './substitutions';

describe('mergePlanEntries', () => {
  it('merges the halves of a double lesson', () => {
    const entries = [buildPlanEntry({ period: 6 }), buildPlanEntry({ period: 5 })];

    expect(mergePlanEntries(entries)).toMatchObject([{ period: 5, lastPeriod: 6 }]);
  });

  it.each([
    ['a gap', { period: 3 }],
    ['another room', { period: 2, room: 'B 12' }],
    ['another date', { period: 2, date: '2027-01-12' }],
  ])('keeps entries with %s apart', (_difference, overrides) => {
    expect(mergePlanEntries([buildPlanEntry({ period: 1 }), buildPlanEntry(overrides)])).toHaveLength(2);
  });
});

describe('listUnmatchedNames', () => {
  it.each([
    ['a matched subject', {}, []],
    ['no subject at all', { subjectId: null, subject: '' }, []],
    ['an unmatched subject', { subjectId: null, subject: 'WP1' }, ['WP1']],
    ['an unmatched course', { subjectId: null, subject: 'WP', course: 'wp2' }, ['wp2']],
    ['an unmatched replacement', { originalSubject: 'M', subject: 'NWT' }, ['NWT']],
  ])('handles an entry with %s', (_entry, overrides, expected) => {
    expect(listUnmatchedNames([buildPlanEntry(overrides)]).map(({ name }) => name)).toEqual(expected);
  });
});
