import { findDistrict, formatDistrictName } from '@holgabun/contracts/addresses/districts';
import { listCoveredDistricts } from '@holgabun/contracts/partners/partner-rules';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { JobFilters } from '../../api/partners';
import { Chip, ChipGroup, Sheet } from '../../components/ui';
import { getLanguage } from '../../localization/i18n';

interface JobFilterBarProps {
  partner: Partner;
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

export function JobFilterBar({ partner, filters, onChange }: JobFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedDistrict = findDistrict(filters.districtCode ?? '');
  const districtOptions = listCoveredDistricts(partner.regions).map((district) => ({
    value: district.code,
    label: formatDistrictName(district, getLanguage()),
  }));

  function toggleFilter<Name extends keyof JobFilters>(name: Name, value: JobFilters[Name]): void {
    onChange({ ...filters, [name]: filters[name] === value ? undefined : value });
  }

  function selectDistrict(districtCode: string): void {
    onChange({ ...filters, districtCode: districtCode || undefined });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter -mt-2 grow-0"
        contentContainerClassName="gap-2 px-gutter"
      >
        {districtOptions.length > 1 && (
          <Chip
            icon="map-marker-outline"
            label={
              selectedDistrict
                ? formatDistrictName(selectedDistrict, getLanguage())
                : t('partners.board.allRegions')
            }
            isSelected={Boolean(selectedDistrict)}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        <Chip
          icon="flash-outline"
          label={t('partners.job.sameDay')}
          isSelected={filters.isSameDay}
          onPress={() => toggleFilter('isSameDay', true)}
        />
        {partner.kinds.length > 1 &&
          partner.kinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`partners.kinds.${kind}`)}
              isSelected={filters.kind === kind}
              onPress={() => toggleFilter('kind', kind)}
            />
          ))}
        <Chip
          label={t('partners.board.excludeOffered')}
          isSelected={filters.excludeOffered}
          onPress={() => toggleFilter('excludeOffered', true)}
        />
      </ScrollView>
      <Sheet
        isVisible={isSheetVisible}
        title={t('partners.regions.label')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ChipGroup
          label={t('partners.regions.label')}
          options={[{ value: '', label: t('partners.board.allRegions') }, ...districtOptions]}
          value={filters.districtCode ?? ''}
          onChange={selectDistrict}
        />
      </Sheet>
    </>
  );
}
