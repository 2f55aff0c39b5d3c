import type { PlanOptionType } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { IconName } from '../../components/ui';
import { getItemIcon } from '../orders/item-icons';

export const OPTION_ICONS: Record<PlanOptionType, IconName> = {
  sale: 'tag-outline',
  clothes_sale: 'tshirt-crew-outline',
  donation: 'hand-heart-outline',
  share: 'gift-outline',
  e_waste: 'power-plug-outline',
  sticker: 'sticker-check-outline',
};

/** By the Korean name of each entry in the grid. */
const ENTRY_ICONS = new Map(
  Object.entries<IconName>({
    '침대 프레임': 'bed-empty',
    매트리스: 'bed-double-outline',
    장롱: 'wardrobe-outline',
    서랍장: 'dresser-outline',
    화장대: 'mirror',
    행거: 'hanger',
    협탁: 'file-cabinet',
    이불: 'layers-outline',
    '헌 옷': 'tshirt-crew-outline',
    소파: 'sofa-outline',
    거실장: 'cupboard-outline',
    탁자: 'table-furniture',
    텔레비전: 'television',
    에어컨: 'air-conditioner',
    피아노: 'piano',
    냉장고: 'fridge-outline',
    김치냉장고: 'fridge-variant-outline',
    식탁: 'table-chair',
    의자: 'chair-rolling',
    전자레인지: 'microwave',
    전기밥솥: 'pot-steam-outline',
    책상: 'desk',
    책장: 'bookshelf',
    책: 'book-open-page-variant-outline',
    컴퓨터: 'desktop-tower',
    모니터: 'monitor',
    프린터: 'printer-outline',
    세탁기: 'washing-machine',
    '의류 건조기': 'tumble-dryer',
    청소기: 'vacuum-outline',
    선풍기: 'fan',
    자전거: 'bicycle',
    유모차: 'baby-carriage',
    '여행 가방': 'bag-suitcase-outline',
    신발장: 'shoe-sneaker',
    거울: 'mirror-rectangle',
  }),
);

export function getPlanItemIcon(name: string): IconName {
  return ENTRY_ICONS.get(name) ?? getItemIcon({ itemName: name, category: '' });
}
