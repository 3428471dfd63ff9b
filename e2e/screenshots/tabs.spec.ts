import { getVisibleText } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';

const TEXTS_BY_TAB = {
  Overview: 'Vokabeln Unit 3',
  Timetable: 'A 104',
  Tasks: 'Zeitstrahl zum Mittelalter',
  Calendar: '2027',
  Chat: 'die Ballade üben',
};

// The README's pictures come from these captures.
test('the tabs of the demo class', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'));
  for (const [tab, text] of Object.entries(TEXTS_BY_TAB)) {
    await page.getByRole('tab', { name: t(`shell.tabs.${tab}`) }).click();
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureScreen(page, `tab-${tab.toLowerCase()}`);
  }
});
