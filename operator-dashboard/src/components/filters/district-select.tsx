import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useDistrictScope } from '../../hooks/use-permission';
import { Select } from './select';

interface DistrictSelectProps {
  value: string | undefined;
  /** The label of the option that selects no district. */
  emptyLabel: string;
  onChange: (districtCode: string | undefined) => void;
}

export function DistrictSelect({
  value = '',
  emptyLabel,
  onChange,
}: DistrictSelectProps): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const districtCodes = useDistrictScope() ?? DISTRICTS.map(({ code }) => code);
  const options = [
    { value: '', label: emptyLabel },
    ...districtCodes.map((code) => ({ value: code, label: formatRegion(code) })),
  ];
  return (
    <Select
      label={t('common.district')}
      value={value}
      options={options}
      onChange={(code) => onChange(code || undefined)}
    />
  );
}
