import {
  type DisposalOptions,
  type DisposalOptionsQuery,
  disposalOptionsQuerySchema,
  disposalOptionsSchema,
} from '@holgabun/contracts/catalog/disposal-options';
import { Controller, Get, Query } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { DisposalOptionsService } from './disposal-options.service.ts';

@Controller('dictionary')
export class DisposalOptionsController {
  constructor(private readonly disposalOptions: DisposalOptionsService) {}

  @Get(':id/disposal-options')
  @Operation('List the disposal options of an item at an address', disposalOptionsSchema)
  listOptions(
    @UserId() userId: string,
    @IdParam() entryId: string,
    @Query({ schema: disposalOptionsQuerySchema }) { addressId }: DisposalOptionsQuery,
  ): Promise<DisposalOptions> {
    return this.disposalOptions.listOptions(userId, entryId, addressId);
  }
}
