import { expect, it } from 'vitest';
import { buildBrightSkyRecord, startFakeBrightSky } from '../../test/fakeBrightSky.ts';
import { createBrightSkyProvider } from './brightSky.ts';
import { WeatherProviderError } from './weatherProvider.ts';

const brightSky = await startFakeBrightSky();

const fetchHours = (apiUrl = brightSky.url, timeoutMs = 30_000) =>
  createBrightSkyProvider(apiUrl, timeoutMs).fetchHours({ lat: 50.95, lon: 6.95 }, '2027-01-11');

function fetchRecords(recordOverrides) {
  brightSky.setResponse(200, { weather: recordOverrides.map(buildBrightSkyRecord), sources: [] });
  return fetchHours();
}

it('requests one day in German time below the path of the configured URL', async () => {
  await fetchHours(`${brightSky.url}/brightsky`);

  expect(brightSky.requestUrls.map(({ pathname, search }) => pathname + search)).toEqual([
    '/brightsky/weather?lat=50.95&lon=6.95&date=2027-01-11&tz=Europe%2FBerlin',
  ]);
});

it('converts a record', async () => {
  expect(await fetchRecords([{}])).toEqual([
    { hour: 8, temperature: 2.5, precipitation: 0.4, precipitationProbability: 70, condition: 'rain' },
  ]);
});

it('reads a UTC timestamp as its hour in Germany', async () => {
  expect(await fetchRecords([{ timestamp: '2027-01-10T23:00:00+00:00' }])).toMatchObject([{ hour: 0 }]);
});

it.each([null, undefined])('reads a %s value as null', async (value) => {
  const record = { temperature: value, precipitation: value, precipitation_probability: value, icon: value };

  expect(await fetchRecords([record])).toEqual([
    { hour: 8, temperature: null, precipitation: null, precipitationProbability: null, condition: null },
  ]);
});

it('reads an unknown icon as no condition', async () => {
  expect(await fetchRecords([{ icon: 'sandstorm' }])).toMatchObject([{ condition: null }]);
});

it('keeps the hours right when some are missing', async () => {
  const records = [{ timestamp: '2027-01-11T06:00:00+01:00' }, { timestamp: '2027-01-11T14:00:00+01:00' }];

  expect(await fetchRecords(records)).toMatchObject([{ hour: 6 }, { hour: 14 }]);
});

it('drops midnight of the following day', async () => {
  expect(await fetchRecords([{ timestamp: '2027-01-12T00:00:00+01:00' }])).toEqual([]);
});

it('reads 404 as a day without hours', async () => {
  brightSky.setResponse(404, { detail: 'No sources match your criteria' });

  expect(await fetchHours()).toEqual([]);
});

it.each([
  ['status 422', (response) => response.writeHead(422).end('{}')],
  ['status 500', (response) => response.writeHead(500).end()],
  ['an HTML page', (response) => response.end('<html></html>')],
  ['JSON of another shape', (response) => response.end('{"weather":{}}')],
  ['a closed connection', (response) => response.destroy()],
])('rejects %s', async (_description, responder) => {
  brightSky.setResponder(responder);

  await expect(fetchHours()).rejects.toThrow(WeatherProviderError);
});

it.each([
  ['before the headers', () => {}],
  ['within the body', (response) => response.write('{"weather":')],
])('times out when the server stalls %s', async (_description, responder) => {
  brightSky.setResponder(responder);

  await expect(fetchHours(brightSky.url, 100)).rejects.toThrow(/Bright Sky request failed with code ETIMEDOUT/);
});
