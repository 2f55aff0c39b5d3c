import type { Order, OrderLine } from '@holgabun/contracts/orders';
import { useTranslation } from 'react-i18next';
import { useFeeItems } from '../../hooks/use-orders';

/** Adds the English names, which only the fee table has, while the app is in English. */
export function useNamedLines(order: Order): (OrderLine & { englishName?: string | null })[] {
  const { i18n } = useTranslation();
  const { data: feeItems } = useFeeItems(
    i18n.language === 'en' ? order.address.districtCode : undefined,
  );
  return order.items.map((line) => ({
    ...line,
    englishName: feeItems?.find((item) => item.id === line.feeItemId)?.englishName,
  }));
}
