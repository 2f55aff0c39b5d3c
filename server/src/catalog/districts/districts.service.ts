import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import {
  DEFAULT_CALENDAR,
  type DistrictCalendar,
  type UpdateCalendarRequest,
} from '@holgabun/contracts/districts/calendars';
import {
  districtDetailsSchema,
  type DistrictProfile,
  type UpdateDistrictRequest,
} from '@holgabun/contracts/districts/profiles';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { type DistrictScope, isDistrictInScope } from '../../platform/http/district-scope.ts';
import { findNeighborhoodByName } from '../geo/boundaries.ts';
import {
  createDefaultProfile,
  DISTRICT_PROFILES_LOCK_NAME,
  DistrictProfileEntity,
} from './district-profile.entity.ts';

const DETAIL_FIELDS = districtDetailsSchema.keyof().options;

function toProfile({ editedFields, ...profile }: DistrictProfileEntity): DistrictProfile {
  // A phone number that an operator typed serves the whole district.
  return editedFields.includes('departmentPhone') ? { ...profile, localOffices: [] } : profile;
}

/** A misspelt name would match no address, and its residents would be offered the wrong weekdays. */
function assertKnownNeighborhoods(districtCode: string, request: UpdateCalendarRequest): void {
  for (const [index, { neighborhoods }] of request.neighborhoodOverrides.entries()) {
    const unknownName = neighborhoods.find((name) => !findNeighborhoodByName(districtCode, name));
    if (unknownName) {
      const path = `neighborhoodOverrides.${index}.neighborhoods`;
      const message = `${path} must be legal 읍면동 of district ${districtCode}, received ${unknownName}`;
      throw new ApiError('VALIDATION_FAILED', message, {
        fieldErrors: { [path]: { code: 'INVALID_VALUE', message } },
      });
    }
  }
}

@Injectable()
export class DistrictsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
  ) {}

  async getProfile(manager: EntityManager, districtCode: string): Promise<DistrictProfile> {
    return toProfile(await this.loadProfile(manager, districtCode));
  }

  async listProfiles(scope: DistrictScope): Promise<DistrictProfile[]> {
    const profiles = await this.dataSource.manager.find(DistrictProfileEntity);
    const profilesByCode = new Map(profiles.map((profile) => [profile.districtCode, profile]));
    return DISTRICTS.filter(({ code }) => isDistrictInScope(scope, code)).map(({ code }) =>
      toProfile(profilesByCode.get(code) ?? createDefaultProfile(code)),
    );
  }

  updateDetails(
    operatorId: string,
    districtCode: string,
    { expectedFields, ...changes }: UpdateDistrictRequest,
  ): Promise<DistrictProfile> {
    return this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, DISTRICT_PROFILES_LOCK_NAME);
      const storedProfile = await this.loadProfile(manager, districtCode);
      assertExpectedFields(toProfile(storedProfile), changes, expectedFields);
      const profile = { ...storedProfile, ...changes };
      const changedFields = DETAIL_FIELDS.filter(
        (field) => profile[field] !== storedProfile[field],
      );
      profile.editedFields = removeDuplicates([...profile.editedFields, ...changedFields]);
      await this.saveProfile(manager, operatorId, profile, changedFields);
      return toProfile(profile);
    });
  }

  async updateCalendar(
    operatorId: string,
    districtCode: string,
    { expectedFields, ...changes }: UpdateCalendarRequest,
  ): Promise<DistrictCalendar> {
    assertKnownNeighborhoods(districtCode, changes);
    return this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, DISTRICT_PROFILES_LOCK_NAME);
      const profile = await this.loadProfile(manager, districtCode);
      const storedCalendar = profile.calendar ?? DEFAULT_CALENDAR;
      assertExpectedFields(storedCalendar, changes, expectedFields);
      const calendar = { ...storedCalendar, ...changes };
      await this.saveProfile(manager, operatorId, { ...profile, calendar }, ['calendar']);
      return calendar;
    });
  }

  private async loadProfile(
    manager: EntityManager,
    districtCode: string,
  ): Promise<DistrictProfileEntity> {
    const profile = await manager.findOneBy(DistrictProfileEntity, { districtCode });
    return profile ?? createDefaultProfile(districtCode);
  }

  private async saveProfile(
    manager: EntityManager,
    operatorId: string,
    profile: DistrictProfileEntity,
    changedFields: string[],
  ): Promise<void> {
    await manager.upsert(DistrictProfileEntity, profile, ['districtCode']);
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'update',
      targetType: 'district',
      targetId: profile.districtCode,
      details: { fields: changedFields.join(', ') },
    });
  }
}
