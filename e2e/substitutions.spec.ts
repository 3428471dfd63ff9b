import { startLoopbackServer } from '../server/dev/loopbackServer';
import { expect, test } from './support/fixtures';
import { chooseOption, fillField, getVisibleText, pressButton } from './support/pageActions';
import { chooseCsvFile } from './support/planFiles';
import { createTestClass } from './support/testData';

const HEADER = 'Datum;Klasse;Stunde;Fach;Art;Bemerkung';

test("a change in the school's feed reaches a member's open Overview", async ({ server, openApp }) => {
  const { classId, admin, member } = await createTestClass(server);
  let feedRow = '11.01.2027;07B;1;M;Entfall;Teacher at a conference';
  const school = await startLoopbackServer((_request, response) => response.end(`${HEADER}\n${feedRow}`));
  try {
    const memberPage = await openApp(member);
    const adminPage = await openApp(admin, '/substitutions');
    await pressButton(adminPage, 'Connect plan');
    await fillField(adminPage, 'Address', school.url);
    await pressButton(adminPage, 'Check plan');
    await pressButton(adminPage, 'Save');
    await expect(getVisibleText(memberPage, 'Teacher at a conference')).toBeVisible();

    feedRow = '11.01.2027;07B;1;M;Vertretung;Bring your workbook';
    await pressButton(adminPage, 'Refresh');

    await expect(getVisibleText(memberPage, 'Bring your workbook')).toBeVisible();
    await expect(getVisibleText(memberPage, 'Teacher at a conference')).toBeHidden();
  } finally {
    await admin.api.DELETE('/classes/{classId}/substitution-feed', { params: { path: { classId } } });
    await school.stop();
  }
});

test("the browser's back button returns from the feed's preview to its form", async ({ server, openApp }) => {
  const feedServer = await startLoopbackServer((_request, response) => response.end(HEADER));
  try {
    const page = await openApp((await createTestClass(server)).admin, '/substitutions');
    await pressButton(page, 'Connect plan');
    await fillField(page, 'Address', feedServer.url);
    await pressButton(page, 'Check plan');
    await getVisibleText(page, 'Step 2 of 2').waitFor();

    await page.goBack();

    await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(feedServer.url);
  } finally {
    await feedServer.stop();
  }
});

test('an uploaded entry follows the assignment of its abbreviation', async ({ server, openApp }) => {
  const page = await openApp((await createTestClass(server)).admin, '/substitutions');
  await pressButton(page, 'Upload plan');
  await chooseCsvFile(page, 'Choose file', 'plan.csv', [HEADER, '11.01.2027;7b;1;NWT;Entfall;']);
  await pressButton(page, 'Import');

  await pressButton(page, /^NWT,/);
  await chooseOption(page, 'Physics');

  await expect(getVisibleText(page, 'NWT', { exact: true })).toHaveCount(0);
  await expect(getVisibleText(page, 'Physics', { exact: true })).toBeVisible();
});

test("an imported grid appears in a member's timetable", async ({ server, openApp }) => {
  const { admin, member } = await createTestClass(server);
  const memberPage = await openApp(member, '/timetable?date=2027-01-11');
  const adminPage = await openApp(admin, '/timetable/import');

  await chooseCsvFile(adminPage, 'Choose file', 'grid.csv', [
    'Stunde;Zeit;Montag;Dienstag',
    '1;7:45 - 8:30;Mathematik;Theater',
  ]);
  await pressButton(adminPage, 'Import');

  await expect(memberPage.getByRole('button', { name: /^(Maths|Theater)/ })).toHaveCount(2);
});
