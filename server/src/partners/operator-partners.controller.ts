import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import {
  type OperatorPartnerDetail,
  operatorPartnerDetailSchema,
  type OperatorPartnerQuery,
  operatorPartnerQuerySchema,
  type RecordChecksRequest,
  recordChecksRequestSchema,
} from '@holgabun/contracts/operator-partners';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { type Partner, partnerSchema } from '@holgabun/contracts/partners';
import { Body, Get, Patch, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { OperatorPartnersService } from './operator-partners.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';

@OperatorController('partners')
export class OperatorPartnersController {
  constructor(
    private readonly documents: PartnerDocumentsService,
    private readonly partners: OperatorPartnersService,
  ) {}

  @Get()
  @Returns(createPageSchema(partnerSchema))
  listPartners(
    @Query({ schema: operatorPartnerQuerySchema }) query: OperatorPartnerQuery,
  ): Promise<Page<Partner>> {
    return this.partners.listPartners(query);
  }

  @Get(':id')
  @Returns(operatorPartnerDetailSchema)
  getPartner(@IdParam() id: string): Promise<OperatorPartnerDetail> {
    return this.partners.getPartner(id);
  }

  @Get(':id/documents/:documentId')
  @Returns('application/octet-stream')
  async downloadDocument(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @IdParam('documentId') documentId: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const { mediaType, bytes } = await this.documents.readDocument(operatorId, id, documentId);
    reply.type(mediaType);
    return bytes;
  }

  @Patch(':id/verification')
  @Returns(operatorPartnerDetailSchema)
  recordChecks(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: recordChecksRequestSchema }) request: RecordChecksRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.recordChecks(operatorId, id, request);
  }

  @Post(':id/approve')
  @Returns(operatorPartnerDetailSchema)
  approvePartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'approve' });
  }

  @Post(':id/reject')
  @Returns(operatorPartnerDetailSchema)
  rejectPartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'reject', reason });
  }

  @Post(':id/suspend')
  @Returns(operatorPartnerDetailSchema)
  suspendPartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'suspend', reason });
  }

  @Post(':id/reinstate')
  @Returns(operatorPartnerDetailSchema)
  reinstatePartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'reinstate' });
  }
}
