import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type CreatePickupRequest,
  createPickupRequestSchema,
  type PickupRequest,
  type PickupRequestDetail,
  pickupRequestDetailSchema,
  type PickupRequestQuery,
  pickupRequestQuerySchema,
  pickupRequestSchema,
} from '@holgabun/contracts/share/pickup-requests';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { PickupRequestQueriesService } from './pickup-request-queries.service.ts';
import { PickupRequestsService } from './pickup-requests.service.ts';
import { ReservationsService } from './reservations.service.ts';

@Controller('pickup-requests')
export class PickupRequestsController {
  constructor(
    private readonly queries: PickupRequestQueriesService,
    private readonly requests: PickupRequestsService,
    private readonly reservations: ReservationsService,
  ) {}

  @Get()
  @Operation('List pickup requests', createPageSchema(pickupRequestSchema))
  listRequests(
    @UserId() userId: string,
    @Query({ schema: pickupRequestQuerySchema }) query: PickupRequestQuery,
  ): Promise<Page<PickupRequest>> {
    return this.queries.listRequests(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a pickup request', pickupRequestDetailSchema)
  async createRequest(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createPickupRequestSchema }) body: CreatePickupRequest,
  ): Promise<PickupRequestDetail> {
    await this.requests.createRequest(userId, id, body);
    return this.queries.getRequestDetail(userId, id);
  }

  @Get(':id')
  @Operation('Get a pickup request', pickupRequestDetailSchema)
  getRequest(@UserId() userId: string, @IdParam() id: string): Promise<PickupRequestDetail> {
    return this.queries.getRequestDetail(userId, id);
  }

  @Post(':id/accept')
  @Idempotent()
  @Operation('Accept a pickup request', pickupRequestDetailSchema)
  async acceptRequest(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PickupRequestDetail> {
    await this.requests.acceptRequest(userId, id);
    return this.queries.getRequestDetail(userId, id);
  }

  @Post(':id/withdraw')
  @Idempotent()
  @Operation('Withdraw a pickup request', pickupRequestDetailSchema)
  async withdrawRequest(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PickupRequestDetail> {
    await this.requests.withdrawRequest(userId, id);
    return this.queries.getRequestDetail(userId, id);
  }

  @Post(':id/picked-up')
  @Idempotent()
  @Operation('Mark a shared item as picked up', pickupRequestDetailSchema)
  async confirmPickup(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PickupRequestDetail> {
    await this.reservations.confirmPickup(userId, id);
    return this.queries.getRequestDetail(userId, id);
  }

  @Post(':id/release')
  @Idempotent()
  @Operation('Release a reservation', pickupRequestDetailSchema)
  async releaseReservation(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PickupRequestDetail> {
    await this.reservations.releaseReservation(userId, id);
    return this.queries.getRequestDetail(userId, id);
  }

  @Post(':id/no-show')
  @Idempotent()
  @Operation('Report a no-show', pickupRequestDetailSchema)
  async reportNoShow(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PickupRequestDetail> {
    await this.reservations.reportNoShow(userId, id);
    return this.queries.getRequestDetail(userId, id);
  }
}
