import type { Partner } from '@holgabun/contracts/partners/partners';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useWithdrawBusinessChange } from '../../hooks/use-partners';

export function MissingContactNotice({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const { businessPhone, businessEmail } = partner.pendingChange ?? partner;
  if (businessPhone && businessEmail) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('partners.change.contactMissing')}
      action={{
        label: t('partners.change.addContact'),
        onPress: () => router.push('/partner/change'),
      }}
    />
  );
}

/** The state of an approved partner's latest change of business details. */
export function BusinessChangeNotice({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawBusinessChange();
  const onPress = (): void => withdrawMutation.mutate();

  if (partner.pendingChange) {
    return (
      <Notice
        icon="clock-outline"
        message={t('partners.change.pending')}
        action={{ label: t('partners.change.withdraw'), onPress }}
      />
    );
  }
  if (partner.changeRejectionReason) {
    return (
      <Notice
        tone="warning"
        title={t('partners.change.rejected')}
        message={partner.changeRejectionReason}
        action={{ label: t('common.close'), onPress }}
      />
    );
  }
  return <MissingContactNotice partner={partner} />;
}
