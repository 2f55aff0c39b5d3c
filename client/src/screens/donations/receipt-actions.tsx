import type { Donation } from '@holgabun/contracts/donations/donations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Notice } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useOpenReceipt, useReceiptName, useRequestReceipt } from '../../hooks/use-donations';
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

/** The legal name that a requested receipt will show. */
export function ReceiptNameRow({ donationId }: { donationId: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useReceiptName(donationId);
  const requestMutation = useRequestReceipt(donationId);
  const donorName = query.data?.donorName;
  const isUnavailable = donorName === undefined && !query.isFetching;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="card-account-details-outline"
          title={[t('donations.receipt.donorName'), donorName].filter(Boolean).join(': ')}
          subtitle={t(
            isUnavailable ? 'donations.receipt.nameUnavailable' : 'donations.receipt.nameHint',
          )}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <ReceiptDetailsSheet
        key={donorName}
        isVisible={isSheetVisible}
        title={t('donations.receipt.editName')}
        initialName={donorName}
        submitLabel={t('common.save')}
        onSubmit={requestMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
