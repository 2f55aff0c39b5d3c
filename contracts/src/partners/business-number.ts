import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { removeSeparators } from '../common/fields.ts';

const CHECK_DIGIT_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Checks the ten digits of a 사업자등록번호. */
function isValidBusinessNo(digits: string): boolean {
  if (!/^\d{10}$/.test(digits) || Number(digits) === 0) {
    return false;
  }
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  const ninthProductTens = Math.floor((Number(digits[8]) * 5) / 10);
  return (weightedSum + ninthProductTens + Number(digits[9])) % 10 === 0;
}

export const businessNoSchema = z
  .string()
  .overwrite(removeSeparators)
  .refine(
    isValidBusinessNo,
    describeIssue('INVALID_BUSINESS_NO', 'must be 10 digits with a valid check digit'),
  );

export function formatBusinessNo(digits: string): string {
  return digits.replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}
