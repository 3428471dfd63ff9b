import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createRecordingPushGateway } from '../../../dev/recordingPushGateway.ts';
import { sendTestMessage } from '../../../test/testChat.ts';
import { createJoinedUser, createTestClass } from '../../../test/testClasses.ts';
import { sendTestLetter } from '../../../test/testLetters.ts';
import { startTestServer } from '../../../test/testServer.ts';
import { pullUserChanges } from '../../../test/testSync.ts';
import { users } from '../../auth/tables.ts';
import { syncPushGateway } from '../pushGateway.ts';

const pushGateway = createRecordingPushGateway(syncPushGateway);
const server = await startTestServer({ pushGateway });

const NIGHT = '2027-01-08T22:00:00+01:00';
const NEXT_MORNING = '2027-01-09T06:00:00+01:00';

async function deliverTexts(user) {
  await server.runPeriodicWork('deliver-notifications');
  return pushGateway.listTexts(user.id);
}

describe('letters', () => {
  async function createClassWithVerifiedParent() {
    const testClass = await createTestClass(server);
    await server.dependencies.db
      .update(users)
      .set({ emailVerifiedAt: new Date() })
      .where(eq(users.id, testClass.parent.id));
    return testClass;
  }

  async function deliverLetterMails(user) {
    await server.runPeriodicWork('deliver-notifications');
    await server.runEnqueuedJobs();
    return server.sentMails.filter(({ to, subject }) => to === user.email && subject.startsWith('7b'));
  }

  it('notifies a parent', async () => {
    const { id, admin, parent } = await createTestClass(server);

    await sendTestLetter(admin, id);

    expect(await deliverTexts(parent)).toEqual(['7b · Parent letter: Museum trip']);
  });

  it("uses the parent's language", async () => {
    const { id, admin, parentInviteCode } = await createTestClass(server);
    const parent = await createJoinedUser(server, parentInviteCode, { locale: 'de' });

    await sendTestLetter(admin, id);

    expect(await deliverTexts(parent)).toEqual(['7b · Elternbrief: Museum trip']);
  });

  it('does not notify a student', async () => {
    const { id, admin, member } = await createTestClass(server);

    await sendTestLetter(admin, id);

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('mails the link to a verified address', async () => {
    const { id, admin, parent } = await createClassWithVerifiedParent();

    const letter = await sendTestLetter(admin, id);

    expect(await deliverLetterMails(parent)).toMatchObject([
      { subject: '7b · Parent letter: Museum trip', text: expect.stringContaining(`/letters/${letter.id}`) },
    ]);
  });

  it('sends no mail to an unverified address', async () => {
    const { id, admin, parent } = await createTestClass(server);

    await sendTestLetter(admin, id);

    expect(await deliverLetterMails(parent)).toEqual([]);
  });

  it('sends nothing for a letter that was withdrawn overnight', async () => {
    const { id, admin, parent } = await createClassWithVerifiedParent();
    server.setTime(NIGHT);
    const letter = await sendTestLetter(admin, id);
    await admin.api.delete(`/letters/${letter.id}`).expect(200);

    server.setTime(NEXT_MORNING);

    expect([...(await deliverLetterMails(parent)), ...pushGateway.listTexts(parent.id)]).toEqual([]);
  });

  it('reminds only the parents who have not confirmed', async () => {
    const { id, admin, parent, parentInviteCode } = await createTestClass(server);
    const waitingParent = await createJoinedUser(server, parentInviteCode);
    const letter = await sendTestLetter(admin, id);
    await server.runPeriodicWork('deliver-notifications');
    await parent.api.post(`/letters/${letter.id}/confirmation`).expect(200);
    server.setTime('2027-01-10T10:00:00Z');

    await admin.api.post(`/letters/${letter.id}/reminders`).expect(200);

    expect([(await deliverTexts(parent)).slice(1), (await deliverTexts(waitingParent)).slice(1)]).toEqual([
      [],
      ['7b · Please confirm the parent letter: Museum trip'],
    ]);
  });
});

describe('chat', () => {
  async function createSubscribedClass() {
    const testClass = await createTestClass(server);
    for (const user of [testClass.admin, testClass.member, testClass.parent]) {
      await user.api.put('/me/notification-settings').send({ chat: true }).expect(200);
    }
    return testClass;
  }

  function deliverDelayedTexts(user) {
    server.setTime('2027-01-08T10:00:05Z');
    return deliverTexts(user);
  }

  it('is off by default', async () => {
    const { id, admin, member } = await createTestClass(server);

    await sendTestMessage(admin, id);

    expect(await deliverDelayedTexts(member)).toEqual([]);
  });

  it.each([
    ['member', ['7b · Chat, Lena: Hello']],
    ['parent', []],
    ['admin', []],
  ])("gives the %s %j for the admin's message", async (role, expectedTexts) => {
    const testClass = await createSubscribedClass();

    await sendTestMessage(testClass.admin, testClass.id);

    expect(await deliverDelayedTexts(testClass[role])).toEqual(expectedTexts);
  });

  it('merges a burst of messages', async () => {
    const { id, admin, member } = await createSubscribedClass();

    for (const text of ['One', 'Two', 'Three']) {
      await sendTestMessage(admin, id, { text });
    }

    expect(await deliverDelayedTexts(member)).toEqual(['7b · Chat, Lena: Three (+2 more)']);
  });

  it('shortens a long message between characters', async () => {
    const { id, admin, member } = await createSubscribedClass();

    await sendTestMessage(admin, id, { text: `${'x'.repeat(99)}😀 and more` });

    expect(await deliverDelayedTexts(member)).toEqual([`7b · Chat, Lena: ${'x'.repeat(99)}…`]);
  });

  it('leaves out a message that the user has read', async () => {
    const { id, admin, member } = await createSubscribedClass();
    await sendTestMessage(admin, id);

    await member.api.put(`/classes/${id}/chat/read-state`).send({ lastReadSequence: 1 }).expect(200);

    expect(await deliverDelayedTexts(member)).toEqual([]);
  });

  it('leaves out a hidden member', async () => {
    const { id, admin, member } = await createSubscribedClass();
    await member.api.put(`/classes/${id}/chat/hidden-users/${admin.id}`).send({ hidden: true }).expect(200);

    await sendTestMessage(admin, id);

    expect(await deliverDelayedTexts(member)).toEqual([]);
  });

  it.each([
    ['the message is deleted', (author, message) => author.api.delete(`/chat/${message.id}`).expect(200)],
    [
      "the author's account is deleted",
      (author) => author.api.delete('/me').send({ password: author.password }).expect(204),
    ],
  ])('erases the text when %s', async (_, eraseMessage) => {
    const { id, admin, member } = await createSubscribedClass();
    const { cursor } = await pullUserChanges(admin);
    const message = await sendTestMessage(member, id);
    await deliverDelayedTexts(admin);

    await eraseMessage(member, message);
    await server.runEnqueuedJobs();

    expect((await pullUserChanges(admin, cursor)).notifications).toMatchObject([{ deleted: true, text: '' }]);
  });
});

describe('lesson changes', () => {
  async function changeLesson({ id, admin, subjectId }, overrides = {}) {
    const change = { date: '2027-01-11', periods: [3], subjectId, kind: 'cancelled', ...overrides };
    const response = await admin.api.put(`/classes/${id}/lesson-changes`).send(change).expect(200);
    await server.runPeriodicWork('deliver-notifications');
    return response.body.substitutions[0];
  }

  async function importCancellation({ id, admin }, note = '') {
    const plan = `Datum;Klasse;Std.;Fach;Vertreter;Raum;Art;Bemerkung\n11.01.2027;7b;3;Maths;;;Entfall;${note}\n`;
    await admin.api
      .post(`/classes/${id}/substitution-imports`)
      .type('application/octet-stream')
      .send(Buffer.from(plan))
      .expect(200);
    await server.runPeriodicWork('deliver-notifications');
  }

  it.each([
    [{ periods: [3, 4] }, '7b · Timetable for Mon 11 Jan: Maths cancelled (periods 3, 4)'],
    [{ kind: 'room', room: 'B 12' }, '7b · Timetable for Mon 11 Jan: Maths in B 12 (period 3)'],
    [{ kind: 'teacher', teacher: 'Roth' }, '7b · Timetable for Mon 11 Jan: Maths with Roth (period 3)'],
    [{ date: '2027-01-08', periods: [6] }, '7b · Timetable for Fri 8 Jan: Maths cancelled (period 6)'],
  ])('announces %j', async (overrides, expectedText) => {
    const testClass = await createTestClass(server);

    await changeLesson(testClass, overrides);

    expect(await deliverTexts(testClass.member)).toEqual([expectedText]);
  });

  it.each(['2027-01-07', '2027-01-12'])('ignores a change on %s', async (date) => {
    const testClass = await createTestClass(server);

    await changeLesson(testClass, { date });

    expect(await deliverTexts(testClass.member)).toEqual([]);
  });

  it('ignores a lesson that has ended', async () => {
    const testClass = await createTestClass(server);
    server.setTime('2027-01-08T18:00:00+01:00');

    await changeLesson(testClass, { date: '2027-01-08' });

    expect(await deliverTexts(testClass.member)).toEqual([]);
  });

  it('never notifies the admin who entered it', async () => {
    const testClass = await createTestClass(server);

    await changeLesson(testClass);

    expect(await deliverTexts(testClass.admin)).toEqual([]);
  });

  it('leaves out a subject that the user does not take', async () => {
    const testClass = await createTestClass(server);
    const { id, member, subjectId } = testClass;
    await member.api
      .put(`/classes/${id}/subject-selection`)
      .send({ hiddenSubjectIds: [subjectId] })
      .expect(200);

    await changeLesson(testClass);

    expect(await deliverTexts(member)).toEqual([]);
  });

  it('does not repeat a change whose note the plan rewords', async () => {
    const testClass = await createTestClass(server);
    await importCancellation(testClass);

    await importCancellation(testClass, 'Aufgaben liegen aus');

    expect(await deliverTexts(testClass.member)).toHaveLength(1);
  });

  it('does not repeat a manual change that the plan confirms', async () => {
    const testClass = await createTestClass(server);
    await changeLesson(testClass);

    await importCancellation(testClass);

    expect(await deliverTexts(testClass.member)).toHaveLength(1);
  });

  it('announces that a change was withdrawn', async () => {
    const testClass = await createTestClass(server);
    const { id } = await changeLesson(testClass);

    await testClass.admin.api.delete(`/substitutions/${id}`).expect(200);

    expect((await deliverTexts(testClass.member))[1]).toBe(
      '7b · Timetable for Mon 11 Jan: change to Maths withdrawn (period 3)',
    );
  });

  it('stays silent about a change that was entered and withdrawn overnight', async () => {
    const testClass = await createTestClass(server);
    server.setTime(NIGHT);
    const { id } = await changeLesson(testClass);
    await testClass.admin.api.delete(`/substitutions/${id}`).expect(200);

    server.setTime(NEXT_MORNING);

    expect(await deliverTexts(testClass.member)).toEqual([]);
  });
});
