import { excerptDifference, summarizeNote } from './notes';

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
