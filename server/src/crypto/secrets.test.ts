import { expect, it } from 'vitest';
import { decryptSecret, encryptSecret } from './secrets.ts';

const KEY = Buffer.alloc(32, 1).toString('base64');
const OTHER_KEY = Buffer.alloc(32, 2).toString('base64');

it('decrypts what it encrypted', () => {
  expect(decryptSecret(encryptSecret('pässword', KEY), KEY)).toBe('pässword');
});

it('fails to decrypt with another key', () => {
  expect(() => decryptSecret(encryptSecret('password', KEY), OTHER_KEY)).toThrow('unable to authenticate data');
});
