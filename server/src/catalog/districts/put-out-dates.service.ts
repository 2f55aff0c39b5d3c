import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import {
  calculateExpectedCollectionDate,
  type CalendarWithHolidays,
  isDateOnOffer,
  isPutOutWeekday,
  listPutOutDates,
} from '@holgabun/contracts/districts/calendar-rules';
import { DEFAULT_CALENDAR } from '@holgabun/contracts/districts/calendars';
import type { DistrictProfile } from '@holgabun/contracts/districts/profiles';
import type { PutOutDate, PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import {
  getEarliestPutOutDate,
  getLatestPutOutDate,
  MAX_PUT_OUT_DAYS_AHEAD,
} from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { DistrictsService } from './districts.service.ts';
import { listHolidays } from './holidays.ts';

type Area = Pick<AddressSnapshot, 'districtCode' | 'neighborhood'>;

// Covers the expected collection of the latest put-out date.
const HOLIDAY_PERIOD_DAY_COUNT = MAX_PUT_OUT_DAYS_AHEAD + 30;

function assertDateInRange(putOutDate: string, now: Date): void {
  const earliestDate = getEarliestPutOutDate(now);
  if (putOutDate < earliestDate) {
    const message = `putOutDate must be ${earliestDate} or later, received ${putOutDate}`;
    throw new FieldRuleError('putOutDate', 'PUT_OUT_DATE_TOO_EARLY', message);
  }
  const latestDate = getLatestPutOutDate(now);
  if (putOutDate > latestDate) {
    const message = `putOutDate must be ${latestDate} or earlier, received ${putOutDate}`;
    throw new FieldRuleError(
      'putOutDate',
      'PUT_OUT_DATE_TOO_LATE',
      message,
      MAX_PUT_OUT_DAYS_AHEAD,
    );
  }
}

@Injectable()
export class PutOutDatesService {
  constructor(
    private readonly clock: Clock,
    private readonly districts: DistrictsService,
  ) {}

  /** Returns the district's calendar with the holidays from today on. */
  async getCalendar(manager: EntityManager, districtCode: string): Promise<CalendarWithHolidays> {
    return this.buildCalendar(await this.districts.getProfile(manager, districtCode));
  }

  async listPutOutDates(manager: EntityManager, area: Area): Promise<PutOutDateList> {
    const profile = await this.districts.getProfile(manager, area.districtCode);
    const calendar = await this.buildCalendar(profile);
    return {
      items: listPutOutDates(calendar, area.neighborhood, this.clock.now()),
      nextCursor: null,
      holidays: calendar.holidays.filter(({ date }) =>
        isPutOutWeekday(calendar, area.neighborhood, date),
      ),
      putOutHours: profile.putOutHours,
    };
  }

  /** Throws an error of the field `putOutDate` unless `date` is on offer. */
  async getPutOutDate(manager: EntityManager, area: Area, date: string): Promise<PutOutDate> {
    const profile = await this.districts.getProfile(manager, area.districtCode);
    return this.validateDate(profile, area, date);
  }

  /** Like `getPutOutDate`, and also throws `STICKERS_NOT_ON_SALE`. */
  async getDateForNewOrder(manager: EntityManager, area: Area, date: string): Promise<PutOutDate> {
    const profile = await this.districts.getProfile(manager, area.districtCode);
    if (!profile.isStickerSaleOpen) {
      const message = `district ${area.districtCode} has suspended the sale of stickers`;
      throw new FieldRuleError('addressId', 'STICKERS_NOT_ON_SALE', message);
    }
    return this.validateDate(profile, area, date);
  }

  private async validateDate(
    profile: DistrictProfile,
    area: Area,
    date: string,
  ): Promise<PutOutDate> {
    const now = this.clock.now();
    assertDateInRange(date, now);
    const calendar = await this.buildCalendar(profile);
    if (!isDateOnOffer(calendar, area.neighborhood, date, now)) {
      const message = `putOutDate must be a put-out date of district ${area.districtCode} for this address, received ${date}`;
      throw new FieldRuleError('putOutDate', 'PUT_OUT_DATE_UNAVAILABLE', message);
    }
    return { date, expectedCollectionDate: calculateExpectedCollectionDate(calendar, date) };
  }

  private async buildCalendar({ calendar }: DistrictProfile): Promise<CalendarWithHolidays> {
    const firstDate = getSeoulDate(this.clock.now());
    const lastDate = addCalendarDays(firstDate, HOLIDAY_PERIOD_DAY_COUNT);
    const years = removeDuplicates([firstDate, lastDate].map((date) => Number(date.slice(0, 4))));
    const holidays = (await Promise.all(years.map(listHolidays))).flat();
    return {
      ...(calendar ?? DEFAULT_CALENDAR),
      holidays: holidays.filter(({ date }) => date >= firstDate && date <= lastDate),
    };
  }
}
