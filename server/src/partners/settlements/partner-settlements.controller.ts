import {
  type Settlement,
  type SettlementDetail,
  settlementDetailSchema,
  type SettlementLink,
  settlementLinkSchema,
  settlementSchema,
} from '@holgabun/contracts/billing/settlements';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import {
  type SignedUrlQuery,
  signedUrlQuerySchema,
} from '../../platform/crypto/url-signer.service.ts';
import { Access, IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { EXPORT_MEDIA_TYPES } from '../../platform/spreadsheets/table-export.ts';
import { SettlementFilesService } from './settlement-files.service.ts';
import { SettlementsService } from './settlements.service.ts';

@Controller('partner/settlements')
export class PartnerSettlementsController {
  constructor(
    private readonly files: SettlementFilesService,
    private readonly settlements: SettlementsService,
  ) {}

  @Get()
  @Operation("List the partner's settlement batches", createPageSchema(settlementSchema))
  listOwnSettlements(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Settlement>> {
    return this.settlements.listOwnSettlements(userId, query);
  }

  @Get(':id')
  @Operation("Get one of the partner's settlement batches", settlementDetailSchema)
  getOwnSettlement(@UserId() userId: string, @IdParam() id: string): Promise<SettlementDetail> {
    return this.settlements.getOwnSettlement(userId, id);
  }

  @Get(':id/export-link')
  @Operation('Get a link to the xlsx of a settlement batch', settlementLinkSchema)
  getSettlementExportLink(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<SettlementLink> {
    return this.files.getExportLink(userId, id);
  }

  /** The phone's browser opens the link without a bearer token, so the signature authorizes it. */
  @Get(':id/export')
  @Access('public')
  @Operation('Download the xlsx of a settlement batch', EXPORT_MEDIA_TYPES.xlsx)
  downloadSettlement(
    @IdParam() id: string,
    @Query({ schema: signedUrlQuerySchema }) query: SignedUrlQuery,
  ): Promise<StreamableFile> {
    return this.files.readSignedExport(id, query);
  }
}
