import { donorNameSchema } from '@holgabun/contracts/donations/donations';
import { taxIdSchema } from '@holgabun/contracts/identity/tax-id';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '../../components/form-sheet';
import { TaxIdField } from '../../components/tax-id-field';
import { FormTextField, Notice, SummaryRow } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useUpdateProfile } from '../../hooks/use-profile';
import { useZodForm } from '../../hooks/use-zod-form';

interface ReceiptDetailsSheetProps {
  isVisible: boolean;
  submitLabel: string;
  title?: string;
  initialName?: string;
  /** Called once the account has a tax ID. */
  onSubmit: (donorName: string) => unknown;
  onClose: () => void;
  secondaryButton?: ReactNode;
}

/** Asks for the legal name, and for the tax ID if the account has none. Neither enters a draft. */
export function ReceiptDetailsSheet({
  initialName = '',
  onSubmit,
  ...sheetProps
}: ReceiptDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { taxId: savedTaxId } = useCurrentUser();
  const profileMutation = useUpdateProfile();
  const schema = z.object({
    donorName: donorNameSchema,
    taxId: savedTaxId ? z.string() : taxIdSchema,
  });
  const form = useZodForm({
    schema,
    defaultValues: { donorName: initialName, taxId: '' },
  });

  async function submitDetails({ donorName, taxId }: z.output<typeof schema>): Promise<void> {
    if (!savedTaxId) {
      await profileMutation.mutateAsync({ taxId });
    }
    await onSubmit(donorName);
  }

  return (
    <FormSheet
      form={form}
      title={t('donations.receipt.question')}
      description={t('donations.receipt.description')}
      onSubmit={submitDetails}
      {...sheetProps}
    >
      <FormTextField
        control={form.control}
        name="donorName"
        label={t('donations.receipt.donorName')}
        placeholder={t('donations.receipt.donorNamePlaceholder')}
        autoComplete="name"
      />
      {savedTaxId ? (
        <SummaryRow label={t('account.taxId.label')} value={savedTaxId} />
      ) : (
        <TaxIdField control={form.control} name="taxId" />
      )}
      <Notice tone="neutral" icon="lock-outline" message={t('account.taxId.privacy')} />
    </FormSheet>
  );
}
