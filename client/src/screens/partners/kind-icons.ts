import type { PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { IconName } from '../../components/ui';

export const KIND_ICONS: Record<PartnerKind, IconName> = {
  carry_out: 'truck-outline',
  purchase: 'tag-outline',
  clothes: 'tshirt-crew-outline',
};
