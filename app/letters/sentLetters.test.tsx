import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, CLASS_ID } from '@/test/builders';
import { buildMember } from '@/test/classBuilders';
import { buildLetter, buildReceipt, LETTER_ID } from '@/test/letterBuilders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const LETTER_PATH = `/letters/${LETTER_ID}`;
const CONFIRMED_AT = new Date('2027-01-08T09:03').toISOString();

const listTexts = (pattern) => screen.getAllByText(pattern).map(({ children }) => children[0]);

function createAdminDevice() {
  const device = createTestDevice();
  for (const [id, childName] of [
    ['Katrin', 'Mia'],
    ['Anja', 'Noah'],
    ['Selin', 'Elif'],
  ]) {
    device.server.putRecord('members', buildMember({ id, displayName: id, role: 'parent' }));
    device.server.putRecord('parentProfiles', { ...buildSyncedFields(CLASS_ID, id), childNames: [childName] });
  }
  return device;
}

describe('the composer', () => {
  async function fillComposer() {
    const device = createAdminDevice();
    device.server.stubRoute('POST', '/letters', ({ body }) => device.server.putRecord('letters', buildLetter(body)));
    await renderApp(device, '/letters/new');
    await fillField('Title', 'Sports day');
    await fillField('Text', 'Bring trainers.');
    return device;
  }

  async function sendLetter() {
    await pressButton('Check and send');
    await pressButton('Send now');
  }

  async function reopenComposer(device) {
    await screen.unmount();
    await renderApp(device, '/letters/new');
  }

  it('requires a text', async () => {
    await fillComposer();

    await fillField('Text', ' ');
    await pressButton('Check and send');

    expect(screen.getByText('Write the text of the letter.')).toBeOnTheScreen();
  });

  it('counts the recipients in the last check', async () => {
    await fillComposer();

    await pressButton('Check and send');

    expect(screen.getByText('To 3 parents')).toBeOnTheScreen();
  });

  it('sends nothing before the last check', async () => {
    const { server } = await fillComposer();

    await pressButton('Check and send');

    expect(server.listRecords('letters')).toEqual([]);
  });

  it('sends what was entered', async () => {
    const { server } = await fillComposer();

    await pressControl('switch', 'Ask for confirmation');
    await sendLetter();

    expect(server.listRecords('letters')).toMatchObject([
      { title: 'Sports day', body: 'Bring trainers.', needsConfirm: false },
    ]);
  });

  it('keeps the draft across a restart', async () => {
    await reopenComposer(await fillComposer());

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Bring trainers.');
  });

  it('clears the draft after sending', async () => {
    const device = await fillComposer();
    await sendLetter();

    await reopenComposer(device);

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
  });

  it('resends a failed letter under the same idempotency key after a restart', async () => {
    const device = await fillComposer();
    const restoreRoute = device.server.stubRoute('POST', '/letters', () => buildErrorResponse(504, 'timeout'));
    await sendLetter();
    restoreRoute();

    await reopenComposer(device);
    await sendLetter();

    const [{ id }] = device.server.listRecords('letters');
    const requests = device.server.requests.filter(({ path }) => path === '/letters');
    expect(requests.map(({ idempotencyKey }) => idempotencyKey)).toEqual([id, id]);
  });

  it('says when an earlier attempt has sent another text', async () => {
    const { server } = await fillComposer();
    server.stubRoute('POST', '/letters', ({ body }) => buildLetter({ ...body, body: 'An earlier text' }));

    await sendLetter();

    expect(screen.getByText(/went out before your last changes/)).toBeOnTheScreen();
  });
});

describe('an admin', () => {
  async function renderSentLetter(path = LETTER_PATH) {
    const device = createAdminDevice();
    device.server.putRecord('letters', buildLetter());
    device.server.putRecord('letterReceipts', buildReceipt({ parentUserId: 'Selin', confirmedAt: CONFIRMED_AT }));
    const receipt = device.server.putRecord('letterReceipts', buildReceipt({ parentUserId: 'Katrin' }));
    await renderApp(device, path);
    return { server: device.server, receipt };
  }

  const listRecipientLabels = () => screen.getAllByRole('group').map(({ props }) => props['aria-label']);

  it("sees each parent's status, the least advanced first", async () => {
    await renderSentLetter();

    expect(listRecipientLabels()).toEqual([
      'Noah, Anja, Not opened',
      'Mia, Katrin, Read 7 Jan, 20:14',
      'Elif, Selin, Confirmed 8 Jan, 9:03',
    ]);
  });

  it('sees a confirmation arrive', async () => {
    const { server, receipt } = await renderSentLetter();

    await actAndSettle(() => server.putRecord('letterReceipts', { ...receipt, confirmedAt: CONFIRMED_AT }));

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('filters the waiting parents', async () => {
    await renderSentLetter();

    await pressControl('radio', 'Waiting 2');

    expect(listTexts(/^(Mia|Noah|Elif)$/)).toEqual(['Noah', 'Mia']);
  });

  it('reminds the waiting parents', async () => {
    const { server } = await renderSentLetter();
    server.stubRoute('POST', '/letters/{id}/reminders', () =>
      server.putRecord('letters', buildLetter({ remindedAt: CONFIRMED_AT })),
    );

    await pressButton('Remind 2 parents');
    await pressButton('Send reminder');

    expect(screen.getByText('Last reminded 8 Jan, 9:03')).toBeOnTheScreen();
  });

  it('withdraws a letter after asking', async () => {
    const { server } = await renderSentLetter('/letters');
    server.stubRoute('DELETE', '/letters/{id}', () => server.putRecord('letters', buildLetter({ deleted: true })));

    await pressButton(/^Museum trip/);
    await pressButton('Withdraw letter');
    await pressButton('Withdraw');

    expect(await screen.findByText('No letters yet')).toBeOnTheScreen();
  });

  it('sees a waiting letter on the Overview', async () => {
    await renderSentLetter('/');

    expect(await screen.findByRole('button', { name: /^Museum trip, 1 of 3 confirmed/ })).toBeOnTheScreen();
  });

  it('shares the parent link from the list', async () => {
    const device = createAdminDevice();
    await renderApp(device, '/letters');

    await pressButton(/^Invite parents/);
    await pressButton(/^Share/);

    expect(device.sharedTexts).toEqual([expect.stringContaining('https://app.example.org/join/PRNT2345')]);
  });
});

it('offers a member no letters', async () => {
  await renderApp(createTestDevice({ role: 'member' }), '/more');

  await screen.findByText('Language');

  expect(screen.queryByText('Parent letters')).toBeNull();
});
