import { formatFullAddress } from '@holgabun/contracts/addresses';
import type { ConstructionReport } from '@holgabun/contracts/construction';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useAccountStore } from '../../context/auth-context';
import { useAddresses } from '../../hooks/use-addresses';
import { useConfirm } from '../../hooks/use-confirm';
import { hasDraft, writeDraft } from '../../store/drafts';
import { REPORT_DRAFT, type ReportFormValues } from './report-form';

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
  const confirm = useConfirm();
  const { data: addresses = [] } = useAddresses();
  const site = addresses.find((address) => formatFullAddress(address) === report.siteAddress);

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('common.draftConflict.title'),
      message: t('common.draftConflict.message'),
      confirmLabel: t('common.draftConflict.replace'),
      cancelLabel: t('common.draftConflict.keep'),
      isDestructive: true,
    });
  }

  async function openForm(): Promise<void> {
    const { name, version } = REPORT_DRAFT;
    if (!hasDraft(store, name) || (await confirmReplacement())) {
      writeDraft(store, name, version, toFormValues(report, site?.id ?? ''));
    }
    router.push('/construction-reports/new');
  }

  return <Button label={t('construction.refile')} onPress={openForm} />;
}
