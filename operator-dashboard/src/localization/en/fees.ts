import type * as korean from '../ko/fees';

export const fees: typeof korean.fees = {
  description: 'Residents cannot buy stickers in a district that has no table.',
  findDistrict: 'District name',
  noDistricts: 'No district matches. Change the search or the filter.',
  itemCount: 'Items',
  updatedAt: 'Last updated',
  tableTitle: 'Fees of {{district}}',
  tableDescription: 'Edits reach the app at once. Past orders keep their fees.',
  sampleNotice: 'This table holds sample fees. Importing the district’s file replaces them.',
  findItem: 'Item, size or category',
  noItems: 'This district has no table yet. Import its file, or add items one by one.',
  noMatchingItems: 'No item matches. Try another name.',
  sizeHint: 'Leave empty if the district gives no size.',
  feeHint: 'In won. Enter 0 for a free item.',
  statuses: {
    missing: 'No table',
    sample: 'Sample',
    official: 'Official',
  },
  fields: {
    itemName: 'Item',
    sizeLabel: 'Size',
    feeKrw: 'Fee',
    category: 'Category',
    provinceName: 'Province',
    districtName: 'Municipality',
    chargeType: 'Free or charged',
  },
  create: {
    label: 'Add',
    title: 'Add an item',
    description: 'Enter the name and fee as the district publishes them.',
    success: 'The item was added.',
  },
  update: {
    label: 'Save',
    title: 'Edit the item',
    description: 'The change applies to new orders.',
    success: 'The item was saved.',
  },
  delete: {
    label: 'Delete',
    title: 'Delete this item?',
    description: 'Residents can no longer select it. Past orders stay as they are.',
    success: 'The item was deleted.',
  },
};
