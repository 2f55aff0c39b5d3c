import type { ConstructionReportStatus } from '@holgabun/contracts/construction/construction-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<ConstructionReportStatus, Tone> = {
  submitted: 'warning',
  accepted: 'success',
  rejected: 'neutral',
  withdrawn: 'neutral',
};

export function ConstructionStatusBadge({
  status,
}: {
  status: ConstructionReportStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`construction.statuses.${status}`)}</Badge>;
}
