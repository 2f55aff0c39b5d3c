import {
  type District,
  findDistrictByName,
  findProvinceByName,
  findSuccessorDistricts,
} from '@holgabun/contracts/addresses/districts';
import type { FeeSkipReason } from '@holgabun/contracts/catalog/fee-imports';

interface DistrictNames {
  provinceName: string;
  districtName: string;
}

/** A file without a province column writes `서울특별시 중구` in one cell, or only `중구`. */
function addMissingProvince(names: DistrictNames, selectedDistrict?: District): DistrictNames {
  const [firstWord = '', ...otherWords] = names.districtName.split(' ');
  if (otherWords.length > 0 && findProvinceByName(firstWord)) {
    return { provinceName: firstWord, districtName: otherWords.join(' ') };
  }
  const provinceName = names.provinceName || selectedDistrict?.province.name || firstWord;
  return { provinceName, districtName: names.districtName || (selectedDistrict?.name ?? '') };
}

/** Returns the district that a row names, or the reason to skip the row. */
export function resolveRowDistrict(
  names: DistrictNames,
  selectedDistrict?: District,
): District | FeeSkipReason {
  const { provinceName, districtName } = addMissingProvince(names, selectedDistrict);
  const district = findDistrictByName(provinceName, districtName);
  if (district) {
    return !selectedDistrict || district === selectedDistrict ? district : 'other_district';
  }
  const successors = findSuccessorDistricts(provinceName, districtName);
  if (selectedDistrict && successors.includes(selectedDistrict)) {
    return selectedDistrict;
  }
  return successors.length > 0 ? 'abolished_district' : 'unknown_district';
}
