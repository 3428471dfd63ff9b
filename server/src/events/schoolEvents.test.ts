import { expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { createTestEvent } from '../../test/testEvents.ts';
import { linkTestClass } from '../../test/testSchools.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullSchoolChanges } from '../../test/testSync.ts';

const server = await startTestServer();

const createSchoolEvent = ({ id, admin }) => createTestEvent(admin, id, { visibility: 'school' });

async function unlinkClass({ id, admin }) {
  const response = await admin.api.delete(`/classes/${id}/school-link`).expect(200);
  return response.body.schoolId;
}

async function createLinkedClasses() {
  const hostClass = await createTestClass(server);
  const linkedClass = await createTestClass(server, { name: '5a' });
  await linkTestClass(linkedClass, hostClass);
  return { hostClass, linkedClass };
}

async function pullSchoolEvents({ member, schoolId }) {
  return (await pullSchoolChanges(member, schoolId)).events;
}

it('sends a school-wide event to the socket of a linked class, with its posting class', async () => {
  const { hostClass, linkedClass } = await createLinkedClasses();
  const socket = await openTestSocket(server, linkedClass.parent, linkedClass.id);

  await createSchoolEvent(hostClass);

  expect(await socket.waitForMessage('event.changed')).toMatchObject({ record: { classId: hostClass.id } });
});

it('keeps a class event from linked classes', async () => {
  const { hostClass, linkedClass } = await createLinkedClasses();

  await createTestEvent(linkedClass.admin, linkedClass.id);

  expect(await pullSchoolEvents(hostClass)).toEqual([]);
});

it.each([
  ['admin', 'hostClass', 200],
  ['member', 'hostClass', 403],
  ['admin', 'linkedClass', 403],
])("answers an edit of hostClass's event by the %s of %s with %i", async (role, className, expectedStatus) => {
  const classes = await createLinkedClasses();
  const { id } = await createSchoolEvent(classes.hostClass);

  const response = await classes[className][role].api.patch(`/events/${id}`).send({ version: 1, title: 'Changed' });

  expect(response.status).toBe(expectedStatus);
});

it('hides a school-wide event from an unlinked class with the same school name', async () => {
  const { id } = await createSchoolEvent(await createTestClass(server));
  const { admin } = await createTestClass(server);

  expect((await admin.api.patch(`/events/${id}`).send({ version: 9 })).status).toBe(404);
});

it("brings a class's school-wide events into the school that it links to", async () => {
  const hostClass = await createTestClass(server);
  const linkedClass = await createTestClass(server);
  await createSchoolEvent(linkedClass);

  await linkTestClass(linkedClass, hostClass);

  expect(await pullSchoolEvents(hostClass)).toMatchObject([{ title: 'Book fair', deleted: false }]);
});

it('leaves an unlinked class with only its own school-wide events', async () => {
  const { hostClass, linkedClass } = await createLinkedClasses();
  await createSchoolEvent(hostClass);
  await createSchoolEvent(linkedClass);

  const schoolId = await unlinkClass(linkedClass);

  expect(await pullSchoolEvents({ ...linkedClass, schoolId })).toMatchObject([
    { classId: linkedClass.id, deleted: false },
  ]);
});

it("withdraws an unlinked class's events from its former school", async () => {
  const { hostClass, linkedClass } = await createLinkedClasses();
  await createSchoolEvent(linkedClass);

  await unlinkClass(linkedClass);

  expect(await pullSchoolEvents(hostClass)).toMatchObject([{ title: '', deleted: true, purged: true }]);
});

it("withdraws a deleted class's events from its school", async () => {
  const { hostClass, linkedClass } = await createLinkedClasses();
  await createSchoolEvent(linkedClass);

  await linkedClass.admin.api.delete(`/classes/${linkedClass.id}`).expect(204);

  expect(await pullSchoolEvents(hostClass)).toMatchObject([{ title: '', deleted: true, purged: true }]);
});
