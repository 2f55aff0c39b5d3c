import type { ActivityItem } from '@holgabun/contracts/aggregation/activity';
import { DEFAULT_PAGE_SIZE } from '@holgabun/contracts/common/pagination';
import { addCalendarDays, toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { homeKeys } from '../api/home';
import { listActiveOrders, orderKeys } from '../api/orders';
import { useDeviceServices } from '../context/device-services-context';
import { getLocalTitle } from '../localization/messages';
import type { Reminder } from '../services/device/reminders';
import { getServerNow } from '../store/server-time';
import { getRecordHref } from '../utils/record-links';
import { useHomeSummary } from './use-home-summary';

const REMINDER_TIME = '19:00';

function getReminderInstant(putOutDate: string): Date {
  return toSeoulInstant(addCalendarDays(putOutDate, -1), REMINDER_TIME);
}

function listReminders(activeItems: ActivityItem[], t: TFunction): Reminder[] {
  const activeOrders = activeItems.filter((item) => item.recordType === 'order');
  return activeOrders.flatMap((order) => {
    const { id, status, date: putOutDate } = order;
    if (status === 'pending_payment' || status === 'cancelled' || !putOutDate) {
      return [];
    }
    const date = getReminderInstant(putOutDate);
    const title = t('orders.reminder.title', { itemName: getLocalTitle(order) });
    return date > getServerNow() ? { id, date, title, body: t('orders.reminder.body') } : [];
  });
}

/** Keeps one local reminder for each paid order, whichever phone paid, moved or cancelled it. */
export function usePutOutReminders(): void {
  const { t } = useTranslation();
  const { reminders } = useDeviceServices();
  const { data: summary, dataUpdatedAt } = useHomeSummary();
  // Home lists one page of active records, and a plan in place of its order.
  const homeItems = summary?.activeItems ?? [];
  const hasUnlistedOrders =
    homeItems.length === DEFAULT_PAGE_SIZE ||
    homeItems.some((item) => item.recordType === 'disposal_plan');
  const { data: activeOrders } = useQuery({
    queryKey: orderKeys.active,
    queryFn: listActiveOrders,
    enabled: hasUnlistedOrders,
  });
  const activeItems = hasUnlistedOrders ? activeOrders : summary?.activeItems;

  // `dataUpdatedAt` repeats this after each fetch, because the permission may have changed.
  useEffect(() => {
    if (activeItems) {
      void reminders.replaceReminders(t('orders.reminder.channel'), listReminders(activeItems, t));
    }
  }, [activeItems, dataUpdatedAt, reminders, t]);

  useEffect(
    () => reminders.subscribeToPresses((id) => router.navigate(getRecordHref('order', id))),
    [reminders],
  );
}

/** Asks for permission to remind of `putOutDate`. Returns when the reminder is due, if it will show. */
export function useReminderPermission(putOutDate: string): Date | undefined {
  const { t } = useTranslation();
  const { reminders } = useDeviceServices();
  const queryClient = useQueryClient();
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    async function requestPermission(): Promise<void> {
      setIsGranted(await reminders.requestPermission(t('orders.reminder.channel')));
      await queryClient.invalidateQueries({ queryKey: homeKeys.summary });
    }
    if (getReminderInstant(putOutDate) > getServerNow()) {
      void requestPermission();
    }
  }, [putOutDate, queryClient, reminders, t]);

  return isGranted ? getReminderInstant(putOutDate) : undefined;
}
