import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { DEMO_LOGINS } from '@/dev/demoLogins';
import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { Schemas } from '@/services/api/types';
import { test as base, expect } from './fixtures';
import { createTestSession, pullUserChanges, type TestUser } from './testData';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }, { width: 1360, height: 850 }];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const DEFAULT_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  COLOR_SCHEMES.map((colorScheme) => ({ viewport, colorScheme })),
);
// The short viewport shows what does not fit vertically, and the tall one shows the content below the first screen.
const LARGE_TEXT_VARIANTS = [
  { viewport: { width: 375, height: 667 }, colorScheme: 'light' },
  { viewport: { width: 320, height: 1200 }, colorScheme: 'light' },
] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export interface ScreenshotOptions {
  /** Whether the project launches its browser with a larger font size. */
  hasLargeText: boolean;
}

interface ScreenshotFixtures extends ScreenshotOptions {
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

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const test = base.extend<ScreenshotFixtures>({
  hasLargeText: [false, { option: true }],

  t: async ({ locale }, provide) => {
    const resources = { de: { translation: de }, en: { translation: en } };
    await provide(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } }));
  },

  getDemoUser: async ({ server }, provide) => {
    await server.seedDemoClass();
    await provide(async (role) => {
      const user = await createTestSession(server, DEMO_LOGINS[role]);
      const { memberships } = await pullUserChanges(user);
      const [firstMembership] = memberships.sort((first, second) => first.joinedAt.localeCompare(second.joinedAt));
      return { ...user, classId: firstMembership?.classId };
    });
  },

  captureScreen: async ({ locale, hasLargeText }, provide) => {
    await provide(async (page, name) => {
      if (!hasLargeText) {
        expect.soft(await findAxeViolations(page), `axe violations on ${name}`).toEqual([]);
      }
      for (const { viewport, colorScheme } of hasLargeText ? LARGE_TEXT_VARIANTS : DEFAULT_VARIANTS) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        const suffix = hasLargeText ? 'large-text' : colorScheme;
        await page.screenshot({
          path: `screenshots/${name}.${locale?.slice(0, 2)}.${viewport.width}.${suffix}.png`,
          animations: 'disabled',
        });
      }
      await page.setViewportSize(PHONE_VIEWPORT);
    });
  },
});

export { expect };
