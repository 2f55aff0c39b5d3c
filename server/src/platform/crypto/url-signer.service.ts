import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../clock.ts';
import { Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';
import { isValidSignature, signMessage } from './signatures.ts';

export const signedUrlQuerySchema = z.object({
  expires: z.string().default(''),
  signature: z.string().default(''),
});
export type SignedUrlQuery = z.infer<typeof signedUrlQuerySchema>;

/** Signs the URLs of files that open without a bearer token, such as photos and receipts. */
@Injectable()
export class UrlSigner {
  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  signPath(path: string, expiresAt: Date): string {
    const expires = expiresAt.getTime();
    const signature = signMessage(this.config.signingSecret, `${path} ${expires}`);
    return `${path}?expires=${expires}&signature=${signature}`;
  }

  verifyPath(path: string, { expires, signature }: SignedUrlQuery): void {
    const isSigned = isValidSignature(this.config.signingSecret, `${path} ${expires}`, signature);
    if (!isSigned || Number(expires) <= this.clock.now().getTime()) {
      throw new ApiError('NOT_FOUND', 'the link is expired or its signature is invalid');
    }
  }
}
