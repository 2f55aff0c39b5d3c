import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { formatDate } from '../../../localization/formatters';
import { getErrorCodeText } from '../../../localization/messages';
import { getLocalName } from '../plan-text';

/** Warnings for an active plan that cannot meet its deadline. */
export function PlanWarnings({
  plan,
  onRetry,
}: {
  plan: DisposalPlan;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const { recordError, putOutDate, deadlineDate } = plan;
  const lateItemNames = plan.items
    .filter(({ status, record }) => status === 'offered' && record?.recordType !== 'share_post')
    .filter(({ record }) => record?.date && record.date > deadlineDate)
    .map(getLocalName);

  return (
    <>
      {recordError && (
        <Notice
          tone="warning"
          title={t('plans.warnings.recordsFailed')}
          message={[
            getErrorCodeText(recordError.code, recordError.params),
            t(putOutDate ? 'plans.warnings.stickersValid' : 'plans.warnings.retriedDaily'),
          ].join('\n')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {putOutDate !== null && putOutDate > deadlineDate && (
        <Notice
          tone="warning"
          message={t('plans.warnings.latePutOut', { date: formatDate(putOutDate) })}
        />
      )}
      {lateItemNames.length > 0 && (
        <Notice
          tone="warning"
          title={lateItemNames.join(', ')}
          message={t('plans.warnings.latePickup')}
        />
      )}
    </>
  );
}
