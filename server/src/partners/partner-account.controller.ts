import { type CodeDelivery, codeDeliverySchema } from '@holgabun/contracts/auth';
import { MAX_DOCUMENT_BYTES, type PartnerDocumentType } from '@holgabun/contracts/partner-rules';
import {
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
} from '@holgabun/contracts/partners';
import { Body, Controller, Get, Ip, Param, Post, Put, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { NewRecordId } from '../http/idempotency.ts';
import { AcceptsFile, Returns, UserId } from '../http/route-decorators.ts';
import { readUploadedFile } from '../http/uploaded-file.ts';
import { PartnerApplicationsService } from './partner-applications.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';

@Controller('partner')
export class PartnerAccountController {
  constructor(
    private readonly applications: PartnerApplicationsService,
    private readonly documents: PartnerDocumentsService,
  ) {}

  @Get()
  @Returns(partnerAccountSchema)
  getAccount(@UserId() userId: string): Promise<PartnerAccount> {
    return this.applications.getAccount(userId);
  }

  @Post('documents/:type')
  @AcceptsFile()
  @Returns(partnerDocumentSchema)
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
  @Returns(codeDeliverySchema)
  sendIdentityCode(@UserId() userId: string, @Ip() ip: string): Promise<CodeDelivery> {
    return this.applications.sendIdentityCode(userId, ip);
  }

  @Post('application')
  @Returns(partnerSchema)
  submitApplication(
    @UserId() userId: string,
    @NewRecordId() applicationId: string,
    @Body({ schema: partnerApplicationSchema }) application: PartnerApplication,
  ): Promise<Partner> {
    return this.applications.submitApplication(userId, applicationId, application);
  }

  @Put('coverage')
  @Returns(partnerSchema)
  updateCoverage(
    @UserId() userId: string,
    @Body({ schema: partnerCoverageSchema }) coverage: PartnerCoverage,
  ): Promise<Partner> {
    return this.applications.updateCoverage(userId, coverage);
  }
}
