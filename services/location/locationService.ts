import { Accuracy, getCurrentPositionAsync, PermissionStatus, requestForegroundPermissionsAsync } from 'expo-location';
import type { Clock } from '../clock';
import type { LocationResult, LocationService } from './types';

// expo-location has no timeout of its own, and waits indefinitely for a fix.
const POSITION_TIMEOUT_MS = 20_000;

/** Two decimals are about 1.1 km north to south, and 0.7 km east to west in Germany. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

async function readPosition(): Promise<LocationResult> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return {
    status: 'located',
    coordinates: { lat: roundCoordinate(coords.latitude), lon: roundCoordinate(coords.longitude) },
  };
}

export function createLocationService(clock: Clock): LocationService {
  return {
    async requestLocation() {
      const permission = await requestForegroundPermissionsAsync();
      if (permission.status !== PermissionStatus.GRANTED) {
        return { status: 'denied' };
      }
      return new Promise((resolve) => {
        const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
        const cancelTimer = clock.startTimer(resolveUnavailable, POSITION_TIMEOUT_MS);
        // Rejects when location services are switched off or have no fix.
        void readPosition().then(resolve, resolveUnavailable).finally(cancelTimer);
      });
    },
  };
}
