import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, buildUser, USER_ID } from '@/test/builders';
import { buildGrade, buildNote } from '@/test/personalBuilders';
import { buildReminder } from '@/test/reminderBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

it('applies the chosen palette in the chosen color scheme', async () => {
  await renderApp(createTestDevice(), '/settings/appearance');

  await pressControl('radio', 'Dark');
  await pressControl('radio', 'Mint');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#D8F7EA' });
});

it('shows a changed name', async () => {
  const device = createTestDevice();
  device.server.stubRoute('PATCH', '/me', ({ body }) => device.server.putRecord('users', buildUser(body)));
  await renderApp(device, '/account');

  await pressButton('Name, Lena');
  await fillField('Name', 'Leni');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, Leni' })).toBeOnTheScreen();
});

it('shows a wrong password beside its field when deleting the account', async () => {
  const device = createTestDevice();
  device.server.stubRoute('DELETE', '/me', () => buildErrorResponse(403, 'wrong_password'));
  await renderApp(device, '/account/delete');

  await fillField('Password', 'wrong');
  await pressButton('Delete for good');

  expect(screen.getByText('This password is not right.')).toBeOnTheScreen();
});

it('hands the export to the share sheet', async () => {
  const device = createTestDevice();
  device.server.stubRoute('GET', '/me/export', () => ({ notes: [] }));
  await renderApp(device, '/account/data');

  await pressButton('Export my data');

  expect(device.files.sharedFiles).toMatchObject([{ name: 'ranzen-export.json' }]);
});

describe('the notification settings', () => {
  it('send only the switch that changed', async () => {
    const device = createTestDevice();
    device.server.stubRoute('PUT', '/me/notification-settings', ({ body }) => ({
      ...buildSyncedFields(USER_ID, USER_ID),
      ...body,
    }));
    await renderApp(device, '/notifications');

    await pressControl('switch', 'Chat');

    expect(device.server.requests.find(({ path }) => path === '/me/notification-settings').body).toEqual({
      chat: true,
    });
  });

  it.each([
    ['member', 'Parent letters'],
    ['parent', 'Chat'],
  ])('give a %s no switch for %s', async (role, name) => {
    await renderApp(createTestDevice({ role }), '/notifications');
    await screen.findByRole('switch', { name: 'New exams' });

    expect(screen.queryByRole('switch', { name })).toBeNull();
  });

  it('say that a test needs a connection', async () => {
    const device = createTestDevice();
    await renderApp(device, '/notifications');
    await actAndSettle(() => device.server.setReachable(false));

    await pressButton('Send a test');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('a user without a class', () => {
  async function renderWithRecords(path, gradeOverrides) {
    const device = createTestDevice({ role: null });
    device.server.putRecord('grades', buildGrade(gradeOverrides));
    device.server.putRecord('notes', buildNote());
    device.server.putRecord('reminders', buildReminder());
    await renderApp(device, path);
    return device;
  }

  it.each([
    ['Grades', 'Maths'],
    ['Notes', 'Locker'],
    ['Reminders', 'Gym bag'],
  ])('opens %s from the class picker', async (title, expectedText) => {
    await renderWithRecords();

    await pressButton(new RegExp(`^${title}`));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('sees no tiles in the class picker while they have no records', async () => {
    await renderApp(createTestDevice({ role: null }));
    await screen.findByText('Create or join a class');

    expect(screen.queryByText('Notes')).toBeNull();
  });

  it('changes a grade', async () => {
    const { server } = await renderWithRecords('/grades/grade-1/edit', { id: 'grade-1' });

    await pressButton('3');
    await pressButton('Save');

    expect(server.listRecords('grades')).toMatchObject([{ value: 3 }]);
  });

  it('is offered no new grade', async () => {
    await renderWithRecords('/grades');
    await screen.findByText('Maths');

    expect(screen.queryByRole('button', { name: 'Add grade' })).toBeNull();
  });

  it('restores a deleted grade', async () => {
    const { server } = await renderWithRecords('/settings', { deleted: true, updatedAt: '2027-01-07T10:00:00.000Z' });

    await pressButton(/^Recently deleted/);
    await pressButton('Restore: Maths: 2');

    expect(server.listRecords('grades')).toMatchObject([{ deleted: false }]);
  });

  it('sets a reminder', async () => {
    const { server } = await renderWithRecords('/reminders/new');

    await fillField('Remind me of', 'Dentist');
    await pressButton('Save');

    expect(server.listRecords('reminders')).toContainEqual(expect.objectContaining({ text: 'Dentist', classId: null }));
  });
});
