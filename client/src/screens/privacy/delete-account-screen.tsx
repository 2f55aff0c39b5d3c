import type { DeletionSummary } from '@holgabun/contracts/aggregation/account-deletion';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { Button, Checkbox, QueryBoundary, Screen, Text } from '../../components/ui';
import {
  useDeleteAccount,
  useDeletionSummary,
  useDownloadPersonalData,
} from '../../hooks/use-privacy';
import { formatMoney } from '../../localization/formatters';
import { DeletionEffects } from './deletion-effects';

/** It follows the effects in the scrolled content, so that the user passes them first. */
function DeletionActions({ refundKrw }: Pick<DeletionSummary, 'refundKrw'>): ReactNode {
  const { t } = useTranslation();
  const [hasConsented, setHasConsented] = useState(false);
  const downloadMutation = useDownloadPersonalData();
  const deleteMutation = useDeleteAccount();
  const message =
    refundKrw > 0
      ? t('privacy.deletion.refundMessage', { amount: formatMoney(refundKrw) })
      : t('privacy.deletion.message');

  return (
    <>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('privacy.download.action')}
        isLoading={downloadMutation.isPending}
        requiresNetwork
        onPress={() => downloadMutation.mutate()}
      />
      <Checkbox
        label={t('privacy.deletion.consent')}
        value={hasConsented}
        onChange={setHasConsented}
      />
      <ConfirmButton
        variant="destructive"
        label={t('privacy.deletion.submit')}
        disabledReason={hasConsented ? undefined : t('privacy.deletion.consentRequired')}
        question={t('privacy.deletion.question')}
        message={message}
        mutation={deleteMutation}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useDeletionSummary();

  return (
    <Screen title={t('profile.deleteAccount')} onRefresh={summaryQuery.refetch}>
      <Text variant="title" accessibilityRole="header">
        {t('privacy.deletion.headline')}
      </Text>
      <QueryBoundary query={summaryQuery}>
        {(summary) => (
          <>
            <DeletionEffects summary={summary} />
            <DeletionActions refundKrw={summary.refundKrw} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
