import {
  isPayoutOutstanding,
  type OperatorPayoutDetail,
} from '@holgabun/contracts/billing/payouts';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText } from '../../components/captioned-text';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { Notice } from '../../components/notice';
import { PermissionGuard } from '../../components/permission-guard';
import { useFormatters } from '../../hooks/use-formatters';
import { PayoutActions } from './payout-actions';
import { PayoutStatusBadge } from './payout-status-badge';

export function PayoutDialog({
  payout,
  onClose,
}: {
  payout: OperatorPayoutDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { bankAccount, debtor } = payout;
  const isOutstanding = isPayoutOutstanding(payout);
  return (
    <Dialog
      title={`${t(`recordTypes.${payout.recordType}`)} · ${formatMoney(payout.amountKrw)}`}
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
          <PayoutActions payout={payout} />
        </>
      }
    >
      {payout.isTransferUnconfirmed && (
        <Notice tone="warning">{t('payouts.transferUnconfirmed')}</Notice>
      )}
      {isOutstanding && payout.isSellerDeleted && (
        <Notice tone="info">{t('payouts.sellerDeleted')}</Notice>
      )}
      {isOutstanding && payout.isPartnerDeleted && (
        <Notice tone="warning">{t('payouts.partnerDeleted')}</Notice>
      )}
      <DetailList>
        <Detail label={t('payouts.seller')}>
          <Contact name={payout.sellerName} phone={payout.sellerPhone} />
        </Detail>
        <Detail label={t('payouts.bankAccount')}>
          {bankAccount && (
            <CaptionedText caption={bankAccount.holderName}>
              {t(`common.banks.${bankAccount.bank}`)} {bankAccount.accountNo}
            </CaptionedText>
          )}
        </Detail>
        <Detail label={t('common.partner')}>
          <Contact name={payout.partnerName} phone={payout.partnerPhone} />
        </Detail>
        <Detail label={t('payouts.business')}>
          {debtor?.businessNo && (
            <CaptionedText caption={debtor.businessAddress}>
              {formatBusinessNo(debtor.businessNo)} · {debtor.representativeName}
            </CaptionedText>
          )}
        </Detail>
        <Detail label={t('payouts.collectedAt')}>{formatDateTime(payout.createdAt)}</Detail>
        <Detail label={t('payouts.dueAt')}>{isOutstanding && formatDateTime(payout.dueAt)}</Detail>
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
