import { hash, verify } from '@node-rs/argon2';

/** Hashes with the library's default, Argon2id. NFKC makes an umlaut match however a keyboard composes it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes equally long without a `passwordHash`, so timing does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
