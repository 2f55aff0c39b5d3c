import type { PayableType, Payment } from '@holgabun/contracts/billing/payments';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionGuard } from '../../components/permission-guard';

const RECORD_PATHS: Record<PayableType, string> = {
  order: '/orders/',
  order_amendment: '/orders/',
  carry_out: '/carry-out/',
  extra_charge: '/carry-out/',
};

/** Names what was paid for, and links to it. */
export function PayableLink({
  payableType,
  recordId,
}: Pick<Payment, 'payableType' | 'recordId'>): ReactNode {
  const { t } = useTranslation();
  const label = t(`payments.payableTypes.${payableType}`);
  const permission = payableType === 'carry_out' ? 'read_records' : 'read_orders';
  return (
    <PermissionGuard permission={permission} fallback={label}>
      {' '}
      <Link href={`${RECORD_PATHS[payableType]}?id=${recordId}`} prefetch={false} className="link">
        {label}{' '}
      </Link>
    </PermissionGuard>
  );
}
