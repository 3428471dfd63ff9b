import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';
import type { TestUser } from './testUsers.ts';

const MESSAGE_TIMEOUT_MS = 15_000;

const messageSchema = z.looseObject({ type: z.string() });

type SocketMessage = z.infer<typeof messageSchema>;

export interface TestSocket {
  messages: SocketMessage[];
  closeCode: Promise<number>;
  waitForMessage(type: string): Promise<SocketMessage>;
  /** Returns every message of `type` that the server sent before this call. Use it to assert that none was sent. */
  collectMessages(type: string): Promise<SocketMessage[]>;
}

async function pullChanges(user: TestUser, path: string, since: string): Promise<unknown> {
  const response = await user.api.get(path).query({ since }).expect(200);
  return response.body;
}

export function pullUserChanges(user: TestUser, since = '0'): Promise<unknown> {
  return pullChanges(user, '/me/changes', since);
}

export function pullClassChanges(user: TestUser, classId: string, since = '0'): Promise<unknown> {
  return pullChanges(user, `/classes/${classId}/changes`, since);
}

export function pullSchoolChanges(user: TestUser, schoolId: string, since = '0'): Promise<unknown> {
  return pullChanges(user, `/schools/${schoolId}/changes`, since);
}

/** Opens a socket that closes when the test ends. */
export async function openTestSocket(
  server: { url: string },
  user: Pick<TestUser, 'token'>,
  classId: string,
): Promise<TestSocket> {
  const socket = new WebSocket(`${server.url}/ws?classId=${classId}`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const messages: SocketMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(messageSchema.parse(JSON.parse(data.toString()))));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    messages,
    closeCode,
    waitForMessage: (type) =>
      vi.waitUntil(() => messages.find((message) => message.type === type), {
        timeout: MESSAGE_TIMEOUT_MS,
        interval: 10,
      }),
    async collectMessages(type) {
      // Frames arrive in order, so the pong follows everything that the server has already sent.
      socket.ping();
      await Promise.race([once(socket, 'pong'), closeCode]);
      return messages.filter((message) => message.type === type);
    },
  };
}
