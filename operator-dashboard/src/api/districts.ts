import type { Neighborhood } from '@holgabun/contracts/addresses/geo';
import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  DistrictCalendar,
  UpdateCalendarRequest,
} from '@holgabun/contracts/districts/calendars';
import type {
  ClosedDate,
  MoveOrdersRequest,
  MoveOrdersResult,
} from '@holgabun/contracts/districts/closed-dates';
import type {
  DistrictProfile,
  UpdateDistrictRequest,
} from '@holgabun/contracts/districts/profiles';
import { FILE_TIMEOUT_MS, getJson, patchJson, postJson, putJson } from './http-client';

export function listDistrictProfiles(): Promise<Page<DistrictProfile>> {
  return getJson('/districts');
}

export function getDistrictProfile(districtCode: string): Promise<DistrictProfile> {
  return getJson(`/districts/${districtCode}`);
}

export function listNeighborhoods(districtCode: string): Promise<Page<Neighborhood>> {
  return getJson(`/districts/${districtCode}/neighborhoods`);
}

export function updateDistrict(
  districtCode: string,
  request: UpdateDistrictRequest,
): Promise<DistrictProfile> {
  return patchJson(`/districts/${districtCode}`, request);
}

export function updateCalendar(
  districtCode: string,
  request: UpdateCalendarRequest,
): Promise<DistrictCalendar> {
  return putJson(`/districts/${districtCode}/calendar`, request);
}

export function listClosedDates(districtCode: string): Promise<Page<ClosedDate>> {
  return getJson(`/districts/${districtCode}/closed-dates`);
}

/** A date can have thousands of orders, which take as long as an import. */
export function moveOrders(
  districtCode: string,
  request: MoveOrdersRequest,
): Promise<MoveOrdersResult> {
  return postJson(`/districts/${districtCode}/move-orders`, request, { timeout: FILE_TIMEOUT_MS });
}
