import { randomBytes } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { expect, it, vi } from 'vitest';
import { findFreePorts, startSystemProgram } from '../../../test/systemPrograms.ts';
import { buildPhoto, PDF_BYTES, requestContent, uploadAttachment } from '../../../test/testAttachments.ts';
import { createTestClass } from '../../../test/testClasses.ts';
import { startTestServer } from '../../../test/testServer.ts';

const BUCKET = 'attachments';
const REGION = 'eu-central-1';
const CREDENTIALS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);

const ports = await findFreePorts(PORT_FLAGS.length);
const endpoint = `http://127.0.0.1:${ports[0]}`;
await startSystemProgram(
  'weed',
  [
    ...['server', '-s3', '-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...['-s3.port.iceberg=0', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock', '-volume.max=32'],
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ],
  { AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId, AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey },
);
const s3 = new S3({ endpoint, region: REGION, credentials: CREDENTIALS, forcePathStyle: true });
await vi.waitFor(() => s3.createBucket({ Bucket: BUCKET }), { timeout: 120_000, interval: 500 });

const server = await startTestServer(
  {},
  {
    S3_BUCKET: BUCKET,
    S3_ENDPOINT: endpoint,
    S3_REGION: REGION,
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  },
);
const { id: classId, member } = await createTestClass(server);

async function listKeys(attachmentId) {
  const { Contents = [] } = await s3.listObjectsV2({ Bucket: BUCKET, Prefix: attachmentId });
  return Contents.map(({ Key }) => Key);
}

it('stores content and thumbnail in the bucket', async () => {
  const { id } = await uploadAttachment(member, classId, { bytes: await buildPhoto() });

  expect(await listKeys(id)).toEqual([`${id}-content`, `${id}-thumbnail`]);
});

it('returns 20 MB unchanged', async () => {
  const bytes = Buffer.concat([PDF_BYTES, randomBytes(20_971_520)], 20_971_520);
  const { id } = await uploadAttachment(member, classId, { bytes });

  const { body } = await requestContent(member, id).responseType('blob');

  expect(bytes.equals(body)).toBe(true);
});

it('answers 404 for a missing object', async () => {
  const { id } = await uploadAttachment(member, classId);

  await member.api.get(`/attachments/${id}/thumbnail`).expect(404);
});

it('deletes the objects of a discarded upload', async () => {
  const { id } = await uploadAttachment(member, classId);
  await member.api.delete(`/attachments/${id}`);

  await server.runPeriodicWork('purge-attachments');

  expect(await listKeys(id)).toEqual([]);
});
