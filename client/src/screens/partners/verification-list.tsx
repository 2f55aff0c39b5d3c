import {
  PARTNER_CHECKS,
  type PartnerCheck,
  type PartnerVerification,
} from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName, ListGroup, ListRow } from '../../components/ui';

const CHECK_ICONS: Record<PartnerCheck, IconName> = {
  phone: 'cellphone-check',
  idDoc: 'card-account-details-outline',
  record: 'shield-search',
};

interface VerificationListProps {
  /** Without it, the list only explains the checks. */
  verification?: PartnerVerification;
  isUnderReview?: boolean;
  isRecordCheckFailed?: boolean;
}

export function VerificationList({
  verification,
  isUnderReview,
  isRecordCheckFailed,
}: VerificationListProps): ReactNode {
  const { t } = useTranslation();

  function renderBadge(check: PartnerCheck): ReactNode {
    if (verification?.[check]) {
      return <Badge label={t('partners.checks.passed')} tone="success" />;
    }
    if (isUnderReview) {
      return <Badge label={t('partners.checks.underReview')} tone="warning" />;
    }
    if (check === 'record' && isRecordCheckFailed) {
      return <Badge label={t('partners.checks.notPassed')} tone="error" />;
    }
    return <Badge label={t('partners.checks.notChecked')} tone="neutral" />;
  }

  return (
    <ListGroup>
      {PARTNER_CHECKS.map((check) => (
        <ListRow
          key={check}
          icon={CHECK_ICONS[check]}
          title={t(`partners.checks.${check}.title`)}
          subtitle={t(`partners.checks.${check}.description`)}
          badge={verification && renderBadge(check)}
        />
      ))}
    </ListGroup>
  );
}
