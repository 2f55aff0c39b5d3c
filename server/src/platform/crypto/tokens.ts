import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Only this hash is stored, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
