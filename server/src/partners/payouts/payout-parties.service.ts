import {
  type Debtor,
  debtorSchema,
  OUTSTANDING_PAYOUT_STATUSES,
  type Payee,
  payeeSchema,
} from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { UsersService } from '../../identity/users/users.service.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import type { PartnerEntity } from '../accounts/partner.entity.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { PayoutEntity } from './payout.entity.ts';

/**
 * The payee and the debtor of a payout, read from the accounts or from the payout's encrypted copy.
 */
@Injectable()
export class PayoutPartiesService {
  constructor(
    private readonly encryption: EncryptionService,
    private readonly partners: PartnersService,
    private readonly users: UsersService,
  ) {}

  async getPayee(manager: EntityManager, payout: PayoutEntity): Promise<Payee> {
    return this.decryptPayee(payout) ?? (await this.readPayee(manager, payout.userId));
  }

  async getDebtor(manager: EntityManager, payout: PayoutEntity): Promise<Debtor> {
    const partner = await this.partners.getPartner(manager, payout.partnerId);
    return this.decryptDebtor(payout) ?? (await this.readDebtor(manager, partner));
  }

  decryptPayee({ encryptedPayee }: PayoutEntity): Payee | null {
    const json = this.encryption.decryptText(encryptedPayee);
    return json === null ? null : payeeSchema.parse(JSON.parse(json));
  }

  decryptDebtor({ encryptedDebtor }: PayoutEntity): Debtor | null {
    const json = this.encryption.decryptText(encryptedDebtor);
    return json === null ? null : debtorSchema.parse(JSON.parse(json));
  }

  /** Copies the details of `userId` into each unsettled payout that they are owed or owe. */
  async retainDetails(manager: EntityManager, userId: string): Promise<void> {
    const status = Any(OUTSTANDING_PAYOUT_STATUSES);
    const payee = await this.readPayee(manager, userId);
    const encryptedPayee = this.encryption.encrypt(JSON.stringify(payee));
    await manager.update(PayoutEntity, { userId, status }, { encryptedPayee });

    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      const debtor = await this.readDebtor(manager, partner);
      const encryptedDebtor = this.encryption.encrypt(JSON.stringify(debtor));
      const unsettledConditions = [
        { partnerId: partner.id, status },
        { partnerId: partner.id, encryptedPayee: Not(IsNull()) },
      ];
      await manager.update(PayoutEntity, unsettledConditions, { encryptedDebtor });
    }
  }

  private async readPayee(manager: EntityManager, userId: string): Promise<Payee> {
    const { displayName, phone } = await this.users.getUser(manager, userId);
    const bankAccounts = await this.users.findUnmaskedBankAccounts(manager, [userId]);
    return { name: displayName, phone, bankAccount: bankAccounts.get(userId) ?? null };
  }

  private async readDebtor(manager: EntityManager, partner: PartnerEntity): Promise<Debtor> {
    const { businessName, businessNo, businessAddress, representativeName } = partner;
    const { phone } = await this.users.getUser(manager, partner.userId);
    return { businessName, businessNo, businessAddress, representativeName, phone };
  }
}
