import { beforeEach, describe, expect, it } from 'vitest';
import { startFakeBrightSky } from '../../test/fakeBrightSky.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { createBrightSkyProvider } from './brightSky.ts';
import { cachedForecasts } from './tables.ts';

const HOME = { lat: 51.16, lon: 6.81 };

const brightSky = await startFakeBrightSky();
const server = await startTestServer({ weatherProvider: createBrightSkyProvider(brightSky.url) });
const serverWithoutProvider = await startTestServer({ weatherProvider: undefined });

const createLocatedClass = () => createTestClass(server, { lat: 50.93, lon: 6.95 });
const setHome = (user, home = HOME) => user.api.put('/me/home-location').send(home);
const requestForecast = (user, classId, date = '2027-01-11') =>
  user.api.get(`/classes/${classId}/weather`).query({ date });

beforeEach(async () => {
  await server.dependencies.db.delete(cachedForecasts);
});

it.each([
  [true, server],
  [false, serverWithoutProvider],
])('reports isAvailable %s', async (isAvailable, testServer) => {
  const user = await createTestUser(testServer);

  expect((await user.api.get('/weather-availability')).body).toEqual({ isAvailable });
});

describe('the forecast', () => {
  it('covers only the school for a user without a home', async () => {
    const { id, member, parent } = await createLocatedClass();
    await setHome(member);

    expect((await requestForecast(parent, id)).body).toMatchObject({ home: [], route: [], school: [{ hour: 8 }] });
  });

  it('uses the grid points nearest to the home, the midpoint and the school', async () => {
    const { id, member } = await createLocatedClass();
    await setHome(member);

    expect((await requestForecast(member, id)).body).toMatchObject({
      home: [{ temperature: 51.15 }],
      route: [{ temperature: 51.05 }],
      school: [{ temperature: 50.95 }],
    });
  });

  it('is empty for a school without coordinates', async () => {
    const { id, member } = await createTestClass(server);

    expect((await requestForecast(member, id)).body.school).toEqual([]);
  });

  it.each(['2027-01-07', '2027-01-19'])('is empty for %s, outside the forecast range', async (date) => {
    const { id, member } = await createLocatedClass();

    expect((await requestForecast(member, id, date)).body.school).toEqual([]);
  });

  it('is hidden from a non-member', async () => {
    const { id } = await createLocatedClass();

    expect((await requestForecast(await createTestUser(server), id)).status).toBe(404);
  });
});

describe('the cache', () => {
  it('asks once for a home next to the school', async () => {
    const { id, member } = await createLocatedClass();
    await setHome(member, { lat: 50.94, lon: 6.96 });

    await requestForecast(member, id);

    expect(brightSky.requestUrls).toHaveLength(1);
  });

  it.each([
    ['2027-01-08T10:29:00Z', 1],
    ['2027-01-08T10:31:00Z', 2],
  ])("has, after a classmate's request at %s, sent %i requests", async (instant, expectedCount) => {
    const { id, admin, member } = await createLocatedClass();
    await requestForecast(admin, id);
    server.setTime(instant);

    await requestForecast(member, id);

    expect(brightSky.requestUrls).toHaveLength(expectedCount);
  });

  it.each([500, 404])('serves the last forecast with its time after status %i', async (status) => {
    const { id, member } = await createLocatedClass();
    await requestForecast(member, id);
    server.setTime('2027-01-08T15:00:00Z');
    brightSky.setResponse(status, {});

    expect((await requestForecast(member, id)).body).toMatchObject({
      isStale: true,
      fetchedAt: '2027-01-08T10:00:00.000Z',
      school: [{ hour: 8 }],
    });
  });

  it('reports a failure when it has no earlier forecast', async () => {
    const { id, member } = await createLocatedClass();
    brightSky.setResponse(500, {});

    expect(await requestForecast(member, id)).toMatchObject({ status: 502, body: { code: 'weather_failed' } });
  });

  it('drops past days', async () => {
    const { id, member } = await createLocatedClass();
    await requestForecast(member, id, '2027-01-08');
    await requestForecast(member, id, '2027-01-09');
    server.setTime('2027-01-09T02:40:00Z');

    await server.runPeriodicWork('purge-forecasts');

    expect(await server.dependencies.db.select().from(cachedForecasts)).toMatchObject([{ date: '2027-01-09' }]);
  });
});

describe('the home location', () => {
  it('is stored with two decimals', async () => {
    const user = await createTestUser(server);

    await setHome(user, { lat: 50.912345, lon: 6.816789 });

    expect((await pullUserChanges(user)).homeLocations).toMatchObject([{ lat: 50.91, lon: 6.82 }]);
  });

  it('rejects a latitude above 90', async () => {
    expect((await setHome(await createTestUser(server), { lat: 91, lon: 0 })).status).toBe(400);
  });

  it('leaves no values in its tombstone', async () => {
    const user = await createTestUser(server);
    await setHome(user, { ...HOME, town: 'Neuss' });

    const response = await user.api.delete('/me/home-location');

    expect(response.body).toMatchObject({ deleted: true, lat: null, lon: null, town: null });
  });
});
