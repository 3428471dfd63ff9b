import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getVisibleText, pressButton, signIn } from '../support/pageActions';
import { createTestClass, createTestTask } from '../support/testData';
import { DEPLOYMENT_URLS } from './caddy';
import { test as base } from './systemFixtures';

const { appUrl, apiUrl } = DEPLOYMENT_URLS;
const FUTURE_DATE = '2099-01-05';

/** Answers as Bright Sky does, with snow at -7 °C in every hour of the requested day. */
function sendForecast(request, response) {
  const date = new URL(request.url, 'http://127.0.0.1').searchParams.get('date');
  const weather = Array.from({ length: 24 }, (_, hour) => ({
    timestamp: `${date}T${String(hour).padStart(2, '0')}:00:00+01:00`,
    temperature: -7,
    icon: 'snow',
  }));
  response.setHeader('content-type', 'application/json').end(JSON.stringify({ weather, sources: [] }));
}

const test = base.extend({
  launchOptions: [
    ({ launchOptions, httpsPort }, provide) =>
      provide({
        ...launchOptions,
        args: ['--ignore-certificate-errors', `--host-resolver-rules=MAP * 127.0.0.1:${httpsPort}`],
      }),
    { scope: 'worker' },
  ],

  brightSkyUrl: async ({}, provide) => {
    const server = createServer(sendForecast).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide(`http://127.0.0.1:${server.address().port}`);
    server.close();
  },

  /** The production build behind Caddy, signed in as a member on the Tasks tab. */
  deployment: async ({ page, brightSkyUrl, startServer, startProxy }, provide) => {
    const server = await startServer({
      variables: { APP_URL: appUrl, API_URL: apiUrl, WEATHER_API_URL: brightSkyUrl },
    });
    await startProxy(server.port);
    const testClass = await createTestClass(server);
    const consoleErrors = [];
    page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
    const response = await page.goto(appUrl);
    await signIn(page, testClass.member);
    await pressButton(page, /^7b/);
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await provide({ testClass, consoleErrors, headers: response.headers() });
  },
});

test('the app is served with its security headers', async ({ deployment }) => {
  expect(deployment.headers).toMatchObject({
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
});

test('live updates arrive through the proxy without a policy violation', async ({ page, deployment }) => {
  await createTestTask(deployment.testClass.admin, deployment.testClass, { dueDate: FUTURE_DATE });

  await expect(getVisibleText(page, 'p. 42')).toBeVisible();
  expect(deployment.consoleErrors).toEqual([]);
});

test("the app shows Bright Sky's forecast through the server", async ({ page, deployment }) => {
  await deployment.testClass.member.api.PUT('/me/home-location', { body: { lat: 50.91, lon: 6.81 } });

  await page.goto(`${appUrl}/weather?date=${formatISO(addDays(new Date(), 2), { representation: 'date' })}`);

  await expect(page.getByRole('img', { name: /^(Home|Way|School) -7°/ })).toHaveCount(3);
});

test('the app opens offline', async ({ page, deployment }) => {
  await createTestTask(deployment.testClass.admin, deployment.testClass, { dueDate: FUTURE_DATE });
  await expect(getVisibleText(page, 'p. 42')).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await page.context().setOffline(true);

  await page.reload();

  await expect(getVisibleText(page, 'p. 42')).toBeVisible();
});

test('the app is installable', async ({ page, deployment }) => {
  const session = await page.context().newCDPSession(page);

  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  // Playwright's contexts are incognito, where Chromium installs nothing.
  expect([
    ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    ...deployment.consoleErrors,
  ]).toEqual([]);
});
