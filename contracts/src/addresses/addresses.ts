import { z } from 'zod';
import { addressSnapshotSchema } from './address-snapshot.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';

/** The whole address book fits in one page of the default size. */
export const MAX_ADDRESS_COUNT = 20;
export const MAX_ADDRESS_LABEL_LENGTH = 20;
const MAX_ROAD_ADDRESS_LENGTH = 150;
const MAX_UNIT_DETAIL_LENGTH = 50;

const addressFieldsSchema = z.object({
  label: createTextSchema({ min: 1, max: MAX_ADDRESS_LABEL_LENGTH }),
  roadAddress: createTextSchema({ min: 1, max: MAX_ROAD_ADDRESS_LENGTH }),
  unitDetail: createTextSchema({ min: 0, max: MAX_UNIT_DETAIL_LENGTH }),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const createAddressRequestSchema = addressFieldsSchema.partial({ unitDetail: true });
export type CreateAddressRequest = z.infer<typeof createAddressRequestSchema>;

export const updateAddressRequestSchema = addressFieldsSchema.partial();
export type UpdateAddressRequest = z.infer<typeof updateAddressRequestSchema>;

export const addressSchema = addressSnapshotSchema.extend({
  id: idSchema,
  userId: idSchema,
  label: z.string(),
  createdAt: instantSchema,
});
export type Address = z.infer<typeof addressSchema>;

export function formatFullAddress({
  roadAddress,
  unitDetail,
}: Pick<Address, 'roadAddress' | 'unitDetail'>): string {
  return unitDetail ? `${roadAddress}, ${unitDetail}` : roadAddress;
}
