import type { Stop } from '@holgabun/contracts/collections/stops';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/dialogs/dialog';
import { useLeaveConfirmation } from '../../../hooks/use-leave-confirmation';
import { useZodForm } from '../../../hooks/use-zod-form';
import { CrewButton } from '../crew-button';
import { useSaveVisit } from '../outbox/outbox-context';
import { useFeeRows } from '../stop-queries';
import { LineResultFields } from './line-result-fields';
import { getDefaultLineValues, lineResultsFormSchema, toLineResult } from './line-results-form';

/** Unlike a `FormDialog`, it closes without waiting for the network. */
export function LineResultsDialog({
  stop,
  onClose,
}: {
  stop: Stop;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formId = useId();
  const saveVisit = useSaveVisit(stop);
  const feeRows = useFeeRows(stop.address.districtCode).data ?? [];
  const [openLines] = useState(() => stop.items.filter((line) => !line.collectedAt));
  const form = useZodForm(lineResultsFormSchema, { lines: openLines.map(getDefaultLineValues) });
  const { isDirty } = form.formState;
  useLeaveConfirmation(isDirty);

  const submitResults = form.handleSubmit(({ lines }) => {
    const photoEntries = lines
      .filter(({ photo, outcome }) => photo && outcome !== 'collected')
      .map(({ line, photo }) => [line.id, photo]);
    if (saveVisit(lines.map(toLineResult), Object.fromEntries(photoEntries))) {
      onClose();
    }
  });

  function requestClose(): void {
    if (!isDirty || window.confirm(t('common.discardTitle'))) {
      onClose();
    }
  }

  return (
    <Dialog
      title={formatReservationNo(stop.reservationNo)}
      description={t('crew.lineResultsHint')}
      onClose={requestClose}
      actions={
        <CrewButton type="submit" form={formId} variant="primary" className="w-full">
          {t('crew.saveResults')}
        </CrewButton>
      }
    >
      <form
        id={formId}
        noValidate
        className="divide-y text-base [&_.input]:min-h-14"
        onSubmit={submitResults}
      >
        {openLines.map((line, index) => (
          <LineResultFields key={line.id} form={form} index={index} line={line} feeRows={feeRows} />
        ))}
      </form>
    </Dialog>
  );
}
