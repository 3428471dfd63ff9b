import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createJoinedUser, createTestClass } from '../../../test/testClasses.ts';
import { sendTestLetter } from '../../../test/testLetters.ts';
import { NEXT_MORNING, NIGHT, startNotificationTestServer } from '../../../test/testNotifications.ts';
import { users } from '../../auth/tables.ts';

const { server, pushGateway, deliverTexts } = await startNotificationTestServer();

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
