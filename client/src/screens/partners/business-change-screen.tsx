import { formatPhone } from '@holgabun/contracts/common/phone';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { businessDetailsSchema, type Partner } from '@holgabun/contracts/partners/partners';
import { Redirect } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryBoundary, Screen, SubmitButton } from '../../components/ui';
import { useDraftForm } from '../../hooks/use-draft-form';
import { usePartnerAccount, useSubmitBusinessChange } from '../../hooks/use-partners';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { PARTNER_CHANGE_DRAFT } from '../../store/draft-definitions/partners';
import { BusinessFields, KindsField } from './business-fields';

function BusinessChangeForm({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const submitMutation = useSubmitBusinessChange();
  const {
    kinds,
    businessName,
    businessNo,
    businessAddress,
    businessPhone,
    businessEmail,
    mailOrderNo,
  } = partner.pendingChange ?? partner;
  const { form, clearDraft } = useDraftForm({
    draft: PARTNER_CHANGE_DRAFT,
    isEdit: true,
    schema: businessDetailsSchema,
    defaultValues: {
      kinds,
      businessName,
      businessNo: formatBusinessNo(businessNo),
      businessAddress,
      businessPhone: formatPhone(businessPhone),
      businessEmail,
      mailOrderNo,
    },
  });
  const addableKinds = PARTNER_KINDS.filter((kind) => !partner.kinds.includes(kind));

  const submitChange = createSubmitHandler(form, async (details) => {
    await submitMutation.mutateAsync(details);
    clearDraft();
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton
      control={form.control}
      label={t('partners.change.submit')}
      onPress={submitChange}
    />
  );

  return (
    <Screen title={t('partners.change.title')} footer={footer}>
      <Notice message={t('partners.change.explanation')} />
      <FormProvider {...form}>
        {addableKinds.length > 0 && (
          <KindsField label={t('partners.change.addKinds')} kinds={addableKinds} />
        )}
        <BusinessFields />
      </FormProvider>
    </Screen>
  );
}

export function BusinessChangeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePartnerAccount();
  if (query.data?.partner?.status === 'approved') {
    return <BusinessChangeForm partner={query.data.partner} />;
  }
  return (
    <Screen title={t('partners.change.title')}>
      <QueryBoundary query={query}>{() => <Redirect href="/partner/status" />}</QueryBoundary>
    </Screen>
  );
}
