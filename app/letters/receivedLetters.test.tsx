import { screen } from '@testing-library/react-native';
import { buildSyncedFields, buildUser, CLASS_ID, USER_ID } from '@/test/builders';
import { buildClass, buildMembership } from '@/test/classBuilders';
import { buildLetter, buildReceipt, LETTER_ID } from '@/test/letterBuilders';
import { actAndSettle, fillField, pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const LETTER_PATH = `/letters/${LETTER_ID}`;
const CONFIRMED_AT = new Date('2027-01-08T09:03').toISOString();

const listTexts = (pattern) => screen.getAllByText(pattern).map(({ children }) => children[0]);

function createParentDevice(letterOverrides = {}, deviceOptions = {}) {
  const device = createTestDevice({ role: 'parent', ...deviceOptions });
  const putReceipt = (overrides) =>
    device.server.putRecord('letterReceipts', buildReceipt({ id: 'receipt', ...overrides }));
  device.server.putRecord('letters', buildLetter(letterOverrides));
  device.server.stubRoute('POST', '/letters/{id}/read', () => putReceipt());
  device.server.stubRoute('POST', '/letters/{id}/confirmation', () => putReceipt({ confirmedAt: CONFIRMED_AT }));
  return device;
}

describe('a parent', () => {
  it("sees the sender's name", async () => {
    await renderApp(createParentDevice(), LETTER_PATH);

    expect(await screen.findByText('7b · from Jonas · Wed, 6 Jan')).toBeOnTheScreen();
  });

  it('marks a letter as read by opening it', async () => {
    const device = createParentDevice();

    await renderApp(device, LETTER_PATH);

    expect(device.server.listRecords('letterReceipts')).toMatchObject([{ confirmedAt: null }]);
  });

  it('confirms a letter', async () => {
    await renderApp(createParentDevice(), LETTER_PATH);

    await pressButton('Confirm');

    expect(screen.getByText('Confirmed 8 Jan, 9:03')).toBeOnTheScreen();
  });

  it('cannot confirm offline', async () => {
    const device = createParentDevice();
    await renderApp(device, LETTER_PATH);

    await actAndSettle(() => device.server.setReachable(false));

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('sees the name of an attachment after an offline start', async () => {
    const attachment = { id: 'file', name: 'list.pdf', sizeBytes: 2048, storage: 'cloud', image: null };
    const device = createParentDevice({ attachment });
    await renderApp(device);
    await screen.unmount();
    await actAndSettle(() => device.server.setReachable(false));

    await renderApp(device, LETTER_PATH);

    expect(await screen.findByRole('button', { name: /^list\.pdf.*Only available online/ })).toBeOnTheScreen();
  });

  it('has no control on a letter that needs no confirmation', async () => {
    await renderApp(createParentDevice({ needsConfirm: false }), LETTER_PATH);

    await screen.findByText('We meet at 8:00.');

    expect(screen.queryByRole('button', { name: /^(Confirm|Withdraw|Remind)/ })).toBeNull();
  });

  it('sees that the open letter was withdrawn', async () => {
    const device = createParentDevice();
    await renderApp(device, LETTER_PATH);

    await actAndSettle(() => device.server.putRecord('letters', buildLetter({ deleted: true })));

    expect(screen.getByText('This letter was withdrawn')).toBeOnTheScreen();
  });

  it('is told about a link to an unknown letter', async () => {
    await renderApp(createParentDevice(), '/letters/unknown');

    expect(await screen.findByText('Letter not found')).toBeOnTheScreen();
  });

  it('sees an open letter above a newer confirmed one', async () => {
    const device = createParentDevice();
    device.server.putRecord('letters', buildLetter({ id: 'newer', title: 'Sports day', sentAt: CONFIRMED_AT }));
    device.server.putRecord('letterReceipts', buildReceipt({ letterId: 'newer', confirmedAt: CONFIRMED_AT }));

    await renderApp(device, '/letters');

    expect(listTexts(/^(Museum trip|Sports day)$/)).toEqual(['Museum trip', 'Sports day']);
  });

  describe('with a child in another class', () => {
    function renderWithOtherClass(path, letterOverrides) {
      const device = createParentDevice(letterOverrides);
      device.server.putRecord('memberships', buildMembership({ classId: 'class-5a', role: 'parent' }));
      device.server.putRecord('classes', buildClass({ id: 'class-5a', name: '5a' }));
      device.server.putRecord('parentProfiles', { ...buildSyncedFields('class-5a', USER_ID), childNames: ['Tim'] });
      device.server.putRecord(
        'letters',
        buildLetter({ id: 'other', classId: 'class-5a', title: 'Swimming', body: 'Bring a towel.' }),
      );
      return renderApp(device, path);
    }

    it("opens that class's letter from the Overview", async () => {
      await renderWithOtherClass();

      await pressButton('Swimming, Tim · 5a · Wed, 6 Jan');

      expect(await screen.findByText('Bring a towel.')).toBeOnTheScreen();
    });

    it("finds that class's letter in the list", async () => {
      await renderWithOtherClass('/letters');

      expect(await screen.findByText('Swimming')).toBeOnTheScreen();
    });

    it('sees the open letters of both classes counted under More', async () => {
      await renderWithOtherClass('/more');

      expect(await screen.findByText('2 open letters')).toBeOnTheScreen();
    });

    it('sees on the Overview which of two letters needs a confirmation', async () => {
      await renderWithOtherClass('/', { needsConfirm: false });

      expect(await screen.findByText('Tim · 5a · Wed, 6 Jan · Please confirm')).toBeOnTheScreen();
    });
  });

  describe('with four open letters', () => {
    beforeEach(async () => {
      const device = createTestDevice({ role: 'parent' });
      for (const day of [1, 2, 3, 4]) {
        const sentAt = `2027-01-0${day}T10:00:00.000Z`;
        device.server.putRecord('letters', buildLetter({ id: `letter-${day}`, title: `Letter ${day}`, sentAt }));
      }
      await renderApp(device);
    });

    it('sees the three latest on the Overview', () => {
      expect(listTexts(/^Letter \d$/)).toEqual(['Letter 4', 'Letter 3', 'Letter 2']);
    });

    it('expands the rest on the Overview', async () => {
      await pressButton('Show all letters');

      expect(screen.getByText('Letter 1')).toBeOnTheScreen();
    });
  });

  it('is told which class asks for the child', async () => {
    await renderApp(createParentDevice());

    expect(await screen.findByText('For your confirmations in 7b')).toBeOnTheScreen();
  });

  it('names two children when the Overview asks', async () => {
    const { server, ...device } = createParentDevice();
    server.stubRoute('PUT', '/classes/{classId}/parent-profile', ({ body }) =>
      server.putRecord('parentProfiles', { ...buildSyncedFields(CLASS_ID, USER_ID), ...body }),
    );
    await renderApp(device);

    await pressButton(/^What is your child’s name/);
    await fillField('Child', 'Mia');
    await pressButton('Another child in this class');
    await fillField('Child 2', 'Paul');
    await pressButton('Save');

    expect(screen.getByText('Mia & Paul · 7b · Wed, 6 Jan')).toBeOnTheScreen();
  });
});

describe('a letter link opened while signed out', () => {
  async function signInFromLink() {
    const device = createParentDevice({}, { isSignedIn: false });
    device.server.stubRoute('POST', '/auth/sign-in', () => ({ token: 'token', user: buildUser() }));
    await renderApp(device, LETTER_PATH);
    await pressButton('Sign in and read');
    await fillField('E-mail', 'lena@example.org');
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');
  }

  it('shows the letter after signing in', async () => {
    await signInFromLink();

    expect(await screen.findByText('We meet at 8:00.')).toBeOnTheScreen();
  });

  it("leads back to the Overview of the letter's class", async () => {
    await signInFromLink();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Overview' })).toBeSelected();
  });
});
