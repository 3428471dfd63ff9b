import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildClass, buildMember, buildMembership } from '@/test/classBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { listClassWrites } from '@/test/requests';
import { createTestDevice } from '@/test/testDevice';

async function renderScreen(path, { role = 'admin', classmate = {} } = {}) {
  const device = createTestDevice({ role });
  device.server.putRecord('members', buildMember(classmate));
  await renderApp(device, path);
  return device.server;
}

function stubMembershipEnd(server, path) {
  server.stubRoute('DELETE', path, () => void server.putRecord('memberships', buildMembership({ deleted: true })));
}

describe('the class settings', () => {
  it.each(['member', 'parent'])('are read-only for a %s', async (role) => {
    await renderScreen('/class', { role });

    await screen.findByText('Test school');

    expect(
      screen.queryAllByRole('button', { name: /^(Edit class|Delete class|New school year|Linked|Homework)/ }),
    ).toEqual([]);
  });

  it('return to the class picker after leaving', async () => {
    stubMembershipEnd(await renderScreen('/class', { role: 'member' }), '/classes/{classId}/members/{userId}');

    await pressButton('Leave class');
    await pressButton('Leave');

    expect(await screen.findByText('Create or join a class')).toBeOnTheScreen();
  });

  it('ask the last admin for a successor before leaving', async () => {
    await renderScreen('/class');

    await pressButton('Leave class');

    expect(await screen.findByText('You are the only admin')).toBeOnTheScreen();
  });

  it('do not delete the class without its typed name', async () => {
    const server = await renderScreen('/class');

    await pressButton('Delete class');
    await pressButton('Delete for good');

    await screen.findByText('Type “7b” to delete the class.');
    expect(listClassWrites(server)).toEqual([]);
  });

  it('delete the class once its name is typed', async () => {
    stubMembershipEnd(await renderScreen('/class'), '/classes/{classId}');

    await pressButton('Delete class');
    await fillField('Class', '7B ');
    await pressButton('Delete for good');

    expect(await screen.findByText('Create or join a class')).toBeOnTheScreen();
  });

  it("add a responsibility to a member's others", async () => {
    const server = await renderScreen('/class', { classmate: { responsibilities: ['events'] } });

    await pressButton('Homework, Nobody yet');
    await pressControl('checkbox', 'Jonas');

    expect(listClassWrites(server)).toMatchObject([{ body: { responsibilities: ['events', 'homework'] } }]);
  });
});

it.each([
  ['/tasks', 'homework', 'Homework is kept by Jonas'],
  ['/calendar', 'events', 'Events are kept by Jonas'],
])('%s names who is responsible for %s', async (path, responsibility, expectedText) => {
  await renderScreen(path, { role: 'member', classmate: { responsibilities: [responsibility] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('the class editor', () => {
  it('sends only the changed fields', async () => {
    const server = await renderScreen('/class/edit');

    await fillField('School', 'Gutenberg');
    await pressButton('Save');

    expect(listClassWrites(server)[0].body).toEqual({ version: 1, schoolName: 'Gutenberg' });
  });

  it("reapplies a change on top of another admin's version", async () => {
    const server = await renderScreen('/class/edit');
    server.stubRoute('PATCH', '/classes/{classId}', () => buildErrorResponse(409, 'version_conflict'));
    await fillField('Class', '7c');
    await actAndSettle(() => server.putRecord('classes', buildClass({ name: '7d', version: 2 })));

    await pressButton('Save');
    await pressButton('Apply my change');

    expect(listClassWrites(server).map(({ body }) => body)).toEqual([
      { version: 1, name: '7c' },
      { version: 2, name: '7c' },
    ]);
  });

  it('keeps the input when saving fails offline', async () => {
    const server = await renderScreen('/class/edit');
    await fillField('Class', '7c');
    await actAndSettle(() => server.setReachable(false));

    await pressButton('Save');

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Class')).toHaveDisplayValue('7c');
  });
});

describe('a new school year', () => {
  it('clears the timetable after asking', async () => {
    const server = await renderScreen('/class/new-school-year');

    await pressButton('Start 2027/28');
    await pressButton('Clear and start');

    expect(listClassWrites(server)[0].body).toEqual({
      version: 1,
      name: '8b',
      schoolYear: '2027/28',
      clearsTimetable: true,
    });
  });

  it('does not start when the admin cancels', async () => {
    const server = await renderScreen('/class/new-school-year');

    await pressButton('Start 2027/28');
    await pressButton('Cancel');

    expect(listClassWrites(server)).toEqual([]);
  });

  it('can keep the timetable', async () => {
    const server = await renderScreen('/class/new-school-year');

    await pressControl('switch', 'Clear the timetable');
    await pressButton('Start 2027/28');

    expect(listClassWrites(server)[0].body.clearsTimetable).toBe(false);
  });
});

it.each([
  ['admin', '2025/26', 1],
  ['admin', '2026/27', 0],
  ['member', '2025/26', 0],
])(
  'in January 2027 the Overview of a %s in %s has %i reminders of a new school year',
  async (role, schoolYear, count) => {
    const server = await renderScreen('/', { role });

    await actAndSettle(() => server.putRecord('classes', buildClass({ schoolYear })));

    await screen.findByText('Lessons');
    expect(screen.queryAllByRole('button', { name: /^New school year/ })).toHaveLength(count);
  },
);
