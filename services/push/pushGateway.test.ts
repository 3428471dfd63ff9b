import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';

// The native modules do not exist under Jest. These fakes keep the state that the real ones document.
jest.mock('expo-notifications', () => {
  const state = { requests: new Map(), channelIds: new Set(), lastResponse: null, permission: {} };
  return {
    state,
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async (channelId) => state.channelIds.add(channelId),
    getPermissionsAsync: async () => state.permission,
    requestPermissionsAsync: async () => state.permission,
    scheduleNotificationAsync: async (request) => state.requests.set(request.identifier, request),
    getAllScheduledNotificationsAsync: async () => [...state.requests.values()],
    cancelScheduledNotificationAsync: async (identifier) => state.requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => state.requests.clear(),
    dismissAllNotificationsAsync: async () => {},
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse: () => (state.lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  };
});
jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, task) => tasks.set(name, task) };
});
jest.mock('expo-background-task', () => {
  const registeredNames = new Set();
  return {
    registeredNames,
    BackgroundTaskResult: { Success: 1 },
    registerTaskAsync: async (name) => registeredNames.add(name),
    unregisterTaskAsync: async (name) => registeredNames.delete(name),
  };
});

const { state } = Notifications;
const API = { PUT: async () => {} };
const REMINDER = {
  deduplicationKey: 'reminder-1@2027-01-08T17:00:00.000Z',
  kind: 'reminder',
  text: '7b · Reminder: Gym bag',
  fireAt: '2027-01-08T17:00:00.000Z',
  classId: 'class-7b',
  targetType: 'reminders',
  targetId: null,
};

const gateway = createPushGateway();

afterEach(async () => {
  await gateway.unregister();
  state.channelIds.clear();
});

it('schedules a reminder with a date trigger on the reminder channel', async () => {
  await gateway.scheduler.schedule(REMINDER);

  expect(state.requests.get(REMINDER.deduplicationKey)).toMatchObject({
    content: { body: '7b · Reminder: Gym bag' },
    trigger: { type: 'date', date: new Date('2027-01-08T17:00:00Z'), channelId: 'reminders' },
  });
});

it('reads a scheduled reminder back unchanged', async () => {
  await gateway.scheduler.schedule(REMINDER);

  expect(await gateway.scheduler.listScheduled()).toEqual([REMINDER]);
});

it('empties the schedule on unregistering', async () => {
  await gateway.scheduler.schedule(REMINDER);

  await gateway.unregister();

  expect(await gateway.scheduler.listScheduled()).toEqual([]);
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: true }, 'requestable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedPermission) => {
  state.permission = permission;

  expect(await gateway.getPermission()).toBe(expectedPermission);
});

it('creates the channels that the prompt needs on Android only', async () => {
  await gateway.requestPermission();

  expect([...state.channelIds]).toEqual(Platform.OS === 'android' ? ['reminders', 'classUpdates'] : []);
});

it('reports the tap that started the app once', async () => {
  await gateway.scheduler.schedule(REMINDER);
  state.lastResponse = { notification: { request: state.requests.get(REMINDER.deduplicationKey) } };
  const targets = [];

  gateway.subscribeToTaps((target) => targets.push(target));
  gateway.subscribeToTaps((target) => targets.push(target));

  expect(targets).toMatchObject([{ classId: 'class-7b', targetType: 'reminders', targetId: null }]);
});

it('registers the background task that the entry defined', async () => {
  let runCount = 0;
  gateway.defineBackgroundTask(async () => void (runCount += 1));
  await gateway.register('installation-1', Platform.OS, API);

  await Promise.all([...BackgroundTask.registeredNames].map((name) => TaskManager.tasks.get(name)()));

  expect(runCount).toBe(1);
});
