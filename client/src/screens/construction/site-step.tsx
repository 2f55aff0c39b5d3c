import type { Address } from '@holgabun/contracts/addresses/addresses';
import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { DateField, EmptyState, Notice, StepHeading } from '../../components/ui';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDistrict } from '../../localization/area-names';
import { FUTURE_DAY_COUNT, PAST_DAY_COUNT, type ReportStepProps } from './report-form';

function WorkDateField({
  control,
  name,
}: ReportStepProps & { name: 'startDate' | 'endDate' }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      label={t(`construction.${name}`)}
      value={field.value}
      onChange={field.onChange}
      error={
        fieldState.error && (field.value ? fieldState.error.message : t('construction.chooseDate'))
      }
      minimumDate={addCalendarDays(today, -PAST_DAY_COUNT)}
      maximumDate={addCalendarDays(today, FUTURE_DAY_COUNT)}
    />
  );
}

export function SiteStep({ control, address }: ReportStepProps & { address?: Address }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('construction.headings.site')} />
      <AddressField control={control} name="addressId" label={t('construction.site')} />
      {address?.isCapital === false ? (
        <EmptyState
          illustration="location"
          title={t('construction.outsideCapital.title')}
          message={t('construction.outsideCapital.message', {
            district: formatDistrict(address.districtCode),
          })}
        />
      ) : (
        <>
          <WorkDateField control={control} name="startDate" />
          <WorkDateField control={control} name="endDate" />
          <Notice tone="primary" message={t('construction.introduction')} />
        </>
      )}
    </>
  );
}
