import {
  getSettlementState,
  type Settlement,
  type SettlementStatus,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/ui';

const STATUS_TONES: Record<SettlementStatus, Tone> = {
  reserved: 'warning',
  transferred: 'success',
  voided: 'neutral',
  reversed: 'neutral',
};

export function SettlementBadge({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`settlements.states.${getSettlementState(settlement)}`)}
      tone={STATUS_TONES[settlement.status]}
    />
  );
}
