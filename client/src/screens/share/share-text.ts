import type { PickerRecord } from '@holgabun/contracts/share/pickup-requests';
import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { formatDate, formatNumber, formatTime } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';

// A location is only as exact as its grid cell.
const MIN_DISTANCE_METERS = 300;
const METERS_PER_KILOMETER = 1000;

export function formatDistance(distanceMeters: number): string {
  if (distanceMeters < MIN_DISTANCE_METERS) {
    return i18n.t('share.distance.near');
  }
  return distanceMeters < METERS_PER_KILOMETER
    ? i18n.t('share.distance.meters', { value: distanceMeters })
    : i18n.t('share.distance.kilometers', {
        value: formatNumber(distanceMeters / METERS_PER_KILOMETER),
      });
}

/** Names the time for today and tomorrow, and only the date for a later day. */
export function formatPickupWindow(availableUntil: string, today: string): string {
  const date = getSeoulDate(new Date(availableUntil));
  const time = formatTime(availableUntil);
  if (date === today) {
    return i18n.t('share.window.today', { time });
  }
  return date === addCalendarDays(today, 1)
    ? i18n.t('share.window.tomorrow', { time })
    : i18n.t('share.window.until', { deadline: formatDate(date) });
}

export function formatPickerRecord({ completedCount, noShowCount }: PickerRecord): string {
  return [
    i18n.t('share.record.completed', { count: completedCount }),
    i18n.t('share.record.noShows', { count: noShowCount }),
  ].join(' · ');
}
