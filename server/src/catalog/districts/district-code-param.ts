import { findDistrict } from '@holgabun/contracts/addresses/districts';
import { districtCodeSchema } from '@holgabun/contracts/common/fields';
import { Param, type PipeTransform } from '@nestjs/common';
import { NotFoundError } from '../../platform/http/api-error.ts';

const knownDistrictPipe: PipeTransform<string, string> = {
  transform(districtCode) {
    if (!findDistrict(districtCode)) {
      throw new NotFoundError('district', districtCode);
    }
    return districtCode;
  },
};

/** The path parameter `:districtCode`. A code that no municipality has is a 404. */
export function DistrictCodeParam(): ParameterDecorator {
  return Param('districtCode', { schema: districtCodeSchema, pipes: [knownDistrictPipe] });
}
