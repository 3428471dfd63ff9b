import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startLoopbackServer } from '../../dev/loopbackServer.ts';
import { buildIcs, postIcs } from '../../test/testCalendars.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges, pullSchoolChanges } from '../../test/testSync.ts';
import { fetchCalendar } from './fetchCalendar.ts';

const server = await startTestServer();

const buildEventIcs = (title, ...lines) =>
  buildIcs(['UID:fair', 'DTSTART:20270121T180000Z', `SUMMARY:${title}`, ...lines]);
const buildLargeIcs = (length) =>
  buildIcs(...Array.from({ length }, (_, index) => [`UID:event-${index}`, 'DTSTART:20270121']));
const BOOK_FAIR = buildEventIcs('Book fair');

async function createImportingClass() {
  const testClass = await createTestClass(server);
  const importsPath = `/classes/${testClass.id}/calendar-imports`;
  return {
    ...testClass,
    importsPath,
    importIcs: async (ics, query) => (await postIcs(testClass.member, testClass.id, ics, query)).body,
    undoImport: ({ importId }, user = testClass.member) => user.api.delete(`${importsPath}/${importId}`),
    listEvents: async () =>
      (await pullClassChanges(testClass.parent, testClass.id)).events.filter(({ deleted }) => !deleted),
  };
}

describe('importing a file', () => {
  it('creates class events by default', async () => {
    const { importIcs, listEvents } = await createImportingClass();

    await importIcs(buildEventIcs('Book fair', 'LOCATION:Hall', 'DESCRIPTION:Bring\\, money'));

    expect(await listEvents()).toMatchObject([
      { title: 'Book fair', location: 'Hall', description: 'Bring, money', start: '2027-01-21T18:00:00.000Z' },
    ]);
  });

  it('keeps private events out of the class', async () => {
    const { importIcs, listEvents } = await createImportingClass();

    const { createdCount } = await importIcs(BOOK_FAIR, { visibility: 'private' });

    expect([createdCount, await listEvents()]).toEqual([1, []]);
  });

  it('lets an admin import for the whole school', async () => {
    const { id, schoolId, admin, member } = await createTestClass(server);

    await postIcs(admin, id, BOOK_FAIR, { visibility: 'school' });

    expect((await pullSchoolChanges(member, schoolId)).events).toMatchObject([{ title: 'Book fair', classId: id }]);
  });

  it.each([
    ['parent', 'class'],
    ['member', 'school'],
  ])('answers a %s who imports for the %s with 403', async (role, visibility) => {
    const testClass = await createTestClass(server);

    expect((await postIcs(testClass[role], testClass.id, BOOK_FAIR, { visibility })).status).toBe(403);
  });

  it('previews without storing in a dry run', async () => {
    const { importIcs, listEvents } = await createImportingClass();

    const { preview } = await importIcs(BOOK_FAIR, { dryRun: true });

    expect([preview, await listEvents()]).toMatchObject([[{ change: 'created', title: 'Book fair' }], []]);
  });

  it('expands a series from 1 August to 31 August of the next year', async () => {
    const { importIcs } = await createImportingClass();

    const { preview } = await importIcs(buildIcs(['DTSTART:20200801', 'RRULE:FREQ=YEARLY;BYMONTH=8;BYMONTHDAY=1,31']));

    expect(preview.map(({ start }) => start)).toEqual(['2026-08-01', '2026-08-31', '2027-08-01', '2027-08-31']);
  });

  it('takes a single event outside the school year', async () => {
    const { importIcs } = await createImportingClass();

    expect((await importIcs(buildIcs(['DTSTART:20310601']))).createdCount).toBe(1);
  });

  it('stores 5,000 events', async () => {
    const { importIcs, listEvents } = await createImportingClass();

    await importIcs(buildLargeIcs(5000));

    expect(await listEvents()).toHaveLength(5000);
  });

  it.each([
    ['5,001 events', 'ics_too_many_events', buildLargeIcs(5001)],
    ['more than 5 MB', 'payload_too_large', BOOK_FAIR.padEnd(5 * 1024 * 1024 + 1)],
    ['an empty file', 'invalid_ics', ''],
  ])('rejects %s with %s', async (_description, expectedCode, ics) => {
    const { importIcs } = await createImportingClass();

    expect((await importIcs(ics)).code).toBe(expectedCode);
  });
});

describe('importing again', () => {
  it.each(['google-recurring.ics', 'outlook-missing-uid.ics'])('changes nothing for %s', async (name) => {
    const { importIcs } = await createImportingClass();
    const ics = readFileSync(new URL(`fixtures/${name}`, import.meta.url));
    await importIcs(ics);

    expect(await importIcs(ics)).toMatchObject({ createdCount: 0, updatedCount: 0, removedCount: 0 });
  });

  it('updates the event with the same UID', async () => {
    const { importIcs, listEvents } = await createImportingClass();
    await importIcs(BOOK_FAIR);

    await importIcs(buildEventIcs('Comic fair'));

    expect(await listEvents()).toMatchObject([{ title: 'Comic fair', version: 2 }]);
  });

  it('removes a cancelled event', async () => {
    const { importIcs, listEvents } = await createImportingClass();
    await importIcs(BOOK_FAIR);

    await importIcs(buildEventIcs('Book fair', 'STATUS:CANCELLED'));

    expect(await listEvents()).toEqual([]);
  });

  it('replaces the occurrences of a series that has moved', async () => {
    const { importIcs, listEvents } = await createImportingClass();
    const series = buildEventIcs('Choir', 'RRULE:FREQ=WEEKLY;COUNT=3');
    await importIcs(series);

    await importIcs(series.replace('T18', 'T15'));

    expect(await listEvents()).toHaveLength(3);
  });

  it('keeps the events of another feed that uses the same short numeric UID', async () => {
    const { importIcs, listEvents } = await createImportingClass();
    const ics = buildIcs(['UID:1', 'DTSTART:20270121']);
    await importIcs(ics);

    await importIcs(ics.replace('VERSION:2.0', 'X-WR-CALNAME:Sports club'));

    expect(await listEvents()).toHaveLength(2);
  });
});

describe('importing a URL', () => {
  it.each([
    [200, { createdCount: 1 }],
    [404, { code: 'ics_url_unreachable' }],
  ])('answers a response with status %i with %j', async (status, expectedBody) => {
    const { member, importsPath } = await createImportingClass();
    const source = await startLoopbackServer((_request, response) => response.writeHead(status).end(BOOK_FAIR));
    onTestFinished(source.stop);

    expect((await member.api.post(importsPath).send({ url: source.url })).body).toMatchObject(expectedBody);
  });

  it('rejects text that is no URL', async () => {
    const { member, importsPath } = await createImportingClass();

    expect((await member.api.post(importsPath).send({ url: 'my calendar' })).body.code).toBe('ics_url_invalid');
  });

  it('requests a webcal URL over HTTPS', async () => {
    const echoingClient = { sendRequest: async ({ url }) => ({ status: 200, body: url }) };

    expect(await fetchCalendar(echoingClient, 'webcal://school.example/a.ics')).toBe('https://school.example/a.ics');
  });
});

describe('undoing an import', () => {
  it('purges the events that it created', async () => {
    const { id, member, importIcs, undoImport } = await createImportingClass();

    await undoImport(await importIcs(BOOK_FAIR));

    expect((await pullClassChanges(member, id)).events).toMatchObject([
      { deleted: true, purged: true, title: '', createdBy: null, updatedBy: null },
    ]);
  });

  it.each([
    ['updated', buildEventIcs('Comic fair')],
    ['removed', buildEventIcs('Book fair', 'STATUS:CANCELLED')],
  ])('restores an event that it %s', async (_change, ics) => {
    const { importIcs, undoImport, listEvents } = await createImportingClass();
    await importIcs(BOOK_FAIR);

    await undoImport(await importIcs(ics)).expect(200);

    expect(await listEvents()).toMatchObject([{ title: 'Book fair' }]);
  });

  it('keeps an event that a classmate has edited since', async () => {
    const { admin, importIcs, undoImport, listEvents } = await createImportingClass();
    const result = await importIcs(BOOK_FAIR);
    await admin.api.patch(`/events/${result.preview[0].id}`).send({ version: 1, location: 'Hall' }).expect(200);

    await undoImport(result).expect(200, { revertedCount: 0, keptCount: 1 });

    expect(await listEvents()).toMatchObject([{ location: 'Hall' }]);
  });

  it('allows importing the file anew', async () => {
    const { importIcs, undoImport } = await createImportingClass();
    await undoImport(await importIcs(BOOK_FAIR));

    expect((await importIcs(BOOK_FAIR)).createdCount).toBe(1);
  });

  it.each([
    ['admin', 'member', 'class', 200],
    ['admin', 'member', 'private', 404],
    ['member', 'admin', 'class', 404],
  ])("answers the %s for the %s's %s import with %i", async (role, importerRole, visibility, expectedStatus) => {
    const testClass = await createImportingClass();
    const { body } = await postIcs(testClass[importerRole], testClass.id, BOOK_FAIR, { visibility });

    expect((await testClass.undoImport(body, testClass[role])).status).toBe(expectedStatus);
  });

  it.each([
    ['2027-02-06T10:00:00Z', 1],
    ['2027-02-08T10:00:00Z', 0],
  ])('at %s is offered for %i imports of 8 January', async (instant, expectedCount) => {
    const { member, importsPath, importIcs } = await createImportingClass();
    await importIcs(BOOK_FAIR);
    server.setTime(instant);

    await server.runPeriodicWork('purge-calendar-imports');

    expect((await member.api.get(importsPath)).body.imports).toHaveLength(expectedCount);
  });
});
