import { describe, expect, it } from 'vitest';
import { createTestSubscription } from '../../test/testCalendars.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { createTestEvent } from '../../test/testEvents.ts';
import { getSchoolCode, linkTestClass } from '../../test/testSchools.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges, pullSchoolChanges } from '../../test/testSync.ts';

const server = await startTestServer();

const removeClass = ({ id, admin }, otherClass) => admin.api.delete(`/classes/${id}/linked-classes/${otherClass.id}`);

async function createClassLinkedAt(time, hostClass) {
  const testClass = await createTestClass(server, { name: '5a' });
  server.setTime(`2027-01-08T${time}:00Z`);
  await linkTestClass(testClass, hostClass);
  return { ...testClass, schoolId: hostClass.schoolId };
}

async function createLinkedClasses() {
  const earlierClass = await createTestClass(server, { schoolName: 'Shared school' });
  return { earlierClass, laterClass: await createClassLinkedAt('11:00', earlierClass) };
}

describe('a removed class', () => {
  it("can no longer pull the school's changes", async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();

    await removeClass(earlierClass, laterClass).expect(200);

    expect((await laterClass.admin.api.get(`/schools/${earlierClass.schoolId}/changes`)).status).toBe(404);
  });

  it('gets its own copy of the school', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();

    await removeClass(earlierClass, laterClass).expect(200);

    const [{ schoolId }] = (await pullClassChanges(laterClass.member, laterClass.id)).classes;
    expect((await pullSchoolChanges(laterClass.member, schoolId)).schools).toMatchObject([{ name: 'Shared school' }]);
  });

  it('has its sockets closed', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    const socket = await openTestSocket(server, laterClass.member, laterClass.id);
    await socket.waitForMessage('heartbeat');

    await removeClass(earlierClass, laterClass).expect(200);

    expect(await socket.closeCode).toBe(4409);
  });

  it('loses school-wide events from its calendar feeds', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    await createTestEvent(earlierClass.admin, earlierClass.id, { visibility: 'school', title: 'Sports day' });
    const { icsPath } = await createTestSubscription(server, laterClass.member, laterClass.id);
    await server.anonymous.get(icsPath).expect(/Sports day/);

    await removeClass(earlierClass, laterClass).expect(200);

    expect((await server.anonymous.get(icsPath).expect(200)).text).not.toContain('Sports day');
  });

  it('has its own school-wide events withdrawn from the school', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    await createTestEvent(laterClass.admin, laterClass.id, { visibility: 'school' });

    await removeClass(earlierClass, laterClass).expect(200);

    const { events } = await pullSchoolChanges(earlierClass.member, earlierClass.schoolId);
    expect(events.filter(({ deleted }) => !deleted)).toEqual([]);
  });

  it('cannot link again with the code that it knows', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    const code = await getSchoolCode(laterClass);
    await removeClass(earlierClass, laterClass).expect(200);

    const response = await laterClass.admin.api.post(`/classes/${laterClass.id}/school-link`).send({ code });

    expect(response.body.code).toBe('code_not_found');
  });
});

describe('a class', () => {
  it('can remove a later class without being the first of its school', async () => {
    const { laterClass } = await createLinkedClasses();
    const latestClass = await createClassLinkedAt('12:00', laterClass);

    expect((await removeClass(laterClass, latestClass)).status).toBe(200);
  });

  it('can still remove a later class after a rename', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    server.setTime('2027-01-08T12:00:00Z');
    await earlierClass.admin.api.patch(`/classes/${earlierClass.id}`).send({ version: 1, name: '8b' }).expect(200);

    expect((await removeClass(earlierClass, laterClass)).status).toBe(200);
  });

  it('cannot remove an earlier class', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();

    expect((await removeClass(laterClass, earlierClass)).status).toBe(403);
  });

  it('counts as the latest after linking again', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    await earlierClass.admin.api.delete(`/classes/${earlierClass.id}/school-link`).expect(200);
    server.setTime('2027-01-08T12:00:00Z');
    await linkTestClass(earlierClass, laterClass);

    expect((await removeClass(earlierClass, laterClass)).status).toBe(403);
  });

  it('cannot remove a class that has left the school', async () => {
    const { earlierClass, laterClass } = await createLinkedClasses();
    await laterClass.admin.api.delete(`/classes/${laterClass.id}/school-link`).expect(200);

    expect((await removeClass(earlierClass, laterClass)).status).toBe(404);
  });
});
