'use client';

import { districtCodeSchema } from '@holgabun/contracts/common/fields';
import { ArrowLeftIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportDistrictTotals, exportStatement } from '../../api/statements';
import { Button } from '../../components/button';
import { DownloadButton } from '../../components/download-button';
import { Select } from '../../components/filters/select';
import { Screen } from '../../components/screen';
import { useFormatters } from '../../hooks/use-formatters';
import { useMonthFilter } from '../../hooks/use-month-filter';
import { useDistrictScope } from '../../hooks/use-permission';
import { useUrlParam } from '../../hooks/use-url-param';
import { DistrictStatement } from './district-statement';
import { DistrictTotals } from './district-totals';

/** Shows every district's totals, or one statement. A clerk of one district sees only its statement. */
export function DistrictTotalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const { month, selectProps } = useMonthFilter();
  const scope = useDistrictScope();
  const onlyDistrictCode = scope?.length === 1 ? scope[0] : undefined;
  const [districtCode = onlyDistrictCode, setDistrictCode] = useUrlParam(
    'districtCode',
    districtCodeSchema,
  );

  if (!districtCode) {
    const title = t('navigation.districtTotals');
    return (
      <Screen
        title={title}
        description={t('statements.description')}
        actions={
          <>
            <Select {...selectProps} />
            <DownloadButton
              label={t('common.download.csv')}
              fileName={`${title} ${month}.csv`}
              fetchFile={() => exportDistrictTotals(month)}
            />
          </>
        }
      >
        <DistrictTotals month={month} onOpenDistrict={setDistrictCode} />
      </Screen>
    );
  }

  const title = t('statements.title', { district: formatRegion(districtCode) });
  return (
    <Screen
      title={title}
      description={t('statements.description')}
      actions={
        <>
          {districtCode !== onlyDistrictCode && (
            <Button variant="ghost" icon={ArrowLeftIcon} onClick={() => setDistrictCode(undefined)}>
              {t('statements.allDistricts')}
            </Button>
          )}
          <Select {...selectProps} />
          <DownloadButton
            label={t('common.download.xlsx')}
            fileName={`${title} ${month}.xlsx`}
            fetchFile={() => exportStatement({ districtCode, month })}
          />
        </>
      }
    >
      <DistrictStatement districtCode={districtCode} month={month} />
    </Screen>
  );
}
