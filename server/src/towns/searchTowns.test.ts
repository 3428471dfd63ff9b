import { describe, expect, it } from 'vitest';
import { searchTowns } from './searchTowns.ts';

const searchNames = (query) => searchTowns(query).map(({ name }) => name);

describe('searchTowns', () => {
  it.each([
    ['Köln', 'Köln'],
    ['Koeln', 'Köln'],
    ['koln', 'Köln'],
    [' KÖLN ', 'Köln'],
    ['Ko\u0308ln', 'Köln'],
    ['50667 Köln', 'Köln'],
    ['Cologne', 'Köln'],
    ['mün', 'München'],
    ['Muenchen', 'München'],
    ['Munich', 'München'],
    ['nurnberg', 'Nürnberg'],
    ['Giessen', 'Gießen'],
    ['Soest', 'Soest'],
    ['Halle', 'Halle (Saale)'],
    ['Frankfurt/Oder', 'Frankfurt (Oder)'],
    ['Frankfurt a. M.', 'Frankfurt am Main'],
    ['St. Augustin', 'Sankt Augustin'],
    ['garmisch partenkirchen', 'Garmisch-Partenkirchen'],
    ['Oeynhausen', 'Bad Oeynhausen'],
    ['Winsen (Luhe)', 'Winsen'],
  ])('answers "%s" with %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('offers both Frankfurts', () => {
    expect(searchNames('Frankfurt')).toEqual(['Frankfurt am Main', 'Frankfurt (Oder)']);
  });

  it('returns the location of a town', () => {
    expect(searchTowns('Köln')[0]).toEqual({
      name: 'Köln',
      federalState: 'DE-NW',
      lat: 50.93,
      lon: 6.95,
      nearestCity: null,
    });
  });

  it('ranks a major city above villages of the same name', () => {
    expect(searchTowns('Münster')[0].federalState).toBe('DE-NW');
  });

  it('distinguishes towns of the same name by the nearest city', () => {
    const towns = searchTowns('Winsen').filter(({ name }) => name === 'Winsen');

    expect(towns.map(({ nearestCity }) => nearestCity.name).sort()).toEqual(['Hamburg', 'Hannover']);
  });

  it('returns at most 20 towns', () => {
    expect(searchTowns('b')).toHaveLength(20);
  });

  it.each(['', '  ', '.*', '12345', 'Xyzzy', 'Київ'])('finds nothing for "%s"', (query) => {
    expect(searchTowns(query)).toEqual([]);
  });
});
