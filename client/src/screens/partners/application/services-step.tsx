import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '../../../components/ui';
import { KindsField } from '../business-fields';
import { RegionField } from '../region-field';
import type { BusinessForm } from './application-form';

export function ServicesStep({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const regions = useController({ control: form.control, name: 'regions' });

  return (
    <>
      <StepHeading title={t('partners.application.servicesTitle')} />
      <FormProvider {...form}>
        <KindsField label={t('partners.business.kinds')} />
      </FormProvider>
      <RegionField
        value={regions.field.value}
        onChange={regions.field.onChange}
        error={regions.fieldState.error?.message}
      />
    </>
  );
}
