import { z } from 'zod';
import type { AddressSnapshot } from '../addresses/address-snapshot.ts';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, districtCodeSchema, expectedFieldsSchema } from '../common/fields.ts';
import { formatPhone } from '../common/phone.ts';
import { districtCalendarSchema } from './calendars.ts';

// A number with its area code, a nationwide number such as 1599-0903, or a short code such as 02-120.
const OFFICE_PHONE_PATTERN = /^(0[1-8]\d{7,9}|1[5-8]\d{6}|(0\d{1,2})?1\d{2,3})$/;

function extractPhoneDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s().\p{Pd}]/gu, '')
    .replace(/^\+820?/, '0');
}

const officePhoneSchema = createTextSchema({ min: 0, max: 20 })
  .refine(
    (text) => text === '' || OFFICE_PHONE_PATTERN.test(extractPhoneDigits(text)),
    describeIssue(
      'INVALID_VALUE',
      'must be a phone number with its area code, such as 02-3423-5973',
    ),
  )
  .overwrite((text) => formatPhone(extractPhoneDigits(text)));

const websiteUrlSchema = createTextSchema({ min: 0, max: 300 })
  .overwrite((text) => (text === '' || /^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .refine(
    (url) => url === '' || z.httpUrl().safeParse(url).success,
    describeIssue('INVALID_VALUE', 'must be an http or https URL'),
  );

/** What an operator edits apart from the calendar. An unknown text is an empty string. */
export const districtDetailsSchema = z.object({
  departmentName: createTextSchema({ min: 0, max: 50 }),
  departmentPhone: officePhoneSchema,
  websiteUrl: websiteUrlSchema,
  notice: createTextSchema({ min: 0, max: 500 }),
  putOutHours: createTextSchema({ min: 0, max: 50 }),
  isStickerSaleOpen: z.boolean(),
});
export type DistrictDetails = z.infer<typeof districtDetailsSchema>;

export const updateDistrictRequestSchema = districtDetailsSchema.partial().extend({
  expectedFields: expectedFieldsSchema,
});
export type UpdateDistrictRequest = z.infer<typeof updateDistrictRequestSchema>;

const officeSchema = z.object({ departmentName: z.string(), departmentPhone: z.string() });
export type Office = z.infer<typeof officeSchema>;

const localOfficeSchema = officeSchema.extend({
  /** The ward or 읍면동 that the office serves. */
  areaName: z.string(),
});
export type LocalOffice = z.infer<typeof localOfficeSchema>;

export const districtProfileSchema = districtDetailsSchema.extend({
  districtCode: districtCodeSchema,
  localOffices: z.array(localOfficeSchema),
  /** Null until an operator sets one. `DEFAULT_CALENDAR` then applies. */
  calendar: districtCalendarSchema.nullable(),
});
export type DistrictProfile = z.infer<typeof districtProfileSchema>;

/** Returns the local office that serves `address`, or else the district's department. */
export function selectOffice(
  profile: DistrictProfile,
  { neighborhood, roadAddress }: Pick<AddressSnapshot, 'neighborhood' | 'roadAddress'>,
): Office {
  const areaNames = [neighborhood, ...roadAddress.split(' ')];
  return profile.localOffices.find(({ areaName }) => areaNames.includes(areaName)) ?? profile;
}
