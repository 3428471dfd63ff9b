import { de } from './de';
import { en } from './en';

/** Returns each key with the names of its placeholders. A plural form may spell out `count`. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const names = [...value.matchAll(/\{\{(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
    return [`${prefix}${key}(${[...new Set(names)].sort()})`];
  });
}

it('has the same keys with the same placeholders in both languages', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});
