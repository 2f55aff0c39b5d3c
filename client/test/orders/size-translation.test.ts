import { translateSizeLabel } from '../../src/screens/orders/size-translation';

it.each([
  ['3인용', '3-person'],
  ['500L 미만', 'Under 500L'],
  ['높이 1m이상', 'Height 1m or more'],
  ['모든 규격', 'Any size'],
  ['1m 이상 2m 미만', undefined],
])('translates the size %s as %s', (sizeLabel, expectedText) => {
  expect(translateSizeLabel(sizeLabel)).toBe(expectedText);
});
