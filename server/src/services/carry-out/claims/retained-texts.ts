import type { EncryptionService } from '../../../platform/crypto/encryption.service.ts';
import type { ClaimEntity } from './claim.entity.ts';

type ClaimTexts = Pick<ClaimEntity, 'reason' | 'response' | 'rejectionReason'>;

/** Includes the texts that a purge moved to `encryptedTexts`. Only operators may read the result. */
export function readClaimTexts(encryption: EncryptionService, claim: ClaimEntity): ClaimTexts {
  const json = encryption.decryptText(claim.encryptedTexts);
  const retainedTexts: ClaimTexts = json ? JSON.parse(json) : claim;
  return {
    reason: retainedTexts.reason,
    // A claim that was pending at the purge can receive these afterwards.
    response: claim.response ?? retainedTexts.response,
    rejectionReason:
      claim.status === 'rejected' ? (claim.rejectionReason ?? retainedTexts.rejectionReason) : null,
  };
}

export function encryptClaimTexts(encryption: EncryptionService, claim: ClaimEntity): Buffer {
  return encryption.encrypt(JSON.stringify(readClaimTexts(encryption, claim)));
}
