import type { Donation } from '@holgabun/contracts/donations/donations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useOpenReceipt, useRequestReceipt } from '../../hooks/use-donations';
import { ReceiptDetailsSheet } from './receipt-details-sheet';

export function OpenReceiptButton({ donationId }: { donationId: string }): ReactNode {
  const { t } = useTranslation();
  const openMutation = useOpenReceipt(donationId);
  return (
    <Button
      label={t('donations.receipt.open')}
      icon="file-pdf-box"
      isLoading={openMutation.isPending}
      requiresNetwork
      onPress={() => openMutation.mutate()}
    />
  );
}

/** Shows while no receipt is requested or the account has no tax ID. */
export function ReceiptRequestNotice({ donation }: { donation: Donation }): ReactNode {
  const { t } = useTranslation();
  const { taxId } = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const requestMutation = useRequestReceipt(donation.id);
  const { isReceiptRequested } = donation;

  return (
    <>
      {(!isReceiptRequested || !taxId) && (
        <Notice
          tone={isReceiptRequested ? 'warning' : 'info'}
          icon="receipt-text-outline"
          message={
            isReceiptRequested
              ? t('donations.errors.TAX_ID_REQUIRED')
              : t('donations.receipt.notRequested')
          }
          action={{ label: t('donations.receipt.request'), onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <ReceiptDetailsSheet
        isVisible={isSheetVisible}
        submitLabel={t('donations.receipt.submit')}
        onSubmit={requestMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
