import sharp from 'sharp';
import type { Test } from 'supertest';
import { attachmentSchema, type Attachment } from '../src/attachments/schemas.ts';
import type { TestClass } from './testClasses.ts';
import { createTestTask } from './testTasks.ts';
import type { TestUser } from './testUsers.ts';

export const PDF_BYTES = Buffer.from('%PDF-1.4\nworksheet\n%%EOF');

interface UploadInput {
  name?: string;
  bytes?: Buffer;
  storage?: Attachment['storage'];
}

/** A JPEG with a GPS position, as a phone camera writes it. */
export function buildPhoto({ width = 64, height = 48, orientation = 1 } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 56/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function sendUpload(
  user: TestUser,
  classId: string,
  { name = 'worksheet.pdf', bytes = PDF_BYTES, storage }: UploadInput = {},
): Test {
  return user.api.post('/attachments').query({ classId, name, storage }).type('application/octet-stream').send(bytes);
}

export async function uploadAttachment(user: TestUser, classId: string, input?: UploadInput): Promise<Attachment> {
  const response = await sendUpload(user, classId, input).expect(201);
  return attachmentSchema.parse(response.body);
}

/** Attaches an upload of `owner` to a new task, and returns the task's id. */
export async function attachToNewTask(
  owner: TestUser,
  testClass: TestClass,
  attachmentId: string,
  taskOverrides?: object,
): Promise<string> {
  const { id: taskId } = await createTestTask(owner, testClass, taskOverrides);
  await owner.api.put(`/task-attachments/${attachmentId}`).send({ taskId }).expect(200);
  return taskId;
}

export function requestContent(user: TestUser, attachmentId: string): Test {
  return user.api.get(`/attachments/${attachmentId}/content`);
}
