import { type CodeDelivery, codeDeliverySchema } from '@holgabun/contracts/identity/auth';
import {
  MAX_DOCUMENT_BYTES,
  type PartnerDocumentType,
} from '@holgabun/contracts/partners/partner-rules';
import {
  type BusinessDetails,
  businessDetailsSchema,
  type Partner,
  type PartnerAccount,
  partnerAccountSchema,
  type PartnerApplication,
  partnerApplicationSchema,
  type PartnerCoverage,
  partnerCoverageSchema,
  type PartnerDocument,
  partnerDocumentSchema,
  partnerDocumentTypeSchema,
  partnerSchema,
} from '@holgabun/contracts/partners/partners';
import { Body, Controller, Delete, Get, Ip, Param, Post, Put, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { AcceptsFile, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { readUploadedFile } from '../../platform/http/uploaded-file.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { PartnerApplicationsService } from './partner-applications.service.ts';
import { PartnerChangesService } from './partner-changes.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';

@Controller('partner')
export class PartnerAccountController {
  constructor(
    private readonly applications: PartnerApplicationsService,
    private readonly changes: PartnerChangesService,
    private readonly documents: PartnerDocumentsService,
  ) {}

  @Get()
  @Operation('Get the partner account', partnerAccountSchema)
  getAccount(@UserId() userId: string): Promise<PartnerAccount> {
    return this.applications.getAccount(userId);
  }

  @Post('documents/:type')
  @Idempotent()
  @AcceptsFile()
  @Operation('Upload a document', partnerDocumentSchema)
  async uploadDocument(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Param('type', { schema: partnerDocumentTypeSchema }) type: PartnerDocumentType,
    @Req() request: FastifyRequest,
  ): Promise<PartnerDocument> {
    const bytes = await readUploadedFile(request, MAX_DOCUMENT_BYTES);
    return this.documents.createDocument(userId, id, type, bytes);
  }

  @Post('identity-code')
  @Idempotent()
  @Operation('Send an identity code', codeDeliverySchema)
  sendIdentityCode(@UserId() userId: string, @Ip() ip: string): Promise<CodeDelivery> {
    return this.applications.sendIdentityCode(userId, ip);
  }

  @Post('application')
  @Idempotent()
  @Operation('Submit a partner application', partnerSchema)
  submitApplication(
    @UserId() userId: string,
    @NewRecordId() applicationId: string,
    @Body({ schema: partnerApplicationSchema }) application: PartnerApplication,
  ): Promise<Partner> {
    return this.applications.submitApplication(userId, applicationId, application);
  }

  @Post('change')
  @Idempotent()
  @Operation('Apply to add services or change business details', partnerSchema)
  submitChange(
    @UserId() userId: string,
    @Body({ schema: businessDetailsSchema }) details: BusinessDetails,
  ): Promise<Partner> {
    return this.changes.submitChange(userId, details);
  }

  @Delete('change')
  @Idempotent()
  @Operation('Withdraw a change of business details', partnerSchema)
  withdrawChange(@UserId() userId: string): Promise<Partner> {
    return this.changes.withdrawChange(userId);
  }

  @Put('coverage')
  @Operation('Update the service regions', partnerSchema)
  updateCoverage(
    @UserId() userId: string,
    @Body({ schema: partnerCoverageSchema }) coverage: PartnerCoverage,
  ): Promise<Partner> {
    return this.applications.updateCoverage(userId, coverage);
  }
}
