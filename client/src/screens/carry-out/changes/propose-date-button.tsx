import { type BookingParty, visitTimeSchema } from '@holgabun/contracts/carry-out/booking-changes';
import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import { getLatestCarryOutDate } from '@holgabun/contracts/carry-out/carry-out-rules';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheetButton } from '../../../components/form-sheet-button';
import { TimeWindowField } from '../../../components/partners/time-window-field';
import { FormDateField } from '../../../components/ui';
import { useProposeDate } from '../../../hooks/use-date-proposals';
import { useServerNow } from '../../../hooks/use-server-now';
import { useRecordForm } from '../../../hooks/use-zod-form';
import { requiredTimeWindowSchema } from '../time-window-schema';

const schema = visitTimeSchema.extend({ timeWindow: requiredTimeWindowSchema });

interface ProposeDateButtonProps {
  party: BookingParty;
  booking: Pick<CarryOut, 'id' | 'timeWindow'>;
}

export function ProposeDateButton({ party, booking }: ProposeDateButtonProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const proposeMutation = useProposeDate(party, booking.id);
  const form = useRecordForm({ schema, values: { date: '', timeWindow: booking.timeWindow } });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });

  return (
    <FormSheetButton
      label={t('carryOut.dateProposal.open')}
      icon="calendar-refresh-outline"
      variant="outline"
      size="small"
      form={form}
      description={t('carryOut.dateProposal.explanation')}
      submitLabel={t('carryOut.dateProposal.submit')}
      onSubmit={proposeMutation.mutateAsync}
    >
      <FormDateField
        control={control}
        name="date"
        label={t('carryOut.fields.date')}
        minimumDate={getSeoulDate(now)}
        maximumDate={getLatestCarryOutDate(now)}
      />
      <TimeWindowField
        control={control}
        name="timeWindow"
        label={t('carryOut.fields.timeWindow')}
        date={date}
      />
    </FormSheetButton>
  );
}
