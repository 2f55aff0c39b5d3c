import { canPartnerCorrectAmount } from '@holgabun/contracts/billing/payouts';
import type { ClothesAssignment } from '@holgabun/contracts/clothes/clothes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { CustomerCard } from '../../components/partners/customer-card';
import { StatusPanel } from '../../components/status-panel';
import { PartnerPayout } from '../../components/payouts/partner-payout';
import { RecordTransferButton } from '../../components/payouts/record-transfer-button';
import { ProgressCard } from '../../components/pickups/progress-card';
import { ReleaseAssignmentButton } from '../../components/pickups/release-assignment-button';
import { Button, QueryScreen, SummaryRow } from '../../components/ui';
import {
  useClaimClothesAssignment,
  useClothesAssignment,
  useReleaseClothesAssignment,
} from '../../hooks/use-clothes-assignments';
import { useEarlyPickupReason } from '../../hooks/use-early-pickup-reason';
import { usePayoutAccount } from '../../hooks/use-payouts';
import { useRouteId } from '../../hooks/use-route-id';
import { formatNeighborhood } from '../../localization/area-names';
import { formatVisitTime } from '../../localization/time-window-text';
import {
  CLOTHES_STAGE_ICONS,
  getExpectedClothesStatuses,
  getAssignmentStage,
} from './clothes-stages';
import { ClothesSummaryCard } from './clothes-summary-card';
import { CorrectWeightButton } from './correct-weight-button';

function ClaimButton({ pickup }: { pickup: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const claimMutation = useClaimClothesAssignment(pickup.id);
  return (
    <ConfirmButton
      label={t('clothes.job.claim.action')}
      question={t('clothes.job.claim.question', {
        date: formatVisitTime(pickup.pickupDate, pickup.pickupWindow),
      })}
      message={t('clothes.job.claim.message')}
      mutation={claimMutation}
    />
  );
}

function WeighButton({ pickup }: { pickup: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const earlyPickupReason = useEarlyPickupReason(pickup.pickupDate);
  return (
    <Button
      label={t('clothes.job.weigh')}
      icon="weight-kilogram"
      disabledReason={earlyPickupReason}
      onPress={() => router.push(`/partner/clothes-pickups/${pickup.id}/weigh`)}
    />
  );
}

function renderNextAction(pickup: ClothesAssignment): ReactNode {
  switch (getAssignmentStage(pickup)) {
    case 'open':
      return <ClaimButton pickup={pickup} />;
    case 'claimed':
    case 'missed':
      return <WeighButton pickup={pickup} />;
    case 'collected':
      return (
        pickup.assignment?.payout && <RecordTransferButton payout={pickup.assignment.payout} />
      );
    default:
      return null;
  }
}

function AssignmentDetails({ pickup }: { pickup: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const { assignment, status } = pickup;
  const releaseMutation = useReleaseClothesAssignment(pickup.id);
  const stage = getAssignmentStage(pickup);
  const params = { date: formatVisitTime(pickup.pickupDate, pickup.pickupWindow) };

  return (
    <>
      <StatusPanel
        icon={CLOTHES_STAGE_ICONS[stage]}
        title={t(`clothes.job.stages.${stage}.title`, params)}
        message={t(`clothes.job.stages.${stage}.message`)}
        amountKrw={pickup.payoutKrw ?? undefined}
      />
      {assignment?.payout && <PartnerPayout payout={assignment.payout} />}
      {assignment?.customer && (
        <CustomerCard customer={assignment.customer} threadId={assignment.threadId} />
      )}
      <ClothesSummaryCard pickup={pickup} scalePhotos={assignment?.scalePhotos}>
        <SummaryRow label={t('clothes.area')} value={formatNeighborhood(pickup)} />
      </ClothesSummaryCard>
      {assignment?.payout && canPartnerCorrectAmount(assignment.payout) && (
        <CorrectWeightButton pickup={pickup} />
      )}
      {assignment && (
        <ProgressCard
          recordType="clothes_job"
          status={status}
          history={assignment.history}
          expectedStatuses={getExpectedClothesStatuses(status)}
        />
      )}
      {assignment && status === 'booked' && (
        <ReleaseAssignmentButton
          label={t('clothes.job.release.action')}
          description={t('clothes.job.release.description')}
          onSubmit={releaseMutation.mutateAsync}
        />
      )}
    </>
  );
}

export function ClothesAssignmentScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useClothesAssignment(id);
  // Starts the request for `PartnerPayout` together with the pickup's. A payout has its record's id.
  usePayoutAccount(id, query.isPending);
  return (
    <QueryScreen
      title={t('clothes.job.title')}
      scrollResetKey={query.data?.status}
      query={query}
      renderFooter={renderNextAction}
    >
      {(pickup) => <AssignmentDetails pickup={pickup} />}
    </QueryScreen>
  );
}
