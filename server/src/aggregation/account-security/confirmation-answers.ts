import { parseRegion } from '@holgabun/contracts/addresses/address-text';
import { isLotAddress, parseStreetAddress } from '@holgabun/contracts/addresses/street-address';

function normalizeAnswer(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** For a lot address, the result is its 리 or else its neighbourhood. */
function parseRoadName(addressText: string): string {
  const street = parseStreetAddress(parseRegion(addressText).remainder);
  const areaName = street.villageName || street.neighborhoodName;
  return normalizeAnswer(isLotAddress(street) ? areaName : street.name);
}

/** Case and spaces are ignored. A road may come with its district and building number. */
export function isCorrectAnswer(
  answer: string,
  displayName: string,
  roadAddresses: string[],
): boolean {
  const roadNames = roadAddresses.map(parseRoadName).filter((name) => name !== '');
  const normalizedAnswer = normalizeAnswer(answer);
  return (
    (normalizedAnswer !== '' && normalizedAnswer === normalizeAnswer(displayName)) ||
    roadNames.includes(normalizedAnswer) ||
    roadNames.includes(parseRoadName(answer))
  );
}
