import { buildNote } from '@/test/personalBuilders';
import { excerptDifference, groupNotesByMonth, summarizeNote } from './notes';

it('takes the first line as the heading of a note without a title', () => {
  expect(summarizeNote({ title: ' ', body: '\nShopping\nglue\npens' })).toEqual({
    heading: 'Shopping',
    excerpt: 'glue · pens',
  });
});

it('does not cut a heading inside an emoji', () => {
  expect(summarizeNote({ title: '', body: `${'a'.repeat(59)}🎒` }).heading).toHaveLength(59);
});

it('starts the excerpt of a long text shortly before the difference', () => {
  const sharedText = 'a'.repeat(1000);

  expect(excerptDifference(`${sharedText}mine`, `${sharedText}theirs`)).toMatch(/^…a{40}mine$/);
});

it('groups notes by the local month of their last change, latest first', () => {
  const notes = ['2026-12-31T23:59', '2027-01-01T00:00', '2027-01-08T11:00'].map((localTime) =>
    buildNote({ title: localTime, updatedAt: new Date(localTime).toISOString() }),
  );

  expect([...groupNotesByMonth(notes).values()]).toMatchObject([
    [{ title: '2027-01-08T11:00' }, { title: '2027-01-01T00:00' }],
    [{ title: '2026-12-31T23:59' }],
  ]);
});
