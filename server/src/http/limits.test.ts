import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sendUpload, uploadAttachment } from '../../test/testAttachments.ts';
import { buildIcs, postIcs } from '../../test/testCalendars.ts';
import { buildMessageInput, sendTestMessage } from '../../test/testChat.ts';
import { createClassAs, createTestClass } from '../../test/testClasses.ts';
import { startTestFeedServer } from '../../test/testFeeds.ts';
import { buildLetterInput } from '../../test/testLetters.ts';
import { startTestServer } from '../../test/testServer.ts';
import { buildTaskInput, createTestTask } from '../../test/testTasks.ts';
import { createTestUser } from '../../test/testUsers.ts';
import { startWriteLog } from '../../test/writeLog.ts';
import { attachments } from '../attachments/tables.ts';
import { createUser } from '../auth/accounts.ts';
import { addMember } from '../classes/members.ts';
import { runWrite } from '../sync/runWrite.ts';

const ENDLESS_FRAMES = '<frameset><frame src="f1/subst_001.htm"></frameset>';

const server = await startTestServer();
const writeLog = await startWriteLog(server);

async function expectRejection(request, status, limit) {
  const { response, writtenTables } = await writeLog.recordWrites(request);
  const outcome = { status: response.status, message: response.body.message, writtenTables };
  expect(outcome).toEqual({ status, message: expect.stringContaining(limit), writtenTables: [] });
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

describe.each([
  ['/tasks', 'title', 120, buildTaskInput],
  ['/tasks', 'details', 10_000, buildTaskInput],
  ['/chat', 'text', 2000, ({ id }) => buildMessageInput(id)],
  ['/letters', 'body', 10_000, ({ id }) => buildLetterInput(id)],
  ['/notes', 'body', 20_000, () => ({ id: randomUUID(), title: '' })],
])('%s with a %s of at most %i characters', (path, field, maxLength, buildInput) => {
  const sendText = (testClass, length) =>
    testClass.admin.api.post(path).send({ ...buildInput(testClass), [field]: 'ä'.repeat(length) });

  it('accepts that length', async () => {
    await sendText(await createTestClass(server), maxLength).expect(201);
  });

  it('rejects one more', async () => {
    await expectRejection(sendText(await createTestClass(server), maxLength + 1), 400, `${maxLength} characters`);
  });
});

it('rejects a JSON body above 256 kB', async () => {
  const { api } = await createTestUser(server);

  await expectRejection(api.post('/notes').send({ body: 'a'.repeat(262_144) }), 413, '262144 bytes');
});

describe('attachments', () => {
  it('rejects a file above 20 MB', async () => {
    const { id, member } = await createTestClass(server);

    await expectRejection(sendUpload(member, id, { bytes: Buffer.alloc(20_971_521) }), 413, '20 MB');
  });

  it('rejects the 11th file of a task', async () => {
    const testClass = await createTestClass(server);
    const { id, member } = testClass;
    const task = await createTestTask(member, testClass);
    const attachUpload = (upload) => member.api.put(`/task-attachments/${upload.id}`).send({ taskId: task.id });
    await repeatRequest(10, async () => attachUpload(await uploadAttachment(member, id)).expect(200));

    await expectRejection(attachUpload(await uploadAttachment(member, id)), 400, '10 attachments');
  });

  it("rejects a file beyond the user's 1 GB", async () => {
    const { id, member } = await createTestClass(server);
    const upload = await uploadAttachment(member, id);
    await server.dependencies.db
      .update(attachments)
      .set({ sizeBytes: 1_073_741_824 })
      .where(eq(attachments.id, upload.id));

    await expectRejection(sendUpload(member, id), 413, '1 GB');
  });
});

describe('an ICS file', () => {
  it('is rejected above 5 MB', async () => {
    const { id, member } = await createTestClass(server);

    await expectRejection(postIcs(member, id, Buffer.alloc(5_242_881)), 413, '5242880 bytes');
  });

  it('is rejected with 5,001 occurrences', async () => {
    const { id, member } = await createTestClass(server);
    const events = Array.from({ length: 5001 }, (_, index) => [`UID:event-${index}`, 'DTSTART:20270111T080000Z']);

    await expectRejection(postIcs(member, id, buildIcs(...events)), 422, '5,000 occurrences');
  });
});

it.each([
  ['a page above 5 MB', '5242880 bytes', ' '.repeat(5_242_881)],
  ['more than 40 pages', 'MAX_PAGE_COUNT 40', ENDLESS_FRAMES],
  [
    'pages that take 60 s',
    'FEED_TIMEOUT_MS 60000',
    (_request, response) => {
      server.setTime('2027-01-08T10:01:00Z');
      response.send(ENDLESS_FRAMES);
    },
  ],
])('rejects a feed with %s', async (_description, limit, feedResponse) => {
  const { id, admin } = await createTestClass(server);
  const { url } = await startTestFeedServer(feedResponse);

  await expectRejection(admin.api.put(`/classes/${id}/substitution-feed`).send({ url, className: '7b' }), 422, limit);
});

it("rejects a class's 301st account", async () => {
  const { id, inviteCode } = await createClassAs(await createTestUser(server));
  await runWrite(server.dependencies, [id], async (write) => {
    for (let accountCount = 1; accountCount < 300; accountCount++) {
      const student = await createUser(write, { authProvider: 'email', displayName: 'Mia', locale: 'de' });
      await addMember(write, id, student, 'member');
    }
  });
  const { api } = await createTestUser(server);

  await expectRejection(api.post('/memberships').send({ code: inviteCode }), 409, 'MAX_ACCOUNTS_PER_CLASS 300');
});

it('rejects joining a 31st class', async () => {
  const { inviteCode } = await createTestClass(server);
  const user = await createTestUser(server);
  await repeatRequest(30, () => createClassAs(user));

  await expectRejection(user.api.post('/memberships').send({ code: inviteCode }), 409, 'MAX_CLASSES_PER_USER 30');
});

it("rejects a user's 301st chat message within 15 minutes", async () => {
  const { id, member } = await createTestClass(server);
  for (let messageCount = 0; messageCount < 300; messageCount++) {
    await sendTestMessage(member, id);
  }

  await expectRejection(member.api.post('/chat').send(buildMessageInput(id)), 429, '300 attempts');
});

it.each([
  ['/auth/sign-in', ({ email }) => ({ email, password: 'wrong password' })],
  ['/auth/password-resets', ({ email, password }) => ({ email, password, code: 'AAAAAAAA' })],
  ['/memberships', () => ({ code: 'AAAAAAAA' })],
])("rejects an account's attempt at %s after 10 failures", async (path, buildBody) => {
  const user = await createTestUser(server);
  const sendAttempt = () => user.api.post(path).send(buildBody(user));
  await repeatRequest(10, sendAttempt);

  await expectRejection(sendAttempt(), 429, '10 attempts');
});

it("rejects an IP address's attempt after 500 failures", async () => {
  const sendAttempt = () =>
    server.anonymous.post('/invite-previews').set('X-Forwarded-For', '192.0.2.1').send({ code: 'AAAAAAAA' });
  for (let failureCount = 0; failureCount < 500; failureCount++) {
    await sendAttempt().expect(404);
  }

  await expectRejection(sendAttempt(), 429, '500 attempts');
});
