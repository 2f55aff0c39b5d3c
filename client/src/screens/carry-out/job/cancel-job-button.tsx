import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ReasonSheet } from '../../../components/ui';
import { useCancelJob } from '../../../hooks/use-carry-out-job';
import { formatMoney } from '../../../localization/formatters';

export function CancelJobButton({
  jobId,
  priceKrw,
}: {
  jobId: string;
  priceKrw: number;
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const cancellation = useCancelJob(jobId);
  return (
    <>
      <Button
        label={t('carryOut.job.cancel')}
        variant="destructive"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReasonSheet
        isVisible={isSheetVisible}
        title={t('carryOut.cancel.title')}
        description={t('carryOut.job.cancelDescription', { amount: formatMoney(priceKrw) })}
        label={t('carryOut.job.cancelReason')}
        submitLabel={t('carryOut.cancel.booking')}
        isDestructive
        onSubmit={cancellation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
