const RESERVED_CHARACTERS = /[/\\:*?"<>|[\]^]/g;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_CODE_POINTS = 60;

/** Turns a display name into one path segment that every file system and URI parser accepts, keeping the extension. */
export function getLocalFileName(name: string): string {
  const segment = name.replace(RESERVED_CHARACTERS, '_').replace(/^\./, '_');
  const extension = /\.\w{1,10}$/.exec(segment)?.[0] ?? '';
  const stem = segment.slice(0, segment.length - extension.length);
  return Array.from(stem).slice(0, MAX_CODE_POINTS).join('') + extension;
}
