import { startLoopbackServer } from '../../server/dev/loopbackServer';
import { chooseOption, fillField, getVisibleText, pressButton } from '../support/pageActions';
import { chooseCsvFile } from '../support/planFiles';
import { expect, test } from '../support/screenshotFixtures';
import { createTestClass } from '../support/testData';

const PLAN_LINES = [
  'Datum;Klasse;Stunde;Fach;(Fach);Vertreter;Raum;Art;Bemerkung',
  '11.01.2027;7b;1-2;PH;M;Krause;N 5;Vertretung;Taschenrechner mitbringen',
  '11.01.2027;7abc;6;;SP;;;Entfall;',
  '12.01.2027;7b;5;BIO;;Olt;N 2;Verlegung;von Freitag',
  '12.01.2027;7b;03. Apr;F;;;;Entfall;',
];

const GRID_LINES = [
  'Stunde;Zeit;Montag;Dienstag;Mittwoch;Donnerstag;Freitag',
  '1;8:00 - 8:45;Mathematik;Deutsch;Physik;Englisch;Geschichte',
  '2;8:50 - 9:35;Mathematik;Deutsch;Physik;Erdkunde;Religion',
  '3;9:50 - 10:35;Englisch;Französisch / Latein;Mathematik;Deutsch;Erdkunde',
  '4;10:40 - 11:25;Biologie;Französisch / Latein;Deutsch;Deutsch;Mathematik',
  '5;11:45 - 12:30;Sport;Geschichte;Englisch;Religion;Kunst (A) / Musik (B)',
  '6;12:35 - 13:20;Sport;;Englisch;Biologie;Kunst (A) / Musik (B)',
];

test('substitution plan and feed set-up', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/substitutions');
  await expect(getVisibleText(page, t('substitutions.unmatchedNames'))).toBeVisible();
  await captureScreen(page, 'substitutions');
  await page.getByRole('button', { name: t('substitutions.changeKinds') }).click();
  await pressButton(page, t('substitutions.nextDay'));
  await captureScreen(page, 'substitutions-lesson-picker');
  await pressButton(page, t('common.close'));
  await pressButton(page, /^M-FÖ,/);
  await captureScreen(page, 'substitutions-assign');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('substitutions.editConnection'));
  await captureScreen(page, 'substitutions-feed');
  await pressButton(page, t('substitutions.check'));
  await expect(getVisibleText(page, t('substitutions.previewStep'))).toBeVisible();
  await captureScreen(page, 'substitutions-feed-preview');
});

test('no plan and a failing feed', async ({ server, openApp, captureScreen, t }) => {
  const { classId, admin } = await createTestClass(server);
  const page = await openApp(admin, '/substitutions');
  await expect(getVisibleText(page, t('substitutions.noPlanTitle'))).toBeVisible();
  await captureScreen(page, 'substitutions-empty');
  let status = 401;
  const school = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end(PLAN_LINES.slice(0, 3).join('\n')),
  );
  try {
    await pressButton(page, t('substitutions.connect'));
    await fillField(page, t('substitutions.url'), school.url);
    await pressButton(page, t('substitutions.check'));
    await expect(getVisibleText(page, t('substitutions.errors.feed_login_rejected'))).toBeVisible();
    await captureScreen(page, 'substitutions-feed-error');
    status = 200;
    await pressButton(page, t('substitutions.check'));
    await pressButton(page, t('common.save'));
    await expect(page.getByRole('button', { name: t('substitutions.refresh') })).toBeVisible();
    status = 500;
    await pressButton(page, t('substitutions.refresh'));
    await expect(getVisibleText(page, t('substitutions.outdated'))).toBeVisible();
    await captureScreen(page, 'substitutions-outdated');
  } finally {
    await admin.api.DELETE('/classes/{classId}/substitution-feed', { params: { path: { classId } } });
    await school.stop();
  }
});

test('plan upload', async ({ server, openApp, captureScreen, t }) => {
  const page = await openApp((await createTestClass(server)).admin, '/substitutions/upload');
  await expect(getVisibleText(page, t('substitutions.uploadIntroTitle'))).toBeVisible();
  await captureScreen(page, 'substitutions-upload');
  await chooseCsvFile(page, t('substitutions.chooseFile'), 'Vertretungen.csv', PLAN_LINES);
  await expect(getVisibleText(page, t('substitutions.foundCount', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'substitutions-upload-preview');
});

test('manual change', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/timetable?date=2027-01-11');
  await pressButton(page, /^Physik/);
  await captureScreen(page, 'substitutions-lesson-actions');
  await pressButton(page, t('substitutions.actions.room'));
  await captureScreen(page, 'substitutions-room');
  await chooseOption(page, t('timetable.changes.moved'));
  await captureScreen(page, 'substitutions-move');
});

test('timetable import', async ({ openApp, getDemoUser, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'), '/timetable/import');
  await chooseCsvFile(page, t('substitutions.chooseFile'), 'Namen.csv', ['Name;Klasse']);
  await expect(getVisibleText(page, t('timetableImport.errors.timetable_unrecognized'))).toBeVisible();
  await captureScreen(page, 'timetable-import-error');
  await chooseCsvFile(page, t('substitutions.chooseFile'), 'Stundenplan 7b.csv', GRID_LINES);
  await expect(getVisibleText(page, t('timetableImport.withTimes'))).toBeVisible();
  await captureScreen(page, 'timetable-import-preview');
});
