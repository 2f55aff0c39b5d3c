import {
  type DisposalOptions,
  type DisposalOptionsQuery,
  disposalOptionsQuerySchema,
  disposalOptionsSchema,
} from '@holgabun/contracts/disposal-options';
import { Controller, Get, Query } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { DisposalOptionsService } from './disposal-options.service.ts';

@Controller('dictionary')
export class DisposalOptionsController {
  constructor(private readonly disposalOptions: DisposalOptionsService) {}

  @Get(':id/disposal-options')
  @Returns(disposalOptionsSchema)
  listOptions(
    @UserId() userId: string,
    @IdParam() entryId: string,
    @Query({ schema: disposalOptionsQuerySchema }) { addressId }: DisposalOptionsQuery,
  ): Promise<DisposalOptions> {
    return this.disposalOptions.listOptions(userId, entryId, addressId);
  }
}
