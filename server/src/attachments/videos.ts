import { open, type FileHandle } from 'node:fs/promises';
import { ApiError } from '../http/errors.ts';
import { eraseBox, readBox, readChildBoxes, type Box } from './mp4Boxes.ts';

// Bounds the number of reads. A fragmented recording has about two boxes for each second.
const MAX_BOX_COUNT = 10_000;

// Vendors store a location in udta, meta, uuid and boxes of their own, so this lists what stays.
const PLAYBACK_TYPES_BY_PARENT: Record<string, string[]> = {
  root: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'styp', 'sidx'],
  moov: ['mvhd', 'iods', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'tref', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
};
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl'];

// GoPro, 360-degree cameras and DJI interleave these GPS tracks with the video samples.
const TELEMETRY_FORMATS = ['gpmd', 'camm', 'djmd'];
const SAMPLE_ENTRY_OFFSET = 8;

interface BoxPartition {
  playbackBoxes: Box[];
  metadataBoxes: Box[];
}

async function partitionBoxes(file: FileHandle): Promise<BoxPartition> {
  const playbackBoxes: Box[] = [];
  const metadataBoxes: Box[] = [];
  const parentQueue = [{ type: 'root', contentOffset: 0, endOffset: (await file.stat()).size }];
  for (const parent of parentQueue) {
    for await (const box of readChildBoxes(file, parent)) {
      if (playbackBoxes.length + metadataBoxes.length === MAX_BOX_COUNT) {
        throw new ApiError(422, 'unreadable_video', `Video has more boxes than MAX_BOX_COUNT ${MAX_BOX_COUNT}`);
      }
      if (PLAYBACK_TYPES_BY_PARENT[parent.type]?.includes(box.type) === false) {
        metadataBoxes.push(box);
        continue;
      }
      playbackBoxes.push(box);
      if (CONTAINER_TYPES.includes(box.type)) {
        parentQueue.push(box);
      }
    }
  }
  return { playbackBoxes, metadataBoxes };
}

async function requireSupportedTracks(file: FileHandle, playbackBoxes: Box[]): Promise<void> {
  const sampleDescriptions = playbackBoxes.filter(({ type }) => type === 'stsd');
  if (sampleDescriptions.length === 0 || playbackBoxes.some(({ isMalformed }) => isMalformed)) {
    throw new ApiError(422, 'unreadable_video', 'Video has no track, or a box that exceeds its parent');
  }
  for (const { contentOffset, endOffset } of sampleDescriptions) {
    const { type: format } = await readBox(file, contentOffset + SAMPLE_ENTRY_OFFSET, endOffset);
    if (TELEMETRY_FORMATS.includes(format)) {
      throw new ApiError(415, 'video_has_location_track', `Location data cannot be removed from track ${format}`);
    }
  }
}

/** Erases in place every box that playback does not need, and therefore the location. */
export async function eraseVideoMetadata(path: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    const { playbackBoxes, metadataBoxes } = await partitionBoxes(file);
    // file-type also reports a text that starts with "The free" or "The wide" as a QuickTime movie.
    if (playbackBoxes.length === 0) {
      return;
    }
    await requireSupportedTracks(file, playbackBoxes);
    for (const box of metadataBoxes) {
      await eraseBox(file, box);
    }
  } finally {
    await file.close();
  }
}
