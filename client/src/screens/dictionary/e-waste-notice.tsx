import { E_WASTE_PHONE } from '@holgabun/contracts/catalog/disposal-options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { usePhoneCall } from '../../hooks/use-phone-call';

export function EWasteNotice(): ReactNode {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <Notice
      tone="primary"
      title={t('dictionary.eWaste.title')}
      message={`${t('dictionary.eWaste.message')} ${t('dictionary.eWaste.terms')}`}
      action={{
        label: t('dictionary.eWaste.call', { phone: E_WASTE_PHONE }),
        onPress: () => callPhone(E_WASTE_PHONE),
      }}
    />
  );
}
