import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntermediaryNotice } from '../../../components/partners/intermediary-notice';
import { StatusPanel } from '../../../components/status-panel';
import { PartnerCard } from '../../../components/partners/partner-card';
import { Section, TimelineSection } from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { formatVisitTime } from '../../../localization/time-window-text';
import { AmountSummary } from '../amount-summary';
import { findBookingStage } from '../booking-stage';
import { DateProposalCard } from '../changes/date-proposal-card';
import { ExtraChargeApproval } from '../changes/extra-charge-approval';
import { ClosedExtraCharges } from '../changes/extra-charge-card';
import { ProposeDateButton } from '../changes/propose-date-button';
import { WorkSummary } from '../work-summary';
import { CancelActions } from './cancel-actions';
import { ClosedRequestNotice } from './closed-request-notice';
import { CompletionSection } from './completion-section';
import { StickerOffer } from './sticker-offer';

export function BookingDetails({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, partner, dateProposal, extraCharges } = request;
  const stage = findBookingStage(status, request.startedAt);
  const pendingCharge = extraCharges.find((charge) => charge.status === 'pending');

  return (
    <>
      {stage ? (
        <StatusPanel
          icon={getStatusStyle(stage.name).icon}
          title={t(`carryOut.stages.${stage.name}.title`)}
          message={t(`carryOut.stages.${stage.name}.message`, {
            date: formatVisitTime(request.date, request.timeWindow),
          })}
          progress={stage.progress}
        />
      ) : (
        <ClosedRequestNotice request={request} />
      )}
      {pendingCharge && (
        <ExtraChargeApproval
          key={pendingCharge.id}
          charge={pendingCharge}
          pendingPayment={request.pendingPayment}
        />
      )}
      {dateProposal && (
        <DateProposalCard party="resident" booking={request} proposal={dateProposal} />
      )}
      {status === 'done' && <CompletionSection request={request} />}
      {stage && partner && <PartnerCard partner={partner} threadId={request.threadId} />}
      {status === 'booked' && <StickerOffer request={request} />}
      <Section title={t('carryOut.fields.request')}>
        <WorkSummary work={request} location={formatFullAddress(request.address)} />
        <ClosedExtraCharges charges={extraCharges} />
        <AmountSummary totalLabel={t('carryOut.fields.paid')} amounts={request} />
      </Section>
      {stage?.name === 'booked' && <ProposeDateButton party="resident" booking={request} />}
      <TimelineSection
        recordType="carry_out"
        history={request.history}
        upcomingStatuses={stage?.upcomingStatuses}
      />
      <CancelActions request={request} />
      <IntermediaryNotice />
    </>
  );
}
