import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../context/device-services-context';
import type { Confirmation } from '../services/device/confirm-dialog';

type ConfirmOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useDeviceServices();
  // "Cancel" would be ambiguous in a dialog that asks whether to cancel an order.
  return (options) => confirmAction({ cancelLabel: t('common.close'), ...options });
}
