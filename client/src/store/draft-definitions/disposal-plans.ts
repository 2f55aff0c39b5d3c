import { lineMeasurementSchema } from '@holgabun/contracts/catalog/fee-lines';
import { PLAN_OPTION_TYPES } from '@holgabun/contracts/disposal-plans/plan-rules';
import { namedEntrySchema } from '@holgabun/contracts/disposal-plans/proposals';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

const unitLineSchema = z.object({
  feeItemId: z.string(),
  qty: z.number(),
  measurement: lineMeasurementSchema.nullish(),
});

const planItemSchema = namedEntrySchema.extend({
  key: z.string(),
  qty: z.number(),
  /** Null takes the proposal's best option. */
  chosenOptionType: z.enum(PLAN_OPTION_TYPES).nullable(),
  /** The sticker lines of one piece. Null until a size is chosen; empty for no sticker. */
  unitLines: z.array(unitLineSchema).nullable(),
  photos: draftPhotosSchema,
});

export const PLAN_DRAFT = {
  name: 'disposal_plan',
  schema: z.object({
    addressId: z.string(),
    deadlineDate: z.string(),
    typedList: z.string(),
    items: z.array(planItemSchema),
    isSharingUnsold: z.boolean(),
    putOutLocation: z.string(),
    isCarryOutRequested: z.boolean(),
    access: z.object({ floor: z.number(), hasLift: z.boolean() }),
  }),
  migrations: [
    ({ wantsCarryOut, ...values }: Record<string, unknown>) => ({
      ...values,
      isCarryOutRequested: wantsCarryOut,
    }),
  ],
};
