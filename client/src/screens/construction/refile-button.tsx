import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ConstructionReportDetail } from '@holgabun/contracts/construction/construction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { MISSING_ADDRESS_ID } from '../../hooks/use-address-choice';
import { useAddresses } from '../../hooks/use-addresses';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import type { ReportFormValues } from './report-form';

function toFormValues(report: ConstructionReportDetail, addressId: string): ReportFormValues {
  const { startDate, endDate, wasteTypes, transportMethod } = report;
  return {
    addressId,
    startDate,
    endDate,
    wasteTypes,
    transportMethod,
    weightKg: String(report.weightKg),
    vehicleNo: report.vehicleNo ?? '',
    putOutDate: '',
    photos: report.photos,
  };
}

/** Opens the form with the values of a rejected or withdrawn report. */
export function RefileButton({ report }: { report: ConstructionReportDetail }): ReactNode {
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
