/** Splits a code into two groups of four for reading aloud. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function buildInviteUrl(appUrl: string, code: string): string {
  return `${appUrl}/join/${code}`;
}

/** Accepts a typed code, or a pasted invite link or message that contains one. */
export function extractInviteCode(text: string): string {
  return text.match(/\/join\/(\w+)/)?.[1] ?? text.trim();
}
