import type { RecordType } from '@holgabun/contracts/common/records';
import type { ReactNode } from 'react';
import { getStatusLabel } from '../../localization/messages';
import { Badge } from './badge';
import { getStatusStyle } from './status-styles';
import type { Tone } from './tones';

interface StatusChipProps {
  recordType: RecordType;
  status: string;
  tone?: Tone;
}

export function StatusChip({ recordType, status, tone }: StatusChipProps): ReactNode {
  return (
    <Badge label={getStatusLabel(recordType, status)} tone={tone ?? getStatusStyle(status).tone} />
  );
}
