import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type OperatorPartnerDetail,
  operatorPartnerDetailSchema,
  type OperatorPartnerQuery,
  operatorPartnerQuerySchema,
  type RecordChecksRequest,
  recordChecksRequestSchema,
} from '@holgabun/contracts/partners/operator-partners';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { type Partner, partnerSchema } from '@holgabun/contracts/partners/partners';
import { Body, Get, Patch, Post, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorPartnersService } from './operator-partners.service.ts';
import { PartnerChangesService } from './partner-changes.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';

@OperatorController('partners')
export class OperatorPartnersController {
  constructor(
    private readonly changes: PartnerChangesService,
    private readonly documents: PartnerDocumentsService,
    private readonly partners: OperatorPartnersService,
  ) {}

  @Get()
  @RequiresPermission('manage_partners')
  @Operation('List partners', createPageSchema(partnerSchema))
  listPartners(
    @Query({ schema: operatorPartnerQuerySchema }) query: OperatorPartnerQuery,
  ): Promise<Page<Partner>> {
    return this.partners.listPartners(query);
  }

  @Get(':id')
  @RequiresPermission('manage_partners')
  @Operation('Get a partner', operatorPartnerDetailSchema)
  getPartner(@IdParam() id: string): Promise<OperatorPartnerDetail> {
    return this.partners.getPartner(id);
  }

  @Get(':id/documents/:documentId')
  @RequiresPermission('manage_partners')
  @Operation('Download a document', 'application/octet-stream')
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
  @RequiresPermission('manage_partners')
  @Operation('Record the verification results of a partner', operatorPartnerDetailSchema)
  recordChecks(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: recordChecksRequestSchema }) request: RecordChecksRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.recordChecks(operatorId, id, request);
  }

  @Post(':id/approve')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Approve a partner', operatorPartnerDetailSchema)
  approvePartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'approve' });
  }

  @Post(':id/reject')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Reject a partner', operatorPartnerDetailSchema)
  rejectPartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'reject', reason });
  }

  @Post(':id/changes/:changeId/approve')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Approve a change of business details', operatorPartnerDetailSchema)
  async approveChange(
    @OperatorId() operatorId: string,
    @IdParam() partnerId: string,
    @IdParam('changeId') changeId: string,
  ): Promise<OperatorPartnerDetail> {
    await this.changes.approveChange({ operatorId, partnerId, changeId });
    return this.partners.getPartner(partnerId);
  }

  @Post(':id/changes/:changeId/reject')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Reject a change of business details', operatorPartnerDetailSchema)
  async rejectChange(
    @OperatorId() operatorId: string,
    @IdParam() partnerId: string,
    @IdParam('changeId') changeId: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPartnerDetail> {
    await this.changes.rejectChange({ operatorId, partnerId, changeId }, reason);
    return this.partners.getPartner(partnerId);
  }

  @Post(':id/suspend')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Suspend a partner', operatorPartnerDetailSchema)
  suspendPartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'suspend', reason });
  }

  @Post(':id/reinstate')
  @Idempotent()
  @RequiresPermission('manage_partners')
  @Operation('Reinstate a partner', operatorPartnerDetailSchema)
  reinstatePartner(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorPartnerDetail> {
    return this.partners.applyDecision(operatorId, id, { action: 'reinstate' });
  }
}
