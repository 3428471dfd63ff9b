import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/pageActions';

test("text follows the browser's font size, up to its limit", async ({ openApp }) => {
  const page = await openApp(null);
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await page.reload();

  await expect(getVisibleText(page, 'One planner for your whole class.')).toHaveCSS('font-size', '24px');
  await expect(page.getByRole('heading', { name: 'Ranzen' })).toHaveCSS('font-size', '48px');
});
