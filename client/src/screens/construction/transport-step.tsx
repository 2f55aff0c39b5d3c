import { type Address, formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import {
  TRANSPORT_METHODS,
  type TransportMethod,
} from '@holgabun/contracts/construction/construction-rules';
import { parseInteger } from '@holgabun/contracts/common/fields';
import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceCards,
  DateField,
  FormTextField,
  type IconName,
  StepHeading,
} from '../../components/ui';
import { useSeoulToday } from '../../hooks/use-server-now';
import { FUTURE_DAY_COUNT, type ReportStepProps, resolvePutOutDate } from './report-form';
import { ReportSummary } from './report-summary';

const TRANSPORT_ICONS: Record<TransportMethod, IconName> = {
  special_bags: 'sack',
  hauler: 'truck-outline',
};

function PutOutDateField({ control }: ReportStepProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const { field, fieldState } = useController({ control, name: 'putOutDate' });
  const endDate = useWatch({ control, name: 'endDate' });
  return (
    <DateField
      label={t('construction.putOutDate')}
      hint={t('construction.putOutDateHint')}
      value={resolvePutOutDate({ putOutDate: field.value, endDate }, today)}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDate={addCalendarDays(today, 1)}
      maximumDate={addCalendarDays(today, FUTURE_DAY_COUNT)}
    />
  );
}

export function TransportStep({
  control,
  address,
}: ReportStepProps & { address?: Address }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'transportMethod' });
  const [startDate, endDate, wasteTypes, weightText] = useWatch({
    control,
    name: ['startDate', 'endDate', 'wasteTypes', 'weightKg'],
  });
  const siteAddress = address ? formatFullAddress(address) : '';
  const options = TRANSPORT_METHODS.map((method) => ({
    value: method,
    label: t(`construction.transportMethods.${method}`),
    description: t(`construction.transportDescriptions.${method}`),
    icon: TRANSPORT_ICONS[method],
  }));

  return (
    <>
      <StepHeading title={t('construction.headings.transport')} />
      <PutOutDateField control={control} />
      <ChoiceCards
        label={t('construction.transport')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value === 'hauler' && (
        <FormTextField
          control={control}
          name="vehicleNo"
          label={t('construction.vehicleNo')}
          placeholder={t('construction.vehicleNoPlaceholder')}
          hint={t('construction.vehicleNoHint')}
          autoCorrect={false}
        />
      )}
      <ReportSummary
        report={{ siteAddress, startDate, endDate, wasteTypes, weightKg: parseInteger(weightText) }}
      />
    </>
  );
}
