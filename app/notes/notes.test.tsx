import { screen } from '@testing-library/react-native';
import { changeAppState } from '@/test/deviceEvents';
import { buildNote } from '@/test/personalBuilders';
import { actAndSettle, fillField, pressButton, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

async function renderWithNote(path = '/notes/note-1') {
  const device = createTestDevice();
  const { server, clock } = device;
  server.putRecord('notes', buildNote({ id: 'note-1', title: 'Locker', body: 'Original' }));
  await renderApp(device, path);
  const advanceTime = (durationMs) => actAndSettle(() => clock.advanceTime(durationMs));
  return {
    ...device,
    advanceTime,
    listBodies: () => server.listRecords('notes').flatMap(({ deleted, body }) => (deleted ? [] : body)),
    countUpdates: () =>
      server.requests.filter(({ method, path }) => method === 'PATCH' && path === '/notes/note-1').length,
    editOnOtherDevice: (fields) =>
      actAndSettle(() => server.putRecord('notes', buildNote({ id: 'note-1', version: 2, ...fields }))),
    async typeWithPauses(...bodies) {
      for (const body of bodies) {
        await fillField('Text', body);
        await advanceTime(800);
      }
    },
    disconnect: () => actAndSettle(() => server.setReachable(false)),
    async reconnect() {
      server.setReachable(true);
      await advanceTime(60_000);
    },
  };
}

it('finds a note by a word of its text', async () => {
  const { server } = await renderWithNote('/notes');
  await actAndSettle(() => server.putRecord('notes', buildNote({ title: 'Trip', body: 'Pack a torch' })));

  await fillField('Search', 'torch');

  expect(screen.getByRole('button', { name: /Locker|Trip/ })).toHaveTextContent(/Trip/);
});

describe('saving', () => {
  it('sends one request for keystrokes in quick succession', async () => {
    const { typeWithPauses, countUpdates } = await renderWithNote();

    await fillField('Text', 'N');
    await typeWithPauses('New');

    expect(countUpdates()).toBe(1);
  });

  it('happens after five seconds without a pause', async () => {
    const { advanceTime, listBodies } = await renderWithNote();

    for (let length = 1; length <= 10; length++) {
      await fillField('Text', 'a'.repeat(length));
      await advanceTime(500);
    }

    expect(listBodies()).toEqual(['aaaaaaaaaa']);
  });

  it('happens at once on leaving the screen', async () => {
    const { listBodies } = await renderWithNote();
    await fillField('Text', 'New');

    await pressButton('Back');

    expect(listBodies()).toEqual(['New']);
  });

  it('happens at once on leaving the app', async () => {
    const { listBodies } = await renderWithNote();
    await fillField('Text', 'New');

    await changeAppState('background');

    expect(listBodies()).toEqual(['New']);
  });

  it('creates a new note once', async () => {
    const { typeWithPauses, listBodies } = await renderWithNote('/notes');
    await pressButton('New note');

    await typeWithPauses('One', 'One two');

    expect(listBodies()).toEqual(['Original', 'One two']);
  });

  it('creates nothing for a new note without input', async () => {
    const { listBodies } = await renderWithNote('/notes');
    await pressButton('New note');

    await pressButton('Back');

    expect(listBodies()).toEqual(['Original']);
  });

  it('queues only the first and the latest save of an offline session', async () => {
    const { disconnect, reconnect, typeWithPauses, countUpdates, listBodies } = await renderWithNote();
    await disconnect();

    await typeWithPauses('1', '12', '123', '1234');
    await reconnect();

    expect([countUpdates(), listBodies()]).toEqual([2, ['1234']]);
  });

  it('names the limit for input past 20,000 characters', async () => {
    await renderWithNote();

    await fillField('Text', 'a'.repeat(20_001));

    expect(screen.getByText(/20,000 fit here/)).toBeOnTheScreen();
  });

  it('keeps the last keystrokes through a deletion and its undo', async () => {
    const { listBodies } = await renderWithNote();
    await fillField('Text', 'New');

    await pressButton('Delete');
    await pressButton('Undo');

    expect(listBodies()).toEqual(['New']);
  });
});

describe('two devices', () => {
  async function provokeConflict(otherFields = { body: 'Theirs' }) {
    const editor = await renderWithNote();
    await editor.disconnect();
    await editor.typeWithPauses('Mi', 'Min', 'Mine');
    await editor.editOnOtherDevice(otherFields);
    await editor.reconnect();
    return editor;
  }

  it("an idle editor shows the other device's text", async () => {
    const { editOnOtherDevice } = await renderWithNote();

    await editOnOtherDevice({ body: 'Theirs' });

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Theirs');
  });

  it('a change that arrives during typing causes a conflict', async () => {
    const { editOnOtherDevice, typeWithPauses } = await renderWithNote();
    await fillField('Text', 'Mi');
    await editOnOtherDevice({ body: 'Theirs' });

    await typeWithPauses('Mine');

    expect(await screen.findByText('Changed by someone else')).toBeOnTheScreen();
  });

  it.each([
    ['Apply my change', ['Mine', 'Theirs']],
    ['Keep their version', ['Theirs', 'Mine']],
  ])('"%s" leaves the note and its copy as %j', async (buttonName, expectedBodies) => {
    const { listBodies } = await provokeConflict();

    await pressButton(buttonName);

    expect(listBodies()).toEqual(expectedBodies);
  });

  it.each(['Apply my change', 'Keep their version'])(
    '"%s" keeps the text of a note deleted elsewhere',
    async (buttonName) => {
      const { listBodies } = await provokeConflict({ deleted: true });

      await pressButton(buttonName);

      expect(listBodies()).toContain('Mine');
    },
  );

  it('postponing the conflict leaves the typed text in the editor', async () => {
    await provokeConflict();

    await pressButton('Close');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Mine');
  });
});
