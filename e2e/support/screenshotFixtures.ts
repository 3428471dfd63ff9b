import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { DEMO_LOGINS } from '@/dev/demoLogins';
import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { test as base, expect } from './fixtures';
import { createTestApi, pullUserChanges, type TestUser } from './testData';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }, { width: 1360, height: 850 }];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

interface ScreenshotFixtures {
  /** Translates into the language of the running project. */
  t: TFunction;
  /** Signs in to the seeded demo class, which the tests of one worker share. */
  getDemoUser: (role: Schemas['Role']) => Promise<TestUser>;
  /** Saves the page in every size and color scheme under `screenshots/`, and checks it with axe. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

async function waitForLayout(page: Page): Promise<void> {
  // Virtualized lists measure and lay out over several frames.
  for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  }
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) => {
    const resources = { de: { translation: de }, en: { translation: en } };
    await provide(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } }));
  },

  getDemoUser: async ({ server }, provide) => {
    await server.seedDemoClass();
    await provide(async (role) => {
      const { email, password } = DEMO_LOGINS[role];
      const { token, user } = await unwrapData(
        createTestApi(server).POST('/auth/sign-in', { body: { email, password } }),
      );
      const api = createTestApi(server, token);
      const { memberships } = await pullUserChanges({ api });
      const [firstMembership] = memberships.sort((first, second) => first.joinedAt.localeCompare(second.joinedAt));
      return { email, password, token, userId: user.id, api, classId: firstMembership?.classId };
    });
  },

  captureScreen: async ({ locale }, provide) => {
    await provide(async (page, name) => {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
      const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      expect.soft(findings, `axe findings on ${name}`).toEqual([]);

      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await waitForLayout(page);
          await page.screenshot({
            path: `screenshots/${name}.${locale?.slice(0, 2)}.${viewport.width}.${colorScheme}.png`,
            animations: 'disabled',
          });
        }
      }
      await page.setViewportSize(PHONE_VIEWPORT);
    });
  },
});

export { expect };
