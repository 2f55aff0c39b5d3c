'use client';

import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import { searchQuerySchema } from '@holgabun/contracts/common/fields';
import { DEFAULT_CALENDAR } from '@holgabun/contracts/districts/calendars';
import type { DistrictProfile } from '@holgabun/contracts/districts/profiles';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDistrictProfiles } from '../../api/districts';
import { Card } from '../../components/card';
import { SearchForm } from '../../components/filters/search-form';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useUrlParam } from '../../hooks/use-url-param';
import { containsText } from '../../utils/text-search';
import { DistrictImportButton } from './district-import-dialog';
import { formatWeekdays } from './district-text';
import { SaleBadge } from './sale-badge';

export function DistrictsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const router = useRouter();
  const profiles = useQuery({ queryKey: ['districts'], queryFn: listDistrictProfiles });
  const [searchText = '', setSearchText] = useUrlParam('q', searchQuerySchema);

  function matchesSearch({ districtCode }: DistrictProfile): boolean {
    const koreanName = formatDistrictName(getDistrict(districtCode));
    return containsText([koreanName, formatRegion(districtCode)], searchText);
  }

  const columns: Column<DistrictProfile>[] = [
    { header: t('common.district'), renderCell: (profile) => formatRegion(profile.districtCode) },
    {
      header: t('districts.fields.departmentName'),
      renderCell: (profile) => profile.departmentName,
    },
    {
      header: t('districts.fields.departmentPhone'),
      kind: 'compact',
      renderCell: (profile) => profile.departmentPhone,
    },
    {
      header: t('districts.calendar.putOutWeekdays'),
      renderCell: ({ calendar }) =>
        formatWeekdays(t, (calendar ?? DEFAULT_CALENDAR).putOutWeekdays),
    },
    {
      header: t('districts.sale.label'),
      renderCell: (profile) => <SaleBadge isOpen={profile.isStickerSaleOpen} />,
    },
  ];

  return (
    <Screen
      title={t('navigation.districts')}
      description={t('districts.description')}
      actions={<DistrictImportButton />}
    >
      <Card
        toolbar={
          <SearchForm
            label={t('districts.findDistrict')}
            value={searchText}
            onSearch={setSearchText}
          />
        }
      >
        <QueryBoundary query={profiles}>
          {({ items }) => (
            <DataTable
              rows={items.filter(matchesSearch)}
              columns={columns}
              emptyMessage={t('districts.noDistricts')}
              onOpenRow={({ districtCode }) =>
                router.push(`/districts/profile/?districtCode=${districtCode}`)
              }
            />
          )}
        </QueryBoundary>
      </Card>
    </Screen>
  );
}
