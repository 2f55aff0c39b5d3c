import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { Icon, PressableArea } from '../ui';

export function CallButton({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  if (!phone) {
    return null;
  }
  return (
    <PressableArea
      accessibilityLabel={t('partners.contact.call')}
      onPress={() => callPhone(phone)}
      className="h-touch w-touch items-center justify-center rounded-full bg-primary"
    >
      <Icon name="phone-outline" color="on-primary" />
    </PressableArea>
  );
}
