import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '@/dev/fakes/fakeFileService';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { GERMAN_ID } from '@/test/builders';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTimetableDevice } from '@/test/timetableDevice';

const SLOT = { weekday: 2, period: 3, weekType: 'all', room: '', teacher: '' };
const PREVIEW = {
  format: 'untis-gpu001',
  className: '7b',
  classNames: ['07b'],
  courses: [{ planName: 'L', name: 'Latin', subjectId: null, slots: [SLOT] }],
  periodTimes: null,
  skippedLessonCount: 0,
};

async function chooseFile(response = PREVIEW, slots = []) {
  const device = createTimetableDevice({ slots });
  const imports = [];
  device.server.stubRoute('POST', '/classes/{classId}/timetable-imports/preview', () => response);
  device.server.stubRoute('POST', '/classes/{classId}/timetable-imports', ({ body }) => void imports.push(body));
  device.files.selection = [buildPickedFile({ name: 'GPU001.TXT' })];
  await renderApp(device, '/timetable/import');
  await pressButton('Choose file');
  return imports;
}

it('previews the lessons in a grid', async () => {
  await chooseFile();

  expect(await screen.findByLabelText('Tuesday, period 3 · Latin')).toBeOnTheScreen();
});

it('imports a course as the subject that the admin picks', async () => {
  const imports = await chooseFile();

  await pressButton(/^Latin/);
  await pressControl('radio', 'German');
  await pressButton('Import');

  expect(imports).toMatchObject([{ courses: [{ planName: 'L', subjectId: GERMAN_ID }] }]);
});

it('confirms the import', async () => {
  await chooseFile();

  await pressButton('Import');

  expect(await screen.findByText('Timetable imported')).toBeOnTheScreen();
});

it('asks before replacing a timetable', async () => {
  const imports = await chooseFile(PREVIEW, [{}]);

  await pressButton('Import');
  await pressButton('Cancel');

  expect(imports).toEqual([]);
});

it('cannot import a file without lessons for the class', async () => {
  await chooseFile({ ...PREVIEW, courses: [] });

  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
});

it('explains an unrecognized file', async () => {
  await chooseFile(buildErrorResponse(422, 'timetable_unrecognized'));

  expect(await screen.findByText(/not a timetable Ranzen can read/)).toBeOnTheScreen();
});
