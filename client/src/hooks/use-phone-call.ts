import { formatPhone } from '@holgabun/contracts/common/phone';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../services/feedback';

/** The returned function opens the dialler. On a device without one it shows the number. */
export function usePhoneCall(): (phone: string) => Promise<unknown> {
  const { t } = useTranslation();
  return (phone) =>
    openURL(`tel:${phone}`).catch(() =>
      showErrorToast(t('common.callNotStarted', { phone: formatPhone(phone) })),
    );
}
