import {
  type ClothesPickupDetail,
  reschedulePickupRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import {
  getCollectionDateRange,
  getPickupDateRange,
} from '@holgabun/contracts/common/pickup-dates';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { TimeWindowField } from '../../components/partners/time-window-field';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { ListGroup, ListRow } from '../../components/ui';
import {
  useReplaceClothesPartner,
  useRescheduleClothesPickup,
} from '../../hooks/use-clothes-pickups';
import { useRecordForm } from '../../hooks/use-zod-form';

interface PickupOptionsProps {
  pickup: ClothesPickupDetail;
  onDonate: () => unknown;
}

/** What a resident can change about a booked pickup. */
export function PickupOptions({ pickup, onDonate }: PickupOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isReplacing, setIsReplacing] = useState(false);
  const rescheduleMutation = useRescheduleClothesPickup(pickup.id);
  const replaceMutation = useReplaceClothesPartner(pickup.id);
  const form = useRecordForm({
    schema: reschedulePickupRequestSchema,
    values: { pickupDate: '', pickupWindow: pickup.pickupWindow },
  });
  const date = useWatch({ control: form.control, name: 'pickupDate' });

  function openSheet(action: 'reschedule' | 'replace'): void {
    setIsReplacing(action === 'replace');
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-refresh-outline"
          title={t('clothes.reschedule.action')}
          subtitle={t(
            pickup.partner ? 'clothes.reschedule.assignedHint' : 'clothes.reschedule.hint',
          )}
          onPress={() => openSheet('reschedule')}
        />
        {pickup.isMissed && (
          <ListRow
            icon="account-search-outline"
            title={t('sales.replacePartner.action')}
            subtitle={t('clothes.replacePartner.hint')}
            onPress={() => openSheet('replace')}
          />
        )}
        {pickup.isUnclaimed && (
          <ListRow
            icon="hand-heart-outline"
            title={t('clothes.donate.action')}
            subtitle={t('clothes.donate.hint')}
            onPress={onDonate}
          />
        )}
      </ListGroup>
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={t(isReplacing ? 'sales.replacePartner.action' : 'clothes.reschedule.action')}
        submitLabel={t('clothes.reschedule.submit')}
        onSubmit={isReplacing ? replaceMutation.mutateAsync : rescheduleMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      >
        <PickupDateField
          control={form.control}
          name="pickupDate"
          getRange={pickup.partner && !isReplacing ? getCollectionDateRange : getPickupDateRange}
        />
        <TimeWindowField
          control={form.control}
          name="pickupWindow"
          label={t('clothes.pickupWindow')}
          date={date}
          isOptional
        />
      </FormSheet>
    </>
  );
}
