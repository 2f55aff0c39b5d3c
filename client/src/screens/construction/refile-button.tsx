import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ConstructionReport } from '@holgabun/contracts/construction/construction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { MISSING_ADDRESS_ID } from '../../hooks/use-address-choice';
import { useAddresses } from '../../hooks/use-addresses';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import type { ReportFormValues } from './report-form';

function toFormValues(report: ConstructionReport, addressId: string): ReportFormValues {
  const { startDate, endDate, wasteTypes, transportMethod } = report;
  return {
    addressId,
    startDate,
    endDate,
    wasteTypes,
    transportMethod,
    weightKg: String(report.weightKg),
    vehicleNo: report.vehicleNo ?? '',
  };
}

/** Opens the form with the values of a rejected report. */
export function RefileButton({ report }: { report: ConstructionReport }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const { data: addresses = [], isPending } = useAddresses();
  const site = addresses.find((address) => formatFullAddress(address) === report.siteAddress);
  const formValues = toFormValues(report, site?.id ?? MISSING_ADDRESS_ID);

  return (
    <Button
      label={t('construction.refile')}
      isLoading={isPending}
      onPress={() => openForm('construction_report', { formValues })}
    />
  );
}
