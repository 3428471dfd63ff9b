import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a file by its content, because charset declarations are often missing or wrong. */
export function decodeText(bytes: Buffer): string {
  // Detection takes half a second per megabyte.
  const encoding = isUtf8(bytes) ? 'utf-8' : chardet.detect(bytes);
  return iconv.decode(bytes, encoding ?? 'utf-8');
}
