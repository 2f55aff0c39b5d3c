import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import { proposePriceRequestSchema } from '@holgabun/contracts/sales/sales';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { Button, FormTextField } from '../../components/ui';
import { useProposePrice } from '../../hooks/use-sale-assignments';
import { useZodForm } from '../../hooks/use-zod-form';
import { AmountField } from './amount-field';

export function ProposePriceButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const proposeMutation = useProposePrice(listingId);
  const form = useZodForm({
    schema: proposePriceRequestSchema,
    defaultValues: { amountKrw: '', reason: '' },
  });

  return (
    <>
      <Button
        label={t('sales.job.propose.action')}
        variant="outline"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={t('sales.job.propose.action')}
        description={t('sales.job.propose.description')}
        submitLabel={t('sales.job.propose.submit')}
        onSubmit={proposeMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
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
      </FormSheet>
    </>
  );
}
