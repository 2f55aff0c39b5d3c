'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import { useQuery } from '@tanstack/react-query';
import Link from 'next/link';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDistrictProfile } from '../../api/districts';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { useFormatters } from '../../hooks/use-formatters';
import { useUrlParam } from '../../hooks/use-url-param';
import { CalendarCard } from './calendar-card';
import { ClosedDateCards } from './closed-date-cards';
import { DetailsCard } from './details-card';

function DistrictProfileView({ districtCode }: { districtCode: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const profileQuery = useQuery({
    queryKey: ['districts', districtCode],
    queryFn: () => getDistrictProfile(districtCode),
  });
  return (
    <Screen
      title={formatRegion(districtCode)}
      description={t('districts.profileDescription')}
      actions={
        <Link href="/districts/" className="link">
          {t('common.allDistricts')}
        </Link>
      }
    >
      <QueryBoundary query={profileQuery}>
        {(profile) => (
          <>
            <ClosedDateCards districtCode={districtCode} />
            <div className="grid items-start gap-5 xl:grid-cols-2">
              <CalendarCard profile={profile} />
              <DetailsCard profile={profile} />
            </div>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export function DistrictScreen(): ReactNode {
  const [districtCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  return districtCode ? <DistrictProfileView districtCode={districtCode} /> : notFound();
}
