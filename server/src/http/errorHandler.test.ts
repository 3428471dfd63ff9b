import { expect, it } from 'vitest';
import { startTestServer } from '../../test/testServer.ts';

const server = await startTestServer();

it('answers malformed JSON with 400', async () => {
  const response = await server.anonymous.post('/auth/sign-in').type('json').send('{');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('names the limit of a JSON body above 256 kB', async () => {
  const response = await server.anonymous.post('/auth/sign-in').send({ email: 'a'.repeat(262_144) });

  expect(response).toMatchObject({ status: 413, body: { message: 'Request body exceeds the limit of 262144 bytes' } });
});

it('answers an unknown route with a JSON error', async () => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
