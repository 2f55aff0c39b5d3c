import type { PlanOptionType } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { IconName } from '../../components/ui';

export const OPTION_ICONS: Record<PlanOptionType, IconName> = {
  sale: 'tag-outline',
  clothes_sale: 'tshirt-crew-outline',
  donation: 'hand-heart-outline',
  share: 'gift-outline',
  e_waste: 'power-plug-outline',
  sticker: 'sticker-check-outline',
};
