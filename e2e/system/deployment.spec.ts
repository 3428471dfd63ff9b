import { expect } from '@playwright/test';
import { pressButton, signIn } from '../support/pageActions';
import { createTestClass, createTestTask } from '../support/testData';
import { DEPLOYMENT_URLS, startCaddy } from './caddy';
import { findFreePort } from './productionServer';
import { test as base } from './systemFixtures';

const { appUrl, apiUrl } = DEPLOYMENT_URLS;
const FUTURE_DATE = '2099-01-05';

const test = base.extend({
  httpsPort: [async ({}, provide) => provide(await findFreePort()), { scope: 'worker' }],
  launchOptions: [
    ({ launchOptions, httpsPort }, provide) =>
      provide({
        ...launchOptions,
        args: ['--ignore-certificate-errors', `--host-resolver-rules=MAP * 127.0.0.1:${httpsPort}`],
      }),
    { scope: 'worker' },
  ],

  /** The production build behind Caddy, signed in as a member on the Tasks tab. */
  deployment: async ({ page, httpsPort, startServer }, provide) => {
    const port = await findFreePort();
    const caddy = await startCaddy(httpsPort, port);
    try {
      const testClass = await createTestClass(
        await startServer({ port, variables: { APP_URL: appUrl, API_URL: apiUrl } }),
      );
      const consoleErrors = [];
      page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
      const response = await page.goto(appUrl);
      await signIn(page, testClass.member);
      await pressButton(page, /^7b/);
      await page.getByRole('tab', { name: 'Tasks' }).click();
      await provide({ testClass, consoleErrors, headers: response.headers() });
    } finally {
      await caddy.stop();
    }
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

  await expect(page.getByText('p. 42')).toBeVisible();
  expect(deployment.consoleErrors).toEqual([]);
});

test('the app opens offline', async ({ page, deployment }) => {
  await createTestTask(deployment.testClass.admin, deployment.testClass, { dueDate: FUTURE_DATE });
  await expect(page.getByText('p. 42')).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);
  await page.context().setOffline(true);

  await page.reload();

  await expect(page.getByText('p. 42')).toBeVisible();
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
