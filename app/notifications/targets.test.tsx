import { screen } from '@testing-library/react-native';
import { buildTask, CLASS_ID } from '@/test/builders';
import { buildClass, buildMembership } from '@/test/classBuilders';
import { openLink } from '@/test/deviceEvents';
import { actAndSettle, fillField, pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const OTHER_CLASS_TARGET = { classId: 'class-9a', targetType: 'task', targetId: 'task-9a' };

function createDeviceWithOtherClass() {
  const device = createTestDevice();
  device.server.putRecord('memberships', buildMembership({ classId: 'class-9a' }));
  device.server.putRecord('classes', buildClass({ id: 'class-9a', name: '9a' }));
  device.server.putRecord(
    'tasks',
    buildTask({ id: 'task-9a', scopeId: 'class-9a', classId: 'class-9a', details: 'Details of 9a' }),
  );
  return device;
}

describe('a tap', () => {
  it('opens the item in its own class', async () => {
    const device = createDeviceWithOtherClass();
    await renderApp(device);

    await actAndSettle(() => device.pushGateway.tapNotification(OTHER_CLASS_TARGET));

    expect(await screen.findByText('Details of 9a')).toBeOnTheScreen();
  });

  it('opens the item from a cold start', async () => {
    const device = createDeviceWithOtherClass();
    device.pushGateway.tapNotification(OTHER_CLASS_TARGET);

    await renderApp(device);

    expect(await screen.findByText('Details of 9a')).toBeOnTheScreen();
  });

  it.each([
    ['task', 'Details of 7b'],
    ['reminders', 'Nothing to remember yet'],
    ['settings', 'Quiet from 21:00 to 6:00'],
  ])('opens the target %s of the active class from a cold start', async (targetType, expectedText) => {
    const device = createTestDevice();
    const task = device.server.putRecord('tasks', buildTask({ details: 'Details of 7b' }));
    device.pushGateway.tapNotification({ classId: task.classId, targetType, targetId: task.id });

    await renderApp(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['chat', 'Chat'],
    ['timetable', 'Timetable'],
  ])('selects the tab of the target %s from a cold start', async (targetType, name) => {
    const device = createTestDevice();
    device.pushGateway.tapNotification({ classId: CLASS_ID, targetType, targetId: null });

    await renderApp(device);

    expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  });

  it('leaves an editor in its class when the user keeps editing', async () => {
    const device = createDeviceWithOtherClass();
    await renderApp(device, '/tasks/new');
    await fillField('Title', 'Unsaved');
    await actAndSettle(() => device.pushGateway.tapNotification(OTHER_CLASS_TARGET));

    await pressButton('Keep editing');

    expect(screen.getByText('Class 7b')).toBeOnTheScreen();
  });

  it('says so when the user has left the class', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await actAndSettle(() => device.pushGateway.tapNotification(OTHER_CLASS_TARGET));

    expect(await screen.findByText('Class not available')).toBeOnTheScreen();
  });
});

it.each(['/tasks/new', '/letters/new'])('returns %s to its class after a link has opened another', async (path) => {
  await renderApp(createDeviceWithOtherClass(), path);
  await openLink('ranzen://open/class-9a/task?targetId=task-9a');
  await screen.findByText('Details of 9a');

  await pressButton('Back');

  expect(screen.getByText('Class 7b')).toBeOnTheScreen();
});
