import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type {
  OperatorUser,
  ReattachAccountRequest,
} from '@holgabun/contracts/support/operator-users';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import type { UserEntity } from '../../../identity/users/user.entity.ts';
import { UsersService } from '../../../identity/users/users.service.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { lockAccountChanges } from '../../../platform/database/account-changes-lock.ts';
import { PhoneNumbersService } from '../../account-security/phone-numbers.service.ts';

@Injectable()
export class OperatorUsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly auditLog: AuditLogService,
    private readonly partners: PartnersService,
    private readonly phoneNumbers: PhoneNumbersService,
    private readonly users: UsersService,
  ) {}

  async getUser(id: string): Promise<OperatorUser> {
    const user = await this.users.getUserEntity(this.dataSource.manager, id);
    const profile = user.deletionRequestedAt ? null : await this.buildProfile(user);
    return { id, profile, createdAt: user.createdAt.toISOString() };
  }

  reattachAccount(
    operatorId: string,
    userId: string,
    { phone, shouldDetachHolder }: ReattachAccountRequest,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const holder = await this.users.lockUserByPhone(manager, phone);
      const otherHolder = holder?.id === userId ? null : holder;
      if (otherHolder && shouldDetachHolder) {
        await this.phoneNumbers.detachAccount(manager, otherHolder);
      }
      await this.phoneNumbers.reattachAccount(manager, userId, phone);

      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'reattach',
        targetType: 'user',
        targetId: userId,
      });
      if (otherHolder) {
        await this.auditLog.recordAction(manager, {
          operatorId,
          action: 'detach',
          targetType: 'user',
          targetId: otherHolder.id,
        });
      }
    });
  }

  private async buildProfile(user: UserEntity): Promise<OperatorUser['profile']> {
    const { manager } = this.dataSource;
    const { id: userId, displayName, phone, formerPhone, language } = user;
    const addresses = await this.addresses.listAllAddresses(manager, userId);
    const partner = await this.partners.findPartner(manager, userId);
    return {
      displayName,
      phone,
      formerPhone,
      language,
      addresses: addresses.map(formatFullAddress),
      partner: partner && { type: 'partner', id: partner.id, name: partner.businessName },
      lastActiveAt: user.lastActiveAt.toISOString(),
    };
  }
}
