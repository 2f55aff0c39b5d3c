import { type Neighborhood, neighborhoodSchema } from '@holgabun/contracts/addresses/geo';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type DistrictCalendar,
  districtCalendarSchema,
  type UpdateCalendarRequest,
  updateCalendarRequestSchema,
} from '@holgabun/contracts/districts/calendars';
import {
  type DistrictProfile,
  districtProfileSchema,
  type UpdateDistrictRequest,
  updateDistrictRequestSchema,
} from '@holgabun/contracts/districts/profiles';
import { Body, Get, Patch, Put } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import {
  assertDistrictInScope,
  type DistrictScope,
  OperatorScope,
} from '../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { listNeighborhoods } from '../geo/boundaries.ts';
import { DistrictCodeParam } from './district-code-param.ts';
import { DistrictsService } from './districts.service.ts';

@OperatorController('districts')
export class OperatorDistrictsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly districts: DistrictsService,
  ) {}

  @Get()
  @RequiresPermission('manage_districts')
  @Operation('List district profiles', createPageSchema(districtProfileSchema))
  async listDistricts(@OperatorScope() scope: DistrictScope): Promise<Page<DistrictProfile>> {
    return { items: await this.districts.listProfiles(scope), nextCursor: null };
  }

  @Get(':districtCode')
  @RequiresPermission('manage_districts')
  @Operation('Get a district profile to edit', districtProfileSchema)
  getManagedDistrict(
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
  ): Promise<DistrictProfile> {
    assertDistrictInScope(scope, districtCode);
    return this.districts.getProfile(this.manager, districtCode);
  }

  @Get(':districtCode/neighborhoods')
  @RequiresPermission('manage_districts')
  @Operation(
    'List the neighbourhoods that a calendar can name',
    createPageSchema(neighborhoodSchema),
  )
  listDistrictNeighborhoods(
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
  ): Page<Neighborhood> {
    assertDistrictInScope(scope, districtCode);
    return { items: listNeighborhoods(districtCode), nextCursor: null };
  }

  @Patch(':districtCode')
  @RequiresPermission('manage_districts')
  @Operation('Update a district profile', districtProfileSchema)
  updateDistrict(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Body({ schema: updateDistrictRequestSchema }) request: UpdateDistrictRequest,
  ): Promise<DistrictProfile> {
    assertDistrictInScope(scope, districtCode);
    return this.districts.updateDetails(operatorId, districtCode, request);
  }

  @Put(':districtCode/calendar')
  @RequiresPermission('manage_districts')
  @Operation('Set a district calendar', districtCalendarSchema)
  updateCalendar(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Body({ schema: updateCalendarRequestSchema }) request: UpdateCalendarRequest,
  ): Promise<DistrictCalendar> {
    assertDistrictInScope(scope, districtCode);
    return this.districts.updateCalendar(operatorId, districtCode, request);
  }
}
