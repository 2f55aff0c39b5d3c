import { getItemIcon } from '../../src/components/item-icons';

it.each([
  ['가죽 소파', 'sofa-outline'],
  ['김치냉장고', 'fridge-variant-outline'],
  ['가방류', 'bag-suitcase-outline'],
  ['TV받침대', 'table-furniture'],
  ['탁구대(의자 포함)', 'package-variant-closed'],
])('gives %s the icon %s', (name, expectedIcon) => {
  expect(getItemIcon(name)).toBe(expectedIcon);
});
