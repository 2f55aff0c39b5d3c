import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.ts';

const ALGORITHM = 'aes-256-gcm';
const KEY_ID_BYTES = 4;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = KEY_ID_BYTES + IV_BYTES;

function getKeyId(key: Buffer): Buffer {
  return createHash('sha256').update(key).digest().subarray(0, KEY_ID_BYTES);
}

/** Encrypts data at rest. The stored format is: key id, IV, ciphertext, authentication tag. */
@Injectable()
export class EncryptionService {
  constructor(private readonly config: Config) {}

  /** The first bytes of every value that the current key encrypted. */
  getCurrentKeyId(): Buffer {
    return getKeyId(this.config.encryptionKeys[0]);
  }

  encrypt(plaintext: Buffer | string): Buffer {
    const [key] = this.config.encryptionKeys;
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, iv);
    return Buffer.concat([
      getKeyId(key),
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  decrypt(encrypted: Buffer): Buffer {
    const keyId = encrypted.subarray(0, KEY_ID_BYTES);
    const key = this.config.encryptionKeys.find((candidate) => getKeyId(candidate).equals(keyId));
    if (!key) {
      throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId.toString('hex')}`);
    }
    const decipher = createDecipheriv(
      ALGORITHM,
      key,
      encrypted.subarray(KEY_ID_BYTES, HEADER_BYTES),
    );
    decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(encrypted.subarray(HEADER_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  }

  /** Reads a nullable column that holds encrypted text. */
  decryptText(encrypted: Buffer | null): string | null {
    return encrypted && this.decrypt(encrypted).toString();
  }
}
