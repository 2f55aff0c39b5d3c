import {
  type CarryOutDetail,
  createCarryOutRequestSchema,
} from '@holgabun/contracts/carry-out/carry-out';
import { MAX_FLOOR, MIN_FLOOR } from '@holgabun/contracts/carry-out/carry-out-rules';
import { describeIssue } from '@holgabun/contracts/common/errors';
import { createIntegerSchema } from '@holgabun/contracts/common/fields';
import { z } from 'zod';
import type { ZodForm } from '../../../hooks/use-zod-form';
import { draftPhotosSchema } from '../../../store/draft-photos';

/** A number pad has no minus sign, so the form has `isBasement` and a positive `floor`. */
export const requestFormSchema = createCarryOutRequestSchema
  .omit({ photoIds: true, sameDay: true })
  .extend({
    photos: draftPhotosSchema,
    isBasement: z.boolean(),
    floor: createIntegerSchema({ min: 1, max: MAX_FLOOR }),
  })
  .refine(({ isBasement, floor }) => !isBasement || -floor >= MIN_FLOOR, {
    ...describeIssue('TOO_LARGE', `a basement floor must be at most ${-MIN_FLOOR}`, -MIN_FLOOR),
    path: ['floor'],
  });
type RequestValues = z.input<typeof requestFormSchema>;
export type RequestForm = ZodForm<RequestValues, z.output<typeof requestFormSchema>>;

export const REQUEST_DEFAULTS: RequestValues = {
  items: '',
  photos: [],
  addressId: '',
  isBasement: false,
  floor: '',
  hasLift: true,
  date: '',
  timeWindow: null,
  needsDismantling: false,
  needsLadderTruck: false,
};

export function toRequestValues(request: CarryOutDetail): RequestValues {
  const {
    items,
    photos,
    addressId,
    floor,
    hasLift,
    date,
    timeWindow,
    needsDismantling,
    needsLadderTruck,
  } = request;
  return {
    items,
    photos,
    addressId,
    isBasement: floor < 0,
    floor: String(Math.abs(floor)),
    hasLift,
    date,
    timeWindow,
    needsDismantling,
    needsLadderTruck,
  };
}

export function toSignedFloor(floor: number, isBasement: boolean): number {
  return isBasement ? -floor : floor;
}

export const REQUEST_STEP_NAMES = ['items', 'location', 'date'] as const;
export const REQUEST_STEP_FIELDS = [
  ['items', 'photos'],
  ['addressId', 'floor'],
  ['date', 'timeWindow'],
] as const;
