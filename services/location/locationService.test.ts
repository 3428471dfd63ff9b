import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { NOW } from '@/test/builders';
import { createLocationService } from './locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function requestLocation(status, getPosition) {
  const clock = createFakeClock(NOW);
  requestForegroundPermissionsAsync.mockResolvedValue({ status });
  getCurrentPositionAsync.mockImplementation(() => getPosition(clock));
  return createLocationService(clock).requestLocation();
}

it('rounds the position to two decimals', async () => {
  const result = await requestLocation('granted', async () => ({ coords: { latitude: 50.9123, longitude: 6.8167 } }));

  expect(result).toEqual({ status: 'located', coordinates: { lat: 50.91, lon: 6.82 } });
});

it('reports a denied permission', async () => {
  expect(await requestLocation('denied')).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable', async () => {
  const result = await requestLocation('granted', () => Promise.reject(new Error('Location services are disabled')));

  expect(result).toEqual({ status: 'unavailable' });
});

it('times out after 20 s without a fix', async () => {
  const result = await requestLocation('granted', (clock) => new Promise(() => clock.advanceTime(20_000)));

  expect(result).toEqual({ status: 'unavailable' });
});
