import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SALT_BYTES = 16;
const KEY_BYTES = 32;
// One of OWASP's scrypt settings. It uses 16 MiB for each hash.
const SCRYPT_OPTIONS: ScryptOptions = { N: 2 ** 14, r: 8, p: 5 };

const deriveKey = promisify<string, Buffer, number, ScryptOptions, Buffer>(scrypt);

/** A hash that matches no password. Checking it makes an unknown email take as long as a known one. */
export const UNMATCHABLE_PASSWORD_HASH = randomBytes(SALT_BYTES + KEY_BYTES).toString('base64');

/** Returns the salt and the derived key in base64. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const key = await deriveKey(password.normalize('NFC'), salt, KEY_BYTES, SCRYPT_OPTIONS);
  return Buffer.concat([salt, key]).toString('base64');
}

export async function isCorrectPassword(password: string, passwordHash: string): Promise<boolean> {
  const stored = Buffer.from(passwordHash, 'base64');
  const key = await deriveKey(
    password.normalize('NFC'),
    stored.subarray(0, SALT_BYTES),
    KEY_BYTES,
    SCRYPT_OPTIONS,
  );
  return timingSafeEqual(key, stored.subarray(SALT_BYTES));
}
