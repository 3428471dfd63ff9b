import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLogAudit } from '../../test/logAudit.ts';
import { buildMessageInput, sendTestMessage } from '../../test/testChat.ts';
import { createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { generateToken } from '../crypto/tokens.ts';
import { createLogger } from './logger.ts';

const logLines = [];
const server = await startTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

it('logs a database error without the text that the statement held', async () => {
  const { id, member } = await createTestClass(server);
  await server.dependencies.db.execute(sql`alter table chat_messages add check (text not like '%bus stop%')`);

  await member.api
    .post('/chat')
    .send(buildMessageInput(id, { text: 'Meet me\nat the bus stop' }))
    .expect(500);

  expect(logLines.join()).toContain('"code":"23514"');
  expect(logLines.join()).not.toContain('bus stop');
});

describe("the audit of every test server's log", () => {
  it.each([
    ['an e-mail address', 'mia@example.org'],
    ['a token', `/calendar-feeds/${generateToken()}/ranzen.ics`],
    ['a URL', 'https://school.example/plan?key=1'],
  ])('finds %s', (_description, value) => {
    const logAudit = createLogAudit();

    logAudit.logger.debug({ details: { value } });

    expect(logAudit.findLeaks()).toEqual([value]);
  });

  it('finds the text of a chat message', async () => {
    const { id, member } = await createTestClass(server);
    const logAudit = createLogAudit();
    logAudit.watchRequests(server.httpServer);
    await sendTestMessage(member, id, { text: 'Who has my ruler?' });

    logAudit.logger.debug('Sent: Who has my ruler?');

    await expect.poll(() => logAudit.findLeaks()).toEqual(['Sent: Who has my ruler?']);
  });
});
