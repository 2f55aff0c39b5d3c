'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import { UploadIcon } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { DateFilter } from '../../components/filters/date-filter';
import { DistrictSelect } from '../../components/filters/district-select';
import { Screen } from '../../components/screen';
import { useUrlParam } from '../../hooks/use-url-param';
import { CollectionImportDialog } from './collection-import-dialog';
import { CollectionList } from './collection-list';
import { DateSummaryCard } from './date-summary-card';
import { DueCollectionsCard } from './due-collections-card';
import { OpenOrderDialog } from '../orders/order-dialog';

export function CollectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [districtCode, setDistrictCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  const [putOutDate, setPutOutDate] = useUrlParam('putOutDate', calendarDateSchema);

  return (
    <Screen
      title={t('navigation.collections')}
      description={t('collections.description')}
      actions={
        <DialogButton label={t('collectionImport.title')} icon={UploadIcon} variant="primary">
          {(closeDialog) => <CollectionImportDialog onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <div className="flex flex-wrap items-center gap-3 print:hidden">
        <DistrictSelect
          value={districtCode}
          emptyLabel={t('common.selectDistrict')}
          onChange={setDistrictCode}
        />
        <DateFilter label={t('orders.putOutDate')} value={putOutDate} onChange={setPutOutDate} />
        {districtCode && putOutDate ? (
          <Link href="/collections/" className="link ml-auto">
            {t('collections.dueTitle')}
          </Link>
        ) : (
          <p className="text-muted">{t('collections.selectionHint')}</p>
        )}
      </div>
      {districtCode && putOutDate && (
        <CollectionList
          key={districtCode + putOutDate}
          districtCode={districtCode}
          putOutDate={putOutDate}
        />
      )}
      {!districtCode && putOutDate && (
        <DateSummaryCard putOutDate={putOutDate} onSelectDistrict={setDistrictCode} />
      )}
      {!putOutDate && <DueCollectionsCard />}
      <OpenOrderDialog />
    </Screen>
  );
}
