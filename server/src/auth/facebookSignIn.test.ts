import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { DEV_CONFIG } from '../../dev/devConfig.ts';
import { startLoopbackServer } from '../../dev/loopbackServer.ts';
import { startTestServer } from '../../test/testServer.ts';
import { createApiAgent, createTestUser } from '../../test/testUsers.ts';
import { systemClock } from '../time/clock.ts';
import { createFacebookClient } from './facebookClient.ts';

const APP_ID = '1234';

const graphResponsesByToken = new Map();
const graphApi = await startLoopbackServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  const token = searchParams.get('input_token') ?? searchParams.get('access_token');
  response.end(JSON.stringify(graphResponsesByToken.get(token)[pathname]));
});
afterAll(graphApi.stop);

const config = { ...DEV_CONFIG, FACEBOOK_APP_ID: APP_ID, FACEBOOK_APP_SECRET: 'secret' };
const server = await startTestServer({ facebookClient: createFacebookClient(config, systemClock, graphApi.url) });

function issueToken({ tokenInfo = { data: { is_valid: true, app_id: APP_ID } }, email } = {}) {
  const token = randomUUID();
  graphResponsesByToken.set(token, {
    '/v26.0/debug_token': tokenInfo,
    '/v26.0/me': { id: randomUUID(), name: 'Finn', email },
  });
  return token;
}

const signIn = (accessToken, fields = { acceptedTerms: true }) =>
  server.anonymous.post('/auth/facebook').send({ accessToken, ...fields });

it('creates an account without an e-mail address', async () => {
  expect((await signIn(issueToken())).body.user).toMatchObject({
    displayName: 'Finn',
    email: null,
    authProvider: 'facebook',
  });
});

it('requires consent for a new account', async () => {
  expect((await signIn(issueToken(), {})).body.code).toBe('terms_required');
});

it('signs a returning user in to the same account', async () => {
  const accessToken = issueToken();
  const { body } = await signIn(accessToken);

  expect((await signIn(accessToken, {})).body.user.id).toBe(body.user.id);
});

it('does not merge into an account with the same e-mail address', async () => {
  const { email } = await createTestUser(server);

  expect((await signIn(issueToken({ email }))).body.user).toMatchObject({ authProvider: 'facebook', email: null });
});

it.each([
  ['a token for another app id', { data: { is_valid: true, app_id: '9999' } }, 'facebook_token_invalid'],
  ['an expired token', { data: { is_valid: false, app_id: APP_ID } }, 'facebook_token_invalid'],
  ['error 190', { error: { code: 190 } }, 'facebook_token_invalid'],
  ['a transient error', { error: { code: 2 } }, 'facebook_unavailable'],
])('rejects %s', async (_description, tokenInfo, expectedCode) => {
  expect((await signIn(issueToken({ tokenInfo }))).body.code).toBe(expectedCode);
});

it('deletes a Facebook account with its own token', async () => {
  const accessToken = issueToken();
  const api = createApiAgent(server.url, (await signIn(accessToken)).body.token);

  expect((await api.delete('/me').send({ accessToken })).status).toBe(204);
});

it("does not delete a Facebook account with another person's token", async () => {
  const api = createApiAgent(server.url, (await signIn(issueToken())).body.token);

  expect((await api.delete('/me').send({ accessToken: issueToken() })).body.code).toBe('wrong_facebook_account');
});
