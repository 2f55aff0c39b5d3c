import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC-SHA256 of `message` in hexadecimal. */
export function signMessage(secret: string, message: string): string {
  return createHmac('sha256', secret).update(message).digest('hex');
}

export function isValidSignature(secret: string, message: string, signature: string): boolean {
  const expected = Buffer.from(signMessage(secret, message));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
