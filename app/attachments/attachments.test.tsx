import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPickedFile } from '@/dev/fakes/fakeFileService';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSyncedFields, buildTask, CLASS_ID, CLASSMATE_ID, USER_ID } from '@/test/builders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

function buildAttachment(overrides = {}) {
  const file = { name: 'worksheet.pdf', mime: 'application/pdf', sizeBytes: 2048, storage: 'cloud', image: null };
  return { id: randomUUID(), ...file, ...overrides };
}

function buildLink(overrides = {}) {
  const account = { serverUrl: 'https://cloud.example.org', username: 'lena' };
  return { ...buildSyncedFields(USER_ID, USER_ID), ...account, needsRelink: false, storesUploads: false, ...overrides };
}

function putTaskAttachment(server, taskId, attachment) {
  const record = { ...buildSyncedFields(CLASS_ID, attachment.id), taskId, ownerId: CLASSMATE_ID, attachment };
  return server.putRecord('taskAttachments', record);
}

async function renderEditor(link) {
  const device = createTestDevice();
  const { server } = device;
  server.stubRoute('POST', '/attachments', ({ query }) => buildAttachment({ name: query.get('name') }));
  server.stubRoute('PUT', '/task-attachments/{id}', ({ body }, id) =>
    putTaskAttachment(server, body.taskId, buildAttachment({ id })),
  );
  if (link) {
    server.putRecord('nextcloudLinks', link);
  }
  await renderApp(device, '/tasks/new');
  await fillField('Title', 'Fractions');
  await pressControl('radio', 'Maths');
  return device;
}

async function renderAttachedTask(attachment, { role, pathSuffix = '' } = {}) {
  const device = createTestDevice({ role });
  const task = device.server.putRecord('tasks', buildTask());
  putTaskAttachment(device.server, task.id, attachment);
  await renderApp(device, `/tasks/${task.id}${pathSuffix}`);
  return device;
}

async function pickFiles({ files }, selection = [buildPickedFile()]) {
  files.selection = selection;
  await pressButton('File');
}

/** Returns a function that lets the upload finish. */
function suspendUpload({ server }) {
  let resolveUpload;
  server.stubRoute('POST', '/attachments', () => new Promise((resolve) => (resolveUpload = resolve)));
  return () => actAndSettle(() => resolveUpload(buildAttachment()));
}

function listUploads({ server }) {
  return server.requests.filter(({ path }) => path === '/attachments');
}

describe('the task editor', () => {
  it.each([
    [20_971_520, 1],
    [20_971_521, 0],
  ])('answers a file of %i bytes with %i uploads', async (sizeBytes, expectedCount) => {
    const device = await renderEditor();

    await pickFiles(device, [buildPickedFile({ sizeBytes })]);

    expect(listUploads(device)).toHaveLength(expectedCount);
  });

  it('uploads at most 10 files', async () => {
    const device = await renderEditor();

    await pickFiles(device, Array(11).fill(buildPickedFile()));

    expect(listUploads(device)).toHaveLength(10);
  });

  it('shows the progress of an upload', async () => {
    const device = await renderEditor();
    suspendUpload(device);

    await pickFiles(device);

    expect(screen.getByText('50% of 2 kB')).toBeOnTheScreen();
  });

  it('reports an upload that has stalled', async () => {
    const device = await renderEditor();
    suspendUpload(device);
    await pickFiles(device);

    await actAndSettle(() => device.clock.advanceTime(75_000));

    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  it('attaches a file whose upload finishes after Save', async () => {
    const device = await renderEditor();
    const finishUpload = suspendUpload(device);
    await pickFiles(device);
    await pressButton('Save');

    await finishUpload();
    await actAndSettle();

    const [task] = device.server.listRecords('tasks');
    expect(device.server.listRecords('taskAttachments')).toMatchObject([{ taskId: task.id }]);
  });

  it('saves text typed while Save waits for an upload', async () => {
    const device = await renderEditor();
    const finishUpload = suspendUpload(device);
    await pickFiles(device);
    await pressButton('Save');

    await fillField('Title', 'Fractions, no. 3');
    await finishUpload();
    await actAndSettle();

    expect(device.server.listRecords('tasks')).toMatchObject([{ title: 'Fractions, no. 3' }]);
  });

  it('does not save while an upload has failed', async () => {
    const device = await renderEditor();
    device.server.stubRoute('POST', '/attachments', () => buildErrorResponse(413, 'cloud_quota_exceeded'));
    await pickFiles(device);

    await pressButton('Save');

    expect(screen.getByText('A file was not uploaded. Try it again or remove it.')).toBeOnTheScreen();
  });

  it('attaches an upload to a task that was saved offline', async () => {
    const device = await renderEditor();
    await pickFiles(device);
    await actAndSettle(() => device.server.setReachable(false));
    await pressButton('Save');

    device.server.setReachable(true);
    await actAndSettle(() => device.clock.advanceTime(60_000));

    expect(device.server.listRecords('taskAttachments')).toHaveLength(1);
  });

  it('offers the settings when the camera is denied', async () => {
    const device = await renderEditor();
    device.files.isCameraAllowed = false;

    await pressButton('Photo');
    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it("offers a member no way to delete a classmate's file", async () => {
    await renderAttachedTask(buildAttachment(), { role: 'member', pathSuffix: '/edit' });
    await screen.findByText('worksheet.pdf');

    expect(screen.queryByRole('button', { name: 'Remove worksheet.pdf' })).toBeNull();
  });

  it('deletes an attached file after a confirmation', async () => {
    const { server } = await renderAttachedTask(buildAttachment(), { pathSuffix: '/edit' });
    server.stubRoute('DELETE', '/task-attachments/{id}', (_request, id) =>
      server.putRecord('taskAttachments', { ...buildSyncedFields(CLASS_ID, id), deleted: true }),
    );

    await pressButton('Remove worksheet.pdf');
    await pressButton('Delete');

    expect(screen.queryByText('worksheet.pdf')).toBeNull();
  });
});

describe('opening', () => {
  it("hands a document to the system's viewer", async () => {
    const { server, files } = await renderAttachedTask(buildAttachment(), { role: 'parent' });
    const headers = { 'Content-Type': 'application/pdf' };
    server.stubRoute('GET', '/attachments/{id}/content', () => new Response('%PDF', { headers }));

    await pressButton(/^worksheet\.pdf/);

    expect(files.openedFiles).toMatchObject([{ name: 'worksheet.pdf', mime: 'application/pdf' }]);
  });

  it('shows a picture in the viewer', async () => {
    await renderAttachedTask(buildAttachment({ name: 'board.jpg', image: { width: 800, height: 600 } }));

    await pressButton('Open board.jpg');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('says that a file has gone from Nextcloud', async () => {
    const { server } = await renderAttachedTask(buildAttachment({ storage: 'nextcloud' }));
    server.stubRoute('GET', '/attachments/{id}/content', () => buildErrorResponse(410, 'nextcloud_file_gone'));

    await pressButton(/^worksheet\.pdf/);

    expect(await screen.findByText(/^This is no longer in the Nextcloud/)).toBeOnTheScreen();
  });
});

describe('a picture that fails to load offline', () => {
  const listThumbnails = () => screen.container.queryAll(({ props }) => props.source?.[0]?.uri?.endsWith('/thumbnail'));

  async function renderFailedPicture() {
    const device = await renderAttachedTask(buildAttachment({ name: 'board.jpg', image: { width: 8, height: 6 } }));
    await actAndSettle(() => device.server.setReachable(false));
    await fireEvent(listThumbnails()[0], 'error', { nativeEvent: { error: 'Network failure' } });
    return device;
  }

  it('shows its name', async () => {
    await renderFailedPicture();

    expect(screen.getByRole('button', { name: /^board\.jpg.*Only available online/ })).toBeOnTheScreen();
  });

  it('loads again when the connection returns', async () => {
    const { server, clock } = await renderFailedPicture();

    server.setReachable(true);
    await actAndSettle(() => clock.advanceTime(60_000));

    expect(listThumbnails()).toHaveLength(1);
  });
});

describe('Nextcloud', () => {
  it('saves a rejected file to the cloud without another pick', async () => {
    const device = await renderEditor(buildLink({ storesUploads: true }));
    const removeStub = device.server.stubRoute('POST', '/attachments', () =>
      buildErrorResponse(424, 'nextcloud_quota_exceeded'),
    );
    await pickFiles(device);
    await screen.findByText('Your Nextcloud is full.');
    removeStub();

    await pressButton('Save to the cloud instead');

    expect(listUploads(device).map(({ query }) => query.get('storage'))).toEqual(['nextcloud', 'cloud']);
  });

  it('leads from a revoked password to the prefilled form', async () => {
    await renderEditor(buildLink({ needsRelink: true }));

    await pressButton('Nextcloud');
    await pressButton('Connect again');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('https://cloud.example.org');
  });

  it('links with an app password', async () => {
    const device = createTestDevice();
    device.server.stubRoute('PUT', '/nextcloud/link', ({ body }) => buildLink({ username: body.username }));
    await renderApp(device, '/nextcloud');

    await pressControl('radio', 'App password');
    await fillField('Address', 'cloud.example.org');
    await fillField('User name', 'lena.f');
    await fillField('Password', 'secret');
    await pressButton('Connect');

    expect(await screen.findByText('lena.f')).toBeOnTheScreen();
  });

  it('continues the login flow after a failed poll', async () => {
    const { server, clock, ...device } = createTestDevice();
    const pollResults = [buildErrorResponse(424, 'nextcloud_timeout'), { link: buildLink() }];
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    server.stubRoute('POST', '/nextcloud/login-flow', () => ({ loginUrl: 'https://cloud.example.org/login' }));
    server.stubRoute('POST', '/nextcloud/login-flow/poll', () => pollResults.shift());
    await renderApp(device, '/nextcloud');
    await fillField('Address', 'cloud.example.org');
    await pressButton('Connect');

    await actAndSettle(() => clock.advanceTime(2000));
    await actAndSettle(() => clock.advanceTime(2000));

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});
