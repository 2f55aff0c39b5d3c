import { formatPhone } from '@holgabun/contracts/phone';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../services/feedback';
import { Icon, PressableArea } from '../ui';

export function CallButton({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!phone) {
    return null;
  }
  const failureText = t('partners.contact.callUnavailable', { phone: formatPhone(phone) });
  return (
    <PressableArea
      accessibilityLabel={t('partners.contact.call')}
      onPress={() => openURL(`tel:${phone}`).catch(() => showErrorToast(failureText))}
      className="h-touch w-touch items-center justify-center rounded-full bg-primary"
    >
      <Icon name="phone-outline" color="on-primary" />
    </PressableArea>
  );
}
