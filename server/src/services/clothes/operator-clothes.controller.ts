import {
  type CorrectWeightRequest,
  correctWeightRequestSchema,
  type OperatorClothesPickup,
  type OperatorClothesPickupDetail,
  operatorClothesPickupDetailSchema,
  operatorClothesPickupSchema,
  type OperatorClothesQuery,
  operatorClothesQuerySchema,
  type OperatorRescheduleRequest,
  operatorRescheduleRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorClothesService } from './operator-clothes.service.ts';

@OperatorController('clothes-pickups')
export class OperatorClothesController {
  constructor(private readonly pickups: OperatorClothesService) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List clothes pickups', createPageSchema(operatorClothesPickupSchema))
  listPickups(
    @Query({ schema: operatorClothesQuerySchema }) query: OperatorClothesQuery,
  ): Promise<Page<OperatorClothesPickup>> {
    return this.pickups.listPickups(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a clothes pickup', operatorClothesPickupDetailSchema)
  getPickup(@IdParam() id: string): Promise<OperatorClothesPickupDetail> {
    return this.pickups.getPickup(id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Move the date of a clothes pickup', operatorClothesPickupDetailSchema)
  reschedulePickup(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: operatorRescheduleRequestSchema }) request: OperatorRescheduleRequest,
  ): Promise<OperatorClothesPickupDetail> {
    return this.pickups.reschedulePickup(operatorId, id, request);
  }

  @Post(':id/cancel')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Cancel a clothes pickup', operatorClothesPickupDetailSchema)
  cancelPickup(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorClothesPickupDetail> {
    return this.pickups.cancelPickup(operatorId, id, reason);
  }

  @Post(':id/correct-weight')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Correct the weight before the payout', operatorClothesPickupDetailSchema)
  correctWeight(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: correctWeightRequestSchema }) request: CorrectWeightRequest,
  ): Promise<OperatorClothesPickupDetail> {
    return this.pickups.correctWeight(operatorId, id, request);
  }
}
