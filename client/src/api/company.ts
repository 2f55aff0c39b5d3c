import type { Company } from '@holgabun/contracts/common/company';
import { getJson } from './client';

export const companyKeys = {
  detail: ['company'],
};

export function getCompany(): Promise<Company> {
  return getJson('/company');
}
