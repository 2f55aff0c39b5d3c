import type { PayoutStatus } from '@holgabun/contracts/billing/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<PayoutStatus, Tone> = {
  due: 'info',
  transferred: 'success',
  missing: 'error',
  resolved: 'success',
  written_off: 'neutral',
};

export function PayoutStatusBadge({ status }: { status: PayoutStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`payouts.statuses.${status}`)}</Badge>;
}
