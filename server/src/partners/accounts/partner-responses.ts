import { calculateRating } from '@holgabun/contracts/partners/partner-rules';
import type {
  Partner,
  PartnerProfile,
  PartnerSummary,
} from '@holgabun/contracts/partners/partners';
import type { PartnerEntity } from './partner.entity.ts';

export function toPartnerSummary(partner: PartnerEntity): PartnerSummary {
  return {
    id: partner.id,
    businessName: partner.isClosed ? '' : partner.businessName,
    rating: calculateRating(partner.ratingSum, partner.reviewCount),
    reviewCount: partner.reviewCount,
    isVerified: partner.status === 'approved',
  };
}

export function toPartnerProfile(partner: PartnerEntity): PartnerProfile {
  return {
    ...toPartnerSummary(partner),
    businessNo: partner.businessNo,
    businessAddress: partner.businessAddress,
    businessPhone: partner.businessPhone,
    businessEmail: partner.businessEmail,
    mailOrderNo: partner.mailOrderNo,
    representativeName: partner.representativeName,
    introduction: partner.introduction,
    regions: partner.regions,
    kinds: partner.kinds,
    verification: partner.verification,
  };
}

export function toPartner(partner: PartnerEntity): Partner {
  return {
    ...toPartnerProfile(partner),
    userId: partner.userId,
    status: partner.status,
    statusReason: partner.statusReason,
    recordCheckDate: partner.recordCheckDate,
    pendingChange: partner.pendingChange,
    changeRejectionReason: partner.changeRejectionReason,
    createdAt: partner.createdAt.toISOString(),
  };
}
