import { describe, expect, it } from 'vitest';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { sendTestLetter } from '../../test/testLetters.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket, pullClassChanges } from '../../test/testSync.ts';
import { getRow } from '../sync/collection.ts';
import { letterCollection } from './collections.ts';
import { selectWaitingParentIds } from './recipients.ts';

const server = await startTestServer();

async function createLetterWithTwoParents(overrides = {}) {
  const testClass = await createTestClass(server);
  const otherParent = await createJoinedUser(server, testClass.parentInviteCode);
  const letter = await sendTestLetter(testClass.admin, testClass.id, overrides);
  return { ...testClass, otherParent, letter };
}

const markRead = (user, letter) => user.api.post(`/letters/${letter.id}/read`);
const confirmLetter = (user, letter) => user.api.post(`/letters/${letter.id}/confirmation`);
const sendReminder = (user, letter) => user.api.post(`/letters/${letter.id}/reminders`);

async function fetchReceipts(user, letter) {
  return (await user.api.get(`/letters/${letter.id}/receipts`).expect(200)).body.receipts;
}

describe("the admin's receipts", () => {
  it('list a parent who has not opened the letter', async () => {
    const { admin, parent, letter } = await createLetterWithTwoParents();

    expect(await fetchReceipts(admin, letter)).toContainEqual({
      letterId: letter.id,
      parentUserId: parent.id,
      readAt: null,
      confirmedAt: null,
    });
  });

  it('keep the time of each first step', async () => {
    const { admin, parent, letter } = await createLetterWithTwoParents();
    await markRead(parent, letter).expect(200);
    server.setTime('2027-01-08T11:00:00Z');
    await confirmLetter(parent, letter).expect(200);

    server.setTime('2027-01-08T12:00:00Z');
    await markRead(parent, letter).expect(200);
    await confirmLetter(parent, letter).expect(200);

    expect(await fetchReceipts(admin, letter)).toContainEqual({
      letterId: letter.id,
      parentUserId: parent.id,
      readAt: '2027-01-08T10:00:00.000Z',
      confirmedAt: '2027-01-08T11:00:00.000Z',
    });
  });

  it('update by socket', async () => {
    const { id, admin, parent, letter } = await createLetterWithTwoParents();
    const socket = await openTestSocket(server, admin, id);

    await confirmLetter(parent, letter).expect(200);

    expect(await socket.waitForMessage('letterReceipt.changed')).toMatchObject({
      record: { parentUserId: parent.id, confirmedAt: '2027-01-08T10:00:00.000Z' },
    });
  });

  it('leave out a removed parent', async () => {
    const { id, admin, parent, otherParent, letter } = await createLetterWithTwoParents();

    await admin.api.delete(`/classes/${id}/members/${otherParent.id}`).expect(204);

    expect(await fetchReceipts(admin, letter)).toMatchObject([{ parentUserId: parent.id }]);
  });

  it('are forbidden for a member', async () => {
    const { member, letter } = await createLetterWithTwoParents();

    await member.api.get(`/letters/${letter.id}/receipts`).expect(403);
  });
});

describe("a parent never learns another's receipt", () => {
  it('by route', async () => {
    const { parent, otherParent, letter } = await createLetterWithTwoParents();

    await confirmLetter(otherParent, letter).expect(200);

    expect(await fetchReceipts(parent, letter)).toMatchObject([{ parentUserId: parent.id, confirmedAt: null }]);
  });

  it('by pull', async () => {
    const { id, parent, otherParent, letter } = await createLetterWithTwoParents();

    await confirmLetter(parent, letter).expect(200);
    await confirmLetter(otherParent, letter).expect(200);

    expect((await pullClassChanges(parent, id)).letterReceipts).toMatchObject([{ parentUserId: parent.id }]);
  });

  it('by socket', async () => {
    const { id, parent, otherParent, letter } = await createLetterWithTwoParents();
    const socket = await openTestSocket(server, parent, id);

    await confirmLetter(otherParent, letter).expect(200);

    expect(await socket.collectMessages('letterReceipt.changed')).toEqual([]);
  });

  it('by the time of a reminder', async () => {
    const { id, admin, parent, letter } = await createLetterWithTwoParents();

    await sendReminder(admin, letter).expect(200);

    expect((await pullClassChanges(parent, id)).letters).toMatchObject([{ remindedAt: null }]);
  });
});

describe('confirming', () => {
  it.each(['admin', 'member'])('is forbidden for the %s', async (role) => {
    const testClass = await createLetterWithTwoParents();

    await confirmLetter(testClass[role], testClass.letter).expect(403);
  });

  it("hides the letter from another class's parent", async () => {
    const { letter } = await createLetterWithTwoParents();

    await confirmLetter((await createTestClass(server)).parent, letter).expect(404);
  });

  it('is rejected for a letter that needs no confirmation', async () => {
    const { parent, letter } = await createLetterWithTwoParents({ needsConfirm: false });

    await confirmLetter(parent, letter).expect(409);
  });
});

describe('a reminder', () => {
  async function listWaitingParentIds(letter) {
    const { db } = server.dependencies;
    return selectWaitingParentIds(db, await getRow(db, letterCollection, letter.id));
  }

  it('is for the parents who have not confirmed', async () => {
    const { parent, otherParent, letter } = await createLetterWithTwoParents();

    await confirmLetter(parent, letter).expect(200);
    await markRead(otherParent, letter).expect(200);

    expect(await listWaitingParentIds(letter)).toEqual([otherParent.id]);
  });

  it('is for the parents who have not opened a letter that needs no confirmation', async () => {
    const { parent, otherParent, letter } = await createLetterWithTwoParents({ needsConfirm: false });

    await markRead(parent, letter).expect(200);

    expect(await listWaitingParentIds(letter)).toEqual([otherParent.id]);
  });

  it.each([
    ['2027-01-08T21:59:00Z', 409],
    ['2027-01-08T22:00:00Z', 200],
  ])('can be repeated after 12 hours: at %s it answers %i', async (instant, status) => {
    const { admin, letter } = await createLetterWithTwoParents();
    await sendReminder(admin, letter).expect(200);

    server.setTime(instant);

    await sendReminder(admin, letter).expect(status);
  });

  it('is rejected when every parent has confirmed', async () => {
    const { admin, parent, otherParent, letter } = await createLetterWithTwoParents();
    await confirmLetter(parent, letter).expect(200);
    await confirmLetter(otherParent, letter).expect(200);

    await sendReminder(admin, letter).expect(409);
  });

  it('is forbidden for a parent', async () => {
    const { parent, letter } = await createLetterWithTwoParents();

    await sendReminder(parent, letter).expect(403);
  });
});
