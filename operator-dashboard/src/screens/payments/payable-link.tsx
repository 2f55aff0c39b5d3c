import type { PayableType, Payment } from '@holgabun/contracts/billing/payments';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const RECORD_PATHS: Record<PayableType, string> = { order: '/orders/', carry_out: '/carry-out/' };

/** Names what was paid for, and links to it. */
export function PayableLink({
  payableType,
  orderRef,
}: Pick<Payment, 'payableType' | 'orderRef'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Link href={`${RECORD_PATHS[payableType]}?id=${orderRef}`} prefetch={false} className="link">
      {t(`payments.payableTypes.${payableType}`)}
    </Link>
  );
}
