import { describe, expect, it } from 'vitest';
import { createTestClass } from '../../test/testClasses.ts';
import { buildPlanCsv, connectTestFeed, startTestFeedServer } from '../../test/testFeeds.ts';
import { linkTestClass } from '../../test/testSchools.ts';
import { startTestServer } from '../../test/testServer.ts';
import { openTestSocket } from '../../test/testSync.ts';
import { createOutboundClient } from '../outbound/outboundClient.ts';

const server = await startTestServer({ outboundClient: createOutboundClient(['127.0.0.1']) });

/** Opens the socket of a member of `hostClass` who is also an admin of `linkedClass`. */
async function connectUserOfBothClasses() {
  const hostClass = await createTestClass(server);
  const linkedClass = await createTestClass(server, { name: '5a' });
  server.setTime('2027-01-08T11:00:00Z');
  await linkTestClass(linkedClass, hostClass);
  const user = hostClass.member;
  const memberPath = `/classes/${linkedClass.id}/members/${user.id}`;
  await user.api.post('/memberships').send({ code: linkedClass.inviteCode }).expect(201);
  await linkedClass.admin.api.patch(memberPath).send({ role: 'admin' }).expect(200);
  const socket = await openTestSocket(server, user, hostClass.id);
  await socket.waitForMessage('heartbeat');
  return { hostClass, linkedClass, memberPath, socket };
}

async function listMessageTypesUntilClose(socket) {
  await socket.closeCode;
  return socket.messages.map(({ type }) => type);
}

describe.each([
  [
    'removal',
    ({ hostClass, linkedClass }) =>
      hostClass.admin.api.delete(`/classes/${hostClass.id}/linked-classes/${linkedClass.id}`),
  ],
  ['unlinking', ({ linkedClass }) => linkedClass.admin.api.delete(`/classes/${linkedClass.id}/school-link`)],
  ['demotion', ({ linkedClass, memberPath }) => linkedClass.admin.api.patch(memberPath).send({ role: 'member' })],
])('the socket of a member whose admin role in a linked class ended by %s', (_cause, endAdminRole) => {
  it('does not receive a new school code', async () => {
    const scenario = await connectUserOfBothClasses();
    const { hostClass, socket } = scenario;
    await endAdminRole(scenario).expect(200);

    await hostClass.admin.api.post(`/classes/${hostClass.id}/school-code`).expect(200);

    expect(await listMessageTypesUntilClose(socket)).not.toContain('school.changed');
  });

  it('does not receive a new feed URL', async () => {
    const scenario = await connectUserOfBothClasses();
    const feedServer = await startTestFeedServer(buildPlanCsv());
    await endAdminRole(scenario).expect(200);

    await connectTestFeed(scenario.hostClass, feedServer.url);

    expect(await listMessageTypesUntilClose(scenario.socket)).not.toContain('substitutionFeed.changed');
  });
});
