import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestSubscription, postIcs } from '../../test/testCalendars.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { createTestEvent } from '../../test/testEvents.ts';
import { startTestServer } from '../../test/testServer.ts';
import { pullClassChanges } from '../../test/testSync.ts';
import { createTestTask } from '../../test/testTasks.ts';

const server = await startTestServer();

async function createSubscribedClass() {
  const testClass = await createTestClass(server);
  const { icsPath } = await createTestSubscription(server, testClass.member, testClass.id);
  const subscriptionPath = `/classes/${testClass.id}/calendar-subscription`;
  return { ...testClass, icsPath, subscriptionPath, getFeed: () => server.anonymous.get(icsPath) };
}

describe('the content', () => {
  it.each([
    ['homework', 'SUMMARY:Homework Maths: p. 42'],
    ['exam', 'SUMMARY:Exam Maths: p. 42'],
  ])('has a task of type %s', async (type, expectedLine) => {
    const testClass = await createSubscribedClass();

    await createTestTask(testClass.admin, testClass, { type });

    expect((await testClass.getFeed()).text).toContain(expectedLine);
  });

  it('has the holidays with an exclusive end', async () => {
    const { getFeed } = await createSubscribedClass();

    expect((await getFeed()).text).toContain('DTSTART;VALUE=DATE:20270322\r\nDTEND;VALUE=DATE:20270404');
  });

  it("has the class's school-free days", async () => {
    const { id, admin, getFeed } = await createSubscribedClass();
    const freeDay = { id: randomUUID(), classId: id, name: 'Carnival', startDate: '2027-02-08', endDate: '2027-02-08' };

    await admin.api.post('/school-free-days').send(freeDay).expect(201);

    expect((await getFeed()).text).toContain('SUMMARY:Carnival');
  });

  it.each([
    ['admin', 'class', true],
    ['admin', 'school', true],
    ['admin', 'private', false],
    ['member', 'private', true],
  ])("of the member has the %s's %s event: %s", async (role, visibility, isExpected) => {
    const testClass = await createSubscribedClass();

    await createTestEvent(testClass[role], testClass.id, { visibility });

    expect((await testClass.getFeed().expect(200)).text.includes('Book fair')).toBe(isExpected);
  });

  it("leaves out a classmate's private task", async () => {
    const testClass = await createSubscribedClass();

    await createTestTask(testClass.admin, testClass, { visibility: 'private' });

    expect((await testClass.getFeed().expect(200)).text).not.toContain('p. 42');
  });

  it('leaves out the tasks of a hidden subject', async () => {
    const testClass = await createSubscribedClass();
    await createTestTask(testClass.admin, testClass);

    await testClass.member.api
      .put(`/classes/${testClass.id}/subject-selection`)
      .send({ hiddenSubjectIds: [testClass.subjectId] })
      .expect(200);

    expect((await testClass.getFeed().expect(200)).text).not.toContain('p. 42');
  });

  it.each([
    { allDay: false, start: '2027-03-27T18:00:00.000Z', end: '2027-03-28T07:00:00.000Z' },
    { allDay: false, start: '2027-02-22T22:59:00.000Z', end: '2027-02-22T22:59:00.000Z' },
    { allDay: true, start: '2027-04-26', end: '2027-04-30' },
    { title: 'Bücher; Comics, Hefte 🎒', location: 'B\\12', description: `${'ü'.repeat(90)}\nEND:VCALENDAR` },
  ])('gives %j again when imported into another class', async (fields) => {
    const { id, admin, getFeed } = await createSubscribedClass();
    const otherClass = await createTestClass(server);
    await createTestEvent(admin, id, fields);

    await postIcs(otherClass.admin, otherClass.id, (await getFeed()).text).expect(200);

    const { events } = await pullClassChanges(otherClass.admin, otherClass.id);
    expect(events).toContainEqual(expect.objectContaining(fields));
  });
});

describe('the ETag', () => {
  it('gives 304 a day later if nothing has changed', async () => {
    const { getFeed } = await createSubscribedClass();
    const { etag } = (await getFeed()).headers;

    server.setTime('2027-01-09T10:00:00Z');

    expect((await getFeed().set('If-None-Match', etag)).status).toBe(304);
  });

  it('changes with a deletion', async () => {
    const { id, admin, getFeed } = await createSubscribedClass();
    const event = await createTestEvent(admin, id);
    const { etag } = (await getFeed()).headers;

    await admin.api.delete(`/events/${event.id}`).query({ version: 1 });

    expect((await getFeed().set('If-None-Match', etag)).status).toBe(200);
  });
});

describe('the URL', () => {
  it('is shown again to its owner', async () => {
    const { member, icsPath, subscriptionPath } = await createSubscribedClass();

    expect((await member.api.get(subscriptionPath)).body.subscription.icsUrl).toContain(icsPath);
  });

  it('is not shown to an admin', async () => {
    const { admin, subscriptionPath } = await createSubscribedClass();

    expect((await admin.api.get(subscriptionPath)).body).toEqual({ subscription: null });
  });

  it('stays revoked after a new one is created', async () => {
    const { member, subscriptionPath, getFeed } = await createSubscribedClass();

    await member.api.delete(subscriptionPath).expect(204);
    await member.api.put(subscriptionPath).expect(200);

    expect((await getFeed()).status).toBe(404);
  });

  it('stops working when its owner is removed', async () => {
    const { id, admin, member, getFeed } = await createSubscribedClass();

    await admin.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

    expect((await getFeed()).status).toBe(404);
  });

  it('stops working when its owner changes their password', async () => {
    const { member, getFeed } = await createSubscribedClass();

    await member.api.put('/me/password').send({ password: member.password, newPassword: 'a new password' }).expect(204);

    expect((await getFeed()).status).toBe(404);
  });

  it('keeps working when its owner changes their name', async () => {
    const { member, getFeed } = await createSubscribedClass();

    await member.api.patch('/me').send({ displayName: 'Jo' }).expect(200);

    expect((await getFeed()).status).toBe(200);
  });

  it('does not work again when its owner rejoins', async () => {
    const { id, member, inviteCode, getFeed } = await createSubscribedClass();
    await member.api.delete(`/classes/${id}/members/${member.id}`).expect(204);

    await member.api.post('/memberships').send({ code: inviteCode }).expect(201);

    expect((await getFeed()).status).toBe(404);
  });
});
