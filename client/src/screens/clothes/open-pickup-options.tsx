import {
  type ClothesPickup,
  reschedulePickupRequestSchema,
} from '@holgabun/contracts/clothes/clothes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { ListGroup, ListRow } from '../../components/ui';
import { useRescheduleClothesPickup } from '../../hooks/use-clothes-pickups';
import { useZodForm } from '../../hooks/use-zod-form';

interface OpenPickupOptionsProps {
  pickup: ClothesPickup;
  onDonate: () => unknown;
}

/** What a resident can do while no partner has claimed the pickup. */
export function OpenPickupOptions({ pickup, onDonate }: OpenPickupOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rescheduleMutation = useRescheduleClothesPickup(pickup.id);
  const form = useZodForm({
    schema: reschedulePickupRequestSchema,
    defaultValues: { pickupDate: '' },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-refresh-outline"
          title={t('clothes.reschedule.action')}
          subtitle={t('clothes.reschedule.hint')}
          onPress={() => setIsSheetVisible(true)}
        />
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
        title={t('clothes.reschedule.action')}
        submitLabel={t('clothes.reschedule.submit')}
        onSubmit={rescheduleMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      >
        <PickupDateField control={form.control} name="pickupDate" />
      </FormSheet>
    </>
  );
}
