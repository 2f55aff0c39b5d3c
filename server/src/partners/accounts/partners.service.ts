import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import {
  coversDistrict,
  getCoveringRegions,
  type PartnerKind,
  type PartnerStatus,
} from '@holgabun/contracts/partners/partner-rules';
import type {
  CustomerContact,
  PartnerContact,
  PartnerProfile,
  PartnerSummary,
} from '@holgabun/contracts/partners/partners';
import { Injectable } from '@nestjs/common';
import { Any, ArrayContains, ArrayOverlap, DataSource, type EntityManager, Not } from 'typeorm';
import { lockRecord } from '../../platform/database/locks.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { PartnerEntity } from './partner.entity.ts';
import { toPartnerProfile, toPartnerSummary } from './partner-responses.ts';

interface JobRecord {
  id: string;
  userId: string;
  districtCode: string;
}

export function requireApprovedPartner<Partner extends Pick<PartnerEntity, 'status' | 'kinds'>>(
  partner: Partner | null,
  kind?: PartnerKind,
): Partner {
  if (partner?.status !== 'approved') {
    const status = partner?.status ?? 'none';
    throw new ApiError(
      'PARTNER_NOT_APPROVED',
      `partner status must be approved, received ${status}`,
    );
  }
  if (kind && !partner.kinds.includes(kind)) {
    throw new ApiError('PARTNER_NOT_APPROVED', `partner kinds must include ${kind}`);
  }
  return partner;
}

/** What the domains that partners work in need to know about them. */
@Injectable()
export class PartnersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly users: UsersService,
  ) {}

  findPartner(manager: EntityManager, userId: string): Promise<PartnerEntity | null> {
    return manager.findOneBy(PartnerEntity, { userId });
  }

  /** Ignores the partner account of `customerId`, who cannot take their own job. */
  isDistrictCovered(districtCode: string, kind: PartnerKind, customerId: string): Promise<boolean> {
    return this.dataSource.manager.existsBy(PartnerEntity, {
      status: 'approved',
      kinds: ArrayContains([kind]),
      regions: ArrayOverlap(getCoveringRegions(districtCode)),
      userId: Not(customerId),
    });
  }

  async findPartnerStatus(userId: string): Promise<PartnerStatus | null> {
    const partner = await this.findPartner(this.dataSource.manager, userId);
    return partner?.status ?? null;
  }

  async getApprovedPartner(
    manager: EntityManager,
    userId: string,
    kind?: PartnerKind,
  ): Promise<PartnerEntity> {
    return requireApprovedPartner(await this.findPartner(manager, userId), kind);
  }

  /**
   * A concurrent suspension waits for this transaction, and then withdraws what it wrote.
   * Call it before locking the assignment, which is the order in which a suspension locks them.
   */
  async lockApprovedPartner(
    manager: EntityManager,
    userId: string,
    kind: PartnerKind,
  ): Promise<PartnerEntity> {
    const partner = await manager.findOne(PartnerEntity, {
      where: { userId },
      lock: { mode: 'pessimistic_read' },
    });
    return requireApprovedPartner(partner, kind);
  }

  /** Throws a 404 for the partner's own job, one outside their regions, or one hidden by a block. */
  async assertJobVisible(
    manager: EntityManager,
    partner: PartnerEntity,
    job: JobRecord,
  ): Promise<void> {
    if (
      job.userId === partner.userId ||
      !coversDistrict(partner.regions, job.districtCode) ||
      (await this.blocks.hasBlockBetween(manager, partner.userId, job.userId))
    ) {
      throw new NotFoundError('job', job.id);
    }
  }

  getPartner(manager: EntityManager, id: string): Promise<PartnerEntity> {
    return manager.findOneByOrFail(PartnerEntity, { id });
  }

  async findPartnersById(
    manager: EntityManager,
    ids: string[],
  ): Promise<Map<string, PartnerEntity>> {
    const partners = await manager.findBy(PartnerEntity, { id: Any(ids) });
    return new Map(partners.map((partner) => [partner.id, partner]));
  }

  lockClosedPartner(manager: EntityManager, id: string): Promise<PartnerEntity> {
    return lockRecord(manager, PartnerEntity, { id, isClosed: true }, 'closed partner');
  }

  /** Takes the lock of `lockApprovedPartner` on a partner in any status. */
  lockAgainstSuspension(manager: EntityManager, id: string): Promise<PartnerEntity> {
    return manager.findOneOrFail(PartnerEntity, {
      where: { id },
      lock: { mode: 'pessimistic_read' },
    });
  }

  async getSummary(manager: EntityManager, partnerId: string): Promise<PartnerSummary> {
    return toPartnerSummary(await manager.findOneByOrFail(PartnerEntity, { id: partnerId }));
  }

  async findSummaries(
    manager: EntityManager,
    partnerIds: string[],
  ): Promise<Map<string, PartnerSummary>> {
    const partners = await manager.findBy(PartnerEntity, { id: Any(partnerIds) });
    return new Map(partners.map((partner) => [partner.id, toPartnerSummary(partner)]));
  }

  async findUserIds(manager: EntityManager, partnerIds: string[]): Promise<string[]> {
    const partners = await manager.find(PartnerEntity, {
      select: { userId: true },
      where: { id: Any(partnerIds), isClosed: false },
    });
    return partners.map((partner) => partner.userId);
  }

  async getProfile(id: string): Promise<PartnerProfile> {
    const partner = await this.dataSource.manager.findOneBy(PartnerEntity, {
      id,
      status: Any(['approved', 'suspended']),
      isClosed: false,
    });
    if (!partner) {
      throw new NotFoundError('partner', id);
    }
    return toPartnerProfile(partner);
  }

  /** Only for the customer of one of this partner's assignments. */
  async getContact(manager: EntityManager, partnerId: string): Promise<PartnerContact> {
    const partner = await manager.findOneByOrFail(PartnerEntity, { id: partnerId });
    const user = await this.users.getUser(manager, partner.userId);
    return { ...toPartnerSummary(partner), phone: user.deletionRequestedAt ? null : user.phone };
  }

  /** Only for the assigned partner. */
  async getCustomerContact(
    manager: EntityManager,
    { userId, address }: { userId: string; address: AddressSnapshot },
  ): Promise<CustomerContact> {
    const { displayName, phone, deletionRequestedAt } = await this.users.getUser(manager, userId);
    return deletionRequestedAt
      ? { displayName: null, phone: null, address: anonymizeAddress(address) }
      : { displayName, phone, address };
  }
}
