import { readFile, writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { sanitizeFile } from './sanitizeFile.ts';
import { withTemporaryPath } from './temporaryPath.ts';

const LOCATION = '+50.9375+006.9603/';

/** The fixtures are two frames from ffmpeg, with a location written by ffmpeg (loci) or ExifTool. */
function readFixture(name) {
  return readFile(new URL(`fixtures/${name}`, import.meta.url));
}

function buildBox(type, ...contents) {
  const box = Buffer.concat([Buffer.alloc(4), ...[type, ...contents].map((content) => Buffer.from(content))]);
  box.writeUInt32BE(box.length);
  return box;
}

function buildVideo({ format = 'avc1', trackBoxes = [], trailer = '' } = {}) {
  const sampleTable = buildBox('stbl', buildBox('stsd', Buffer.alloc(8), buildBox(format)));
  const track = buildBox('trak', buildBox('mdia', buildBox('minf', sampleTable)), ...trackBoxes);
  return Buffer.concat([buildBox('ftyp', 'isom'), buildBox('moov', track), Buffer.from(trailer)]);
}

function sanitizeBytes(bytes) {
  return withTemporaryPath(async (path) => {
    await writeFile(path, bytes);
    return readFile((await sanitizeFile(path, 'upload')).path);
  });
}

it.each([
  ['location-in-keys.mov', '+50.9375'],
  ['location-in-udta.mp4', '+50.9375'],
  ['location-in-xmp.mp4', '50,56.25N'],
  ['location-in-loci.mp4', Buffer.from('0032f000', 'hex')],
])('removes the latitude from %s', async (name, latitude) => {
  const video = await readFixture(name);
  expect(video.includes(latitude)).toBe(true);

  expect((await sanitizeBytes(video)).includes(latitude)).toBe(false);
});

it('leaves every byte before the metadata unchanged', async () => {
  const video = await readFixture('location-in-udta.mp4');
  const metadataOffset = video.indexOf('udta');

  expect((await sanitizeBytes(video)).subarray(0, metadataOffset)).toEqual(video.subarray(0, metadataOffset));
});

it('replaces metadata with a free box of the same size', async () => {
  const video = buildVideo({ trackBoxes: [buildBox('meta', Buffer.alloc(100_000, LOCATION))] });
  const expectedVideo = buildVideo({ trackBoxes: [buildBox('free', Buffer.alloc(100_000))] });

  expect((await sanitizeBytes(video)).equals(expectedVideo)).toBe(true);
});

it.each([
  ["a vendor's box", buildBox('sefd', LOCATION)],
  ['a free box that an editor left behind', buildBox('free', LOCATION)],
  ['a box that extends to the end of the file', `\0\0\0\0uuid${LOCATION}`],
  ['a box after one with a 64-bit size', `\0\0\0\x01mdat\0\0\0\0\0\0\0\x10\0\0\0\x1audta${LOCATION}`],
  ['a trailer that is no box', `trailer: ${LOCATION}`],
])('removes the location from %s', async (_, trailer) => {
  expect((await sanitizeBytes(buildVideo({ trailer }))).includes(LOCATION)).toBe(false);
});

it('rejects a GPS track, which it cannot remove', async () => {
  await expect(sanitizeBytes(buildVideo({ format: 'gpmd' }))).rejects.toMatchObject({
    code: 'video_has_location_track',
  });
});

it.each([
  ['is truncated', buildVideo().subarray(0, -1)],
  ['has no track', buildBox('ftyp', 'isom')],
  ['has over 10,000 boxes', buildVideo({ trailer: Buffer.alloc(80_000, buildBox('free')) })],
])('rejects a video that %s', async (_, video) => {
  await expect(sanitizeBytes(video)).rejects.toMatchObject({ code: 'unreadable_video' });
});

it('keeps a text whose start resembles a QuickTime box', async () => {
  expect(String(await sanitizeBytes('The free period is on Monday.'))).toBe('The free period is on Monday.');
});
