import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import { proposePriceRequestSchema } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/amount-field';
import { FormSheetButton } from '../../components/form-sheet-button';
import { FormTextField } from '../../components/ui';
import { useProposePrice } from '../../hooks/use-sale-assignments';
import { useZodForm } from '../../hooks/use-zod-form';

export function ProposePriceButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const proposeMutation = useProposePrice(listingId);
  const form = useZodForm({
    schema: proposePriceRequestSchema,
    defaultValues: { amountKrw: '', reason: '' },
  });

  return (
    <FormSheetButton
      label={t('sales.job.propose.action')}
      variant="outline"
      size="small"
      form={form}
      description={t('sales.job.propose.description')}
      submitLabel={t('sales.job.propose.submit')}
      onSubmit={proposeMutation.mutateAsync}
    >
      <AmountField
        control={form.control}
        name="amountKrw"
        label={t('sales.proposal.proposedPrice')}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('sales.job.propose.reason')}
        placeholder={t('sales.job.propose.reasonPlaceholder')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheetButton>
  );
}
