import { DEFAULT_CALENDAR } from '@holgabun/contracts/districts/calendars';
import type { DistrictProfile } from '@holgabun/contracts/districts/profiles';
import { PencilIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { Card } from '../../components/card';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { Notice } from '../../components/notice';
import { useFormatters } from '../../hooks/use-formatters';
import { CalendarDialog } from './calendar-dialog';
import { formatWeekdays } from './district-text';

export function CalendarCard({ profile }: { profile: DistrictProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const calendar = profile.calendar ?? DEFAULT_CALENDAR;
  const today = getServerDate();
  const closedDates = calendar.closedDates.filter((date) => date >= today);
  return (
    <Card
      title={t('districts.calendar.title')}
      toolbar={
        <DialogButton label={t('districts.calendar.edit')} icon={PencilIcon}>
          {(closeDialog) => (
            <CalendarDialog
              districtCode={profile.districtCode}
              calendar={calendar}
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      }
    >
      <div className="grid gap-4 p-5">
        {!profile.calendar && <Notice tone="info">{t('districts.calendar.missing')}</Notice>}
        <DetailList>
          <Detail label={t('districts.calendar.putOutWeekdays')}>
            {formatWeekdays(t, calendar.putOutWeekdays)}
          </Detail>
          <Detail label={t('districts.calendar.holidays')}>
            {t(
              calendar.isClosedOnHolidays ? 'districts.calendar.closed' : 'districts.calendar.open',
            )}
          </Detail>
          <Detail label={t('districts.calendar.closedDates')}>
            {closedDates.map(formatDate).join('\n')}
          </Detail>
          <Detail label={t('districts.calendar.leadDayCount')}>{calendar.leadDayCount}</Detail>
          <Detail label={t('districts.calendar.collectionDayCount')}>
            {calendar.collectionDayCount}
          </Detail>
        </DetailList>
        {calendar.neighborhoodOverrides.length > 0 && (
          <DetailSection title={t('districts.calendar.overrides')}>
            <DetailList>
              {calendar.neighborhoodOverrides.map(({ neighborhoods, putOutWeekdays }, index) => (
                <Detail key={index} label={formatWeekdays(t, putOutWeekdays)}>
                  {neighborhoods.join(', ')}
                </Detail>
              ))}
            </DetailList>
          </DetailSection>
        )}
      </div>
    </Card>
  );
}
