import type { Payment } from '@holgabun/contracts/payments';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Names what was paid for, and links to it. */
export function PayableLink({
  payableType,
  orderRef,
}: Pick<Payment, 'payableType' | 'orderRef'>): ReactNode {
  const { t } = useTranslation();
  const label = t(`payments.payableTypes.${payableType}`);
  return payableType === 'order' ? (
    <Link href={`/orders/?id=${orderRef}`} prefetch={false} className="link">
      {label}
    </Link>
  ) : (
    label
  );
}
