import type { Company } from '@holgabun/contracts/common/company';
import { getJson } from './client';

export function getCompany(): Promise<Company> {
  return getJson('/company');
}
