import { listDistricts, PROVINCES } from '@holgabun/contracts/addresses/districts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Checkbox, Chip, ChipGroup, Field } from '../../components/ui';
import type { Option } from '../../components/ui/field';
import { getLanguage } from '../../localization/i18n';
import { formatProvince, formatRegions } from '../../localization/partner-text';

// Seoul, Incheon and Gyeonggi hold half of the population, so they show without scrolling.
const CAPITAL_AREA_CODES = ['11', '28', '41'];
const ORDERED_PROVINCES = [
  ...PROVINCES.filter(({ code }) => CAPITAL_AREA_CODES.includes(code)),
  ...PROVINCES.filter(({ code }) => !CAPITAL_AREA_CODES.includes(code)),
];

function listDistrictOptions(provinceCode: string): Option<string>[] {
  return listDistricts(provinceCode)
    .map(({ code, name, englishName }) => ({
      value: code,
      label: getLanguage() === 'ko' ? name : englishName,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

interface RegionFieldProps {
  value: string[];
  onChange: (regions: string[]) => void;
  error?: string;
}

export function RegionField({ value: regions, onChange, error }: RegionFieldProps): ReactNode {
  const { t } = useTranslation();
  const [provinceCode, setProvinceCode] = useState(
    regions[0]?.slice(0, 2) ?? PROVINCES[0]?.code ?? '',
  );
  const isWholeProvince = regions.includes(provinceCode);
  const provinceOptions: Option<string>[] = ORDERED_PROVINCES.map((province) => ({
    value: province.code,
    label: formatProvince(province),
    icon: regions.some((region) => region.startsWith(province.code)) ? 'check' : undefined,
  }));
  const provinceName = provinceOptions.find((option) => option.value === provinceCode)?.label;

  function setWholeProvince(isSelected: boolean): void {
    const otherRegions = regions.filter((region) => !region.startsWith(provinceCode));
    onChange(isSelected ? [...otherRegions, provinceCode] : otherRegions);
  }

  function toggleDistrict(code: string): void {
    onChange(
      regions.includes(code) ? regions.filter((region) => region !== code) : [...regions, code],
    );
  }

  return (
    <View className="gap-2">
      <Field
        label={t('partners.regions.label')}
        error={error}
        hint={formatRegions(regions) || t('partners.regions.hint')}
      >
        <ChipGroup
          label={t('partners.regions.province')}
          options={provinceOptions}
          value={provinceCode}
          onChange={setProvinceCode}
          isScrollable
        />
      </Field>
      <Card isPadded={false} className="px-3 py-2">
        <Checkbox
          label={t('partners.regions.wholeProvince', { province: provinceName })}
          value={isWholeProvince}
          onChange={setWholeProvince}
        />
        {!isWholeProvince && (
          <View className="flex-row flex-wrap gap-x-1.5">
            {listDistrictOptions(provinceCode).map(({ value: code, label }) => (
              <Chip
                key={code}
                label={label}
                isSelected={regions.includes(code)}
                onPress={() => toggleDistrict(code)}
              />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}
