import type { OperatorPartnerDetail } from '@holgabun/contracts/partners/operator-partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { listBusinessRows } from './business-rows';
import { PartnerActions } from './partner-actions';
import { PartnerChangeReview } from './partner-change';
import { PartnerChecks } from './partner-checks';
import { PartnerDocuments } from './partner-documents';
import { PartnerStatusBadge } from './partner-status-badge';

export function PartnerDialog({
  partner,
  onClose,
}: {
  partner: OperatorPartnerDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  return (
    <Dialog
      title={partner.businessName}
      badge={<PartnerStatusBadge status={partner.status} />}
      width="large"
      actions={<PartnerActions partner={partner} />}
      onClose={onClose}
    >
      {partner.pendingChange && (
        <PartnerChangeReview
          key={partner.pendingChange.id}
          partner={partner}
          change={partner.pendingChange}
        />
      )}
      <div className="grid gap-6 md:grid-cols-2">
        <PartnerDocuments partner={partner} />
        <PartnerChecks partner={partner} />
        <DetailSection title={t('partners.business')}>
          <DetailList>
            {listBusinessRows(t, partner).map(({ label, value }) => (
              <Detail key={label} label={label}>
                {value}
              </Detail>
            ))}
            <Detail label={t('partners.regions')}>
              {partner.regions.map(formatRegion).join(' · ')}
            </Detail>
            <Detail label={t('partners.introduction')}>{partner.introduction}</Detail>
          </DetailList>
        </DetailSection>
        <Timeline
          history={partner.history}
          statusLabels={t('partners.statuses', { returnObjects: true })}
        />
      </div>
    </Dialog>
  );
}
