import { randomInt } from 'node:crypto';

// Omits 0, O, 1, I and L, which are easily confused.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;

/** Generates a random code for users to type: an invite, school or password reset code. */
export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
}
