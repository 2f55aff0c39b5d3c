import {
  reportFieldsSchema,
  workPeriodSchema,
} from '@holgabun/contracts/construction/construction';
import {
  canTransportWeight,
  CONSTRUCTION_WASTE_TYPES,
  isReportableWeight,
  MAX_BAGGED_WEIGHT_KG,
} from '@holgabun/contracts/construction/construction-rules';
import { describeIssue } from '@holgabun/contracts/common/errors';
import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import { z } from 'zod';
import type { ZodForm } from '../../hooks/use-zod-form';
import { CONSTRUCTION_REPORT_DRAFT } from '../../store/draft-definitions/construction';
import { draftPhotosSchema } from '../../store/draft-photos';
import type { Prefill } from '../../store/drafts';

// The range of the calendar. Work may have begun before its waste is reported.
export const PAST_DAY_COUNT = 90;
export const FUTURE_DAY_COUNT = 365;

const { shape } = reportFieldsSchema;

const weightLimitSchema = z.object({
  weightKg: shape.weightKg.refine(
    isReportableWeight,
    describeIssue('WEIGHT_LIMIT_EXCEEDED', 'must be less than 5 tons'),
  ),
});

const bagLimitSchema = z
  .object({ transportMethod: shape.transportMethod, weightKg: shape.weightKg })
  .refine(({ transportMethod, weightKg }) => canTransportWeight(transportMethod, weightKg), {
    ...describeIssue(
      'BAG_CAPACITY_EXCEEDED',
      'must be hauler for this weightKg',
      MAX_BAGGED_WEIGHT_KG,
    ),
    path: ['transportMethod'],
  });

const optionalFieldsSchema = z.object({ putOutDate: z.string(), photos: draftPhotosSchema });

// Each side of an intersection runs alone, so the period is checked while later steps are empty.
export const reportFormSchema = reportFieldsSchema
  .and(workPeriodSchema)
  .and(weightLimitSchema)
  .and(bagLimitSchema)
  .and(optionalFieldsSchema);
export type ReportFormValues = z.input<typeof reportFormSchema>;

export interface ReportStepProps {
  control: ZodForm<ReportFormValues, z.output<typeof reportFormSchema>>['control'];
}

export const EMPTY_REPORT: ReportFormValues = {
  addressId: '',
  startDate: '',
  endDate: '',
  wasteTypes: [],
  weightKg: '',
  transportMethod: 'hauler',
  vehicleNo: '',
  putOutDate: '',
  photos: [],
};

/** Until the user picks a date, the form proposes the last day of work, and at the earliest tomorrow. */
export function resolvePutOutDate(
  { putOutDate, endDate }: { putOutDate: string; endDate: string },
  today: string,
): string {
  return putOutDate || (endDate > today ? endDate : addCalendarDays(today, 1));
}

export function applyReportPrefill({
  addressId,
  constructionWasteType,
  formValues,
}: Prefill): Partial<ReportFormValues> {
  const wasteTypes = CONSTRUCTION_WASTE_TYPES.filter((type) => type === constructionWasteType);
  return CONSTRUCTION_REPORT_DRAFT.schema.safeParse(formValues).data ?? { addressId, wasteTypes };
}
