import type { FileHandle } from 'node:fs/promises';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;
const ZERO_CHUNK = Buffer.alloc(64 * 1024);

/** A box of an ISO base media file (MP4, MOV, M4A, 3GP). Offsets count from the start of the file. */
export interface Box {
  type: string;
  startOffset: number;
  contentOffset: number;
  endOffset: number;
  /** The declared size does not fit the parent, so the box covers the parent's remaining bytes. */
  isMalformed: boolean;
}

export async function readBox(file: FileHandle, startOffset: number, parentEndOffset: number): Promise<Box> {
  const header = Buffer.alloc(LARGE_HEADER_BYTES);
  await file.read(header, 0, header.length, startOffset);
  const sizeField = header.readUInt32BE(0);
  const isLarge = sizeField === SIZE_IN_64_BITS;
  const sizeBytes = isLarge ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField;
  const contentOffset = startOffset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const endOffset = sizeField === SIZE_TO_END ? parentEndOffset : startOffset + sizeBytes;
  const isMalformed = endOffset < contentOffset || endOffset > parentEndOffset;
  return {
    type: header.toString('latin1', 4, HEADER_BYTES),
    startOffset,
    contentOffset,
    endOffset: isMalformed ? parentEndOffset : endOffset,
    isMalformed,
  };
}

export async function* readChildBoxes(
  file: FileHandle,
  parent: Pick<Box, 'contentOffset' | 'endOffset'>,
): AsyncGenerator<Box> {
  let offset = parent.contentOffset;
  while (offset + HEADER_BYTES <= parent.endOffset) {
    const box = await readBox(file, offset, parent.endOffset);
    yield box;
    offset = box.endOffset;
  }
}

/** Overwrites `box` with an empty `free` box of the same size, so that the file's sample offsets stay valid. */
export async function eraseBox(file: FileHandle, { startOffset, endOffset }: Box): Promise<void> {
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(endOffset - startOffset);
  header.write('free', 4);
  await file.write(header, 0, HEADER_BYTES, startOffset);
  for (let offset = startOffset + HEADER_BYTES; offset < endOffset; offset += ZERO_CHUNK.length) {
    await file.write(ZERO_CHUNK, 0, Math.min(ZERO_CHUNK.length, endOffset - offset), offset);
  }
}
