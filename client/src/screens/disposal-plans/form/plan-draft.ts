import { describeIssue } from '@holgabun/contracts/common/errors';
import { idSchema } from '@holgabun/contracts/common/fields';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import { PUT_OUT_LOCATION_PRESETS, putOutLocationSchema } from '@holgabun/contracts/orders/orders';
import { z } from 'zod';
import { type DraftForm, useDraftForm } from '../../../hooks/use-draft-form';
import type { ZodForm } from '../../../hooks/use-zod-form';
import { PLAN_DRAFT } from '../../../store/draft-definitions/disposal-plans';
import { getServerNow } from '../../../store/server-time';
import { DEFAULT_ACCESS } from '../access-fields';

export type PlanDraft = z.infer<typeof PLAN_DRAFT.schema>;
export type DraftItem = PlanDraft['items'][number];
export type PlanForm = ZodForm<PlanDraft>;

const schema = PLAN_DRAFT.schema.extend({
  addressId: idSchema,
  deadlineDate: z
    .string()
    .refine(
      (date) => date >= getPickupDateRange(getServerNow()).minDate,
      describeIssue('PLAN_DEADLINE_OUT_OF_RANGE', 'must be tomorrow or later in Seoul'),
    ),
  // Text that is still in the field names items that the plan would leave out.
  typedList: z.string().trim().max(0),
  putOutLocation: putOutLocationSchema,
});

const DEFAULT_VALUES: PlanDraft = {
  addressId: '',
  deadlineDate: '',
  typedList: '',
  items: [],
  isSharingUnsold: true,
  putOutLocation: PUT_OUT_LOCATION_PRESETS.frontDoor,
  isCarryOutRequested: false,
  access: DEFAULT_ACCESS,
};

export function usePlanDraft(): DraftForm<PlanDraft, PlanDraft> {
  return useDraftForm({
    draft: PLAN_DRAFT,
    schema,
    defaultValues: DEFAULT_VALUES,
    applyPrefill: ({ formValues }) => PLAN_DRAFT.schema.partial().safeParse(formValues).data ?? {},
  });
}
