import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/errors.ts';

// Keeps a photographed A4 page readable at 175 dpi.
const MAX_IMAGE_EDGE = 2048;
const MAX_THUMBNAIL_EDGE = 720;
const MAX_INPUT_PIXELS = 120_000_000;
const PROCESSING_TIMEOUT_SECONDS = 20;

export const THUMBNAIL_MIME = 'image/webp';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

export interface ImageSize {
  width: number;
  height: number;
}

// No input is read twice, so the cache would only hold memory.
sharp.cache(false);

let lastConversion: Promise<unknown> = Promise.resolve();

/** Converts one image at a time, which bounds memory and leaves the thread pool to file access and password hashing. */
async function writeScaledImage(image: Sharp, maxEdge: number, outputPath: string): Promise<ImageSize> {
  const conversion = lastConversion.then(() =>
    image
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .timeout({ seconds: PROCESSING_TIMEOUT_SECONDS })
      .toFile(outputPath),
  );
  lastConversion = Promise.allSettled([conversion]);
  const { width, height, pageHeight } = await conversion;
  return { width, height: pageHeight ?? height };
}

/** Writes an upright, scaled-down copy without metadata, and therefore without location. */
export async function convertImage(inputPath: string, format: ImageFormat, outputPath: string): Promise<ImageSize> {
  const options = { autoOrient: true, animated: format === 'webp', limitInputPixels: MAX_INPUT_PIXELS };
  // Several phone cameras write JPEG files that decode with warnings.
  const input = sharp(inputPath, { ...options, failOn: 'truncated' });
  // Optimized JPEG coding would hold the whole image in memory.
  const image = input.toFormat(format, { optimizeCoding: false });
  return writeScaledImage(image, MAX_IMAGE_EDGE, outputPath).catch(() => {
    throw new ApiError(422, 'unreadable_image', `Image is damaged or has more than ${MAX_INPUT_PIXELS} pixels`);
  });
}

export async function createThumbnail(inputPath: string, outputPath: string): Promise<void> {
  await writeScaledImage(sharp(inputPath).webp({ quality: 70, effort: 2 }), MAX_THUMBNAIL_EDGE, outputPath);
}
