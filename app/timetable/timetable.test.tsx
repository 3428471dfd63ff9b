import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import {
  buildSchoolCalendar,
  buildSubject,
  buildSyncedFields,
  buildTask,
  CLASS_ID,
  GERMAN_ID,
  USER_ID,
} from '@/test/builders';
import { actAndSettle, pressButton, renderApp } from '@/test/renderApp';
import { buildSlot, buildSubstitution, MONDAY } from '@/test/timetableBuilders';
import { createTimetableDevice } from '@/test/timetableDevice';

const NEXT_WEEK_PATH = `/timetable?date=${MONDAY}`;
const TWO_LESSONS = [{}, { period: 2, subjectId: GERMAN_ID }];

// What a cell shows depends on the window's width, which is 750 points in the Jest preset.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });

async function renderTimetable(path, options) {
  const device = createTimetableDevice(options);
  await renderApp(device, path);
  return device;
}

describe('the week grid', () => {
  it('opens on the coming week at the weekend', async () => {
    await renderTimetable('/timetable', { now: '2027-01-09T10:00:00' });

    expect(await screen.findByText('11 – 15 Jan')).toBeOnTheScreen();
  });

  it('returns to the current week', async () => {
    await renderTimetable('/timetable');
    await pressButton('Next week');

    await pressButton('11 – 15 Jan, Back to today');

    expect(screen.getByText('4 – 8 Jan')).toBeOnTheScreen();
  });

  it("names the week's letter", async () => {
    const device = createTimetableDevice();
    const schoolDays = [{ date: '2027-01-08', weekType: 'B' }];
    device.server.stubRoute('GET', '/classes/{classId}/school-days', () => buildSchoolCalendar({ schoolDays }));

    await renderApp(device, '/timetable');

    expect(await screen.findByText('Week B')).toBeOnTheScreen();
  });

  it('names the holidays', async () => {
    await renderTimetable('/timetable?date=2027-03-22');

    expect(await screen.findByText('Easter holidays')).toBeOnTheScreen();
  });

  it('skips from a holiday week to the next school day', async () => {
    await renderTimetable('/timetable?date=2027-03-22');

    await pressButton('Skip to 5 Apr');

    expect(screen.getByText('5 – 9 Apr')).toBeOnTheScreen();
  });

  it('marks the running lesson', async () => {
    await renderTimetable('/timetable', { slots: TWO_LESSONS, now: `${MONDAY}T09:00:00` });

    expect(await screen.findByRole('button', { name: / · now · / })).toHaveAccessibleName(/^German/);
  });

  it('shows a cancellation that arrives while it is open', async () => {
    const { server } = await renderTimetable(NEXT_WEEK_PATH);

    await actAndSettle(() => server.putRecord('substitutions', buildSubstitution()));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it.each([
    ['homework', /^Maths.*Homework/],
    ['exam', /^Maths.*Exam/],
  ])('marks the lesson of a task of type %s', async (type, expectedName) => {
    const { server } = await renderTimetable(NEXT_WEEK_PATH);

    await actAndSettle(() => server.putRecord('tasks', buildTask({ type })));

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('makes two parallel lessons one touch target on a phone', async () => {
    await renderTimetable(NEXT_WEEK_PATH, { slots: [{}, { subjectId: GERMAN_ID }] });

    await pressButton(/^Maths.*German/);

    expect(screen.getByRole('heading', { name: 'At the same time' })).toBeOnTheScreen();
  });

  it('lists parallel courses that do not fit side by side in a sheet', async () => {
    const device = createTimetableDevice({ slots: [{}, { subjectId: GERMAN_ID }] });
    const latin = device.server.putRecord('subjects', buildSubject({ name: 'Latin' }));
    device.server.putRecord('timetableSlots', buildSlot({ subjectId: latin.id }));
    await renderApp(device, NEXT_WEEK_PATH);

    await pressButton(/^3 courses/);

    expect(screen.getByText('Latin')).toBeOnTheScreen();
  });

  it('loads on a retry after the school calendar failed', async () => {
    const device = createTimetableDevice();
    const removeStub = device.server.stubRoute('GET', '/classes/{classId}/school-days', () =>
      buildErrorResponse(500, 'internal_error'),
    );
    await renderApp(device, NEXT_WEEK_PATH);
    removeStub();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Maths/ })).toBeOnTheScreen();
  });

  it('truncates a long room instead of shrinking it', async () => {
    await renderTimetable(NEXT_WEEK_PATH, { slots: [{ room: 'Sports hall at the park' }] });

    expect(await screen.findByText('Sports hall at the park')).toHaveProp('adjustsFontSizeToFit', false);
  });

  it('is replaced by the empty state when only past substitutions remain', async () => {
    await renderTimetable('/timetable', { slots: [], substitutions: [{ date: '2026-12-14' }] });

    expect(await screen.findByText('No timetable yet')).toBeOnTheScreen();
  });

  it('offers a member no editor', async () => {
    await renderTimetable('/timetable', { role: 'member' });
    await screen.findByRole('button', { name: 'Next week' });

    expect(screen.queryByRole('button', { name: 'Edit timetable' })).not.toBeOnTheScreen();
  });
});

describe('a hidden parallel course', () => {
  async function renderWithHiddenGerman(role, selectionOverrides) {
    const device = createTimetableDevice({ role, slots: [{}, { subjectId: GERMAN_ID }] });
    const selection = { ...buildSyncedFields(USER_ID, CLASS_ID), hiddenSubjectIds: [GERMAN_ID] };
    device.server.putRecord('subjectSelections', { ...selection, ...selectionOverrides });
    await renderApp(device, NEXT_WEEK_PATH);
  }

  it.each([
    ['admin', 1],
    ['member', 0],
  ])('appears in the lesson sheet of a %s %i times', async (role, expectedCount) => {
    await renderWithHiddenGerman(role);

    await pressButton(/^Maths/);

    expect(screen.queryAllByText('German')).toHaveLength(expectedCount);
  });

  it('is offered again after the selection was reset', async () => {
    await renderWithHiddenGerman('member', { deleted: true });

    expect(await screen.findByRole('button', { name: /^Which subjects/ })).toBeOnTheScreen();
  });
});

describe('the lesson sheet', () => {
  it('names the new room beside the usual one', async () => {
    await renderTimetable(NEXT_WEEK_PATH, { substitutions: [{ kind: 'room', room: 'B 12' }] });

    await pressButton(/^Maths/);

    expect(screen.getByText('B 12 instead of A 104')).toBeOnTheScreen();
  });

  it("lists the lesson's tasks", async () => {
    const { server } = await renderTimetable(NEXT_WEEK_PATH);
    await actAndSettle(() => server.putRecord('tasks', buildTask()));

    await pressButton(/^Maths/);

    expect(screen.getByText('p. 42')).toBeOnTheScreen();
  });

  it("adds homework in the lesson's subject", async () => {
    await renderTimetable(NEXT_WEEK_PATH, { slots: TWO_LESSONS });
    await pressButton(/^German/);

    await pressButton('Add homework');

    expect(await screen.findByRole('radio', { name: 'German' })).toBeChecked();
  });

  it('makes homework added from a future lesson due on that day', async () => {
    await renderTimetable('/timetable?date=2027-02-01');
    await pressButton(/^Maths/);

    await pressButton('Add homework');

    expect(await screen.findByRole('radio', { name: 'Chosen day, Mon, 1 Feb' })).toBeChecked();
  });

  it('does not let a parent add homework', async () => {
    await renderTimetable(NEXT_WEEK_PATH, { role: 'parent' });

    await pressButton(/^Maths/);

    expect(screen.queryByRole('button', { name: 'Add homework' })).not.toBeOnTheScreen();
  });
});

describe('the Overview', () => {
  it.each([
    ['8:50 – 9:35 · starts later', TWO_LESSONS[0]],
    ['8:00 – 8:45 · ends early', TWO_LESSONS[1]],
  ])('says "%s"', async (expectedText, cancellation) => {
    await renderTimetable('/', { slots: TWO_LESSONS, substitutions: [cancellation] });

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('marks a changed lesson in words', async () => {
    await renderTimetable('/', { substitutions: [{ kind: 'teacher', teacher: 'Roth' }] });

    expect(await screen.findByText('Substitute')).toBeOnTheScreen();
  });

  it.each([
    ['07:30', 'Maths in A 104 at 8:00'],
    ['08:10', 'Maths in A 104 until 8:45'],
  ])('at %s shows the Today row "%s"', async (time, expectedText) => {
    await renderTimetable('/', { now: `${MONDAY}T${time}:00` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('drops the Today row after the last lesson', async () => {
    await renderTimetable('/', { now: `${MONDAY}T08:45:00` });
    await screen.findByText('No lessons on Tuesday');

    expect(screen.queryByText('Today')).not.toBeOnTheScreen();
  });

  it.each([
    ['07:30', 1],
    ['16:00', 0],
  ])('without period times at %s shows %i Today rows', async (time, expectedCount) => {
    const device = createTimetableDevice({ slots: TWO_LESSONS, now: `${MONDAY}T${time}:00` });
    device.server.putRecord('periodSchedules', { ...buildSyncedFields(CLASS_ID, CLASS_ID), periods: [] });

    await renderApp(device);
    await screen.findByText('No lessons on Tuesday');

    expect(screen.queryAllByText('periods 1 and 2')).toHaveLength(expectedCount);
  });

  it('says in the Today row that the whole day is cancelled', async () => {
    await renderTimetable('/', { now: `${MONDAY}T07:00:00`, substitutions: [{}] });

    expect(await screen.findByText('All lessons are cancelled')).toBeOnTheScreen();
  });
});

describe('the task editor', () => {
  it('lists subjects with lessons first', async () => {
    await renderTimetable('/tasks/new', { slots: [{ subjectId: GERMAN_ID }] });

    const [firstChip] = await screen.findAllByRole('radio', { name: /^(Maths|German)$/ });

    expect(firstChip).toHaveAccessibleName('German');
  });

  it('preselects the running subject', async () => {
    await renderTimetable('/', { slots: TWO_LESSONS, now: `${MONDAY}T09:00:00` });

    await pressButton('Add homework');

    expect(await screen.findByRole('radio', { name: 'German' })).toBeChecked();
  });

  it("preselects the subject's next lesson that takes place", async () => {
    await renderTimetable('/', { now: `${MONDAY}T08:10:00`, substitutions: [{ date: '2027-01-18' }] });

    await pressButton('Add homework');

    expect(await screen.findByRole('radio', { name: 'Next lesson, Mon, 25 Jan' })).toBeChecked();
  });
});
