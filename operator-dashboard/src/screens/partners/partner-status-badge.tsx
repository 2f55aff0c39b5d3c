import type { PartnerStatus } from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<PartnerStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'neutral',
  suspended: 'error',
};

export function PartnerStatusBadge({ status }: { status: PartnerStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`partners.statuses.${status}`)}</Badge>;
}
