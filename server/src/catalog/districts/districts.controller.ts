import {
  type DistrictProfile,
  districtProfileSchema,
} from '@holgabun/contracts/districts/profiles';
import { Controller, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Operation } from '../../platform/http/route-decorators.ts';
import { DistrictCodeParam } from './district-code-param.ts';
import { DistrictsService } from './districts.service.ts';

@Controller('districts')
export class DistrictsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly districts: DistrictsService,
  ) {}

  @Get(':districtCode')
  @Operation('Get a district profile', districtProfileSchema)
  getDistrict(@DistrictCodeParam() districtCode: string): Promise<DistrictProfile> {
    return this.districts.getProfile(this.manager, districtCode);
  }
}
