import type { ClaimStatus } from '@holgabun/contracts/carry-out/carry-out-claims';
import type {
  CarryOutStatusFilter,
  OperatorCarryOut,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const CARRY_OUT_TONES: Record<CarryOutStatusFilter, Tone> = {
  overdue: 'error',
  open: 'info',
  quoted: 'info',
  booked: 'warning',
  done: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
};
const CLAIM_TONES: Record<ClaimStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'neutral',
};

export function CarryOutStatusBadge({ request }: { request: OperatorCarryOut }): ReactNode {
  const { t } = useTranslation();
  const status = request.isOverdue ? 'overdue' : request.status;
  return <Badge tone={CARRY_OUT_TONES[status]}>{t(`carryOut.statuses.${status}`)}</Badge>;
}

export function ClaimStatusBadge({ status }: { status: ClaimStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={CLAIM_TONES[status]}>{t(`claims.statuses.${status}`)}</Badge>;
}
