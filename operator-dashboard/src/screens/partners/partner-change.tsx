import type { Partner, PartnerChange } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { approvePartnerChange, rejectPartnerChange } from '../../api/partners';
import { CaptionedText } from '../../components/captioned-text';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { Notice } from '../../components/notice';
import { listBusinessRows } from './business-rows';

/** Lists the values that `change` alters, with the decision buttons. */
export function PartnerChangeReview({
  partner,
  change,
}: {
  partner: Partner;
  change: PartnerChange;
}): ReactNode {
  const { t } = useTranslation();
  const currentRows = listBusinessRows(t, partner);
  const changedRows = listBusinessRows(t, change)
    .map((row, index) => ({ ...row, currentValue: currentRows[index]?.value }))
    .filter((row) => row.value !== row.currentValue);

  return (
    <DetailSection title={t('partners.pendingChange')}>
      {changedRows.length === 0 ? (
        <Notice tone="info">{t('partners.unchanged')}</Notice>
      ) : (
        <DetailList>
          {changedRows.map(({ label, value, currentValue }) => (
            <Detail key={label} label={label}>
              <CaptionedText caption={t('partners.currentValue', { value: currentValue || '–' })}>
                {value || '–'}
              </CaptionedText>
            </Detail>
          ))}
        </DetailList>
      )}
      <div className="flex justify-end gap-2">
        <ReasonButton
          variant="destructive"
          texts={t('partners.rejectChange', { returnObjects: true })}
          onConfirm={(request) => rejectPartnerChange(partner.id, change.id, request)}
        />
        <ConfirmButton
          variant="primary"
          texts={t('partners.approveChange', { returnObjects: true })}
          onConfirm={() => approvePartnerChange(partner.id, change.id)}
        />
      </div>
    </DetailSection>
  );
}
