import { taxIdSchema } from '@holgabun/contracts/identity/tax-id';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ConfirmButton } from '../../components/confirm-button';
import { TaxIdField } from '../../components/tax-id-field';
import { Notice, Screen, SubmitButton, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useDeleteTaxId, useUpdateProfile } from '../../hooks/use-profile';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { showSuccessToast } from '../../services/feedback';
import { SavedValuePanel } from './saved-value-panel';

const taxIdFormSchema = z.object({ taxId: taxIdSchema });

export function TaxIdScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { taxId } = useCurrentUser();
  const saveMutation = useUpdateProfile();
  const deleteMutation = useDeleteTaxId();
  const form = useZodForm({ schema: taxIdFormSchema, defaultValues: { taxId: '' } });

  const saveTaxId = createSubmitHandler(form, async (values) => {
    await saveMutation.mutateAsync(values);
    showSuccessToast(t('common.saved'));
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton control={form.control} label={t('common.save')} onPress={saveTaxId} />
  );

  return (
    <Screen title={t('account.taxId.title')} footer={footer}>
      {taxId !== null && (
        <SavedValuePanel
          icon="shield-check-outline"
          title={t('account.taxId.saved')}
          value={taxId}
          caption={t('account.taxId.savedCaption')}
        />
      )}
      <Text variant="heading" accessibilityRole="header">
        {taxId ? t('account.taxId.changeHeading') : t('account.taxId.heading')}
      </Text>
      <TaxIdField control={form.control} name="taxId" />
      <Notice tone="neutral" icon="lock-outline" message={t('account.taxId.privacy')} />
      {taxId !== null && (
        <ConfirmButton
          variant="destructive"
          size="small"
          label={t('account.taxId.delete')}
          question={t('account.taxId.deleteQuestion')}
          message={t('account.taxId.deleteMessage')}
          mutation={deleteMutation}
        />
      )}
    </Screen>
  );
}
