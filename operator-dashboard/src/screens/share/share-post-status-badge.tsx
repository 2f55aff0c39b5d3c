import type { SharePostStatus } from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<SharePostStatus, Tone> = {
  open: 'info',
  reserved: 'warning',
  picked_up: 'success',
  expired: 'neutral',
  deleted: 'neutral',
};

export function SharePostStatusBadge({ status }: { status: SharePostStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`sharePosts.statuses.${status}`)}</Badge>;
}
