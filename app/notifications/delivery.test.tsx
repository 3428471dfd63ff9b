import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fetchNotifications } from '@/stores/push/delivery';
import { signOut, suspendSession, useSessionStore } from '@/stores/session';
import { buildTask } from '@/test/builders';
import { buildInstant, buildNotification, buildReminder } from '@/test/reminderBuilders';
import { actAndSettle, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const HOUR_MS = 3_600_000;
const LETTER_TEXT = '7b · Parent letter: Museum trip';

const listShownTexts = ({ pushGateway }) => pushGateway.shownNotifications.map(({ text }) => text);
const listScheduledTimes = ({ pushGateway }) => pushGateway.scheduledNotifications.map(({ fireAt }) => fireAt).sort();

function putRecord(device, collection, record) {
  return actAndSettle(() => device.server.putRecord(collection, record));
}

async function renderWithReminder(overrides = {}, device = createTestDevice()) {
  const reminder = device.server.putRecord('reminders', buildReminder(overrides));
  await renderApp(device, '/tasks');
  return { device, reminder };
}

async function fireOnServer(device, reminder) {
  const deduplicationKey = `${reminder.id}@${reminder.fireAt}`;
  await putRecord(device, 'notifications', buildNotification({ deduplicationKey, text: reminder.notificationText }));
  await putRecord(device, 'reminders', { ...reminder, state: 'sent' });
}

describe('the local schedule', () => {
  it('keeps the 64 soonest reminders', async () => {
    const device = createTestDevice();
    const fireTimes = Array.from({ length: 70 }, (_, hour) => new Date(Date.UTC(2027, 1, 1, hour)).toISOString());
    [...fireTimes].reverse().forEach((fireAt) => device.server.putRecord('reminders', buildReminder({ fireAt })));

    await renderApp(device, '/tasks');

    expect(listScheduledTimes(device)).toEqual(fireTimes.slice(0, 64));
  });

  it('includes the repeats of a reminder', async () => {
    const laterOccurrences = [{ fireAt: buildInstant('2027-01-09T18:00'), notificationText: 'Again' }];

    const { device } = await renderWithReminder({ repeat: 'daily', laterOccurrences });

    expect(listScheduledTimes(device)).toEqual([buildInstant('2027-01-08T18:00'), buildInstant('2027-01-09T18:00')]);
  });

  it('follows a new time from another device', async () => {
    const { device, reminder } = await renderWithReminder();

    await putRecord(device, 'reminders', { ...reminder, fireAt: buildInstant('2027-01-09T07:00') });

    expect(listScheduledTimes(device)).toEqual([buildInstant('2027-01-09T07:00')]);
  });

  it('follows a new text from another device', async () => {
    const { device, reminder } = await renderWithReminder();

    await putRecord(device, 'reminders', { ...reminder, notificationText: '7b · Reminder: Flute' });

    expect(device.pushGateway.scheduledNotifications).toMatchObject([{ text: '7b · Reminder: Flute' }]);
  });

  it('follows a deletion on another device', async () => {
    const { device, reminder } = await renderWithReminder();

    await putRecord(device, 'reminders', { ...reminder, deleted: true });

    expect(listScheduledTimes(device)).toEqual([]);
  });

  it('drops the reminder of a task that is marked done offline', async () => {
    const device = createTestDevice();
    const task = device.server.putRecord('tasks', buildTask());
    await renderWithReminder({ targetType: 'task', targetId: task.id }, device);
    await actAndSettle(() => device.server.setReachable(false));

    await pressControl('checkbox', 'Done: p. 42');

    expect(listScheduledTimes(device)).toEqual([]);
  });

  it('is cleared on sign-out', async () => {
    const { device } = await renderWithReminder();

    await actAndSettle(() => signOut(device.services, useSessionStore.getState().session));

    expect(listScheduledTimes(device)).toEqual([]);
  });

  it('fires with the app closed', async () => {
    const { device } = await renderWithReminder();
    await screen.unmount();

    await actAndSettle(() => device.clock.advanceTime(7 * HOUR_MS));

    expect(listShownTexts(device)).toEqual(['7b · Reminder: Gym bag']);
  });

  it("does not show the server's notification after firing first", async () => {
    const { device, reminder } = await renderWithReminder({ fireAt: buildInstant('2027-01-08T11:00:10') });
    await actAndSettle(() => device.clock.advanceTime(10_000));

    await fireOnServer(device, reminder);

    expect(listShownTexts(device)).toEqual(['7b · Reminder: Gym bag']);
  });

  it("shows only the server's notification when the phone's clock is behind", async () => {
    const { device, reminder } = await renderWithReminder({ fireAt: buildInstant('2027-01-08T11:00:10') });

    await fireOnServer(device, reminder);
    await actAndSettle(() => device.clock.advanceTime(10_000));

    expect(listShownTexts(device)).toEqual(['7b · Reminder: Gym bag']);
  });
});

describe('the open app', () => {
  it('registers the phone with its platform', async () => {
    const { device } = await renderWithReminder();

    expect(device.pushGateway.registration).toEqual({ installationId: expect.any(String), platform: Platform.OS });
  });

  it('shows a notification from the socket', async () => {
    const { device } = await renderWithReminder();

    await putRecord(device, 'notifications', buildNotification());

    expect(listShownTexts(device)).toEqual([LETTER_TEXT]);
  });

  it('shows it as a toast when the permission is denied', async () => {
    const device = createTestDevice();
    device.pushGateway.permission = 'denied';
    await renderApp(device, '/tasks');

    await putRecord(device, 'notifications', buildNotification());

    expect(await screen.findByText(LETTER_TEXT)).toBeOnTheScreen();
  });
});

describe('the background task', () => {
  afterEach(() => actAndSettle(suspendSession));

  function createDeviceWithLetter(deviceOptions = {}, overrides = {}) {
    const device = createTestDevice({ role: 'parent', ...deviceOptions });
    device.server.putRecord('notifications', buildNotification(overrides));
    return device;
  }

  it("shows a letter's notification once over several runs", async () => {
    const device = createDeviceWithLetter();

    await fetchNotifications(device.services);
    await fetchNotifications(device.services);

    expect(listShownTexts(device)).toEqual([LETTER_TEXT]);
  });

  it('keeps the app from showing it again', async () => {
    const device = createDeviceWithLetter();
    await fetchNotifications(device.services);
    await suspendSession();

    await renderApp(device, '/tasks');

    expect(listShownTexts(device)).toEqual([LETTER_TEXT]);
  });

  it('skips an expired notification', async () => {
    const device = createDeviceWithLetter({}, { expiresAt: buildInstant('2027-01-08T00:00') });

    await fetchNotifications(device.services);

    expect(listShownTexts(device)).toEqual([]);
  });

  it.each([
    ['23:00', []],
    ['06:00', [LETTER_TEXT]],
  ])('respects the quiet hours in a run at %s', async (time, expectedTexts) => {
    const device = createDeviceWithLetter({ now: `2027-01-09T${time}` });

    await fetchNotifications(device.services);

    expect(listShownTexts(device)).toEqual(expectedTexts);
  });

  it('sends no request while signed out', async () => {
    const device = createDeviceWithLetter({ isSignedIn: false });

    await fetchNotifications(device.services);

    expect(device.server.requests).toEqual([]);
  });
});
