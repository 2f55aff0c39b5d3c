import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import type { IssueReceiptRequest, ReceiptPreview } from '@holgabun/contracts/donations/donations';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { issueReceipt } from '../../api/donations';
import { Button } from '../../components/button';
import { CaptionedText } from '../../components/captioned-text';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { ErrorNotice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { ValuationTable } from './valuation-table';

export type ReceiptDraft = ReceiptPreview & Pick<IssueReceiptRequest, 'items'>;

interface ReceiptPreviewDialogProps {
  donationId: string;
  draft: ReceiptDraft;
  onIssued: () => void;
  onClose: () => void;
}

export function ReceiptPreviewDialog({
  donationId,
  draft,
  onIssued,
  onClose,
}: ReceiptPreviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { donorName, items, charity } = draft;
  const texts = t('donations.issueReceipt', { returnObjects: true });
  const issueMutation = useApiMutation(
    () => issueReceipt(donationId, { donorName, items }),
    texts.success,
  );

  return (
    <Dialog
      title={texts.title}
      description={texts.description}
      width="medium"
      onClose={onClose}
      actions={
        <>
          <Button variant="ghost" disabled={issueMutation.isPending} onClick={onClose}>
            {t('common.keepEditing')}
          </Button>
          <Button
            variant="primary"
            isPending={issueMutation.isPending}
            onClick={() => issueMutation.mutate(undefined, { onSuccess: onIssued })}
          >
            {texts.label}
          </Button>
        </>
      }
    >
      <ErrorNotice error={issueMutation.error} />
      <DetailList>
        <Detail label={t('donations.donor')}>{donorName}</Detail>
        <Detail label={t('donations.taxId')}>{draft.maskedTaxId}</Detail>
        <Detail label={t('common.address')}>{draft.donorAddress}</Detail>
        <Detail label={t('donations.charity')}>
          <CaptionedText caption={formatBusinessNo(charity.registrationNo)}>
            {charity.name}
          </CaptionedText>
        </Detail>
        <Detail label={t('donations.collectedDate')}>{formatDate(draft.collectedDate)}</Detail>
        <Detail label={t('common.total')}>{formatMoney(calculateValuationTotal(items))}</Detail>
      </DetailList>
      <ValuationTable items={items} />
    </Dialog>
  );
}
