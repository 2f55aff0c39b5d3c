import type {
  OperatorPartnerDetail,
  RecordChecksRequest,
} from '@holgabun/contracts/partners/operator-partners';
import {
  hasFailedRecordCheck,
  PARTNER_CHECKS,
  PARTNER_STATUS_TRANSITIONS,
  type PartnerCheck,
} from '@holgabun/contracts/partners/partner-rules';
import { formatPhone } from '@holgabun/contracts/common/phone';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recordPartnerChecks } from '../../api/partners';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ErrorNotice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { RecordCheckDialog } from './record-check-dialog';

export function PartnerChecks({ partner }: { partner: OperatorPartnerDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatBirthDate, formatDate } = useFormatters();
  const checkMutation = useApiMutation((request: RecordChecksRequest) =>
    recordPartnerChecks(partner.id, request),
  );
  const { verification, birthDate, recordCheckDate } = partner;
  const isEditable = canTransition(PARTNER_STATUS_TRANSITIONS, partner.status, 'approved');

  const detailsByCheck: Record<PartnerCheck, string | null> = {
    phone: formatPhone(partner.phone),
    idDoc: birthDate
      ? `${partner.representativeName} · ${formatBirthDate(birthDate)}`
      : partner.representativeName,
    record:
      recordCheckDate &&
      `${t(verification.record ? 'partners.recordClear' : 'partners.recordNotClear')} · ${formatDate(recordCheckDate)}`,
  };

  function renderAction(check: PartnerCheck): ReactNode {
    if (check === 'record') {
      return (
        <DialogButton label={t('partners.recordResult.label')}>
          {(closeDialog) => <RecordCheckDialog partner={partner} onClose={closeDialog} />}
        </DialogButton>
      );
    }
    // Revoking opens a dialog, so that the second click of a double click changes nothing.
    if (verification[check]) {
      return (
        <ConfirmButton
          texts={t('partners.revokeCheck', { returnObjects: true })}
          onConfirm={() => recordPartnerChecks(partner.id, { [check]: false })}
        />
      );
    }
    return (
      <Button
        disabled={checkMutation.isPending}
        onClick={() => checkMutation.mutate({ [check]: true })}
      >
        {t('partners.passCheck')}
      </Button>
    );
  }

  function renderBadge(check: PartnerCheck): ReactNode {
    if (verification[check]) {
      return <Badge tone="success">{t('partners.passed')}</Badge>;
    }
    if (check === 'record' && hasFailedRecordCheck(partner)) {
      return <Badge tone="error">{t('partners.recordNotClear')}</Badge>;
    }
    return <Badge tone="warning">{t('partners.checkNeeded')}</Badge>;
  }

  return (
    <DetailSection title={t('partners.checks')}>
      <ul className="divide-y rounded-card border">
        {PARTNER_CHECKS.map((check) => (
          <li key={check} className="flex items-center gap-4 p-4">
            <div className="flex-1 space-y-1.5">
              <p className="flex flex-wrap items-center gap-2 font-semibold">
                {t(`partners.checkNames.${check}`)}
                {renderBadge(check)}
              </p>
              <p className="empty:hidden">{detailsByCheck[check]}</p>
              <p className="text-xs text-muted">{t(`partners.checkHints.${check}`)}</p>
            </div>
            {isEditable && renderAction(check)}
          </li>
        ))}
      </ul>
      <ErrorNotice error={checkMutation.error} />
    </DetailSection>
  );
}
