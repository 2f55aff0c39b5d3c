import { DAILY_SMS_LIMIT } from '@holgabun/contracts/messaging/sms';
import { useQuery } from '@tanstack/react-query';
import { ClockIcon, MessageSquareOffIcon, MessageSquareTextIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSmsCounts } from '../../api/overview';
import { QueryBoundary } from '../../components/query-states';
import { SummaryCard } from '../../components/summary-card';
import { useFormatters } from '../../hooks/use-formatters';

const CARDS = [
  { status: 'sent', icon: MessageSquareTextIcon },
  { status: 'queued', icon: ClockIcon },
  { status: 'capped', icon: MessageSquareOffIcon },
] as const;

export function SmsSection(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const smsCounts = useQuery({ queryKey: ['smsCounts'], queryFn: getSmsCounts });
  return (
    <section aria-label={t('overview.sms.title')} className="mt-2 space-y-4">
      <div>
        <h2 className="text-[1.0625rem] font-bold">{t('overview.sms.title')}</h2>
        <p className="text-muted">{t('overview.sms.description', { limit: DAILY_SMS_LIMIT })}</p>
      </div>
      <QueryBoundary query={smsCounts}>
        {(counts) => (
          <div className="grid gap-4 sm:grid-cols-3">
            {CARDS.map(({ status, icon }) => (
              <SummaryCard
                key={status}
                icon={icon}
                label={t(`overview.sms.${status}`)}
                value={formatNumber(counts[status])}
              />
            ))}
          </div>
        )}
      </QueryBoundary>
    </section>
  );
}
