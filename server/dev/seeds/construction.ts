import { randomUUID } from 'node:crypto';
import type { CreateConstructionReportRequest } from '@holgabun/contracts/construction/construction';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
} from '@holgabun/contracts/common/seoul-time';
import { ConstructionReportsService } from '../../src/services/construction/construction-reports.service.ts';
import { OperatorConstructionReportsService } from '../../src/services/construction/operator-construction-reports.service.ts';
import { SAMPLE_OPERATOR, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

type SampleReport = Omit<CreateConstructionReportRequest, 'addressId' | 'startDate' | 'endDate'> & {
  userName: SampleUserName;
  ageDays: number;
};

const DECISION_DELAY_MS = DAY_MS;

/** Files a report `ageDays` ago, and leaves the clock at the time of the district's decision. */
async function fileReport(
  context: SeedContext,
  { userName, ageDays, ...fields }: SampleReport,
): Promise<string> {
  const userId = await getSampleUserId(context, userName);
  const addressId = await getSampleAddressId(context, userName);
  const filedAt = addDuration(context.referenceClock.now(), -ageDays * DAY_MS);
  const startDate = addCalendarDays(getSeoulDate(filedAt), 3);
  const endDate = addCalendarDays(startDate, 4);
  const request = { ...fields, addressId, startDate, endDate, putOutDate: endDate };
  const id = randomUUID();
  context.clock.moveTo(filedAt);
  await context.application.get(ConstructionReportsService).createReport(userId, id, request);
  context.clock.moveTo(addDuration(filedAt, DECISION_DELAY_MS));
  return id;
}

export async function seedConstruction(context: SeedContext): Promise<void> {
  const operatorReports = context.application.get(OperatorConstructionReportsService);

  const acceptedId = await fileReport(context, {
    userName: 'resident',
    ageDays: 21,
    wasteTypes: ['tile', 'concrete', 'wood'],
    weightKg: 1200,
    transportMethod: 'hauler',
    vehicleNo: '서울80바1234',
  });
  await operatorReports.recordDecision(SAMPLE_OPERATOR.id, null, acceptedId, {
    status: 'accepted',
  });

  const rejectedId = await fileReport(context, {
    userName: 'neighbor',
    ageDays: 3,
    wasteTypes: ['drywall', 'wallpaper'],
    weightKg: 420,
    transportMethod: 'special_bags',
  });
  await operatorReports.recordDecision(SAMPLE_OPERATOR.id, null, rejectedId, {
    status: 'rejected',
    reason:
      '특수규격봉투 10장 미만으로는 담을 수 없는 양이에요. 운반 업체를 정해 다시 신고해 주세요.',
  });

  await fileReport(context, {
    userName: 'neighbor',
    ageDays: 1,
    wasteTypes: ['drywall', 'wallpaper'],
    weightKg: 900,
    transportMethod: 'hauler',
    vehicleNo: '85라5678',
  });
}
