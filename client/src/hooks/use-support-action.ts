import { useTranslation } from 'react-i18next';
import { useCompany } from './use-company';
import { usePhoneCall } from './use-phone-call';

/** The action of a notice that calls support. It is undefined until the number is loaded. */
export function useSupportAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { data: company } = useCompany();
  const callPhone = usePhoneCall();
  return company && { label: t('security.callSupport'), onPress: () => callPhone(company.phone) };
}
