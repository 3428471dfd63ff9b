import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, CLASS_ID, USER_ID } from '@/test/builders';
import { buildClass, buildMembership, buildTown } from '@/test/classBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const SECOND_CLASS_ID = 'class-5a';

function addSecondClass({ server }) {
  server.putRecord('classes', buildClass({ id: SECOND_CLASS_ID, name: '5a' }));
  return server.putRecord('memberships', buildMembership({ classId: SECOND_CLASS_ID, role: 'member' }));
}

const findSwitcher = (name) => screen.findByRole('button', { name: `Switch class, now ${name}` });
const findWrite = ({ server }) =>
  server.requests.find(({ method, path }) => method !== 'GET' && /^\/(classes|memberships)/.test(path));

describe('the class picker', () => {
  it('says offline that a class is not stored', async () => {
    const device = createTestDevice();
    await renderApp(device);
    await screen.unmount();
    device.storage.entries.delete(`cache/scopes/${CLASS_ID}/cursor`);
    device.server.setReachable(false);

    await renderApp(device);

    expect(await screen.findByText('A class is not on this device')).toBeOnTheScreen();
  });

  it('invites a user without a class to create or join one', async () => {
    await renderApp(createTestDevice({ role: null }));

    expect(await screen.findByText('Create or join a class')).toBeOnTheScreen();
  });

  it('shows a spinner during the first pull', async () => {
    const device = createTestDevice();
    device.storage.entries.delete('preferences');
    device.server.stubRoute('GET', '/me/changes', () => new Promise(() => {}));

    await renderApp(device);

    await screen.findByText('Your classes');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('lists the classes after retrying a failed first pull', async () => {
    const device = createTestDevice();
    device.storage.entries.delete('preferences');
    device.server.setReachable(false);
    await renderApp(device);
    device.server.setReachable(true);

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: '7b, Test school · 2026/27 · admin' })).toBeOnTheScreen();
  });
});

describe('creating a class', () => {
  async function openTownSearch(towns) {
    const device = createTestDevice({ role: null });
    device.server.stubRoute('GET', '/towns', () => ({ towns }));
    device.server.stubRoute('POST', '/classes', () => addSecondClass(device));
    await renderApp(device, '/classes/new');
    await pressButton('Town: Search');
    return device;
  }

  it('sends the state and coordinates of the chosen town', async () => {
    const device = await openTownSearch([buildTown()]);
    await fillField('Search for a town', 'mai');
    await pressButton('Mainz, Rhineland-Palatinate');
    await fillField('Class', '5a');
    await fillField('School', 'Gutenberg');

    await pressButton('Create class');

    expect(findWrite(device).body).toEqual({
      name: '5a',
      schoolName: 'Gutenberg',
      schoolYear: '2026/27',
      town: 'Mainz',
      federalState: 'DE-RP',
      lat: 49.98,
      lon: 8.28,
    });
  });

  it('asks for the state when no town is chosen', async () => {
    await renderApp(createTestDevice({ role: null }), '/classes/new');

    await pressButton('Create class');

    expect(await screen.findByText('Choose the state. It decides your holidays.')).toBeOnTheScreen();
  });

  it('says when no town matches', async () => {
    await openTownSearch([]);

    await fillField('Search for a town', 'Xyz');

    expect(await screen.findByText(/No town matches “Xyz”/)).toBeOnTheScreen();
  });

  it('retries a failed town search', async () => {
    const { server } = await openTownSearch([buildTown()]);
    const restoreRoute = server.stubRoute('GET', '/towns', () => buildErrorResponse(500, 'internal_error'));
    await fillField('Search for a town', 'mai');
    await screen.findByText('Something went wrong. Please try again.');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Mainz')).toBeOnTheScreen();
  });
});

describe('joining by code', () => {
  it.each([
    ['code_not_found', 404, 'Code not found'],
    ['joining_closed', 403, /closed to new members/],
    ['removed_from_class', 403, /You were removed/],
  ])('explains %s', async (code, status, expectedText) => {
    const device = createTestDevice({ role: null });
    device.server.stubRoute('POST', '/memberships', () => buildErrorResponse(status, code));
    await renderApp(device, '/join');

    await fillField('Invite code', 'AAAAAAAA');
    await pressButton('Join class');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('takes the code from a pasted invite message', async () => {
    const device = createTestDevice({ role: null });
    await renderApp(device, '/join');

    await fillField('Invite code', 'Join class 7b on Ranzen: https://app.example.org/join/K7MP4XRD (code K7MP 4XRD)');
    await pressButton('Join class');

    expect(findWrite(device).body).toEqual({ code: 'K7MP4XRD' });
  });
});

describe('an invite link', () => {
  async function openInviteLink(
    deviceOptions,
    preview = { className: '5a', schoolName: 'Test school', role: 'member' },
  ) {
    const device = createTestDevice(deviceOptions);
    device.server.stubRoute('POST', '/invite-previews', () => preview);
    device.server.stubRoute('POST', '/memberships', () => addSecondClass(device));
    await renderApp(device, '/join/K7MP4XRD');
  }

  it('names the class before sign-in', async () => {
    await openInviteLink({ isSignedIn: false });

    expect(await screen.findByText('You are invited to 5a')).toBeOnTheScreen();
  });

  it('opens the class after joining', async () => {
    await openInviteLink({});

    await pressButton('Join class');

    expect(await findSwitcher('5a')).toBeOnTheScreen();
  });

  it('shows "Code not found" for a replaced code', async () => {
    await openInviteLink({}, buildErrorResponse(404, 'code_not_found'));

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });
});

describe('sharing an invite', () => {
  it.each([
    ['Pupils', 'https://app.example.org/join/K7MP4XRD (code K7MP 4XRD)'],
    ['Parents', 'https://app.example.org/join/PRNT2345 (parent code PRNT 2345)'],
  ])('shares the link for %s', async (segment, expectedText) => {
    const device = createTestDevice();
    await renderApp(device, '/invite');

    await pressControl('radio', segment);
    await pressButton('Share invite');

    expect(device.sharedTexts[0]).toContain(expectedText);
  });

  it('replaces the code that is shown', async () => {
    const device = createTestDevice();
    await renderApp(device, '/invite');
    await pressControl('radio', 'Parents');

    await pressButton(/^Replace code,/);
    await pressButton('Replace code');

    expect(findWrite(device)).toMatchObject({ path: '/classes/class-7b/invite-codes', body: { role: 'parent' } });
  });

  it('closes joining', async () => {
    const device = createTestDevice();
    device.server.stubRoute('PATCH', '/classes/{classId}', ({ body }) =>
      device.server.putRecord('classes', buildClass(body)),
    );
    await renderApp(device, '/invite');

    await pressControl('switch', 'Open for joining');

    expect(await screen.findByText(/^Joining is closed/)).toBeOnTheScreen();
  });

  it("hides the admins' controls from a member", async () => {
    await renderApp(createTestDevice({ role: 'member' }), '/invite');

    await screen.findByText('K7MP 4XRD');

    expect(screen.queryAllByText(/^(Parents|Replace code|Open for joining)$/)).toEqual([]);
  });
});

describe('the class switcher', () => {
  async function switchToSecondClass() {
    const device = createTestDevice();
    addSecondClass(device);
    await renderApp(device);
    await pressButton('Switch class, now 7b');
    await pressButton(/^5a,/);
    return device;
  }

  it('opens the chosen class', async () => {
    await switchToSecondClass();

    expect(await findSwitcher('5a')).toBeOnTheScreen();
  });

  it('reopens the last class after an offline restart', async () => {
    const device = await switchToSecondClass();
    await screen.unmount();
    await actAndSettle(() => device.server.setReachable(false));

    await renderApp(device);

    expect(await findSwitcher('5a')).toBeOnTheScreen();
  });

  it("names a parent's child", async () => {
    const device = createTestDevice({ role: 'parent' });
    device.server.putRecord('parentProfiles', { ...buildSyncedFields(CLASS_ID, USER_ID), childNames: ['Mia'] });

    await renderApp(device);

    expect(await findSwitcher('Mia · 7b')).toBeOnTheScreen();
  });
});
