import { z } from 'zod';
import { districtCodeSchema } from '../common/fields.ts';

/** The copy of an address that a record keeps, so that editing the address book changes no record. */
export const addressSnapshotSchema = z.object({
  roadAddress: z.string(),
  unitDetail: z.string(),
  lat: z.number(),
  lng: z.number(),
  districtCode: districtCodeSchema,
  /** The municipality, such as 강남구. */
  districtName: z.string(),
  /** The 읍면동, such as 역삼동. With `districtName`, it is all that strangers may see. */
  neighborhood: z.string(),
  isCapital: z.boolean(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;
