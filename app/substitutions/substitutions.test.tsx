import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '@/dev/fakes/fakeFileService';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSubject, buildSyncedFields, CLASS_ID, MATHS_ID, USER_ID } from '@/test/builders';
import { fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { buildFeed, buildPlanPreview } from '@/test/substitutionBuilders';
import { buildSubstitution, MONDAY } from '@/test/timetableBuilders';
import { createTimetableDevice } from '@/test/timetableDevice';

const FEED_ROUTE = '/classes/{classId}/substitution-feed';
const PREVIEW_ROUTE = '/classes/{classId}/substitution-feed/preview';
const FEED_URL = 'https://school.example/subst_001.htm';

async function renderPlan(path, { feed, ...options } = {}) {
  const device = createTimetableDevice(options);
  if (feed) {
    device.server.putRecord('substitutionFeeds', buildFeed(feed));
  }
  await renderApp(device, path);
  return device;
}

function listWrites({ requests }) {
  return requests.filter(({ method, path }) => method !== 'GET' && /substitution|lesson-changes|subjects/.test(path));
}

describe('the substitution plan', () => {
  it("puts the time of the last fetch into the timetable's caption", async () => {
    await renderPlan('/timetable', { feed: {} });

    expect(await screen.findByText('Substitutions as of 7:45')).toBeOnTheScreen();
  });

  it('adds the date to an earlier fetch', async () => {
    await renderPlan('/substitutions', { feed: { fetchedAt: new Date('2027-01-07T16:45:00').toISOString() } });

    expect(await screen.findByText('As of 7 Jan, 16:45')).toBeOnTheScreen();
  });

  it('tells an admin why the fetch failed', async () => {
    await renderPlan('/substitutions', { feed: { failure: 'feed_timeout' } });

    expect(await screen.findByText(/did not answer within 60 seconds/)).toBeOnTheScreen();
  });

  it('leads an admin from the timetable to a failed fetch', async () => {
    await renderPlan('/timetable', { feed: { failure: 'feed_timeout' } });

    await pressButton(/Fetching failed$/);

    expect(await screen.findByText(/did not answer within 60 seconds/)).toBeOnTheScreen();
  });

  it('offers a member no actions', async () => {
    await renderPlan('/substitutions', { role: 'member', feed: { url: null } });
    await screen.findByText('All as usual');

    expect(screen.queryByRole('button', { name: /Refresh|Upload|Connect/ })).toBeNull();
  });

  it('leaves out the subjects that the user does not take', async () => {
    const device = createTimetableDevice({ substitutions: [{}] });
    device.server.putRecord('substitutionFeeds', buildFeed());
    device.server.putRecord('subjectSelections', {
      ...buildSyncedFields(USER_ID, CLASS_ID),
      hiddenSubjectIds: [MATHS_ID],
    });

    await renderApp(device, '/substitutions');

    expect(await screen.findByText('All as usual')).toBeOnTheScreen();
  });

  it('opens the sheet of a changed lesson', async () => {
    await renderPlan('/substitutions', { substitutions: [{ kind: 'room', room: 'B 12' }] });

    await pressButton(/Maths/);

    expect(screen.getByText('B 12 instead of A 104')).toBeOnTheScreen();
  });

  it('lets an admin change a hidden course that runs beside none of their own', async () => {
    const device = createTimetableDevice();
    device.server.putRecord('subjectSelections', {
      ...buildSyncedFields(USER_ID, CLASS_ID),
      hiddenSubjectIds: [MATHS_ID],
    });
    await renderApp(device, '/substitutions');

    await pressButton(/^Enter a change/);
    await pressButton(/Maths/);

    expect(screen.getByRole('button', { name: 'Cancel lesson' })).toBeOnTheScreen();
  });

  it.each([
    ['08:30', 'Monday, 11 Jan'],
    ['08:45', 'Tuesday, 12 Jan'],
  ])('at %s on Monday offers the lessons of %s for a change', async (time, expectedDay) => {
    await renderPlan('/substitutions', { now: `${MONDAY}T${time}:00` });

    await pressButton(/^Enter a change/);

    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
  });

  it('reports a failed refresh', async () => {
    const { server } = await renderPlan('/substitutions', { feed: {} });
    server.stubRoute('POST', `${FEED_ROUTE}/refresh`, () => buildFeed({ failure: 'feed_server_error' }));

    await pressButton('Refresh');

    expect(await screen.findByText('Fetching failed')).toBeOnTheScreen();
  });

  it('assigns an unknown abbreviation to a subject', async () => {
    const { server } = await renderPlan('/substitutions', { substitutions: [{ subjectId: null, subject: 'M-LK1' }] });
    server.stubRoute('PATCH', '/subjects/{id}', ({ body }, id) => buildSubject({ ...body, id }));

    await pressButton(/^M-LK1,/);
    await pressControl('radio', 'Maths');

    expect(listWrites(server)).toMatchObject([{ path: `/subjects/${MATHS_ID}`, body: { feedNames: ['M-LK1'] } }]);
  });
});

describe('connecting a feed', () => {
  async function checkFeed(respond, feed) {
    const { server } = await renderPlan('/substitutions/feed', { feed });
    server.stubRoute('POST', PREVIEW_ROUTE, respond);
    server.stubRoute('PUT', FEED_ROUTE, () => buildFeed());
    await fillField('Address', FEED_URL);
    await pressButton('Check plan');
    return server;
  }

  it('shows what was found', async () => {
    await checkFeed(() => buildPlanPreview());

    expect(await screen.findByText('1 change found')).toBeOnTheScreen();
  });

  it('returns from the preview to the typed URL', async () => {
    await checkFeed(() => buildPlanPreview());

    await pressButton('Back');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(FEED_URL);
  });

  it('closes after saving', async () => {
    await checkFeed(() => buildPlanPreview());

    await pressButton('Save');

    expect(screen.queryByText(/^Step/)).not.toBeOnTheScreen();
  });

  it('saves nothing for the preview', async () => {
    const server = await checkFeed(() => buildPlanPreview());

    expect(listWrites(server)).toMatchObject([{ method: 'POST' }]);
  });

  it('saves the class name picked in the preview', async () => {
    const server = await checkFeed(({ body: { className } }) => buildPlanPreview({ className }));

    await pressButton(/^Class in the plan/);
    await pressControl('radio', '07B1');
    await pressButton('Save');

    expect(listWrites(server).at(-1)).toMatchObject({ method: 'PUT', body: { url: FEED_URL, className: '07B1' } });
  });

  it('keeps the stored login while the password stays empty', async () => {
    const server = await checkFeed(() => buildPlanPreview(), { username: 'schule' });

    expect(listWrites(server)[0].body).toEqual({ url: FEED_URL, className: '7b' });
  });

  it('keeps the typed URL after a failure', async () => {
    await checkFeed(() => buildErrorResponse(422, 'plan_login_page'));
    await screen.findByText(/This is a sign-in page/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(FEED_URL);
  });

  it('asks before disconnecting', async () => {
    const { server } = await renderPlan('/substitutions/feed', { feed: {} });

    await pressButton('Disconnect plan');
    await pressButton('Cancel');

    expect(listWrites(server)).toEqual([]);
  });
});

describe('uploading a plan', () => {
  async function chooseFile(fileOverrides) {
    const { server, files } = await renderPlan('/substitutions/upload');
    server.stubRoute('POST', '/classes/{classId}/substitution-imports', () =>
      buildPlanPreview({ skippedValues: ['03. Apr'] }),
    );
    files.selection = [buildPickedFile(fileOverrides)];
    await pressButton('Choose file');
    return server;
  }

  it('saves only after a dry run', async () => {
    const server = await chooseFile();

    await pressButton('Import');

    expect(listWrites(server).map(({ query }) => query.get('dryRun'))).toEqual(['true', null]);
  });

  it('names the values that could not be read', async () => {
    await chooseFile();

    expect(await screen.findByText(/were left out: 03\. Apr/)).toBeOnTheScreen();
  });

  it('rejects a file above 5 MB before uploading', async () => {
    const server = await chooseFile({ sizeBytes: 5 * 1024 * 1024 + 1 });
    await screen.findByText(/up to 5 MB per file/);

    expect(listWrites(server)).toEqual([]);
  });
});

describe('changing a double lesson from its sheet', () => {
  async function openLesson(options) {
    const { server } = await renderPlan(`/timetable?date=${MONDAY}`, {
      slots: [{ period: 1 }, { period: 2 }],
      ...options,
    });
    server.stubRoute('PUT', '/classes/{classId}/lesson-changes', () => ({
      substitutions: [buildSubstitution({ id: 'change-1', source: 'manual' })],
    }));
    server.stubRoute('DELETE', '/substitutions/{id}', () => ({ substitutions: [] }));
    await pressButton(/^Maths/);
    return server;
  }

  it.each([
    ['Cancel lesson', [1, 2]],
    ['Cancel period 2', [2]],
  ])('saves "%s" with the second tap', async (label, periods) => {
    const server = await openLesson();

    await pressButton(label);

    expect(listWrites(server)).toMatchObject([
      { body: { date: MONDAY, subjectId: MATHS_ID, kind: 'cancelled', periods } },
    ]);
  });

  it('undoes a cancellation', async () => {
    const server = await openLesson();
    await pressButton('Cancel lesson');

    await pressButton('Undo');

    expect(listWrites(server).at(-1)).toMatchObject({ method: 'DELETE', path: '/substitutions/change-1' });
  });

  it('withdraws the change of both periods', async () => {
    const server = await openLesson({ substitutions: [{ source: 'manual' }, { source: 'manual', period: 2 }] });

    await pressButton('Take back change');

    expect(listWrites(server)).toMatchObject([{ method: 'DELETE' }, { method: 'DELETE' }]);
  });

  it('says that it needs a connection', async () => {
    const server = await openLesson();
    server.stubRoute('PUT', '/classes/{classId}/lesson-changes', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await pressButton('Cancel lesson');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('is not offered to a member', async () => {
    await openLesson({ role: 'member' });

    expect(screen.queryByText('Cancel lesson')).toBeNull();
  });

  it('requires the room of a room change', async () => {
    await openLesson();
    await pressButton('Room');

    await pressButton('Save');

    expect(await screen.findByText('Enter the new room.')).toBeOnTheScreen();
  });

  it('needs no room after switching to a substitute', async () => {
    const server = await openLesson();
    await pressButton('Room');

    await pressControl('radio', 'Substitute');
    await fillField('Teacher', 'Roth');
    await pressButton('Save');

    expect(listWrites(server)).toMatchObject([{ body: { kind: 'teacher', teacher: 'Roth', room: '' } }]);
  });

  it('changes the room of one period', async () => {
    const server = await openLesson();
    await pressButton('Room');

    await pressButton(/^Applies to/);
    await pressControl('radio', 'period 2');
    await fillField('New room', 'B 12');
    await pressButton('Save');

    expect(listWrites(server)).toMatchObject([{ body: { kind: 'room', periods: [2], room: 'B 12' } }]);
  });

  it('moves both periods', async () => {
    const server = await openLesson();
    await pressButton('Move');

    await pressButton(/^New period/);
    await pressControl('radio', 'periods 7 and 8');
    await pressButton('Save');

    expect(listWrites(server)).toMatchObject([
      { body: { kind: 'moved', periods: [1, 2], target: { date: MONDAY, period: 7 } } },
    ]);
  });
});
