import { MAX_INTRODUCTION_LENGTH } from '@holgabun/contracts/partners/partner-rules';
import { type Partner, partnerCoverageSchema } from '@holgabun/contracts/partners/partners';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, QueryBoundary, Screen, SubmitButton } from '../../components/ui';
import { useDraftForm } from '../../hooks/use-draft-form';
import { usePartnerAccount, useUpdateCoverage } from '../../hooks/use-partners';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { PARTNER_COVERAGE_DRAFT } from '../../store/draft-definitions/partners';
import { RegionField } from './region-field';

function CoverageForm({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const updateMutation = useUpdateCoverage();
  const { form, clearDraft } = useDraftForm({
    draft: PARTNER_COVERAGE_DRAFT,
    isEdit: true,
    schema: partnerCoverageSchema,
    defaultValues: { regions: partner.regions, introduction: partner.introduction },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'regions' });
  const saveCoverage = createSubmitHandler(form, async (coverage) => {
    await updateMutation.mutateAsync(coverage);
    clearDraft();
    screenRouter.goBack();
  });

  const footer = (
    <SubmitButton control={form.control} label={t('common.save')} onPress={saveCoverage} />
  );

  return (
    <Screen title={t('partners.coverage.title')} footer={footer}>
      <RegionField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="introduction"
        label={t('partners.business.introduction')}
        maxCharacters={MAX_INTRODUCTION_LENGTH}
        multiline
      />
    </Screen>
  );
}

export function CoverageScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePartnerAccount();
  if (query.data?.partner?.status === 'approved') {
    return <CoverageForm partner={query.data.partner} />;
  }
  return (
    <Screen title={t('partners.coverage.title')}>
      <QueryBoundary query={query}>{() => <Redirect href="/partner/status" />}</QueryBoundary>
    </Screen>
  );
}
