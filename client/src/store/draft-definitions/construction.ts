import {
  CONSTRUCTION_WASTE_TYPES,
  TRANSPORT_METHODS,
} from '@holgabun/contracts/construction/construction-rules';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const CONSTRUCTION_REPORT_DRAFT = {
  name: 'construction_report',
  schema: z.object({
    addressId: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    wasteTypes: z.array(z.enum(CONSTRUCTION_WASTE_TYPES)),
    weightKg: z.string(),
    transportMethod: z.enum(TRANSPORT_METHODS),
    vehicleNo: z.string(),
    putOutDate: z.string(),
    photos: draftPhotosSchema,
  }),
  migrations: [(values: object) => ({ ...values, putOutDate: '', photos: [] })],
};
