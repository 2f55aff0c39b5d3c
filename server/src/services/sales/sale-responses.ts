import type { Photo } from '@holgabun/contracts/common/photos';
import { getCurrentSaleStatus } from '@holgabun/contracts/sales/sale-rules';
import type { SaleItem, SaleListing, SaleTerms } from '@holgabun/contracts/sales/sales';
import { toVisit } from '../../partners/payouts/trade.ts';
import type { SaleListingEntity } from './sale-listing.entity.ts';

export function toSaleItem(listing: SaleListingEntity, photos: Photo[], now: Date): SaleItem {
  return {
    id: listing.id,
    category: listing.category,
    brand: listing.brand,
    ageYears: listing.ageYears,
    condition: listing.condition,
    qty: listing.qty,
    description: listing.description,
    photos,
    status: getCurrentSaleStatus(listing, now),
    closesAt: listing.closesAt.toISOString(),
    createdAt: listing.createdAt.toISOString(),
  };
}

export function toSaleTerms(listing: SaleListingEntity, now: Date): SaleTerms {
  const { priceKrw, proposedPriceKrw, collectionDate, collectionSlot } = listing;
  return { ...toVisit(listing, now), priceKrw, proposedPriceKrw, collectionDate, collectionSlot };
}

export function toSaleListing(listing: SaleListingEntity, photos: Photo[], now: Date): SaleListing {
  const { userId, addressId, address, photoIds, bidCount, hasWithdrawnBid } = listing;
  return {
    ...toSaleItem(listing, photos, now),
    ...toSaleTerms(listing, now),
    userId,
    addressId,
    address,
    photoIds,
    bidCount,
    hasWithdrawnBid,
  };
}
