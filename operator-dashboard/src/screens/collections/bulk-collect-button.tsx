import { MAX_BULK_COLLECTION_COUNT } from '@holgabun/contracts/orders/operator-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { collectOrders } from '../../api/orders';
import { ConfirmButton } from '../../components/dialogs/confirm-button';

export function BulkCollectButton({ orderIds }: { orderIds: string[] }): ReactNode {
  const { t } = useTranslation();

  async function collectSelectedOrders(): Promise<void> {
    const { skippedCount } = await collectOrders(orderIds);
    if (skippedCount > 0) {
      toast.warning(t('collections.skipped', { skippedCount }));
    }
  }

  if (orderIds.length === 0 || orderIds.length > MAX_BULK_COLLECTION_COUNT) {
    return (
      <p className="py-2.5 text-muted">
        {t('collections.bulkHint', { limit: MAX_BULK_COLLECTION_COUNT })}
      </p>
    );
  }
  return (
    <ConfirmButton
      variant="primary"
      texts={t('collections.bulkCollect', { returnObjects: true, orderCount: orderIds.length })}
      onConfirm={collectSelectedOrders}
    />
  );
}
