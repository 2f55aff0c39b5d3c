import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { formatDate } from '../../../localization/formatters';
import { formatPlanItem } from '../plan-text';
import type { PlanForm } from './plan-draft';
import { isUncovered, type PricedPlan } from './planned-items';

/** Lists the items without a guaranteed collection, and why the district sells no sticker. */
export function CoverageNotice({ form, plan }: { form: PlanForm; plan: PricedPlan }): ReactNode {
  const { t } = useTranslation();
  const { stickerStatus, nextPutOutDate } = plan.proposal;
  const names = plan.items.filter(isUncovered).map(formatPlanItem).join(', ');
  if (names === '') {
    return null;
  }
  const action =
    stickerStatus === 'no_put_out_date' && nextPutOutDate
      ? {
          label: t('plans.coverage.useDate', { date: formatDate(nextPutOutDate) }),
          onPress: () => form.setValue('deadlineDate', nextPutOutDate),
        }
      : undefined;
  return (
    <Notice
      tone="warning"
      title={t(`plans.coverage.titles.${stickerStatus}`)}
      message={t('plans.coverage.message', { names })}
      action={action}
    />
  );
}
