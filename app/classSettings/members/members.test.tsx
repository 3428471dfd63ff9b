import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildMember } from '@/test/classBuilders';
import { fillField, pressButton, renderApp } from '@/test/renderApp';
import { listClassWrites } from '@/test/requests';
import { createTestDevice } from '@/test/testDevice';

async function renderMembers({ classmate } = {}) {
  const device = createTestDevice();
  device.server.putRecord('members', buildMember(classmate));
  await renderApp(device, '/class/members');
  return device.server;
}

describe('the member list', () => {
  const memberPath = '/classes/class-7b/members/user-jonas';

  it.each([
    ['Make admin', {}, { method: 'PATCH', path: memberPath, body: { role: 'admin' } }],
    ['Take back admin role', { role: 'admin' }, { method: 'PATCH', path: memberPath, body: { role: 'member' } }],
    ['Change to parent', {}, { method: 'PATCH', path: memberPath, body: { role: 'parent' } }],
    ['Remove from class', { role: 'parent' }, { method: 'DELETE', path: memberPath }],
    ['Allow back in', { status: 'removed' }, { method: 'POST', path: `${memberPath}/readmission` }],
  ])('sends "%s" after confirmation', async (label, classmate, expectedRequest) => {
    const server = await renderMembers({ classmate });

    await pressButton(/Jonas/);
    await pressButton(new RegExp(`^${label},`));
    await pressButton(label);

    expect(listClassWrites(server)).toMatchObject([expectedRequest]);
  });

  it('removes nobody when the admin cancels', async () => {
    const server = await renderMembers();

    await pressButton(/Jonas/);
    await pressButton(/^Remove from class,/);
    await pressButton('Cancel');

    expect(listClassWrites(server)).toEqual([]);
  });

  it('explains why the last admin cannot step down', async () => {
    await renderMembers();

    await pressButton(/Lena/);

    expect(screen.getByText(/A class needs an admin/)).toBeOnTheScreen();
  });

  it('shows why the server rejects an action', async () => {
    const server = await renderMembers({ classmate: { role: 'admin' } });
    server.stubRoute('PATCH', '/classes/{classId}/members/{userId}', () => buildErrorResponse(409, 'last_admin'));

    await pressButton(/Lena/);
    await pressButton(/^Step down as admin,/);
    await pressButton('Step down as admin');

    expect(await screen.findByText(/A class needs an admin/)).toBeOnTheScreen();
  });

  it('omits a member who left', async () => {
    await renderMembers({ classmate: { status: 'left' } });

    expect(await screen.findByText(/^(Lena|Jonas)$/)).toHaveTextContent('Lena');
  });

  it('filters by name', async () => {
    await renderMembers();

    await fillField('Search', 'jon');

    expect(await screen.findByText(/^(Lena|Jonas)$/)).toHaveTextContent('Jonas');
  });
});
