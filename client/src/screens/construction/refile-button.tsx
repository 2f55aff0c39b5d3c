import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ConstructionReport } from '@holgabun/contracts/construction/construction';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useAccountStore } from '../../context/auth-context';
import { useAddresses } from '../../hooks/use-addresses';
import { useConfirmDraftReplacement } from '../../hooks/use-confirm-draft-replacement';
import { CONSTRUCTION_REPORT_DRAFT } from '../../store/draft-definitions/construction';
import { writeDraft } from '../../store/drafts';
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
  const store = useAccountStore();
  const confirmReplacement = useConfirmDraftReplacement();
  const { data: addresses = [] } = useAddresses();
  const site = addresses.find((address) => formatFullAddress(address) === report.siteAddress);

  async function openForm(): Promise<void> {
    if (await confirmReplacement(CONSTRUCTION_REPORT_DRAFT.name)) {
      writeDraft(store, CONSTRUCTION_REPORT_DRAFT, toFormValues(report, site?.id ?? ''));
    }
    router.push('/construction-reports/new');
  }

  return <Button label={t('construction.refile')} onPress={openForm} />;
}
