import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '@/dev/fakes/fakeFileService';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildSubject, buildSyncedFields, CLASS_ID, MATHS_ID, USER_ID } from '@/test/builders';
import { fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { listPlanWrites } from '@/test/requests';
import { buildFeed, buildPlanPreview } from '@/test/substitutionBuilders';
import { MONDAY } from '@/test/timetableBuilders';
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

    expect(listPlanWrites(server)).toMatchObject([{ path: `/subjects/${MATHS_ID}`, body: { feedNames: ['M-LK1'] } }]);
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

    expect(listPlanWrites(server)).toMatchObject([{ method: 'POST' }]);
  });

  it('saves the class name picked in the preview', async () => {
    const server = await checkFeed(({ body: { className } }) => buildPlanPreview({ className }));

    await pressButton(/^Class in the plan/);
    await pressControl('radio', '07B1');
    await pressButton('Save');

    expect(listPlanWrites(server).at(-1)).toMatchObject({ method: 'PUT', body: { url: FEED_URL, className: '07B1' } });
  });

  it('keeps the stored login while the password stays empty', async () => {
    const server = await checkFeed(() => buildPlanPreview(), { username: 'schule' });

    expect(listPlanWrites(server)[0].body).toEqual({ url: FEED_URL, className: '7b' });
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

    expect(listPlanWrites(server)).toEqual([]);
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

    expect(listPlanWrites(server).map(({ query }) => query.get('dryRun'))).toEqual(['true', null]);
  });

  it('names the values that could not be read', async () => {
    await chooseFile();

    expect(await screen.findByText(/were left out: 03\. Apr/)).toBeOnTheScreen();
  });

  it('rejects a file above 5 MB before uploading', async () => {
    const server = await chooseFile({ sizeBytes: 5 * 1024 * 1024 + 1 });
    await screen.findByText(/up to 5 MB per file/);

    expect(listPlanWrites(server)).toEqual([]);
  });
});
