import { MAX_INTRODUCTION_LENGTH } from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, StepHeading } from '../../../components/ui';
import { BusinessFields } from '../business-fields';
import type { BusinessForm } from './application-form';

export function BusinessStep({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <StepHeading
        title={t('partners.application.businessTitle')}
        description={t('partners.application.businessDescription')}
      />
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
      <FormTextField
        control={control}
        name="introduction"
        label={t('partners.business.introduction')}
        placeholder={t('partners.business.introductionPlaceholder')}
        maxCharacters={MAX_INTRODUCTION_LENGTH}
        multiline
      />
    </>
  );
}
