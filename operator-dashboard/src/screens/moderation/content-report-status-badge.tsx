import type { ContentReportStatus } from '@holgabun/contracts/aggregation/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<ContentReportStatus, Tone> = {
  open: 'warning',
  resolved: 'success',
  dismissed: 'neutral',
};

export function ContentReportStatusBadge({ status }: { status: ContentReportStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`moderation.statuses.${status}`)}</Badge>;
}
