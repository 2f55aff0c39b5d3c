import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ClothesPickupDetail } from '@holgabun/contracts/clothes/clothes';
import { CLOTHES_STATUS_TRANSITIONS } from '@holgabun/contracts/clothes/clothes-rules';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { PayoutReportNotice } from '../../components/payouts/payout-report-notice';
import { StatusPanel } from '../../components/status-panel';
import { PartnerCard } from '../../components/partners/partner-card';
import { ReviewSection } from '../../components/partners/review-section';
import { SellerPayout } from '../../components/payouts/seller-payout';
import { ProgressCard } from '../../components/pickups/progress-card';
import { QueryScreen, SummaryRow } from '../../components/ui';
import {
  useCancelClothesPickup,
  useClothesPickup,
  useReviewClothesPickup,
} from '../../hooks/use-clothes-pickups';
import { useConfirm } from '../../hooks/use-confirm';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { useRouteId } from '../../hooks/use-route-id';
import { formatVisitTime } from '../../localization/time-window-text';
import { CLOTHES_STAGE_ICONS, getExpectedClothesStatuses, getPickupStage } from './clothes-stages';
import { ClothesSummaryCard } from './clothes-summary-card';
import { PickupOptions } from './pickup-options';

function PickupDetails({ pickup }: { pickup: ClothesPickupDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, status, partner, payout, addressId } = pickup;
  const confirm = useConfirm();
  const openForm = useOpenPrefilledForm();
  const cancelMutation = useCancelClothesPickup(id);
  const reviewMutation = useReviewClothesPickup(id);
  const stage = getPickupStage(pickup);
  const params = { date: formatVisitTime(pickup.pickupDate, pickup.pickupWindow) };

  async function replaceWithDonation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('clothes.donate.question'),
      message: t('clothes.donate.message'),
      confirmLabel: t('clothes.donate.action'),
    });
    if (isConfirmed) {
      cancelMutation.mutate(undefined, {
        onSuccess: () => openForm('donation', { donationKind: 'clothes', addressId }),
      });
    }
  }

  return (
    <>
      <StatusPanel
        icon={CLOTHES_STAGE_ICONS[stage]}
        title={t(`clothes.stages.${stage}.title`, params)}
        message={t(`clothes.stages.${stage}.message`, params)}
      />
      {payout && <PayoutReportNotice payout={payout} reader="seller" />}
      {status === 'booked' && <PickupOptions pickup={pickup} onDonate={replaceWithDonation} />}
      <ClothesSummaryCard pickup={pickup} scalePhotos={pickup.scalePhotos}>
        <SummaryRow label={t('clothes.address')} value={formatFullAddress(pickup.address)} />
      </ClothesSummaryCard>
      {status !== 'cancelled' && (
        <>
          {partner && <PartnerCard partner={partner} threadId={pickup.threadId} />}
          <SellerPayout payout={payout} />
        </>
      )}
      {payout && <ReviewSection review={pickup.review} onSubmit={reviewMutation.mutateAsync} />}
      <ProgressCard
        recordType="clothes_pickup"
        status={pickup.isUnclaimed ? 'unclaimed' : status}
        history={pickup.history}
        expectedStatuses={getExpectedClothesStatuses(status)}
      />
      {canTransition(CLOTHES_STATUS_TRANSITIONS, status, 'cancelled') && (
        <ConfirmButton
          variant="destructive"
          size="small"
          label={t('clothes.cancel.action')}
          question={t('clothes.cancel.question')}
          message={t('clothes.cancel.message')}
          mutation={cancelMutation}
        />
      )}
    </>
  );
}

export function ClothesPickupScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useClothesPickup(useRouteId());
  return (
    <QueryScreen title={t('clothes.title')} query={query}>
      {(pickup) => <PickupDetails pickup={pickup} />}
    </QueryScreen>
  );
}
