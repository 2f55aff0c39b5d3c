import type { CreatePlanRequest, DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api/api-error';
import { PayButton } from '../../../components/payments/pay-button';
import { Button, FormError, Text } from '../../../components/ui';
import { useCreatePlan } from '../../../hooks/use-disposal-plans';
import { useIsLargeText } from '../../../hooks/use-is-large-text';
import type { PaymentFlow } from '../../../hooks/use-payment';
import { type GetPhotoIds, useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatMoney } from '../../../localization/formatters';
import type { PlanDraft, PlanForm } from './plan-draft';
import { listStickerLines, type PricedPlan } from './planned-items';
import { hasItemsToCarry } from './review-step';

/** The footer stays on screen, so with large text it leaves this space to the content. */
function RefundHint({ refundableKrw }: Pick<PricedPlan, 'refundableKrw'>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  if (refundableKrw === 0 || isLargeText) {
    return null;
  }
  return (
    <Text variant="caption" weight="semibold" color="primary" className="text-center">
      {t('plans.totals.refundHint', { amount: formatMoney(refundableKrw) })}
    </Text>
  );
}

export function PlanTotals({ plan }: { plan: PricedPlan }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const totals = [
    { label: t('plans.totals.due'), amountKrw: plan.totalKrw, color: 'foreground' },
    { label: t('plans.totals.refundable'), amountKrw: plan.refundableKrw, color: 'primary' },
  ] as const;
  return (
    <View className={clsx(!isLargeText && 'flex-row gap-3')}>
      {totals.map(({ label, amountKrw, color }) => (
        <View
          key={label}
          accessible
          className={isLargeText ? 'flex-row flex-wrap justify-between gap-x-2' : 'flex-1'}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant={isLargeText ? 'caption' : 'title'} weight="bold" color={color}>
            {formatMoney(amountKrw)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function toRequest(
  draft: PlanDraft,
  plan: PricedPlan,
  getPhotoIds: GetPhotoIds,
): CreatePlanRequest {
  const { addressId, deadlineDate, putOutLocation, isSharingUnsold } = draft;
  return {
    addressId,
    deadlineDate,
    putOutLocation,
    isSharingUnsold,
    carryOut: draft.isCarryOutRequested && hasItemsToCarry(plan) ? draft.access : undefined,
    expectedTotalKrw: plan.totalKrw,
    items: plan.items.map((item) => ({
      dictionaryEntryId: item.entryId,
      optionType: item.optionType,
      qty: item.qty,
      photoIds: getPhotoIds(item.photos),
      stickerLines: listStickerLines(item),
    })),
  };
}

interface StartPlanButtonProps {
  form: PlanForm;
  plan: PricedPlan;
  payment: PaymentFlow;
  onCreated: (plan: DisposalPlan) => void;
  /** The fees or the options have changed since the proposal. */
  onOutdated: () => Promise<unknown>;
}

export function StartPlanButton(props: StartPlanButtonProps): ReactNode {
  const { form, plan, payment } = props;
  const { t } = useTranslation();
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const createMutation = useCreatePlan();
  const submitWithPhotos = useSubmitWithPhotos();
  const isPreparing = isSubmitting || isSubmitSuccessful;
  const missingPhotoCount = plan.items.filter(
    (item) => item.optionType === 'sale' && item.photos.length === 0,
  ).length;

  const submitPlan = createSubmitHandler(form, async (draft) => {
    const photos = plan.items.flatMap((item) => item.photos);
    try {
      const createdPlan = await submitWithPhotos(photos, (getPhotoIds) =>
        createMutation.mutateAsync(toRequest(draft, plan, getPhotoIds)),
      );
      props.onCreated(createdPlan);
    } catch (error) {
      if (
        hasErrorCode(
          error,
          'ORDER_TOTAL_CHANGED',
          'FEE_ITEM_UNAVAILABLE',
          'PLAN_OPTION_UNAVAILABLE',
          'STICKERS_NOT_ON_SALE',
        )
      ) {
        await props.onOutdated();
      }
      throw error;
    }
  });
  const buttonProps = {
    disabledReason:
      missingPhotoCount > 0 ? t('plans.photos.missing', { count: missingPhotoCount }) : undefined,
    onPress: submitPlan,
  };

  return (
    <>
      <FormError control={form.control} />
      {missingPhotoCount === 0 && <RefundHint refundableKrw={plan.refundableKrw} />}
      {plan.hasStickers ? (
        <PayButton
          payment={payment}
          amountKrw={plan.totalKrw}
          isPreparing={isPreparing}
          {...buttonProps}
        />
      ) : (
        <Button
          label={t('plans.review.startFree')}
          isLoading={isPreparing}
          requiresNetwork
          {...buttonProps}
        />
      )}
    </>
  );
}
