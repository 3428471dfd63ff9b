import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { buildEventInput, createTestEvent } from '../../test/testEvents.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges, pullUserChanges } from '../../test/testSync.ts';
import { createTestUser } from '../../test/testUsers.ts';

const server = await startTestServer();

async function createClassWithEvent(overrides = {}) {
  const testClass = await createTestClass(server);
  const event = await createTestEvent(testClass.admin, testClass.id, overrides);
  return { ...testClass, event, eventPath: `/events/${event.id}` };
}

async function postEvent(overrides, role = 'admin') {
  const testClass = await createTestClass(server);
  return testClass[role].api.post('/events').send(buildEventInput(testClass.id, overrides));
}

describe('creating an event', () => {
  it.each([
    ['member', 'class', 201],
    ['member', 'private', 201],
    ['member', 'school', 403],
    ['admin', 'school', 201],
    ['parent', 'class', 403],
  ])('answers a %s who chooses visibility %s with %i', async (role, visibility, expectedStatus) => {
    expect((await postEvent({ visibility }, role)).status).toBe(expectedStatus);
  });

  it.each(['class', 'school', 'private'])('hides the class from a non-member for visibility %s', async (visibility) => {
    const { id } = await createTestClass(server);
    const nonMember = await createTestUser(server);

    expect((await nonMember.api.post('/events').send(buildEventInput(id, { visibility }))).status).toBe(404);
  });

  it("reaches a parent's socket", async () => {
    const { id, member, parent } = await createTestClass(server);
    const socket = await openTestSocket(server, parent, id);

    await createTestEvent(member, id);

    expect(await socket.waitForMessage('event.changed')).toMatchObject({ record: { title: 'Book fair' } });
  });
});

describe('the period', () => {
  it('stores an instant with an offset in UTC', async () => {
    const response = await postEvent({ start: '2027-01-21T19:00:00+01:00' });

    expect(response.body.start).toBe('2027-01-21T18:00:00.000Z');
  });

  it('keeps the plain dates of an all-day event', async () => {
    const response = await postEvent({ allDay: true, start: '2027-03-27', end: '2027-03-30' });

    expect(response.body).toMatchObject({ start: '2027-03-27', end: '2027-03-30' });
  });

  it('gives one day to an all-day event that ends on its start date', async () => {
    const response = await postEvent({ allDay: true, start: '2027-01-31', end: '2027-01-31' });

    expect(response.body.end).toBe('2027-02-01');
  });

  it.each([
    ['an end before the start', { end: '2027-01-21T17:00:00Z' }],
    ['instants on an all-day event', { allDay: true }],
    ['a plain date on a timed event', { start: '2027-01-21' }],
    ['a date that does not exist', { allDay: true, start: '2027-02-30', end: '2027-03-03' }],
    ['an end past the supported years', { allDay: true, start: '2199-12-31', end: '2199-12-31' }],
    ['a start before the supported years in UTC', { start: '1900-01-01T00:00:00+01:00' }],
  ])('rejects %s', async (_description, overrides) => {
    expect((await postEvent(overrides)).status).toBe(400);
  });

  it('checks a changed start against the stored end', async () => {
    const { member, eventPath } = await createClassWithEvent();

    const response = await member.api.patch(eventPath).send({ version: 1, start: '2027-01-22T18:00:00Z' });

    expect(response.status).toBe(400);
  });
});

describe('editing an event', () => {
  it('answers a stale version with the current record', async () => {
    const { admin, member, eventPath } = await createClassWithEvent();
    await admin.api.patch(eventPath).send({ version: 1, location: 'Hall' });

    const response = await member.api.patch(eventPath).send({ version: 1, start: '2027-01-22T18:00:00Z' });

    expect(response).toMatchObject({ status: 409, body: { currentRecord: { version: 2, location: 'Hall' } } });
  });

  it('is forbidden to parents', async () => {
    const { parent, eventPath } = await createClassWithEvent();

    expect((await parent.api.patch(eventPath).send({ version: 1, title: 'Changed' })).status).toBe(403);
  });

  it('lets any member restore a deleted event', async () => {
    const { admin, member, eventPath } = await createClassWithEvent();
    await admin.api.delete(eventPath).query({ version: 1 });

    const response = await member.api.patch(eventPath).send({ version: 2, deleted: false });

    expect(response.body).toMatchObject({ deleted: false, title: 'Book fair' });
  });

  it('erases the text of an event that was deleted more than 30 days ago', async () => {
    const { id, admin, eventPath } = await createClassWithEvent({ location: 'Hall', description: 'Bring coins' });
    await admin.api.delete(eventPath).query({ version: 1 });
    server.setTime('2027-02-08T10:00:00Z');

    await server.runPeriodicWork('purge-events');

    expect((await pullClassChanges(admin, id)).events).toMatchObject([{ title: '', location: '', description: '' }]);
  });
});

describe('a private event', () => {
  it("arrives in its author's pull", async () => {
    const { admin, event } = await createClassWithEvent({ visibility: 'private' });

    expect((await pullUserChanges(admin)).events).toMatchObject([{ id: event.id }]);
  });

  it("is absent from the class's pull", async () => {
    const { id, member } = await createClassWithEvent({ visibility: 'private' });

    expect((await pullClassChanges(member, id)).events).toEqual([]);
  });

  it('does not reach a classmate through a version conflict', async () => {
    const { member, eventPath } = await createClassWithEvent({ visibility: 'private' });

    expect((await member.api.patch(eventPath).send({ version: 9 })).status).toBe(404);
  });
});
