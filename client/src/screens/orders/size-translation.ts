const WHOLE_LABELS: Record<string, string> = {
  모든규격: 'Any size',
  소형: 'Small',
  중형: 'Medium',
  대형: 'Large',
  가정용: 'Household',
  업소용: 'Commercial',
  영업용: 'Commercial',
  사무용: 'Office',
  성인용: 'For adults',
  아동용: 'For children',
  유아용: 'For infants',
  개당: 'Each',
  편수: 'Drawers on one side',
  양수: 'Drawers on both sides',
};
const DIMENSIONS: Record<string, string> = {
  높이: 'Height',
  길이: 'Length',
  폭: 'Width',
  너비: 'Width',
  가로: 'Width',
  지름: 'Diameter',
  가장긴면: 'Longest side',
};
/** `#` stands for the amount. */
const UNITS: Record<string, string> = {
  인용: '#-person',
  단: '#-tier',
  인치: '#-inch',
};
const BOUNDS: Record<string, string> = {
  이상: '# or more',
  초과: 'over #',
  이하: 'up to #',
  미만: 'under #',
  당: 'per #',
};

function createGroup(table: Record<string, string>): string {
  return Object.keys(table).join('|');
}

const MEASUREMENT_PATTERN = new RegExp(
  `^(${createGroup(DIMENSIONS)})?([\\d.,]+[a-zA-Zℓ㎝㎏㎡]*)(${createGroup(UNITS)})?(${createGroup(BOUNDS)})?$`,
);

/** Translates the usual forms of a size into English. Any other has no translation, never a partial one. */
export function translateSizeLabel(sizeLabel: string): string | undefined {
  const text = sizeLabel.replace(/\s/g, '');
  const [, dimension = '', amount, unit = '', bound = ''] = MEASUREMENT_PATTERN.exec(text) ?? [];
  if (!amount) {
    return Object.hasOwn(WHOLE_LABELS, text) ? WHOLE_LABELS[text] : undefined;
  }
  const quantity = (UNITS[unit] ?? '#').replace('#', amount);
  const phrase =
    `${DIMENSIONS[dimension] ?? ''} ${(BOUNDS[bound] ?? '#').replace('#', quantity)}`.trim();
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}
