import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/pageActions';
import { createTestClass } from './support/testData';

const WEATHER_STRIP_NAME = /Quelle: Deutscher Wetterdienst/;

test("acceptance check 11: with location permission denied, the Overview shows the school's weather", async ({
  server,
  openApp,
}) => {
  // A context with an empty list denies every permission.
  const page = await openApp((await createTestClass(server)).member, '/', { permissions: [] });
  await pressButton(page, WEATHER_STRIP_NAME);
  await pressButton(page, 'Use my current location');
  await getVisibleText(page, /^Ranzen may not read your location/).waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: WEATHER_STRIP_NAME })).toHaveText(/^3°School/);
});

test('the position is rounded before it leaves the device', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member, '/weather', {
    permissions: ['geolocation'],
    geolocation: { latitude: 50.912345, longitude: 6.816789 },
  });
  const request = page.waitForRequest((candidate) => candidate.url().endsWith('/me/home-location'));

  await pressButton(page, 'Use my current location');

  expect((await request).postDataJSON()).toEqual({ lat: 50.91, lon: 6.82 });
});

test('a home from the town search adds the route to the Overview', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).member);
  await pressButton(page, WEATHER_STRIP_NAME);

  await pressButton(page, 'Search for my town');
  await page.getByRole('searchbox').fill('Frechen');
  await pressButton(page, /^Frechen,/);
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: WEATHER_STRIP_NAME })).toHaveText(/^1°Home2°Way3°School/);
});
