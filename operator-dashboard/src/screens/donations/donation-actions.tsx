import {
  collectDonationRequestSchema,
  type OperatorDonation,
  operatorRescheduleDonationSchema,
} from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cancelDonation,
  collectDonation,
  getReceiptFile,
  reopenDonation,
  rescheduleDonation,
  voidReceipt,
} from '../../api/donations';
import { getServerDate } from '../../api/server-time';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { DownloadButton } from '../../components/download-button';
import { TextAreaField, TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';
import { getDonationStage } from './donation-status-badge';
import { ReceiptDialog } from './receipt-dialog';

function CollectDialog({
  donationId,
  onClose,
}: {
  donationId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(collectDonationRequestSchema, { collectedDate: getServerDate() });
  return (
    <FormDialog
      texts={t('donations.collect', { returnObjects: true })}
      form={form}
      onSubmit={(request) => collectDonation(donationId, request)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="collectedDate"
        type="date"
        label={t('donations.collectedDate')}
      />
    </FormDialog>
  );
}

function RescheduleDialog({
  donation,
  onClose,
}: {
  donation: OperatorDonation;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(operatorRescheduleDonationSchema, {
    pickupDate: donation.pickupDate,
    reason: '',
  });
  return (
    <FormDialog
      texts={t('donations.reschedule', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) =>
        rescheduleDonation(donation.id, request, idempotencyKey)
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="pickupDate" type="date" label={t('trades.date')} />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

function ReopenButton({ donation }: { donation: OperatorDonation }): ReactNode {
  const { t } = useTranslation();
  const isAccountDeleted = donation.donorPhone === null;
  return (
    !isAccountDeleted && (
      <ReasonButton
        texts={t('donations.reopen', { returnObjects: true })}
        onConfirm={(request) => reopenDonation(donation.id, request)}
      />
    )
  );
}

export function DonationActions({ donation }: { donation: OperatorDonation }): ReactNode {
  const { t } = useTranslation();
  switch (getDonationStage(donation)) {
    case 'booked':
      return (
        <>
          <ReasonButton
            variant="destructive"
            texts={t('donations.cancel', { returnObjects: true })}
            onConfirm={(request) => cancelDonation(donation.id, request)}
          />
          <DialogButton key="reschedule" label={t('donations.reschedule.label')}>
            {(closeDialog) => <RescheduleDialog donation={donation} onClose={closeDialog} />}
          </DialogButton>
          <DialogButton key="collect" label={t('donations.collect.label')} variant="primary">
            {(closeDialog) => <CollectDialog donationId={donation.id} onClose={closeDialog} />}
          </DialogButton>
        </>
      );
    case 'collected':
      return <ReopenButton donation={donation} />;
    case 'awaiting_valuation':
      return (
        <>
          {!donation.hasTaxId && (
            <p className="flex-1 text-muted">{t('errorCodes.TAX_ID_REQUIRED')}</p>
          )}
          <ReopenButton donation={donation} />
          <DialogButton
            key="issueReceipt"
            label={t('donations.issueReceipt.label')}
            variant="primary"
            disabled={!donation.hasTaxId}
          >
            {(closeDialog) => <ReceiptDialog donation={donation} onClose={closeDialog} />}
          </DialogButton>
        </>
      );
    case 'receipted':
      return (
        <>
          <ReasonButton
            key="void"
            variant="destructive"
            texts={t('donations.voidReceipt', { returnObjects: true })}
            onConfirm={(request) => voidReceipt(donation.id, request)}
          />
          <DownloadButton
            label={t('donations.downloadReceipt')}
            fileName={`${t('donations.receipt')} ${donation.receiptNo}.pdf`}
            fetchFile={() => getReceiptFile(donation.id)}
          />
        </>
      );
    default:
      return null;
  }
}
