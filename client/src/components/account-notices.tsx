import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../context/auth-context';
import { TermsNotice } from './terms-notice';
import { Notice } from './ui';

function SuspensionNotice({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('security.suspension.title')}
      message={t('security.suspension.message', { reason })}
      action={{ label: t('support.contact'), onPress: () => router.push('/help') }}
    />
  );
}

/** Shows that the account is suspended, has no phone number, or has changed terms to read. */
export function AccountNotices(): ReactNode {
  const { t } = useTranslation();
  const { phone, suspensionReason, pendingTermsVersion } = useCurrentUser();
  return (
    <>
      {suspensionReason !== null && <SuspensionNotice reason={suspensionReason} />}
      {phone === '' && (
        <Notice
          tone="warning"
          title={t('security.phone.missingTitle')}
          message={t('security.phone.missingMessage')}
          action={{
            label: t('security.phone.missingAction'),
            onPress: () => router.push('/settings/phone'),
          }}
        />
      )}
      {pendingTermsVersion === TERMS_VERSION && <TermsNotice />}
    </>
  );
}
