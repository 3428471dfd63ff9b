import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSubject, buildSyncedFields, CLASS_ID, GERMAN_ID, MATHS_ID } from '@/test/builders';
import { choosePickerValue } from '@/test/deviceEvents';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { getLastBody } from '@/test/requests';
import { createTestDevice } from '@/test/testDevice';
import { buildSlot } from '@/test/timetableBuilders';
import { createTimetableDevice } from '@/test/timetableDevice';

const SLOTS_PATH = '/classes/{classId}/timetable-slots';
const MATHS_CELL = /^Monday, period 1: Maths/;

async function renderEditor(path = '/timetable/edit', options = {}) {
  const device = createTimetableDevice({ slots: [{ id: 'slot' }], ...options });
  const echoRecord = ({ body }) => ({ ...buildSyncedFields(CLASS_ID, CLASS_ID), ...body });
  device.server.stubRoute('PATCH', SLOTS_PATH, () => ({ timetableSlots: [] }));
  device.server.stubRoute('PUT', '/classes/{classId}/period-schedule', echoRecord);
  device.server.stubRoute('PUT', '/classes/{classId}/week-rotation', echoRecord);
  await renderApp(device, path);
  return device.server;
}

async function openSlotForm() {
  await fireEvent(await screen.findByRole('button', { name: MATHS_CELL }), 'longPress');
}

async function selectOption(fieldName, optionName) {
  await pressButton(new RegExp(`^${fieldName}:`));
  await fireEvent.press(screen.getAllByRole('radio', { name: optionName }).at(-1));
}

async function pickTime(fieldName, time) {
  await pressButton(new RegExp(`^${fieldName}:`));
  await choosePickerValue(new Date(`2001-01-01T${time}`));
}

describe('the grid', () => {
  it('undoes the last tap', async () => {
    await renderEditor();
    await pressButton(MATHS_CELL);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: MATHS_CELL })).toBeOnTheScreen();
  });

  it('deletes a lesson with the eraser', async () => {
    const server = await renderEditor();
    await pressControl('radio', 'Eraser');
    await pressButton(MATHS_CELL);

    await pressButton('Done');

    expect(getLastBody(server, 'timetable-slots').edits).toMatchObject([{ id: 'slot', version: 1, deleted: true }]);
  });

  it('keeps the draft when saving fails', async () => {
    const server = await renderEditor();
    await pressButton('Tuesday, period 2: free');
    await actAndSettle(() => server.setReachable(false));

    await pressButton('Done');

    await screen.findByText(/^This needs a connection/);
    expect(screen.getByRole('button', { name: /^Tuesday, period 2: Maths/ })).toBeOnTheScreen();
  });

  it('asks before discarding the draft', async () => {
    await renderEditor('/timetable');
    await pressButton('Edit timetable');
    await pressButton('Tuesday, period 2: free');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it("reapplies the draft on another admin's version after a conflict", async () => {
    const server = await renderEditor();
    await pressButton(MATHS_CELL);
    const removeStub = server.stubRoute('PATCH', SLOTS_PATH, () =>
      buildErrorResponse(409, 'version_conflict', buildSlot({ id: 'slot', version: 2, revision: 99 })),
    );
    await pressButton('Done');
    removeStub();

    await pressButton('Apply my change');

    expect(getLastBody(server, 'timetable-slots').edits).toMatchObject([{ version: 2, deleted: true }]);
  });
});

describe('the slot form', () => {
  it('saves every field of a slot', async () => {
    const server = await renderEditor();
    await openSlotForm();
    await selectOption('Subject', 'German');
    await fillField('Room', 'B 12');
    await fillField('Teacher', 'Roth');
    await selectOption('Day', 'Friday');
    await selectOption('Period', 'Period 3');
    await selectOption('Weeks', 'Week B');
    await pressControl('switch', /^Different time/);
    await pickTime('Start', '10:00');
    await pickTime('End', '11:00');

    await pressButton('Apply');
    await pressButton('Done');

    expect(getLastBody(server, 'timetable-slots').edits).toMatchObject([
      {
        subjectId: GERMAN_ID,
        room: 'B 12',
        teacher: 'Roth',
        weekday: 5,
        period: 3,
        weekType: 'B',
        startTime: '10:00',
        endTime: '11:00',
      },
    ]);
  });

  it('saves a room to the subject for all of its lessons', async () => {
    const server = await renderEditor();
    server.stubRoute('PATCH', '/subjects/{id}', ({ body }, id) => buildSubject({ ...body, id }));
    await openSlotForm();
    await fillField('Room', 'B 12');
    await pressControl('switch', 'For all Maths lessons');

    await pressButton('Apply');

    expect(getLastBody(server, MATHS_ID)).toEqual({ version: 1, room: 'B 12', teacher: 'Falk' });
  });

  it.each([
    ['', true],
    ['A 104', false],
  ])('with subject room "%s" starts with "For all lessons" set to %s', async (room, checked) => {
    const server = await renderEditor();
    await actAndSettle(() => server.putRecord('subjects', buildSubject({ id: MATHS_ID, room, teacher: '' })));

    await openSlotForm();

    expect(screen.getByRole('switch', { name: 'For all Maths lessons', checked })).toBeOnTheScreen();
  });

  it('turns "For all lessons" off for another subject', async () => {
    await renderEditor();
    await openSlotForm();
    await pressControl('switch', 'For all Maths lessons');

    await selectOption('Subject', 'German');

    expect(screen.getByRole('switch', { name: 'For all German lessons' })).not.toBeChecked();
  });

  it('rejects an end before the start', async () => {
    await renderEditor();
    await openSlotForm();
    await pressControl('switch', /^Different time/);
    await pickTime('End', '07:00');

    await pressButton('Apply');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
  });
});

describe('period times', () => {
  it('saves an adjusted preset', async () => {
    const server = await renderEditor('/timetable/times');
    await pressControl('radio', '7:45, 45 min');
    await pickTime('Start of period 1', '07:50');

    await pressButton('Save');

    expect(getLastBody(server, 'period-schedule').periods[1]).toEqual({ startTime: '08:40', endTime: '09:25' });
  });

  it('names the period that overlaps the previous one', async () => {
    await renderEditor('/timetable/times');
    await pickTime('End of period 1', '09:00');

    await pressButton('Save');

    expect(screen.getByText('Check the times of period 2.')).toBeOnTheScreen();
  });
});

it('anchors A/B weeks set at the weekend on the next school week', async () => {
  const server = await renderEditor('/timetable/edit', { now: '2027-01-09T10:00:00' });
  await pressControl('radio', 'Week A');
  await pressControl('radio', 'Each school week');

  await pressButton('Save');

  const expectedBody = { mode: 'skipHolidayWeeks', anchorDate: '2027-01-11', anchorWeekType: 'A' };
  expect(getLastBody(server, 'week-rotation')).toEqual(expectedBody);
});

it('offers the import to a class without period times', async () => {
  await renderApp(createTestDevice(), '/timetable/edit');

  await pressButton('Import a file');

  expect(await screen.findByText('The whole week from one file')).toBeOnTheScreen();
});
