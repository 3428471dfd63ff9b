import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, USER_ID } from '@/test/builders';
import { buildForecast, buildWeatherHour } from '@/test/calendarBuilders';
import { actAndSettle, pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const HOUR_MS = 60 * 60_000;
const HOME_LOCATION = { ...buildSyncedFields(USER_ID, USER_ID), lat: 50.91, lon: 6.81, town: null };
const FORECAST = buildForecast({
  home: [buildWeatherHour({ temperature: 1 })],
  route: [buildWeatherHour({ temperature: 2, condition: 'rain' }), buildWeatherHour({ hour: 14, temperature: 6 })],
  school: [buildWeatherHour({ temperature: 3 })],
});

const stubForecast = ({ server }, handler) => server.stubRoute('GET', '/classes/{classId}/weather', handler);
const stubFailure = (device) => stubForecast(device, () => buildErrorResponse(502, 'weather_failed'));
const findStrip = () => screen.findByRole('button', { name: /Deutscher Wetterdienst/ });

function createWeatherDevice({ hasHome = false } = {}) {
  const device = createTestDevice();
  const putHomeLocation = (overrides) => device.server.putRecord('homeLocations', { ...HOME_LOCATION, ...overrides });
  device.server.stubRoute('GET', '/weather-availability', () => ({ isAvailable: true }));
  device.server.stubRoute('PUT', '/me/home-location', ({ body }) => putHomeLocation(body));
  device.server.stubRoute('DELETE', '/me/home-location', () => putHomeLocation({ deleted: true }));
  stubForecast(device, () => FORECAST);
  if (hasHome) {
    putHomeLocation();
  }
  return device;
}

describe('the Overview', () => {
  it('shows the whole route of a user with a home', async () => {
    await renderApp(createWeatherDevice({ hasHome: true }));

    expect(await findStrip()).toHaveTextContent(
      '1°Home2°Way3°School6°Way backTake a rain jacketQuelle: Deutscher Wetterdienst',
    );
  });

  it('shows only the school without a home', async () => {
    await renderApp(createWeatherDevice());

    expect(await findStrip()).toHaveTextContent(/^3°School/);
  });

  it('does not ask for the location', async () => {
    const device = createWeatherDevice();
    device.services.location = { requestLocation: jest.fn() };

    await renderApp(device);
    await findStrip();

    expect(device.services.location.requestLocation).not.toHaveBeenCalled();
  });

  it('shows the last forecast with its time after a failure', async () => {
    const device = createWeatherDevice();
    await renderApp(device);
    await findStrip();
    stubFailure(device);

    await actAndSettle(() => device.clock.advanceTime(HOUR_MS));

    expect(await screen.findByText('As of 8 Jan, 11:00 · Quelle: Deutscher Wetterdienst')).toBeOnTheScreen();
  });

  it('loads the forecast on a retry', async () => {
    const device = createWeatherDevice();
    const removeStub = stubFailure(device);
    await renderApp(device);
    await screen.findByText('No weather loaded. Try again');
    removeStub();

    await pressButton('No weather loaded. Try again');

    expect(await findStrip()).toBeOnTheScreen();
  });

  it('leaves weather out when the server has no provider', async () => {
    const device = createWeatherDevice();
    device.server.stubRoute('GET', '/weather-availability', () => ({ isAvailable: false }));

    await renderApp(device);
    await screen.findByText('No events on Monday');

    expect(screen.queryByRole('button', { name: /weather|Wetterdienst/ })).toBeNull();
  });
});

describe('the home location', () => {
  it("takes the device's position on request", async () => {
    const device = createWeatherDevice();
    device.services.location = {
      requestLocation: async () => ({ status: 'located', coordinates: { lat: 51.16, lon: 6.69 } }),
    };
    await renderApp(device, '/weather');

    await pressButton('Use my current location');

    expect(device.server.listRecords('homeLocations')).toMatchObject([{ lat: 51.16, lon: 6.69 }]);
  });

  it('explains a denied permission', async () => {
    await renderApp(createWeatherDevice(), '/weather');

    await pressButton('Use my current location');

    expect(await screen.findByText(/^Ranzen may not read your location/)).toBeOnTheScreen();
  });

  it('leaves the route when it is removed', async () => {
    await renderApp(createWeatherDevice({ hasHome: true }), '/weather');
    await screen.findByText('Home');

    await pressButton('Remove home');
    await pressButton('Remove');

    expect(screen.queryByText('Home')).toBeNull();
  });
});
