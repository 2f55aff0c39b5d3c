import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryBoundary } from '../../components/ui';
import { useActivePlanOfRecord } from '../../hooks/use-disposal-plans';
import { getRecordHref } from '../../utils/record-links';

/**
 * Wraps the next steps of an untaken post or an unsold listing. A plan's record links to the plan in
 * their place, so that nobody buys a second sticker for its item.
 */
export function PlanRecordGuard({
  recordId,
  children,
}: PropsWithChildren<{ recordId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useActivePlanOfRecord(recordId)} isInline>
      {(plan) =>
        plan ? (
          <Notice
            tone="primary"
            icon="playlist-check"
            message={t('plans.planRecord.message')}
            action={{
              label: t('plans.planRecord.open'),
              onPress: () => router.navigate(getRecordHref('disposal_plan', plan.id)),
            }}
          />
        ) : (
          children
        )
      }
    </QueryBoundary>
  );
}
