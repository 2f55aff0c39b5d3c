import type { OperatorPayout } from '@holgabun/contracts/billing/payouts';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolvePayout } from '../../api/payouts';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { PermissionGuard } from '../../components/permission-guard';
import { useFormatters } from '../../hooks/use-formatters';
import { PayoutStatusBadge } from './payout-status-badge';

export function PayoutDialog({
  payout,
  onClose,
}: {
  payout: OperatorPayout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  return (
    <Dialog
      title={`${t(`payouts.recordTypes.${payout.recordType}`)} · ${formatMoney(payout.amountKrw)}`}
      badge={<PayoutStatusBadge status={payout.status} />}
      width="medium"
      onClose={onClose}
      actions={
        <>
          <PermissionGuard permission="manage_partners">
            <Link href={`/partners/?id=${payout.partnerId}`} className="link mr-auto">
              {t('common.viewPartner')}
            </Link>
          </PermissionGuard>
          {payout.status === 'missing' && (
            <ReasonButton
              variant="primary"
              texts={t('payouts.resolve', { returnObjects: true })}
              onConfirm={(request) => resolvePayout(payout.id, request)}
            />
          )}
        </>
      }
    >
      <DetailList>
        <Detail label={t('payouts.seller')}>
          <Contact name={payout.sellerName} phone={payout.sellerPhone} />
        </Detail>
        <Detail label={t('common.partner')}>
          <Contact name={payout.partnerName} phone={payout.partnerPhone} />
        </Detail>
        <Detail label={t('payouts.collectedAt')}>{formatDateTime(payout.createdAt)}</Detail>
        <Detail label={t('payouts.transferredAt')}>
          {payout.transferredAt
            ? formatDateTime(payout.transferredAt)
            : t('payouts.notTransferred')}
        </Detail>
        <Detail label={t('payouts.reportedAt')}>
          {payout.reportedAt && formatDateTime(payout.reportedAt)}
        </Detail>
        <Detail label={t('common.resolution')}>{payout.resolution}</Detail>
      </DetailList>
    </Dialog>
  );
}
