import type { DonationKind } from '@holgabun/contracts/donations/donation-rules';
import type { IconName } from '../../components/ui';

export const DONATION_KIND_ICONS: Record<DonationKind, IconName> = {
  clothes: 'tshirt-crew-outline',
  books: 'book-open-page-variant-outline',
};
