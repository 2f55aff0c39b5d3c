import { DistrictsService } from '../../src/catalog/districts/districts.service.ts';
import { SAMPLE_OPERATOR } from '../sample-accounts.ts';
import type { SeedContext } from './seed-context.ts';

const SEJONG_CODE = '36110';

/** The weekdays and hours are invented. The fields that `import:districts` fills stay empty. */
export async function seedDistricts({ application }: SeedContext): Promise<void> {
  const districts = application.get(DistrictsService);
  await districts.updateDetails(SAMPLE_OPERATOR.id, SEJONG_CODE, {
    websiteUrl: 'https://www.sejong.go.kr',
    putOutHours: '20:00~24:00',
  });
  await districts.updateCalendar(SAMPLE_OPERATOR.id, SEJONG_CODE, {
    putOutWeekdays: [1, 2, 3, 4, 5],
    isClosedOnHolidays: true,
    neighborhoodOverrides: [
      { neighborhoods: ['연동면', '부강면'], putOutWeekdays: [1] },
      { neighborhoods: ['전의면', '전동면', '소정면'], putOutWeekdays: [2, 4] },
    ],
  });
}
