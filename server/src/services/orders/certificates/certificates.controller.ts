import {
  type CertificatePageQuery,
  certificatePageQuerySchema,
  getCertificatePath,
} from '@holgabun/contracts/collections/certificates';
import { Controller, Get, HttpStatus, Ip, Param, Query, Res, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Config } from '../../../platform/config/config.ts';
import { type Language, RequestLanguage } from '../../../platform/http/request-language.ts';
import { RequestRateLimiter } from '../../../platform/http/request-rate-limiter.ts';
import { Access, Operation } from '../../../platform/http/route-decorators.ts';
import {
  type CertificateLookup,
  PAGE_SECURITY_POLICY,
  renderCertificatePage,
} from './certificate-page.ts';
import { renderCertificatePdf } from './certificate-pdf.ts';
import { CertificatesService } from './certificates.service.ts';

/** Enough for a guard who checks a yard of items, and too few to enumerate eight random digits. */
const REQUESTS_PER_MINUTE_PER_IP = 60;

const ERROR_STATUSES = {
  unknown: HttpStatus.NOT_FOUND,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
};

function buildPageResponse(
  reply: FastifyReply,
  lookup: CertificateLookup,
  language: Language,
): string {
  reply
    .status(typeof lookup === 'string' ? ERROR_STATUSES[lookup] : HttpStatus.OK)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_SECURITY_POLICY);
  return renderCertificatePage(lookup, language);
}

@Controller('certificates/:reservationNo')
@Access('public')
export class CertificatesController {
  private readonly rateLimiter = new RequestRateLimiter(REQUESTS_PER_MINUTE_PER_IP);

  constructor(
    private readonly config: Config,
    private readonly certificates: CertificatesService,
  ) {}

  @Get()
  @Operation('Check a certificate', 'text/html')
  async getCertificatePage(
    @Param('reservationNo', { schema: z.string() }) reservationNo: string,
    @Query({ schema: certificatePageQuerySchema }) { language }: CertificatePageQuery,
    @RequestLanguage() browserLanguage: Language,
    @Ip() ip: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const lookup = await this.lookUpCertificate(ip, reservationNo);
    return buildPageResponse(reply, lookup, language ?? browserLanguage);
  }

  /** A finished order has no labels, so its link opens the page that says why. */
  @Get('pdf')
  @Operation('Download the labels of a certificate', 'application/pdf')
  async downloadCertificate(
    @Param('reservationNo', { schema: z.string() }) reservationNo: string,
    @RequestLanguage() language: Language,
    @Ip() ip: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile | string> {
    const lookup = await this.lookUpCertificate(ip, reservationNo);
    if (typeof lookup === 'string' || ['collected', 'refunded'].includes(lookup.validity)) {
      return buildPageResponse(reply, lookup, language);
    }
    const pageUrl = new URL(getCertificatePath(lookup.reservationNo), this.config.publicUrl);
    const pdf = await renderCertificatePdf(lookup, pageUrl.href, this.config.company.name);
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: `inline; filename="certificate-${lookup.reservationNo}.pdf"`,
    });
  }

  private async lookUpCertificate(ip: string, reservationNo: string): Promise<CertificateLookup> {
    if (!(await this.rateLimiter.admitRequest(ip))) {
      return 'rate_limited';
    }
    return (await this.certificates.findCertificate(reservationNo)) ?? 'unknown';
  }
}
