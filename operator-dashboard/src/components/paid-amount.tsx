import type { Payment } from '@holgabun/contracts/payments';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';

export function PaidAmount({
  orderRef,
  amountKrw,
}: Pick<Payment, 'orderRef' | 'amountKrw'>): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  return (
    <>
      <strong className="mr-3">{formatKrw(amountKrw)}</strong>
      <Link href={`/payments/?orderRef=${orderRef}`} className="link">
        {t('orders.viewPayments')}
      </Link>
    </>
  );
}
