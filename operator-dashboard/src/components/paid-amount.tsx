import type { Payment } from '@holgabun/contracts/billing/payments';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';
import { PermissionGuard } from './permission-guard';

export function PaidAmount({
  orderRef,
  amountKrw,
}: Pick<Payment, 'orderRef' | 'amountKrw'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <strong className="mr-3">{formatMoney(amountKrw)}</strong>
      <PermissionGuard permission="read_payments">
        <Link href={`/payments/?orderRef=${orderRef}`} className="link">
          {t('orders.viewPayments')}
        </Link>
      </PermissionGuard>
    </>
  );
}
