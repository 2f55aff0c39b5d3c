import type { Company } from '@holgabun/contracts/company';
import { getJson } from './client';

export function getCompany(): Promise<Company> {
  return getJson('/company');
}
