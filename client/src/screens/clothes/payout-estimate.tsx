import { calculateClothesPayout } from '@holgabun/contracts/clothes/clothes-rules';
import { kilogramsSchema, parseGrams } from '@holgabun/contracts/common/weight';
import type { ReactNode } from 'react';
import { SummaryRow } from '../../components/ui';
import { formatMoney } from '../../localization/formatters';

interface PayoutEstimateProps {
  label: string;
  /** As typed. An invalid weight counts as 0 kg. */
  kilograms: number | string;
  ratePerKg: number;
}

export function PayoutEstimate({ label, kilograms, ratePerKg }: PayoutEstimateProps): ReactNode {
  const grams = kilogramsSchema.safeParse(kilograms).success ? parseGrams(kilograms) : 0;
  return (
    <SummaryRow
      label={label}
      value={formatMoney(calculateClothesPayout(grams, ratePerKg))}
      isEmphasized
    />
  );
}
