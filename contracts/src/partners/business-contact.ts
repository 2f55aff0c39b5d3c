import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, removeSeparators } from '../common/fields.ts';

// A mobile, landline or 050 number, or a nationwide number such as 1588-1234.
const BUSINESS_PHONE_PATTERN = /^(0[1-8]\d{7,10}|1[5-9]\d{6})$/;

export const businessPhoneSchema = z
  .string()
  .overwrite((text) => removeSeparators(text).replace(/^\+820?/, '0'))
  .refine(Boolean, describeIssue('REQUIRED', 'must not be empty'))
  .refine(
    (digits) => BUSINESS_PHONE_PATTERN.test(digits),
    describeIssue('INVALID_VALUE', 'must be a Korean phone number'),
  );

export const businessEmailSchema = createTextSchema({ min: 1, max: 100 }).refine(
  (text) => z.email().safeParse(text).success,
  describeIssue('INVALID_VALUE', 'must be an email address'),
);

/** The 통신판매업 신고번호. It is empty for a business that is exempt from filing. */
export const mailOrderNoSchema = createTextSchema({ min: 0, max: 40 });
