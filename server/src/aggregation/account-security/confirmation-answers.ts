import { parseRegion, parseStreetAddress } from '@holgabun/contracts/addresses/address-text';

function normalizeAnswer(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** For a lot address, the result is the neighbourhood. */
function parseRoadName(addressText: string): string {
  return normalizeAnswer(parseStreetAddress(parseRegion(addressText).remainder).name);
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
