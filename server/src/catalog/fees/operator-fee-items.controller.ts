import {
  type CreateFeeItemRequest,
  createFeeItemRequestSchema,
  type FeeRow,
  feeRowSchema,
  type UpdateFeeItemRequest,
  updateFeeItemRequestSchema,
} from '@holgabun/contracts/catalog/fees';
import { Body, Delete, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import {
  assertDistrictInScope,
  type DistrictScope,
  OperatorScope,
} from '../../platform/http/district-scope.ts';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { FeeTablesService } from './fee-tables.service.ts';

@OperatorController('fee-items')
export class OperatorFeeItemsController {
  constructor(private readonly feeTables: FeeTablesService) {}

  @Post()
  @Idempotent()
  @RequiresPermission('manage_fees')
  @Operation('Create a fee item', feeRowSchema)
  createFeeItem(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @NewRecordId() id: string,
    @Body({ schema: createFeeItemRequestSchema }) request: CreateFeeItemRequest,
  ): Promise<FeeRow> {
    assertDistrictInScope(scope, request.districtCode);
    return this.feeTables.createItem(operatorId, id, request);
  }

  @Patch(':id')
  @RequiresPermission('manage_fees')
  @Operation('Update a fee item', feeRowSchema)
  updateFeeItem(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: updateFeeItemRequestSchema }) request: UpdateFeeItemRequest,
  ): Promise<FeeRow> {
    return this.feeTables.updateItem(operatorId, scope, id, request);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('manage_fees')
  @Operation('Delete a fee item')
  deleteFeeItem(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
  ): Promise<void> {
    return this.feeTables.deleteItem(operatorId, scope, id);
  }
}
