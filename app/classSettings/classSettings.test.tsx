import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, SCHOOL_ID } from '@/test/builders';
import { buildClass, buildMember, buildMembership, buildSchool } from '@/test/classBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

async function renderScreen(path, { role = 'admin', classmate = {} } = {}) {
  const device = createTestDevice({ role });
  device.server.putRecord('members', buildMember(classmate));
  await renderApp(device, path);
  return device.server;
}

const listWrites = (server) =>
  server.requests.filter(({ method, path }) => method !== 'GET' && path.startsWith('/classes'));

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
    expect(listWrites(server)).toEqual([]);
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

    expect(listWrites(server)).toMatchObject([{ body: { responsibilities: ['events', 'homework'] } }]);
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

    expect(listWrites(server)[0].body).toEqual({ version: 1, schoolName: 'Gutenberg' });
  });

  it("reapplies a change on top of another admin's version", async () => {
    const server = await renderScreen('/class/edit');
    server.stubRoute('PATCH', '/classes/{classId}', () => buildErrorResponse(409, 'version_conflict'));
    await fillField('Class', '7c');
    await actAndSettle(() => server.putRecord('classes', buildClass({ name: '7d', version: 2 })));

    await pressButton('Save');
    await pressButton('Apply my change');

    expect(listWrites(server).map(({ body }) => body)).toEqual([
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

describe('the member list', () => {
  const memberPath = '/classes/class-7b/members/user-jonas';

  it.each([
    ['Make admin', {}, { method: 'PATCH', path: memberPath, body: { role: 'admin' } }],
    ['Take back admin role', { role: 'admin' }, { method: 'PATCH', path: memberPath, body: { role: 'member' } }],
    ['Change to parent', {}, { method: 'PATCH', path: memberPath, body: { role: 'parent' } }],
    ['Remove from class', { role: 'parent' }, { method: 'DELETE', path: memberPath }],
    ['Allow back in', { status: 'removed' }, { method: 'POST', path: `${memberPath}/readmission` }],
  ])('sends "%s" after confirmation', async (label, classmate, expectedRequest) => {
    const server = await renderScreen('/class/members', { classmate });

    await pressButton(/Jonas/);
    await pressButton(new RegExp(`^${label},`));
    await pressButton(label);

    expect(listWrites(server)).toMatchObject([expectedRequest]);
  });

  it('removes nobody when the admin cancels', async () => {
    const server = await renderScreen('/class/members');

    await pressButton(/Jonas/);
    await pressButton(/^Remove from class,/);
    await pressButton('Cancel');

    expect(listWrites(server)).toEqual([]);
  });

  it('explains why the last admin cannot step down', async () => {
    await renderScreen('/class/members');

    await pressButton(/Lena/);

    expect(screen.getByText(/A class needs an admin/)).toBeOnTheScreen();
  });

  it('shows why the server rejects an action', async () => {
    const server = await renderScreen('/class/members', { classmate: { role: 'admin' } });
    server.stubRoute('PATCH', '/classes/{classId}/members/{userId}', () => buildErrorResponse(409, 'last_admin'));

    await pressButton(/Lena/);
    await pressButton(/^Step down as admin,/);
    await pressButton('Step down as admin');

    expect(await screen.findByText(/A class needs an admin/)).toBeOnTheScreen();
  });

  it('omits a member who left', async () => {
    await renderScreen('/class/members', { classmate: { status: 'left' } });

    expect(await screen.findByText(/^(Lena|Jonas)$/)).toHaveTextContent('Lena');
  });

  it('filters by name', async () => {
    await renderScreen('/class/members');

    await fillField('Search', 'jon');

    expect(await screen.findByText(/^(Lena|Jonas)$/)).toHaveTextContent('Jonas');
  });
});

describe('a new school year', () => {
  it('clears the timetable after asking', async () => {
    const server = await renderScreen('/class/new-school-year');

    await pressButton('Start 2027/28');
    await pressButton('Clear and start');

    expect(listWrites(server)[0].body).toEqual({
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

    expect(listWrites(server)).toEqual([]);
  });

  it('can keep the timetable', async () => {
    const server = await renderScreen('/class/new-school-year');

    await pressControl('switch', 'Clear the timetable');
    await pressButton('Start 2027/28');

    expect(listWrites(server)[0].body.clearsTimetable).toBe(false);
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

describe('linking to a school', () => {
  async function submitSchoolCode() {
    await pressButton('Enter school code');
    await fillField('School code', 'ABCD 2345');
    await pressButton('Link class');
  }

  it('shows the linked school', async () => {
    const server = await renderScreen('/class/school');
    server.putRecord('schools', buildSchool({ id: 'school-2', scopeId: 'school-2', name: 'Gutenberg' }));
    server.stubRoute('POST', '/classes/{classId}/school-link', () =>
      server.putRecord('classes', buildClass({ schoolId: 'school-2' })),
    );

    await submitSchoolCode();

    expect(await screen.findByText('Gutenberg')).toBeOnTheScreen();
  });

  it('shows "Code not found" for an unknown code', async () => {
    const server = await renderScreen('/class/school');
    server.stubRoute('POST', '/classes/{classId}/school-link', () => buildErrorResponse(404, 'code_not_found'));

    await submitSchoolCode();

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('unlinks after confirmation', async () => {
    const server = await renderScreen('/class/school');
    await actAndSettle(() => server.putRecord('linkedClasses', { ...buildSyncedFields(SCHOOL_ID), name: '5a' }));

    await pressButton('Unlink our class');
    await pressButton('Unlink');

    expect(listWrites(server)).toMatchObject([{ method: 'DELETE', path: '/classes/class-7b/school-link' }]);
  });
});
