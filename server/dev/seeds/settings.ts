import { SettingsService } from '../../src/catalog/settings/settings.service.ts';
import { SAMPLE_OPERATOR } from '../sample-accounts.ts';
import type { SeedContext } from './seed-context.ts';

export const SAMPLE_CHARITY = {
  name: '사단법인 다시봄나눔 (샘플)',
  registrationNo: '1018200000',
  address: '서울특별시 중구 소공로 34, 3층',
  legalBasis: '법인세법 시행령 제39조제1항제1호바목',
};

export async function seedSettings({ application }: SeedContext): Promise<void> {
  await application
    .get(SettingsService)
    .updateSettings(SAMPLE_OPERATOR.id, { charity: SAMPLE_CHARITY });
}
