import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildTask } from '@/test/builders';
import { buildEvent, buildInstant } from '@/test/calendarBuilders';
import { changeAppState } from '@/test/deviceEvents';
import { pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

async function renderOverview(tasks, deviceOptions) {
  const device = createTestDevice(deviceOptions);
  tasks.forEach((task) => device.server.putRecord('tasks', buildTask(task)));
  await renderApp(device);
  return device;
}

it('counts the done homework of the next school day', async () => {
  await renderOverview([{ title: 'First' }, { title: 'Second' }, { dueDate: '2027-01-12' }]);

  await pressControl('checkbox', 'Done: First');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('lists the exams within 7 days from today', async () => {
  await renderOverview([
    { type: 'exam', title: 'Exam on day 7', dueDate: '2027-01-15' },
    { type: 'exam', title: 'Exam on day 8', dueDate: '2027-01-16' },
  ]);

  expect(await screen.findByText(/Exam on day/)).toHaveTextContent('Exam on day 7');
});

it('opens a task', async () => {
  await renderOverview([{ details: 'Show your working' }]);

  await pressButton(/p\. 42/);

  expect(await screen.findByText('Show your working')).toBeOnTheScreen();
});

it('says that it has no dates past the end of the holiday data', async () => {
  await renderOverview([], { now: '2027-05-03T11:00:00' });

  expect(await screen.findByText('No dates yet')).toBeOnTheScreen();
});

it('offers a retry when the school days fail to load', async () => {
  const device = createTestDevice();
  const removeStub = device.server.stubRoute('GET', '/classes/{classId}/school-days', () =>
    buildErrorResponse(500, 'internal_error'),
  );
  await renderApp(device);
  await screen.findByText('That did not work');
  removeStub();

  await pressButton('Try again');

  expect(await screen.findByText(/^Mon.*, 11 Jan$/)).toBeOnTheScreen();
});

it('pulls on return to the foreground', async () => {
  const { server } = await renderOverview([]);
  jest.spyOn(server.socket, 'broadcast').mockImplementation(() => {});
  server.putRecord('tasks', buildTask());

  await changeAppState('active');

  expect(await screen.findByText('p. 42')).toBeOnTheScreen();
});

it("lists tonight's event with its date", async () => {
  const device = createTestDevice();
  const period = { start: buildInstant('2027-01-08T19:00'), end: buildInstant('2027-01-08T20:00') };
  device.server.putRecord('events', buildEvent({ title: 'Parents’ evening', ...period }));

  await renderApp(device);

  expect(await screen.findByRole('button', { name: /^Parents’ evening, Fri, 8 Jan/ })).toBeOnTheScreen();
});
