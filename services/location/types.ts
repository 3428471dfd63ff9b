export interface Coordinates {
  lat: number;
  lon: number;
}

export type LocationResult = { status: 'located'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for the permission if necessary, and reads the device's position once, rounded to about 1 km. */
  requestLocation(): Promise<LocationResult>;
}
