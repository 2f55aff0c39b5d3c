import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import {
  PARTNER_KINDS,
  type PartnerDocumentType,
} from '@holgabun/contracts/partners/partner-rules';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { OperatorPartnersService } from '../../src/partners/accounts/operator-partners.service.ts';
import { PartnerApplicationsService } from '../../src/partners/accounts/partner-applications.service.ts';
import { PartnerDocumentsService } from '../../src/partners/accounts/partner-documents.service.ts';
import { UsersService } from '../../src/identity/users/users.service.ts';
import { SAMPLE_OPERATOR, SAMPLE_USERS } from '../sample-accounts.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

// The business numbers have valid check digits and an office code, 000, that is never issued.
const SAMPLE_BUSINESSES = {
  partner: {
    businessName: '강산운반',
    businessNo: '0000000015',
    businessAddress: '서울특별시 강남구 도곡로 242',
    introduction: '이사 현장 12년 경력의 2인 팀이에요. 문틀과 바닥을 보양하고 작업해요.',
    birthDate: '1979-04-12',
  },
  secondPartner: {
    businessName: '우진리사이클',
    businessNo: '0000000029',
    businessAddress: '서울특별시 강남구 학동로 171',
    introduction: '장롱과 침대 분해가 전문이에요. 주말에도 방문해요.',
    birthDate: '1985-11-03',
  },
  thirdPartner: {
    businessName: '미래클린',
    businessNo: '0000000034',
    businessAddress: '서울특별시 강남구 삼성로 212',
    introduction: '1인 가구의 작은 짐도 부담 없이 맡겨 주세요.',
    birthDate: '1991-07-25',
  },
  suspendedPartner: {
    businessName: '다솜중고',
    businessNo: '0000000053',
    businessAddress: '서울특별시 강남구 선릉로 324',
    introduction: '중고 가전과 가구를 매입해요.',
    birthDate: '1983-06-17',
  },
  pendingPartner: {
    businessName: '새봄용달',
    businessNo: '0000000048',
    businessAddress: '서울특별시 서초구 서초대로 385',
    introduction: '서초와 강남은 당일에도 갈 수 있어요.',
    birthDate: '1988-03-09',
  },
};
type SamplePartnerName = keyof typeof SAMPLE_BUSINESSES;

async function uploadDocument(
  { application }: SeedContext,
  userId: string,
  type: PartnerDocumentType,
): Promise<string> {
  const drawingPath = fileURLToPath(new URL(`partner-documents/${type}.svg`, import.meta.url));
  const bytes = await sharp(drawingPath).jpeg().toBuffer();
  const document = await application
    .get(PartnerDocumentsService)
    .createDocument(userId, randomUUID(), type, bytes);
  return document.id;
}

/** Skips the SMS code, which would use up the sample account's limit of one code in 30 seconds. */
async function submitApplication(context: SeedContext, name: SamplePartnerName): Promise<string> {
  const { application } = context;
  const userId = await getSampleUserId(context, name);
  const holderName = SAMPLE_USERS[name].displayName;
  const details = {
    ...SAMPLE_BUSINESSES[name],
    businessPhone: SAMPLE_USERS[name].phone,
    businessEmail: `${name.toLowerCase()}@example.com`,
    mailOrderNo: '2026-서울강남-00000',
    representativeName: holderName,
    kinds: [...PARTNER_KINDS],
    regions: ['11', '28', '41'],
    idPhotoId: await uploadDocument(context, userId, 'id_photo'),
    recordConsentId: await uploadDocument(context, userId, 'record_consent'),
  };
  await application.get(UsersService).saveBankAccount(application.get(DataSource).manager, userId, {
    bank: 'kookmin',
    accountNo: '000012345678',
    holderName,
  });
  const partner = await application
    .get(DataSource)
    .transaction((manager) =>
      application
        .get(PartnerApplicationsService)
        .saveApplication(manager, userId, randomUUID(), details),
    );
  return partner.id;
}

/** Returns the partner's id. */
export async function createApprovedPartner(
  context: SeedContext,
  name: SamplePartnerName,
): Promise<string> {
  const operatorPartners = context.application.get(OperatorPartnersService);
  const partnerId = await submitApplication(context, name);
  await operatorPartners.recordChecks(SAMPLE_OPERATOR.id, partnerId, { idDoc: true, record: true });
  await operatorPartners.applyDecision(SAMPLE_OPERATOR.id, partnerId, { action: 'approve' });
  return partnerId;
}

export async function seedPartners(context: SeedContext): Promise<void> {
  await submitApplication(context, 'pendingPartner');
  context.clock.advanceBy(-25 * DAY_MS);
  await Promise.all([
    createApprovedPartner(context, 'partner'),
    createApprovedPartner(context, 'secondPartner'),
    createApprovedPartner(context, 'thirdPartner'),
  ]);
}
