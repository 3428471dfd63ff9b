import { once } from 'node:events';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { DEPLOYMENT_URLS } from './caddy';
import { findFreePort } from './freePort';
import { test as base } from './systemFixtures';

const { appUrl, apiUrl } = DEPLOYMENT_URLS;

const test = base.extend({
  /** Sends a request for `url` to the test's Caddy, whose certificate authority is its own. */
  sendRequest: ({ httpsPort }, provide) =>
    provide(async (url, { json, headers, localAddress } = {}) => {
      const clientRequest = request(url, {
        hostname: '127.0.0.1',
        port: httpsPort,
        method: json ? 'POST' : 'GET',
        headers: { host: new URL(url).host, 'content-type': 'application/json', ...headers },
        localAddress,
        rejectUnauthorized: false,
      });
      const [response] = await once(clientRequest.end(JSON.stringify(json)), 'response');
      return { status: response.statusCode, headers: response.headers, body: await text(response) };
    }),
});

test('the iOS association file names the configured app', async ({ startProxy, sendRequest }) => {
  await startProxy(await findFreePort(), { IOS_APP_ID: 'ABCDE12345.de.ranzen.app' });

  const { body } = await sendRequest(`${appUrl}/.well-known/apple-app-site-association`);

  expect(JSON.parse(body)).toMatchObject({ applinks: { details: [{ appIDs: ['ABCDE12345.de.ranzen.app'] }] } });
});

test('the Android association file names the configured app', async ({ startProxy, sendRequest }) => {
  await startProxy(await findFreePort(), { ANDROID_PACKAGE: 'de.ranzen.app', ANDROID_CERT_FINGERPRINT: 'AB:CD' });

  const { body } = await sendRequest(`${appUrl}/.well-known/assetlinks.json`);

  expect(JSON.parse(body)).toMatchObject([
    { target: { package_name: 'de.ranzen.app', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
  test(`${fileName} is absent without a configured app`, async ({ startProxy, sendRequest }) => {
    await startProxy(await findFreePort());

    expect((await sendRequest(`${appUrl}/.well-known/${fileName}`)).status).toBe(404);
  });
}

test('a missing bundle is not marked as immutable', async ({ startProxy, sendRequest }) => {
  await startProxy(await findFreePort());

  const { headers } = await sendRequest(`${appUrl}/_expo/static/js/web/missing.js`);

  expect(headers).not.toHaveProperty('cache-control');
});

test("the proxy's error log omits the URL", async ({ startProxy, sendRequest }) => {
  const { logLines } = await startProxy(await findFreePort());

  await sendRequest(`${apiUrl}/calendars/secret-token`);

  await expect.poll(() => logLines.join()).toContain('http.log.error');
  expect(logLines.join()).not.toContain('secret-token');
});

test('a response carries the id of its log line', async ({ startServer, startProxy, sendRequest }) => {
  const server = await startServer();
  await startProxy(server.port);

  const { headers } = await sendRequest(`${apiUrl}/operator`);

  await expect.poll(() => server.logLines.join()).toContain(`"requestId":"${headers['x-request-id']}"`);
});

test('the limit per IP address follows the client, whatever X-Forwarded-For it sends', async ({
  startServer,
  startProxy,
  sendRequest,
}) => {
  await startProxy((await startServer()).port);
  const sendUnknownCode = async (localAddress, headers) =>
    (await sendRequest(`${apiUrl}/invite-previews`, { json: { code: 'AAAAAAAA' }, localAddress, headers })).status;

  for (let failureCount = 0; failureCount < 500; failureCount++) {
    await sendUnknownCode('127.0.0.2', { 'x-forwarded-for': '127.0.0.3' });
  }

  expect([await sendUnknownCode('127.0.0.2'), await sendUnknownCode('127.0.0.3')]).toEqual([429, 404]);
});
