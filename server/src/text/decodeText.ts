import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a file by its content, because charset declarations are often missing or wrong. */
export function decodeText(bytes: Buffer): string {
  return iconv.decode(bytes, chardet.detect(bytes) ?? 'utf-8');
}
