import { z } from 'zod';
import { townRowSchema, type Town } from './schemas.ts';
import { listSpellings, normalizeName } from './townNames.ts';
import townTable from './towns.json' with { type: 'json' };

const MAX_RESULT_COUNT = 20;
const KM_PER_DEGREE = 111.2;
const ENGLISH_SPELLINGS: Record<string, string[]> = {
  Hannover: ['hanover'],
  Köln: ['cologne'],
  München: ['munich'],
  Nürnberg: ['nuremberg'],
};

type TownLocation = Omit<Town, 'nearestCity'>;

interface IndexEntry {
  town: TownLocation;
  spellings: string[];
}

function buildIndex(rows: unknown): IndexEntry[] {
  return z
    .array(townRowSchema)
    .parse(rows)
    .map(([name, federalState, lat, lon]) => ({
      town: { name, federalState, lat, lon },
      spellings: [...listSpellings(name), ...(ENGLISH_SPELLINGS[name] ?? [])],
    }));
}

const majorCities = buildIndex(townTable.majorCities);
const allTowns = [...majorCities, ...buildIndex(townTable.otherTowns)];

/** Uses the equirectangular approximation, which is accurate enough within Germany. */
function calculateDistanceKm(first: TownLocation, second: TownLocation): number {
  const longitudeScale = Math.cos((first.lat * Math.PI) / 180);
  return Math.round(KM_PER_DEGREE * Math.hypot(first.lat - second.lat, (first.lon - second.lon) * longitudeScale));
}

function findNearestCity(entry: IndexEntry): Town['nearestCity'] {
  if (majorCities.includes(entry)) {
    return null;
  }
  return majorCities
    .map(({ town }) => ({ name: town.name, distanceKm: calculateDistanceKm(entry.town, town) }))
    .reduce((nearest, city) => (city.distanceKm < nearest.distanceKm ? city : nearest));
}

function filterBySpelling(entries: IndexEntry[], isMatch: (spelling: string) => boolean): IndexEntry[] {
  return entries.filter(({ spellings }) => spellings.some(isMatch));
}

/** Returns the towns that match `typedQuery`, best match first. */
export function searchTowns(typedQuery: string): Town[] {
  const query = normalizeName(typedQuery);
  if (query === '') {
    return [];
  }
  const wordPrefixes = query.split(' ').map((word) => ` ${word}`);
  const rankedMatches = new Set([
    ...filterBySpelling(majorCities, (spelling) => spelling.startsWith(query)),
    ...filterBySpelling(allTowns, (spelling) => spelling === query),
    ...filterBySpelling(allTowns, (spelling) => spelling.startsWith(query)),
    ...filterBySpelling(allTowns, (spelling) => wordPrefixes.every((prefix) => ` ${spelling}`.includes(prefix))),
    // GeoNames omits many suffixes: "Biberach an der Riß" is listed as "Biberach".
    ...filterBySpelling(allTowns, (spelling) => query.startsWith(`${spelling} `)),
  ]);
  return [...rankedMatches]
    .slice(0, MAX_RESULT_COUNT)
    .map((entry) => ({ ...entry.town, nearestCity: findNearestCity(entry) }));
}
