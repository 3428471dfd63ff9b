import { screen, waitFor } from '@testing-library/react-native';
import { buildTask } from '@/test/builders';
import { buildInstant, buildReminder } from '@/test/reminderBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const SUNDAY_EVENING = buildInstant('2027-01-10T18:00');
const TASK_REMINDER = { targetType: 'task', targetId: 'task-1', text: 'p. 42', fireAt: SUNDAY_EVENING };

async function renderWithReminders(path, reminderOverrides = [], permission = 'granted') {
  const device = createTestDevice();
  device.pushGateway.permission = permission;
  device.server.putRecord('tasks', buildTask({ id: 'task-1' }));
  reminderOverrides.forEach((overrides) => device.server.putRecord('reminders', buildReminder(overrides)));
  await renderApp(device, path);
  return device;
}

async function saveFreeReminder() {
  await fillField('Remind me of', 'Gym bag');
  await pressButton('Save');
}

describe('the editor', () => {
  it('saves free text with a quick choice', async () => {
    const { server } = await renderWithReminders('/reminders/new');

    await pressControl('radio', /^Tomorrow morning/);
    await pressControl('radio', 'Weekly');
    await saveFreeReminder();

    expect(server.listRecords('reminders')).toMatchObject([
      { targetType: 'free', text: 'Gym bag', fireAt: buildInstant('2027-01-09T07:00'), repeat: 'weekly' },
    ]);
  });

  it('preselects the evening before a chosen task', async () => {
    const { server } = await renderWithReminders('/reminders/new');

    await pressControl('radio', 'Task');
    await pressButton('Task: Choose');
    await pressControl('radio', /^p\. 42.*Maths/);
    await pressButton('Save');

    expect(server.listRecords('reminders')).toMatchObject([TASK_REMINDER]);
  });

  it('saves free text after the user has looked at the tasks', async () => {
    const { server } = await renderWithReminders('/reminders/new');

    await pressControl('radio', 'Task');
    await pressControl('radio', 'Free text');
    await saveFreeReminder();

    expect(server.listRecords('reminders')).toMatchObject([{ targetType: 'free', targetId: null }]);
  });

  it.each([
    ['Free text', 'Enter what to remind you of.'],
    ['Task', 'Choose a task.'],
    ['Event', 'Choose an event.'],
  ])('requires the content for %s', async (targetType, expectedMessage) => {
    await renderWithReminders('/reminders/new');

    await pressControl('radio', targetType);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('rejects a time that has passed', async () => {
    await renderWithReminders('/reminders/old', [
      { id: 'old', state: 'sent', fireAt: buildInstant('2027-01-07T18:00') },
    ]);

    await pressButton('Save');

    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('says that a reminder has been sent', async () => {
    await renderWithReminders('/reminders/old', [
      { id: 'old', state: 'sent', fireAt: buildInstant('2027-01-07T18:00') },
    ]);

    expect(await screen.findByText(/^This reminder has been sent/)).toBeOnTheScreen();
  });

  it('schedules a reminder that is created offline', async () => {
    const { server, pushGateway } = await renderWithReminders('/reminders/new');
    await actAndSettle(() => server.setReachable(false));

    await saveFreeReminder();

    expect(pushGateway.scheduledNotifications).toMatchObject([{ text: '7b · Reminder: Gym bag' }]);
  });

  it('keeps the next occurrence of a daily reminder that is reworded after days offline', async () => {
    const nextOccurrence = { fireAt: buildInstant('2027-01-08T18:00'), notificationText: '7b · Reminder: Gym bag' };
    const { server, pushGateway } = await renderWithReminders('/reminders/gym', [
      { id: 'gym', repeat: 'daily', fireAt: buildInstant('2027-01-07T18:00'), laterOccurrences: [nextOccurrence] },
    ]);
    await actAndSettle(() => server.setReachable(false));

    await fillField('Remind me of', 'Swimming bag');
    await pressButton('Save');

    expect(pushGateway.scheduledNotifications).toContainEqual(
      expect.objectContaining({ fireAt: nextOccurrence.fireAt, text: '7b · Reminder: Swimming bag' }),
    );
  });

  it('restores a deleted reminder with Undo', async () => {
    const { server } = await renderWithReminders('/reminders/gym', [{ id: 'gym' }]);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(server.listRecords('reminders')).toMatchObject([{ deleted: false, version: 3 }]);
  });
});

describe('a task', () => {
  it('gets a reminder from its detail screen', async () => {
    const { server } = await renderWithReminders('/tasks/task-1');

    await pressButton('Remind me');
    await pressButton('Save');

    expect(server.listRecords('reminders')).toMatchObject([TASK_REMINDER]);
  });

  it('is sent before the reminder that its editor created', async () => {
    const { server } = await renderWithReminders('/tasks/new');
    await fillField('Title', 'Fractions');
    await pressControl('radio', 'Maths');

    await pressButton('Reminder: None');
    await pressControl('radio', 'Day before, 18:00');
    await pressButton('Save');

    expect(server.requests.filter(({ method }) => method === 'POST')).toMatchObject([
      { path: '/tasks' },
      { path: '/reminders', body: { text: 'Fractions', fireAt: SUNDAY_EVENING } },
    ]);
  });

  it('loses its reminder when the editor sets None', async () => {
    const { server } = await renderWithReminders('/tasks/task-1/edit', [TASK_REMINDER]);

    await pressButton('Reminder: Day before, 18:00');
    await pressControl('radio', 'None');
    await pressButton('Save');

    expect(server.listRecords('reminders')).toMatchObject([{ deleted: true }]);
  });
});

describe('the list', () => {
  it('says what belongs there when it is empty', async () => {
    await renderWithReminders('/reminders');

    expect(await screen.findByText('Nothing to remember yet')).toBeOnTheScreen();
  });

  it('says why a reminder was cancelled', async () => {
    await renderWithReminders('/reminders', [{ state: 'cancelled', cancelReason: 'leftClass' }]);

    expect(await screen.findByText('No longer in the class')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  it('is not requested at start', async () => {
    const { pushGateway } = await renderWithReminders('/reminders/new', [], 'requestable');

    expect(pushGateway.promptCount).toBe(0);
  });

  it('is requested with the first reminder, which is then scheduled', async () => {
    const { server, pushGateway } = await renderWithReminders('/reminders/new', [], 'requestable');
    server.stubRoute('POST', '/reminders', ({ body }) => server.putRecord('reminders', buildReminder(body)));

    await saveFreeReminder();

    await waitFor(() =>
      expect(pushGateway).toMatchObject({
        promptCount: 1,
        scheduledNotifications: [{ text: '7b · Reminder: Gym bag' }],
      }),
    );
  });

  it('is not needed for a fired reminder to appear on the Overview', async () => {
    await renderWithReminders('/', [{ state: 'sent', lastSentAt: buildInstant('2027-01-08T10:30') }], 'denied');

    expect(await screen.findByRole('button', { name: /Gym bag.*Due.*10:30/ })).toBeOnTheScreen();
  });

  it('has a hint on the Overview that opens the system settings', async () => {
    const { pushGateway } = await renderWithReminders('/', [{}], 'denied');

    await pressButton(/^Notifications are off/);

    expect(pushGateway.hasOpenedSystemSettings).toBe(true);
  });
});
