import {
  type CreateConstructionReportRequest,
  createConstructionReportRequestSchema,
  workPeriodSchema,
} from '@holgabun/contracts/construction/construction';
import { isReportableWeight } from '@holgabun/contracts/construction/construction-rules';
import { describeIssue } from '@holgabun/contracts/common/errors';
import { z } from 'zod';
import type { ZodForm } from '../../hooks/use-zod-form';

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
