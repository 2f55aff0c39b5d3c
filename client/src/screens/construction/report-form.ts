import {
  type CreateConstructionReportRequest,
  createConstructionReportRequestSchema,
  workPeriodSchema,
} from '@holgabun/contracts/construction';
import {
  CONSTRUCTION_WASTE_TYPES,
  isReportableWeight,
  TRANSPORT_METHODS,
} from '@holgabun/contracts/construction-rules';
import { describeIssue } from '@holgabun/contracts/errors';
import { z } from 'zod';
import type { ZodForm } from '../../hooks/use-zod-form';
import type { DraftDefinition } from '../../store/drafts';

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

export const REPORT_DRAFT: DraftDefinition<ReportFormValues> = {
  name: 'construction_report',
  version: 1,
  draftSchema: z.object({
    addressId: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    wasteTypes: z.array(z.enum(CONSTRUCTION_WASTE_TYPES)),
    weightKg: z.string(),
    transportMethod: z.enum(TRANSPORT_METHODS),
    vehicleNo: z.string(),
  }),
};
