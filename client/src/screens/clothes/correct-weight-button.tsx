import {
  type ClothesAssignment,
  correctWeightRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import { isWeightFarFromEstimate } from '@holgabun/contracts/clothes/clothes-rules';
import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import { parseGrams } from '@holgabun/contracts/common/weight';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheetButton } from '../../components/form-sheet-button';
import { FormTextField, Notice } from '../../components/ui';
import { useCorrectWeight } from '../../hooks/use-clothes-assignments';
import { useRecordForm } from '../../hooks/use-zod-form';
import { formatWeight } from '../../localization/formatters';
import { PayoutEstimate } from './payout-estimate';

export function CorrectWeightButton({ pickup }: { pickup: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const correctMutation = useCorrectWeight(pickup.id);
  const form = useRecordForm({
    schema: correctWeightRequestSchema,
    values: { actualKg: String(pickup.actualKg), reason: '' },
  });
  const typedKg = useWatch({ control: form.control, name: 'actualKg' });

  return (
    <FormSheetButton
      label={t('clothes.correction.action')}
      variant="outline"
      size="small"
      form={form}
      description={t('clothes.correction.description')}
      submitLabel={t('clothes.correction.submit')}
      onSubmit={correctMutation.mutateAsync}
    >
      <FormTextField
        control={form.control}
        name="actualKg"
        label={t('clothes.weighing.weight')}
        suffix="kg"
        keyboardType="decimal-pad"
      />
      {isWeightFarFromEstimate(parseGrams(typedKg), parseGrams(pickup.estKg)) && (
        <Notice
          tone="warning"
          message={t('clothes.weighing.farFromEstimate', { weight: formatWeight(pickup.estKg) })}
        />
      )}
      <PayoutEstimate
        label={t('clothes.weighing.payout')}
        kilograms={typedKg}
        ratePerKg={pickup.ratePerKg}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('clothes.correction.reason')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheetButton>
  );
}
