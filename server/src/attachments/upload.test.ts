import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildPhoto, PDF_BYTES, requestContent, sendUpload, uploadAttachment } from '../../test/testAttachments.ts';
import { createJoinedUser, createTestClass } from '../../test/testClasses.ts';
import { startTestServer } from '../../test/testServer.ts';
import { attachments } from './tables.ts';

const server = await startTestServer();
const { id: classId, inviteCode, member, parent } = await createTestClass(server);

async function uploadAndDownload(input) {
  const { id } = await uploadAttachment(member, classId, input);
  return requestContent(member, id).responseType('blob').expect(200);
}

async function createUserWithFreeQuota(freeBytes) {
  const user = await createJoinedUser(server, inviteCode);
  const { id } = await uploadAttachment(user, classId);
  await server.dependencies.db
    .update(attachments)
    .set({ sizeBytes: 1_073_741_824 - freeBytes })
    .where(eq(attachments.id, id));
  return { user, largeUploadId: id };
}

describe('upload', () => {
  it('returns a document unchanged', async () => {
    expect((await uploadAndDownload()).body).toEqual(PDF_BYTES);
  });

  it('takes the type from the bytes', async () => {
    expect(await uploadAttachment(member, classId, { name: 'photo.jpg' })).toMatchObject({
      mime: 'application/pdf',
      image: null,
    });
  });

  it('rejects an empty file', async () => {
    const response = await sendUpload(member, classId, { bytes: Buffer.alloc(0) });

    expect(response.body.code).toBe('empty_file');
  });

  it('rejects a parent', async () => {
    await sendUpload(parent, classId).expect(403);
  });

  it('rejects a class that the caller is not in', async () => {
    await sendUpload(member, randomUUID()).expect(404);
  });
});

describe('limits', () => {
  it('accepts exactly 20 MB', async () => {
    const upload = await uploadAttachment(member, classId, { bytes: Buffer.alloc(20_971_520) });

    expect(upload.sizeBytes).toBe(20_971_520);
  });

  it('rejects one byte more than 20 MB', async () => {
    const response = await sendUpload(member, classId, { bytes: Buffer.alloc(20_971_521) }).expect(413);

    expect(response.body).toEqual({ code: 'attachment_too_large', message: expect.stringContaining('20 MB') });
  });

  it('rejects an oversized body that declares no length', async () => {
    const response = await fetch(`${server.url}/attachments?classId=${classId}&name=large.bin`, {
      method: 'POST',
      headers: { authorization: `Bearer ${member.token}` },
      body: Readable.from(Array(25).fill(Buffer.alloc(1_048_576))),
      duplex: 'half',
    });

    expect(await response.json()).toMatchObject({ code: 'attachment_too_large' });
  });

  it('keeps parallel uploads within the quota', async () => {
    const { user } = await createUserWithFreeQuota(100);

    const responses = await Promise.all([1, 2, 3].map(() => sendUpload(user, classId, { bytes: Buffer.alloc(100) })));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 413, 413]);
  });

  it('frees the quota of a discarded upload', async () => {
    const { user, largeUploadId } = await createUserWithFreeQuota(0);

    await user.api.delete(`/attachments/${largeUploadId}`).expect(204);

    await sendUpload(user, classId).expect(201);
  });
});

describe('names', () => {
  it.each([
    'Übung für Größen.pdf',
    `"Faust" (Goethe's).pdf`,
    '../../7b/8a\\Plan.pdf',
    'a\r\nX-Test: 1.pdf',
    '100% 📎.pdf',
  ])('keeps %j as text', async (name) => {
    const { headers } = await uploadAndDownload({ name });

    const [, encodedName] = /^attachment; filename\*=UTF-8''([\w%.-]+)$/.exec(headers['content-disposition']);
    expect(decodeURIComponent(encodedName)).toBe(name);
  });
});

describe('scriptable files', () => {
  it.each([
    ['page.html', '<!doctype html><script>document.title = 1</script>'],
    ['drawing.svg', '<svg xmlns="http://www.w3.org/2000/svg"><script>document.title = 1</script></svg>'],
    ['drawing.png', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['polyglot.html', '%PDF-1.4<script>document.title = 1</script>'],
  ])('serves %s as an inert download', async (name, text) => {
    const { headers } = await uploadAndDownload({ name, bytes: Buffer.from(text) });

    expect(headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('photos', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'])('removes the location from a %s file', async (format) => {
    const bytes = await sharp(await buildPhoto())
      .keepExif()
      .toFormat(format)
      .toBuffer();
    expect(await sharp(bytes).metadata()).toHaveProperty('exif');

    const { body } = await uploadAndDownload({ name: `photo.${format}`, bytes });

    expect(await sharp(body).metadata()).not.toHaveProperty('exif');
  });

  it('scales a large photo down', async () => {
    const { body } = await uploadAndDownload({ bytes: await buildPhoto({ width: 4000, height: 3000 }) });

    expect(await sharp(body).metadata()).toMatchObject({ width: 2048, height: 1536 });
  });

  it('applies the orientation that it removes', async () => {
    const upload = await uploadAttachment(member, classId, { bytes: await buildPhoto({ orientation: 6 }) });

    expect(upload.image).toEqual({ width: 48, height: 64 });
  });

  it('creates a thumbnail', async () => {
    const { id } = await uploadAttachment(member, classId, { bytes: await buildPhoto({ width: 1600, height: 1200 }) });

    const { body } = await member.api.get(`/attachments/${id}/thumbnail`).expect(200);

    expect(await sharp(body).metadata()).toMatchObject({ width: 720, height: 540 });
  });

  it('gives a converted image the extension of its new format', async () => {
    const bytes = await sharp(await buildPhoto())
      .gif()
      .toBuffer();

    expect((await uploadAttachment(member, classId, { name: 'cat.gif', bytes })).name).toBe('cat.webp');
  });

  it('rejects a truncated photo', async () => {
    const photo = await buildPhoto({ width: 1600, height: 1200 });

    const response = await sendUpload(member, classId, { bytes: photo.subarray(0, photo.length / 2) });

    expect(response.body.code).toBe('unreadable_image');
  });

  it('rejects HEIC, whose location it cannot remove', async () => {
    const response = await sendUpload(member, classId, { bytes: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') });

    expect(response.body.code).toBe('unsupported_photo_format');
  });
});
