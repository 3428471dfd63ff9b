import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../http/errors.ts';
import { convertImage, type ImageFormat, type ImageSize } from './images.ts';
import { eraseVideoMetadata } from './videos.ts';

const BINARY_MIME = 'application/octet-stream';
const SCRIPTABLE_EXTENSION = /\.([msx]?html?|xht|mht|svgz?|xml|webarchive)$/i;
const PLAIN_TEXT_EXTENSION = /\.(txt|md|csv)$/i;
const IMAGE_EXTENSION = /\.(jpe?g|a?png|webp|gif|avif|hei[cf])$/i;

const OUTPUT_FORMATS_BY_MIME: Record<string, ImageFormat> = {
  'image/jpeg': 'jpeg',
  'image/avif': 'webp',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/gif': 'webp',
};

// Cameras write these with a location, which sharp cannot remove because it cannot decode them.
const UNDECODABLE_PHOTO_MIME = /^image\/(hei[cf]|x-(adobe|canon|fujifilm|nikon|olympus|panasonic|sony)-)/;
// Voice recordings share the container, and can hold a location too.
const MP4_CONTAINER_MIME = /^(video|audio)\/(mp4|quicktime|x-m4[av]|3gpp2?)$/;

/** A local file that is safe to hand to other users. */
export interface SanitizedFile {
  path: string;
  name: string;
  mime: string;
  sizeBytes: number;
  image: ImageSize | null;
}

/** Never returns a type that a browser or viewer would run. */
function getDocumentMime(name: string, detectedMime: string | undefined): string {
  if (SCRIPTABLE_EXTENSION.test(name) || detectedMime === 'application/xml') {
    return BINARY_MIME;
  }
  return detectedMime ?? (PLAIN_TEXT_EXTENSION.test(name) ? 'text/plain' : BINARY_MIME);
}

function getImageName(name: string, format: ImageFormat): string {
  const extension = format === 'jpeg' ? '.jpg' : `.${format}`;
  const hasMatchingExtension = [extension, `.${format}`].some((suffix) => name.toLowerCase().endsWith(suffix));
  return hasMatchingExtension ? name : name.replace(IMAGE_EXTENSION, '') + extension;
}

/**
 * Takes the type from the bytes at `path`, never from the client.
 * A video is edited in place, and an image is converted into a file beside it.
 */
export async function sanitizeFile(path: string, name: string): Promise<SanitizedFile> {
  const { size } = await stat(path);
  if (size === 0) {
    throw new ApiError(400, 'empty_file', 'File has 0 bytes');
  }
  const detectedMime = (await fileTypeFromFile(path))?.mime;
  if (detectedMime && UNDECODABLE_PHOTO_MIME.test(detectedMime)) {
    throw new ApiError(415, 'unsupported_photo_format', `Location data cannot be removed from ${detectedMime}`);
  }
  if (detectedMime && MP4_CONTAINER_MIME.test(detectedMime)) {
    await eraseVideoMetadata(path);
  }

  const format = detectedMime && OUTPUT_FORMATS_BY_MIME[detectedMime];
  if (!format) {
    return { path, name, mime: getDocumentMime(name, detectedMime), sizeBytes: size, image: null };
  }
  const imagePath = `${path}-converted`;
  const image = await convertImage(path, format, imagePath);
  const sizeBytes = (await stat(imagePath)).size;
  return { path: imagePath, name: getImageName(name, format), mime: `image/${format}`, sizeBytes, image };
}
