'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { DistrictSelect } from '../../components/filters/district-select';
import { EmptyState } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { useFormatters } from '../../hooks/use-formatters';
import { useDistrictScope } from '../../hooks/use-permission';
import { useSession } from '../../hooks/use-session';
import { useUrlParam } from '../../hooks/use-url-param';
import { OutboxProvider } from './outbox/outbox-context';
import { PendingCountBar, RecentResults, ResultWarnings } from './results/outbox-sections';
import { StopList } from './stop-list';
import { StopLookup } from './stop-lookup';

export function CrewScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRegion } = useFormatters();
  const operator = useSession().data;
  const scope = useDistrictScope();
  const [selectedCode, setSelectedCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  const districtCode = selectedCode ?? scope?.[0];
  const subtitleParts = [districtCode && formatRegion(districtCode), formatDate(getServerDate())];
  if (!operator) {
    return null;
  }

  return (
    <OutboxProvider key={operator.id} operatorId={operator.id}>
      <div className="mx-auto max-w-xl text-base [&_select]:min-h-14">
        <Screen
          title={t('navigation.crew')}
          description={subtitleParts.filter(Boolean).join(' · ')}
        >
          {scope?.length !== 1 && (
            <DistrictSelect
              value={districtCode}
              emptyLabel={t('common.selectDistrict')}
              onChange={setSelectedCode}
            />
          )}
          {districtCode ? (
            <StopLookup key={districtCode} districtCode={districtCode}>
              <ResultWarnings />
              <StopList districtCode={districtCode} />
            </StopLookup>
          ) : (
            <EmptyState message={t('crew.selectDistrict')} />
          )}
          <RecentResults />
          <PendingCountBar />
        </Screen>
      </div>
    </OutboxProvider>
  );
}
