import { screen } from '@testing-library/react-native';
import { MATHS_ID } from '@/test/builders';
import { fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { listPlanWrites } from '@/test/requests';
import { buildSubstitution, MONDAY } from '@/test/timetableBuilders';
import { createTimetableDevice } from '@/test/timetableDevice';

describe('changing a double lesson from its sheet', () => {
  async function openLesson(options) {
    const device = createTimetableDevice({ slots: [{ period: 1 }, { period: 2 }], ...options });
    const { server } = device;
    server.stubRoute('PUT', '/classes/{classId}/lesson-changes', () => ({
      substitutions: [buildSubstitution({ id: 'change-1', source: 'manual' })],
    }));
    server.stubRoute('DELETE', '/substitutions/{id}', () => ({ substitutions: [] }));
    await renderApp(device, `/timetable?date=${MONDAY}`);
    await pressButton(/^Maths/);
    return server;
  }

  it.each([
    ['Cancel lesson', [1, 2]],
    ['Cancel period 2', [2]],
  ])('saves "%s" with the second tap', async (label, periods) => {
    const server = await openLesson();

    await pressButton(label);

    expect(listPlanWrites(server)).toMatchObject([
      { body: { date: MONDAY, subjectId: MATHS_ID, kind: 'cancelled', periods } },
    ]);
  });

  it('undoes a cancellation', async () => {
    const server = await openLesson();
    await pressButton('Cancel lesson');

    await pressButton('Undo');

    expect(listPlanWrites(server).at(-1)).toMatchObject({ method: 'DELETE', path: '/substitutions/change-1' });
  });

  it('withdraws the change of both periods', async () => {
    const server = await openLesson({ substitutions: [{ source: 'manual' }, { source: 'manual', period: 2 }] });

    await pressButton('Take back change');

    expect(listPlanWrites(server)).toMatchObject([{ method: 'DELETE' }, { method: 'DELETE' }]);
  });

  it('says that it needs a connection', async () => {
    const server = await openLesson();
    server.stubRoute('PUT', '/classes/{classId}/lesson-changes', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await pressButton('Cancel lesson');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('is not offered to a member', async () => {
    await openLesson({ role: 'member' });

    expect(screen.queryByText('Cancel lesson')).toBeNull();
  });

  it('requires the room of a room change', async () => {
    await openLesson();
    await pressButton('Room');

    await pressButton('Save');

    expect(await screen.findByText('Enter the new room.')).toBeOnTheScreen();
  });

  it('needs no room after switching to a substitute', async () => {
    const server = await openLesson();
    await pressButton('Room');

    await pressControl('radio', 'Substitute');
    await fillField('Teacher', 'Roth');
    await pressButton('Save');

    expect(listPlanWrites(server)).toMatchObject([{ body: { kind: 'teacher', teacher: 'Roth', room: '' } }]);
  });

  it('changes the room of one period', async () => {
    const server = await openLesson();
    await pressButton('Room');

    await pressButton(/^Applies to/);
    await pressControl('radio', 'period 2');
    await fillField('New room', 'B 12');
    await pressButton('Save');

    expect(listPlanWrites(server)).toMatchObject([{ body: { kind: 'room', periods: [2], room: 'B 12' } }]);
  });

  it('moves both periods', async () => {
    const server = await openLesson();
    await pressButton('Move');

    await pressButton(/^New period/);
    await pressControl('radio', 'periods 7 and 8');
    await pressButton('Save');

    expect(listPlanWrites(server)).toMatchObject([
      { body: { kind: 'moved', periods: [1, 2], target: { date: MONDAY, period: 7 } } },
    ]);
  });
});
