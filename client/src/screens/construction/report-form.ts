import {
  type CreateConstructionReportRequest,
  createConstructionReportRequestSchema,
  workPeriodSchema,
} from '@holgabun/contracts/construction/construction';
import {
  CONSTRUCTION_WASTE_TYPES,
  isReportableWeight,
} from '@holgabun/contracts/construction/construction-rules';
import { describeIssue } from '@holgabun/contracts/common/errors';
import { z } from 'zod';
import type { ZodForm } from '../../hooks/use-zod-form';
import { CONSTRUCTION_REPORT_DRAFT } from '../../store/draft-definitions/construction';
import type { Prefill } from '../../store/drafts';

export type ReportFormValues = z.input<typeof createConstructionReportRequestSchema>;

export interface ReportStepProps {
  control: ZodForm<ReportFormValues, CreateConstructionReportRequest>['control'];
}

const weightLimitSchema = z.object({
  weightKg: createConstructionReportRequestSchema.shape.weightKg.refine(
    isReportableWeight,
    describeIssue('WEIGHT_LIMIT_EXCEEDED', 'must be less than 5 tons'),
  ),
});

// Each side of an intersection runs alone, so the period is checked while later steps are empty.
export const reportFormSchema: z.ZodType<CreateConstructionReportRequest, ReportFormValues> =
  createConstructionReportRequestSchema.and(workPeriodSchema).and(weightLimitSchema);

export const EMPTY_REPORT: ReportFormValues = {
  addressId: '',
  startDate: '',
  endDate: '',
  wasteTypes: [],
  weightKg: '',
  transportMethod: 'hauler',
  vehicleNo: '',
};

export function applyReportPrefill({
  addressId,
  constructionWasteType,
  formValues,
}: Prefill): Partial<ReportFormValues> {
  const wasteTypes = CONSTRUCTION_WASTE_TYPES.filter((type) => type === constructionWasteType);
  return CONSTRUCTION_REPORT_DRAFT.schema.safeParse(formValues).data ?? { addressId, wasteTypes };
}
