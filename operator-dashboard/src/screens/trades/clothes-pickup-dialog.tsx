import { canRecordTransfer } from '@holgabun/contracts/billing/payouts';
import {
  correctWeightRequestSchema,
  type OperatorClothesPickupDetail,
  operatorRescheduleRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import {
  calculateClothesPayout,
  isWeightFarFromEstimate,
} from '@holgabun/contracts/clothes/clothes-rules';
import { parseGrams } from '@holgabun/contracts/common/weight';
import { TIME_WINDOWS } from '@holgabun/contracts/partners/time-windows';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { cancelClothesPickup, correctWeight, rescheduleClothesPickup } from '../../api/trades';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { SelectField, TextAreaField, TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { PermissionGuard } from '../../components/permission-guard';
import { PhotoGallery } from '../../components/photo-gallery';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';
import { PartyDetails, TradeStatusBadge, VisitTime } from './trade-details';

interface PickupDialogProps {
  pickup: OperatorClothesPickupDetail;
  onClose: () => void;
}

const WINDOW_CHOICES = ['anyTime', ...TIME_WINDOWS] as const;

const rescheduleFormSchema = operatorRescheduleRequestSchema.extend({
  pickupWindow: z
    .enum(WINDOW_CHOICES)
    .transform((choice) => (choice === 'anyTime' ? null : choice)),
});

function RescheduleDialog({ pickup, onClose }: PickupDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(rescheduleFormSchema, {
    pickupDate: pickup.pickupDate,
    pickupWindow: pickup.pickupWindow ?? 'anyTime',
    reason: '',
  });
  const options = WINDOW_CHOICES.map((value) => ({
    value,
    label: t(`common.timeWindows.${value}`),
  }));
  return (
    <FormDialog
      texts={t('trades.reschedule', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) =>
        rescheduleClothesPickup(pickup.id, request, idempotencyKey)
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="pickupDate" type="date" label={t('trades.date')} />
      <SelectField
        control={form.control}
        name="pickupWindow"
        label={t('trades.timeWindow')}
        options={options}
      />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

function WeightDialog({ pickup, onClose }: PickupDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const form = useZodForm(correctWeightRequestSchema, { actualKg: '', reason: '' });
  const grams = parseGrams(useWatch({ control: form.control, name: 'actualKg' }));
  const amountKrw = calculateClothesPayout(grams, pickup.ratePerKg);
  return (
    <FormDialog
      texts={t('clothesPickups.correctWeight', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) => correctWeight(pickup.id, request, idempotencyKey)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="actualKg"
        inputMode="decimal"
        label={t('clothesPickups.correctedWeight')}
        hint={
          grams > 0 ? t('clothesPickups.newAmount', { amount: formatMoney(amountKrw) }) : undefined
        }
      />
      {isWeightFarFromEstimate(grams, parseGrams(pickup.estKg)) && (
        <Notice tone="warning">
          {t('clothesPickups.farFromEstimate', { estKg: pickup.estKg })}
        </Notice>
      )}
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

export function ClothesPickupDialog({ pickup, onClose }: PickupDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const actions = (
    <PermissionGuard permission="correct_records">
      {pickup.status === 'booked' && (
        <>
          <ReasonButton
            variant="destructive"
            texts={t('trades.cancel', { returnObjects: true })}
            onConfirm={(request) => cancelClothesPickup(pickup.id, request)}
          />
          <DialogButton label={t('trades.reschedule.label')} variant="primary">
            {(closeDialog) => <RescheduleDialog pickup={pickup} onClose={closeDialog} />}
          </DialogButton>
        </>
      )}
      {pickup.payout && canRecordTransfer(pickup.payout) && (
        <DialogButton label={t('clothesPickups.correctWeight.label')} variant="primary">
          {(closeDialog) => <WeightDialog pickup={pickup} onClose={closeDialog} />}
        </DialogButton>
      )}
    </PermissionGuard>
  );

  return (
    <Dialog
      title={t('recordTypes.clothes_pickup')}
      badge={<TradeStatusBadge trade={pickup} />}
      width="medium"
      actions={actions}
      onClose={onClose}
    >
      <DetailList>
        <PartyDetails trade={pickup} />
        <Detail label={t('trades.visit')}>
          <VisitTime date={pickup.pickupDate} timeWindow={pickup.pickupWindow} />
        </Detail>
        <Detail label={t('clothesPickups.bags')}>{pickup.bags}</Detail>
        <Detail label={t('clothesPickups.estimatedWeight')}>{pickup.estKg} kg</Detail>
        <Detail label={t('clothesPickups.actualWeight')}>
          {pickup.actualKg !== null && `${pickup.actualKg} kg`}
        </Detail>
        <Detail label={t('clothesPickups.rate')}>{formatMoney(pickup.ratePerKg)}</Detail>
      </DetailList>
      <PhotoGallery title={t('common.photos')} photos={pickup.scalePhotos} />
      <Timeline
        history={pickup.history}
        statusLabels={t('clothesPickups.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}
