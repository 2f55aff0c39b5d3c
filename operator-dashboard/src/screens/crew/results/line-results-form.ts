import type { LineFailure, LineResult } from '@holgabun/contracts/collections/visits';
import {
  COLLECTION_FAILURE_REASONS,
  collectionFailureSchema,
  type OrderLine,
  orderLineRequestSchema,
  orderLineSchema,
} from '@holgabun/contracts/orders/orders';
import { z } from 'zod';
import type { ZodForm } from '../../../hooks/use-zod-form';

export const LINE_OUTCOMES = ['collected', ...COLLECTION_FAILURE_REASONS] as const;

const lineValuesSchema = z.object({
  line: orderLineSchema,
  outcome: z.enum(LINE_OUTCOMES),
  note: collectionFailureSchema.shape.note,
  /** A JPEG file in base64, or empty. */
  photo: z.string(),
  /** Empty when the crew leaves the choice to the resident. */
  correctFeeItemId: z.string(),
  correctQty: orderLineRequestSchema.shape.qty,
});
type LineValues = z.infer<typeof lineValuesSchema>;

export const lineResultsFormSchema = z.object({ lines: z.array(lineValuesSchema) });
export type LineResultsForm = ZodForm<
  z.input<typeof lineResultsFormSchema>,
  z.output<typeof lineResultsFormSchema>
>;

export function getDefaultLineValues(line: OrderLine): LineValues {
  return {
    line,
    outcome: line.collectionFailure?.reason ?? 'collected',
    note: line.collectionFailure?.note ?? '',
    photo: '',
    correctFeeItemId: line.sizeCorrection?.feeItemId ?? '',
    correctQty: line.sizeCorrection?.qty ?? line.qty,
  };
}

export function buildLineResult(
  { id, feeItemId, qty }: OrderLine,
  failure: LineFailure | null,
): LineResult {
  return { lineId: id, feeItemId, qty, failure };
}

/** The photo of an earlier failure stays unless the crew takes a new one. */
export function toLineResult({
  line,
  outcome,
  note,
  correctFeeItemId,
  correctQty,
}: LineValues): LineResult {
  if (outcome === 'collected') {
    return buildLineResult(line, null);
  }
  const hasCorrection = outcome === 'wrong_size' && correctFeeItemId !== '';
  return buildLineResult(line, {
    reason: outcome,
    note,
    photoIds: line.collectionFailure?.photoIds ?? [],
    correctItem: hasCorrection ? { feeItemId: correctFeeItemId, qty: correctQty } : undefined,
  });
}
