import type { Coordinates } from './weatherProvider.ts';

export function roundCoordinates({ lat, lon }: Coordinates, stepsPerDegree: number): Coordinates {
  return {
    lat: Math.round(lat * stepsPerDegree) / stepsPerDegree,
    lon: Math.round(lon * stepsPerDegree) / stepsPerDegree,
  };
}

export function getMidpoint(first: Coordinates, second: Coordinates): Coordinates {
  return { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
}

export function findCoordinates(row: Record<keyof Coordinates, number | null> | undefined): Coordinates | undefined {
  return row && row.lat !== null && row.lon !== null ? { lat: row.lat, lon: row.lon } : undefined;
}
