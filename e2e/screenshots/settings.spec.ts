import { expect, test } from '../support/screenshotFixtures';

const HEADINGS_BY_PATH = {
  settings: 'shell.settings',
  'settings/appearance': 'settings.appearance',
  'settings/language': 'shell.language',
  account: 'settings.account',
  'account/name': 'settings.changeName',
  'account/email': 'settings.changeEmail',
  'account/password': 'settings.changePassword',
  'account/data': 'settings.data',
  'account/delete': 'settings.deleteAccount',
  about: 'legal.about',
  privacy: 'legal.links.Privacy',
  terms: 'legal.links.Terms',
  'legal-notice': 'legal.links.LegalNotice',
  licenses: 'legal.links.Licenses',
};

for (const [path, headingKey] of Object.entries(HEADINGS_BY_PATH)) {
  test(path, async ({ openApp, getDemoUser, captureScreen, t }) => {
    const page = await openApp(await getDemoUser('member'), `/${path}`);
    await expect(page.getByRole('heading', { name: t(headingKey), exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, path.replace('/', '-'));
  });
}
