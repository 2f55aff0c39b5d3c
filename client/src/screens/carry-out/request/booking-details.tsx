import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntermediaryNotice } from '../../../components/partners/intermediary-notice';
import { StatusPanel } from '../../../components/status-panel';
import { PartnerCard } from '../../../components/partners/partner-card';
import { Section, TimelineSection } from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { formatDate } from '../../../localization/formatters';
import { AmountSummary } from '../amount-summary';
import { findBookingStage } from '../booking-stage';
import { WorkSummary } from '../work-summary';
import { CancelActions } from './cancel-actions';
import { ClosedRequestNotice } from './closed-request-notice';
import { CompletionSection } from './completion-section';
import { StickerOffer } from './sticker-offer';

export function BookingDetails({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const { status, partner, priceKrw, refundKrw } = request;
  const stage = findBookingStage(status, request.startedAt);

  return (
    <>
      {stage ? (
        <StatusPanel
          icon={getStatusStyle(stage.name).icon}
          title={t(`carryOut.stages.${stage.name}.title`)}
          message={t(`carryOut.stages.${stage.name}.message`, { date: formatDate(request.date) })}
          progress={stage.progress}
        />
      ) : (
        <ClosedRequestNotice request={request} />
      )}
      {status === 'done' && <CompletionSection request={request} />}
      {stage && partner && <PartnerCard partner={partner} />}
      {status === 'booked' && <StickerOffer request={request} />}
      <Section title={t('carryOut.fields.request')}>
        <WorkSummary work={request} location={formatFullAddress(request.address)} />
        {priceKrw !== null && (
          <AmountSummary
            totalLabel={t('carryOut.fields.paid')}
            priceKrw={priceKrw}
            refundKrw={refundKrw}
          />
        )}
      </Section>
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
