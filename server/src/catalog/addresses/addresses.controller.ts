import {
  type Address,
  addressSchema,
  type CreateAddressRequest,
  createAddressRequestSchema,
  type UpdateAddressRequest,
  updateAddressRequestSchema,
} from '@holgabun/contracts/addresses/addresses';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type PutOutDateList,
  putOutDateListSchema,
} from '@holgabun/contracts/districts/put-out-dates';
import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { PutOutDatesService } from '../districts/put-out-dates.service.ts';
import { AddressesService } from './addresses.service.ts';

@Controller('addresses')
export class AddressesController {
  constructor(
    private readonly manager: EntityManager,
    private readonly addresses: AddressesService,
    private readonly putOutDates: PutOutDatesService,
  ) {}

  @Get()
  @Operation('List addresses', createPageSchema(addressSchema))
  listAddresses(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Address>> {
    return this.addresses.listAddresses(userId, query);
  }

  @Get(':id/put-out-dates')
  @Operation('List the put-out dates of an address', putOutDateListSchema)
  async listAddressPutOutDates(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PutOutDateList> {
    const address = await this.addresses.getAddress(this.manager, userId, id);
    return this.putOutDates.listPutOutDates(this.manager, address);
  }

  @Post()
  @Idempotent()
  @Operation('Create an address', addressSchema)
  createAddress(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createAddressRequestSchema }) request: CreateAddressRequest,
  ): Promise<Address> {
    return this.addresses.createAddress(userId, id, request);
  }

  @Patch(':id')
  @Operation('Update an address', addressSchema)
  updateAddress(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: updateAddressRequestSchema }) request: UpdateAddressRequest,
  ): Promise<Address> {
    return this.addresses.updateAddress(userId, id, request);
  }

  @Delete(':id')
  @Idempotent()
  @Operation('Delete an address', addressSchema)
  deleteAddress(@UserId() userId: string, @IdParam() id: string): Promise<Address> {
    return this.addresses.deleteAddress(userId, id);
  }
}
