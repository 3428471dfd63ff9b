import { createFakeClock } from '@/dev/fakes/fakeClock';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { flushPromises } from '@/test/testSyncClient';
import { createApiClient } from './apiClient';
import { NetworkError } from './errors';

function createClient(fetch) {
  const clock = createFakeClock('2027-01-08T10:00:00Z');
  const onUnauthorized = jest.fn();
  return {
    clock,
    onUnauthorized,
    api: createApiClient({ apiUrl: 'https://api.example.org', fetch, clock, onUnauthorized }),
  };
}

it('times out after 15 s', async () => {
  const { api, clock } = createClient(
    (_request, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const call = api.GET('/health');
  clock.advanceTime(15_000);

  await expect(call).rejects.toThrow(NetworkError);
});

it.each([
  ['GET', 119_000, false],
  ['GET', 120_000, true],
  ['POST', 15_000, true],
])('aborts the body of a %s after %i ms: %s', async (method, durationMs, expected) => {
  const fetch = jest.fn(async () => ({ text: () => new Promise(() => {}) }));
  const { api, clock } = createClient(fetch);
  void api[method]('/health');
  await flushPromises();

  clock.advanceTime(durationMs);

  expect(fetch.mock.lastCall[1].signal.aborted).toBe(expected);
});

it.each([
  ['a rejected token', () => Promise.resolve(buildErrorResponse(401, 'unauthorized')), 1],
  ['a wrong password', () => Promise.resolve(buildErrorResponse(401, 'invalid_credentials')), 0],
  ["a proxy's 401", () => Promise.resolve(new Response('Login required', { status: 401 })), 0],
  ['a network failure', () => Promise.reject(new TypeError('Network request failed')), 0],
])('ends the session only for a rejected token: %s', async (_description, fetch, expectedCallCount) => {
  const { api, onUnauthorized } = createClient(fetch);

  await Promise.allSettled([api.GET('/health')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});
