import { MAX_INTRODUCTION_LENGTH } from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, StepHeading } from '../../../components/ui';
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
      <FormTextField
        control={control}
        name="businessName"
        label={t('partners.business.name')}
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('businessNo')}
      />
      <FormTextField
        control={control}
        name="businessNo"
        label={t('partners.business.number')}
        placeholder={t('partners.business.numberPlaceholder')}
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('businessAddress')}
      />
      <FormTextField
        control={control}
        name="businessAddress"
        label={t('partners.business.address')}
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('introduction')}
      />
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
