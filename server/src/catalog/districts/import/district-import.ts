import { isDeepStrictEqual } from 'node:util';
import { toRowList } from '@holgabun/contracts/common/imports';
import type {
  DistrictImportReport,
  ImportedDistrict,
} from '@holgabun/contracts/districts/district-imports';
import type { EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from '../../../platform/database/locks.ts';
import { ApiError } from '../../../platform/http/api-error.ts';
import {
  createDefaultProfile,
  DISTRICT_PROFILES_LOCK_NAME,
  DistrictProfileEntity,
} from '../district-profile.entity.ts';
import type { DistrictFile } from './district-file.ts';

const TEXT_FIELDS = ['departmentName', 'departmentPhone', 'notice'] as const;
const MAX_EXAMPLE_ROW_COUNT = 5;

interface DistrictImportPlan {
  changedProfiles: DistrictProfileEntity[];
  report: DistrictImportReport;
}

/** Keeps each stored text that an operator typed or that the file leaves blank. */
function mergeDistrict(
  imported: ImportedDistrict,
  stored: DistrictProfileEntity,
): ImportedDistrict {
  const merged = { ...imported };
  for (const field of TEXT_FIELDS) {
    if (stored.editedFields.includes(field) || imported[field] === '') {
      merged[field] = stored[field];
    }
  }
  return merged;
}

export async function planDistrictImport(
  manager: EntityManager,
  { districts, skippedRows }: DistrictFile,
): Promise<DistrictImportPlan> {
  const storedProfiles = await manager.find(DistrictProfileEntity);
  const changedProfiles: DistrictProfileEntity[] = [];
  const changed: ImportedDistrict[] = [];
  const overridden: ImportedDistrict[] = [];
  for (const imported of districts) {
    const stored =
      storedProfiles.find(({ districtCode }) => districtCode === imported.districtCode) ??
      createDefaultProfile(imported.districtCode);
    const merged = mergeDistrict(imported, stored);
    const profile = { ...stored, ...merged };
    // The spread drops the entity's prototype, which a strict comparison would count as a change.
    if (!isDeepStrictEqual(profile, { ...stored })) {
      changedProfiles.push(profile);
      changed.push(merged);
    }
    if (TEXT_FIELDS.some((field) => imported[field] !== '' && imported[field] !== merged[field])) {
      overridden.push(imported);
    }
  }
  const report = {
    changed: toRowList(changed),
    overridden: toRowList(overridden),
    skipped: toRowList(skippedRows),
    unchangedCount: districts.length - changed.length,
  };
  return { changedProfiles, report };
}

/** Call it in a transaction. */
export async function applyDistrictFile(
  manager: EntityManager,
  file: DistrictFile,
): Promise<DistrictImportReport> {
  if (file.districts.length === 0) {
    const examples = file.skippedRows
      .slice(0, MAX_EXAMPLE_ROW_COUNT)
      .map(({ rowNumber, reason, text }) => `; row ${rowNumber}: ${reason} (${text})`);
    throw new ApiError('IMPORT_HAS_NO_ROWS', `file has no district to import${examples.join('')}`);
  }
  await acquireAdvisoryLock(manager, DISTRICT_PROFILES_LOCK_NAME);
  const { changedProfiles, report } = await planDistrictImport(manager, file);
  await manager.upsert(DistrictProfileEntity, changedProfiles, ['districtCode']);
  return report;
}
