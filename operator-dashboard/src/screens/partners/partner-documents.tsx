import type { OperatorPartnerDetail } from '@holgabun/contracts/partners/operator-partners';
import { PARTNER_DOCUMENT_TYPES } from '@holgabun/contracts/partners/partner-rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPartnerDocumentUrl } from '../../api/partners';
import { DetailSection } from '../../components/details';
import { SegmentedControl } from '../../components/filters/segmented-control';

export function PartnerDocuments({ partner }: { partner: OperatorPartnerDetail }): ReactNode {
  const { t } = useTranslation();
  const [documentType, setDocumentType] = useState<string>('id_photo');
  const partnerDocument = partner.documents.find(({ type }) => type === documentType);
  const options = PARTNER_DOCUMENT_TYPES.map((value) => ({
    value,
    label: t(`partners.documentTypes.${value}`),
  }));
  const url = partnerDocument && getPartnerDocumentUrl(partner.id, partnerDocument.id);

  return (
    <DetailSection title={t('partners.documents')}>
      <div className="flex flex-wrap items-center justify-between gap-2">
        <SegmentedControl
          label={t('partners.documents')}
          value={documentType}
          options={options}
          onChange={setDocumentType}
        />
        {url && (
          <a href={url} target="_blank" rel="noreferrer" className="link">
            {t('partners.openDocument')}
          </a>
        )}
      </div>
      <div className="flex h-72 items-center justify-center rounded-card border bg-background p-3">
        {partnerDocument?.mediaType === 'image/jpeg' ? (
          <img
            key={url}
            src={url}
            alt={t(`partners.documentTypes.${partnerDocument.type}`)}
            className="max-h-full rounded-lg"
          />
        ) : (
          <p className="max-w-xs text-center text-muted">
            {t(partnerDocument ? 'partners.pdfDocument' : 'partners.noDocument')}
          </p>
        )}
      </div>
      <p className="text-xs text-muted">{t('partners.viewsAudited')}</p>
    </DetailSection>
  );
}
