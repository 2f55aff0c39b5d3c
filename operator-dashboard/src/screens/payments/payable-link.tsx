import type { LinkedRecordType } from '@holgabun/contracts/aggregation/record-links';
import type { PayableType, Payment } from '@holgabun/contracts/billing/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordAnchor } from '../../components/record-anchor';

const RECORD_TYPES: Record<PayableType, LinkedRecordType> = {
  order: 'order',
  order_amendment: 'order',
  carry_out: 'carry_out',
  extra_charge: 'carry_out',
};

export function PayableLink({
  payableType,
  recordId,
}: Pick<Payment, 'payableType' | 'recordId'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordAnchor record={{ type: RECORD_TYPES[payableType], id: recordId }}>
      {t(`recordTypes.${payableType}`)}
    </RecordAnchor>
  );
}
