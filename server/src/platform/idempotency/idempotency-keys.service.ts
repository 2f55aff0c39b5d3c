import { setTimeout } from 'node:timers/promises';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '@holgabun/contracts/common/idempotency';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../clock.ts';
import { Config } from '../config/config.ts';
import { EncryptionService } from '../crypto/encryption.service.ts';
import { signMessage } from '../crypto/signatures.ts';
import { ApiError } from '../http/api-error.ts';
import { JobsService } from '../queue/jobs.service.ts';
import { IdempotencyKeyEntity } from './idempotency-key.entity.ts';

// A response can hold an address or a phone number, so its row expires sooner.
const RESPONSE_LIFETIME_MS = DAY_MS;
const RESPONSE_POLL_INTERVAL_MS = 50;
const MAX_RESPONSE_POLL_COUNT = 40;

interface StoredResponse {
  body?: unknown;
}

/** Stops a repeated request whose response is stored. It never reaches the client. */
export class CompletedRequestError extends Error {
  constructor(readonly responseBody: unknown) {
    super('a request with this Idempotency-Key and body has completed');
  }
}

@Injectable()
export class IdempotencyKeysService implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly encryption: EncryptionService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_idempotency_keys',
      frequency: 'hourly',
      run: () => this.deleteExpiredKeys(),
    });
  }

  /**
   * Binds the key to `body`, and returns whether this is its first request. Throws if the handler
   * must not run, because the key has another body or a stored response. On a route that
   * `storesResponse`, a repeat waits for the first request, so that it does not overtake it.
   */
  async claimKey(id: string, body: string, storesResponse: boolean): Promise<boolean> {
    const bodyDigest = signMessage(this.config.signingSecret, `${id} ${body}`);
    if (await this.insertKey(id, bodyDigest)) {
      return true;
    }
    const key = storesResponse ? await this.pollKey(id) : await this.findKey(id);
    if (!key) {
      // The first request has been refused since the insert.
      return this.claimKey(id, body, storesResponse);
    }
    const storedResponse = this.decryptResponse(key);
    if (key.bodyDigest !== bodyDigest) {
      throw new ApiError(
        'IDEMPOTENCY_KEY_REUSED',
        'Idempotency-Key was already used with another body, so this request was not applied',
        storedResponse ? { firstResult: storedResponse.body } : { params: { recordId: id } },
      );
    }
    if (storedResponse) {
      throw new CompletedRequestError(storedResponse.body);
    }
    return false;
  }

  async storeResponse(id: string, body: unknown): Promise<void> {
    await this.manager.update(IdempotencyKeyEntity, id, {
      encryptedResponse: this.encryption.encrypt(JSON.stringify({ body })),
      expiresAt: addDuration(this.clock.now(), RESPONSE_LIFETIME_MS),
    });
  }

  /** Returns null if the key's first request is refused, or stores no response within two seconds. */
  async waitForResponse(id: string): Promise<StoredResponse | null> {
    const key = await this.pollKey(id);
    return key && this.decryptResponse(key);
  }

  async releaseKey(id: string): Promise<void> {
    await this.manager.delete(IdempotencyKeyEntity, { id, encryptedResponse: IsNull() });
  }

  private findKey(id: string): Promise<IdempotencyKeyEntity | null> {
    return this.manager.findOneBy(IdempotencyKeyEntity, { id });
  }

  /** Returns the key once it has a response or is released, or as it is after two seconds. */
  private async pollKey(id: string): Promise<IdempotencyKeyEntity | null> {
    for (let pollCount = 1; ; pollCount += 1) {
      const key = await this.findKey(id);
      if (!key || key.encryptedResponse || pollCount === MAX_RESPONSE_POLL_COUNT) {
        return key;
      }
      await setTimeout(RESPONSE_POLL_INTERVAL_MS);
    }
  }

  private decryptResponse(key: IdempotencyKeyEntity): StoredResponse | null {
    const json = this.encryption.decryptText(key.encryptedResponse);
    return json ? JSON.parse(json) : null;
  }

  /** Returns false when the key exists. */
  private async insertKey(id: string, bodyDigest: string): Promise<boolean> {
    const expiresAt = addDuration(this.clock.now(), IDEMPOTENCY_KEY_LIFETIME_MS);
    const { raw: insertedRows } = await this.manager
      .createQueryBuilder()
      .insert()
      .into(IdempotencyKeyEntity)
      .values({ id, bodyDigest, expiresAt })
      .orIgnore()
      .returning('id')
      .updateEntity(false)
      .execute();
    return insertedRows.length > 0;
  }

  private async deleteExpiredKeys(): Promise<void> {
    await this.manager.delete(IdempotencyKeyEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
  }
}
