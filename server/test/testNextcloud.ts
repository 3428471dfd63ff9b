import { onTestFinished } from 'vitest';
import { startFakeNextcloud, type FakeNextcloud } from '../dev/nextcloud/fakeNextcloud.ts';
import { attachmentSchema, type Attachment } from '../src/attachments/schemas.ts';
import type { TestUser } from './testUsers.ts';

/** Starts a fake Nextcloud that stops when the test ends. */
export async function startTestNextcloud(): Promise<FakeNextcloud> {
  const nextcloud = await startFakeNextcloud();
  onTestFinished(nextcloud.stop);
  return nextcloud;
}

export async function linkTestNextcloud(user: TestUser): Promise<FakeNextcloud> {
  const nextcloud = await startTestNextcloud();
  await user.api.put('/nextcloud/link').send(nextcloud.credentials).expect(200);
  nextcloud.requestMethods = [];
  return nextcloud;
}

export async function referenceFile(user: TestUser, classId: string, path: string): Promise<Attachment> {
  const response = await user.api.post('/nextcloud/attachments').send({ classId, path }).expect(201);
  return attachmentSchema.parse(response.body);
}
