import {
  hasPassedAllChecks,
  PARTNER_STATUS_TRANSITIONS,
} from '@holgabun/contracts/partners/partner-rules';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  approvePartner,
  reinstatePartner,
  rejectPartner,
  suspendPartner,
} from '../../api/partners';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { ReasonButton } from '../../components/dialogs/reason-button';

export function PartnerActions({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { id, status } = partner;
  const isVerified = hasPassedAllChecks(partner.verification);
  return (
    <>
      {!isVerified && canTransition(PARTNER_STATUS_TRANSITIONS, status, 'approved') && (
        <p className="mr-auto text-muted">{t('errorCodes.PARTNER_CHECKS_INCOMPLETE')}</p>
      )}
      {status === 'pending' && (
        <>
          <ReasonButton
            variant="destructive"
            texts={t('partners.reject', { returnObjects: true })}
            onConfirm={(request) => rejectPartner(id, request)}
          />
          <ConfirmButton
            variant="primary"
            disabled={!isVerified}
            texts={t('partners.approve', { returnObjects: true })}
            onConfirm={() => approvePartner(id)}
          />
        </>
      )}
      {status === 'approved' && (
        <ReasonButton
          variant="destructive"
          texts={t('partners.suspend', { returnObjects: true })}
          onConfirm={(request) => suspendPartner(id, request)}
        />
      )}
      {status === 'suspended' && (
        <ConfirmButton
          variant="primary"
          disabled={!isVerified}
          texts={t('partners.reinstate', { returnObjects: true })}
          onConfirm={() => reinstatePartner(id)}
        />
      )}
    </>
  );
}
