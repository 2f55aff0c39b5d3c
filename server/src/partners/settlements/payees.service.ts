import { type BankAccount, bankAccountSchema } from '@holgabun/contracts/identity/bank-account';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not, Or } from 'typeorm';
import { z } from 'zod';
import { UsersService } from '../../identity/users/users.service.ts';
import { Config } from '../../platform/config/config.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { signMessage } from '../../platform/crypto/signatures.ts';
import type { PartnerEntity } from '../accounts/partner.entity.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import type { BalanceRow } from './settlement-queries.ts';
import { SettlementEntity } from './settlement.entity.ts';

const payeeSchema = z.object({
  businessName: z.string(),
  businessNo: z.string(),
  phone: z.string(),
  bankAccount: bankAccountSchema.nullable(),
});
export type Payee = z.infer<typeof payeeSchema>;

export interface PayableBalance extends BalanceRow {
  payee: Payee;
  isClosed: boolean;
}

/**
 * The payee of a partner's settlements, read from the account or from an encrypted copy that
 * outlives it.
 */
@Injectable()
export class PayeesService {
  constructor(
    private readonly config: Config,
    private readonly encryption: EncryptionService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  encryptPayee(payee: Payee): Buffer {
    return this.encryption.encrypt(JSON.stringify(payee));
  }

  hashBankAccount(partnerId: string, bankAccount: BankAccount | null): string {
    const { bank, accountNo, holderName } = bankAccount ?? {};
    const message = JSON.stringify(['bank_account', partnerId, bank, accountNo, holderName]);
    return signMessage(this.config.signingSecret, message);
  }

  async findBankAccount(
    manager: EntityManager,
    partner: PartnerEntity,
  ): Promise<BankAccount | null> {
    const payees = await this.findCurrentPayees(manager, [partner]);
    return payees.get(partner.id)?.bankAccount ?? null;
  }

  /** Keeps the order of `rows`. */
  async addPayees(manager: EntityManager, rows: BalanceRow[]): Promise<PayableBalance[]> {
    const partners = await this.findPartners(manager, rows);
    const payees = await this.findCurrentPayees(manager, [...partners.values()]);
    return rows.flatMap((row) => {
      const payee = payees.get(row.partnerId);
      const partner = partners.get(row.partnerId);
      return payee && partner ? { ...row, payee, isClosed: partner.isClosed } : [];
    });
  }

  /** Returns a function that gives the payee that one of `settlements` had when it was created. */
  async loadBatchPayees(
    manager: EntityManager,
    settlements: SettlementEntity[],
  ): Promise<(settlement: SettlementEntity) => Payee> {
    const partners = await this.findPartners(manager, settlements);
    return (settlement) => {
      const { businessName = '', businessNo = '' } = partners.get(settlement.partnerId) ?? {};
      return (
        this.decryptPayee(settlement) ?? { businessName, businessNo, phone: '', bankAccount: null }
      );
    };
  }

  /** Copies the payee of a closed `partner` into each unsettled entry, and into each batch without one. */
  async retainPayee(
    manager: EntityManager,
    partner: PartnerEntity,
    changes: Partial<Payee> = {},
  ): Promise<void> {
    const payees = await this.findCurrentPayees(manager, [partner]);
    for (const [partnerId, payee] of payees) {
      const reservedBatches = await manager.findBy(SettlementEntity, {
        partnerId,
        status: 'reserved',
      });
      const settlementId = Or(IsNull(), Any(reservedBatches.map((batch) => batch.id)));
      await manager.update(
        LedgerEntryEntity,
        { partnerId, settlementId },
        { encryptedPayee: this.encryptPayee({ ...payee, ...changes }) },
      );
      // The account to which such a batch was paid is unknown.
      await manager.update(
        SettlementEntity,
        { partnerId, encryptedPayee: IsNull() },
        { encryptedPayee: this.encryptPayee({ ...payee, bankAccount: null }) },
      );
    }
  }

  /** For batches that are transferred, each of which keeps its own copy. */
  async eraseEntryCopies(manager: EntityManager, settlementIds: string[]): Promise<void> {
    await manager.update(
      LedgerEntryEntity,
      { settlementId: Any(settlementIds), encryptedPayee: Not(IsNull()) },
      { encryptedPayee: null },
    );
  }

  private findPartners(
    manager: EntityManager,
    rows: { partnerId: string }[],
  ): Promise<Map<string, PartnerEntity>> {
    const partnerIds = rows.map((row) => row.partnerId);
    return this.partners.findPartnersById(manager, partnerIds);
  }

  private async findCurrentPayees(
    manager: EntityManager,
    partners: PartnerEntity[],
  ): Promise<Map<string, Payee>> {
    const userIds = partners.map((partner) => partner.userId);
    const bankAccounts = await this.users.findUnmaskedBankAccounts(manager, userIds);
    const phones = await this.users.findPhones(manager, userIds);

    const payees = new Map<string, Payee>();
    for (const { id, userId, businessName, businessNo, isClosed } of partners) {
      const accountPayee = {
        businessName,
        businessNo,
        phone: phones.get(userId) ?? '',
        bankAccount: bankAccounts.get(userId) ?? null,
      };
      const retainedPayee = isClosed
        ? await this.findRetainedPayee(manager, id, businessNo === '')
        : null;
      payees.set(id, retainedPayee ?? accountPayee);
    }
    return payees;
  }

  /** A refund or a reversal can reopen a purged partner's settled balance. The last batch then has the only copy. */
  private async findRetainedPayee(
    manager: EntityManager,
    partnerId: string,
    isPurged: boolean,
  ): Promise<Payee | null> {
    const options = {
      where: { partnerId, encryptedPayee: Not(IsNull()) },
      order: { createdAt: 'DESC' },
    } as const;
    const entry = await manager.findOne(LedgerEntryEntity, options);
    const source = entry ?? (isPurged ? await manager.findOne(SettlementEntity, options) : null);
    return source && this.decryptPayee(source);
  }

  private decryptPayee({ encryptedPayee }: LedgerEntryEntity | SettlementEntity): Payee | null {
    const json = this.encryption.decryptText(encryptedPayee);
    return json === null ? null : payeeSchema.parse(JSON.parse(json));
  }
}
