import { findSplitDistrictName, parseRegion } from '@holgabun/contracts/addresses/address-text';
import {
  type District,
  DISTRICTS,
  listDistricts,
  PROVINCES,
} from '@holgabun/contracts/addresses/districts';
import type { Neighborhood } from '@holgabun/contracts/addresses/geo';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary, Screen, StepHeading, TextLink } from '../../components/ui';
import { useNeighborhoods } from '../../hooks/use-addresses';
import { formatDistrict } from '../../localization/area-names';
import { AreaList } from './area-list';

interface NeighborhoodListProps {
  districts: District[];
  resetLink: ReactNode;
  onSelect: (neighborhood: Neighborhood) => void;
}

function NeighborhoodList({ districts, resetLink, onSelect }: NeighborhoodListProps): ReactNode {
  const { t } = useTranslation();
  const districtCodes = districts.map((district) => district.code);
  const neighborhoodsQuery = useNeighborhoods(districtCodes);
  const formerName = findSplitDistrictName(districts);
  const districtNames = districtCodes.map(formatDistrict).join(' · ');
  const header = (
    <>
      <StepHeading
        title={t('addresses.area.neighborhoodQuestion')}
        description={formerName ? t('addresses.area.splitDistrict', { formerName }) : districtNames}
      />
      {resetLink}
      <QueryBoundary query={neighborhoodsQuery}>{() => null}</QueryBoundary>
    </>
  );
  const options = (neighborhoodsQuery.data ?? []).map((neighborhood) => ({
    name: neighborhood.name,
    englishName: neighborhood.englishName,
    parentName: formerName ? formatDistrict(neighborhood.districtCode) : neighborhood.wardName,
    onPress: () => onSelect(neighborhood),
  }));
  return <AreaList header={header} options={options} />;
}

interface AddressAreaStepProps {
  addressText: string;
  onSelect: (neighborhood: Neighborhood) => void;
}

/** Asks for whichever of the province, the district and the neighbourhood `addressText` leaves open. */
export function AddressAreaStep({ addressText, onSelect }: AddressAreaStepProps): ReactNode {
  const { t } = useTranslation();
  const [districts, setDistricts] = useState(() => parseRegion(addressText).districts);
  const resetLink = (
    <TextLink label={t('addresses.area.otherDistrict')} onPress={() => setDistricts(DISTRICTS)} />
  );

  function renderList(): ReactNode {
    if (districts.length === 1 || findSplitDistrictName(districts)) {
      return <NeighborhoodList districts={districts} resetLink={resetLink} onSelect={onSelect} />;
    }
    if (districts.length === DISTRICTS.length) {
      const options = PROVINCES.map(({ code, name, englishName }) => ({
        name,
        englishName,
        onPress: () => setDistricts(listDistricts(code)),
      }));
      const header = <StepHeading title={t('addresses.area.provinceQuestion')} />;
      return <AreaList key="provinces" header={header} options={options} />;
    }
    const options = districts.map((district) => ({
      name: district.name,
      englishName: district.englishName,
      parentName: district.province.name,
      onPress: () => setDistricts([district]),
    }));
    const header = (
      <>
        <StepHeading title={t('addresses.area.districtQuestion')} />
        {resetLink}
      </>
    );
    return <AreaList key="districts" header={header} options={options} />;
  }

  return (
    <Screen title={t('addresses.area.title')} isScrollable={false}>
      {renderList()}
    </Screen>
  );
}
