import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { startServerProcess, type ServerProcess } from './serverProcess';
import type { TestUser } from './testData';

/** A Friday, 11:00 in Berlin. The next school day in DE-NW is Monday, 2027-01-11. */
const INITIAL_TIME = '2027-01-08T10:00:00Z';

// Chromium logs every failed request, and tests provoke those on purpose.
const NETWORK_FAILURE = /Failed to load resource|WebSocket connection to/;

/** Opens the app on a device of its own, signed in as `user`, with its clock set to the server's time. */
export type OpenApp = (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export function buildStorageState(origin: string, user: TestUser): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'credentials', value: JSON.stringify({ userId: user.userId, token: user.token }) },
    { name: 'preferences', value: JSON.stringify({ activeClassId: user.classId }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<{ server: ServerProcess; openApp: OpenApp }, { serverProcess: ServerProcess }>({
  serverProcess: [
    async ({}, provide) => {
      const serverProcess = await startServerProcess();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ serverProcess }, provide) => {
    await serverProcess.setTime(INITIAL_TIME);
    await provide(serverProcess);
  },

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.appUrl,
        storageState: user ? buildStorageState(server.appUrl, user) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE.test(message.text())) {
          problems.push(message.text());
        }
      });
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol.startsWith('http') && !origin.startsWith('http://127.0.0.1:')) {
          problems.push(`Request to foreign origin ${origin}`);
        }
      });
      await context.clock.setSystemTime(server.getTime());
      const page = await context.newPage();
      await page.goto(path);
      await page.getByRole('main').waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };
