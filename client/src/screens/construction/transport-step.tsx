import { type Address, formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import {
  TRANSPORT_METHODS,
  type TransportMethod,
} from '@holgabun/contracts/construction/construction-rules';
import { parseInteger } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceCards, FormTextField, type IconName, StepHeading } from '../../components/ui';
import type { ReportStepProps } from './report-form';
import { ReportSummary } from './report-summary';

const TRANSPORT_ICONS: Record<TransportMethod, IconName> = {
  special_bags: 'sack',
  hauler: 'truck-outline',
};

export function TransportStep({
  control,
  address,
}: ReportStepProps & { address?: Address }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'transportMethod' });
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
      <ChoiceCards
        label={t('construction.transport')}
        options={options}
        value={field.value}
        onChange={field.onChange}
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
