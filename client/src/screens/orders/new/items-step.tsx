import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../../components/addresses/address-field';
import { EmptyState, QueryBoundary } from '../../../components/ui';
import { useAddresses } from '../../../hooks/use-addresses';
import { FeeItemPicker } from '../../fee-picker/fee-item-picker';
import { type Cart, setLineAmount } from './cart';
import { SampleFeesNotice, UnavailableLinesNotice } from './cart-notices';
import { MissingFeeTable } from './missing-fee-table';
import type { OrderForm } from './order-draft';

interface ItemsStepProps {
  form: OrderForm;
  cart: Cart;
  address: Address | undefined;
  feeQuery: UseQueryResult<FeeItem[]>;
  /** The district has stopped selling stickers through the app. */
  isSaleClosed: boolean;
  initialQuery?: string;
}

export function ItemsStep({
  form,
  cart,
  address,
  feeQuery,
  isSaleClosed,
  initialQuery,
}: ItemsStepProps): ReactNode {
  const { t } = useTranslation();
  const addressQuery = useAddresses();
  const lines = useWatch({ control: form.control, name: 'items' });
  const feeItems = isSaleClosed ? undefined : feeQuery.data;
  const pendingQuery = address ? feeQuery : addressQuery;
  const changeLine = useCallback(
    (item: FeeItem, amount: LineAmount) => setLineAmount(form, item, amount),
    [form],
  );

  function renderPlaceholder(): ReactNode {
    return address ? (
      <MissingFeeTable address={address} isSaleClosed={isSaleClosed} />
    ) : (
      <EmptyState
        illustration="location"
        title={t('orders.form.noAddressTitle')}
        message={t('orders.form.noAddressMessage')}
      />
    );
  }

  return (
    <FeeItemPicker
      address={address}
      feeItems={feeItems}
      lines={lines}
      onChangeLine={changeLine}
      onRefresh={pendingQuery.refetch}
      initialQuery={initialQuery}
      initialTab={lines.length > 0 ? 'cart' : 'common'}
      placeholder={<QueryBoundary<unknown> query={pendingQuery}>{renderPlaceholder}</QueryBoundary>}
      header={
        <>
          <AddressField control={form.control} name="addressId" label={t('orders.address')} />
          {feeItems?.some((item) => item.isSample) && <SampleFeesNotice />}
          {Boolean(feeItems?.length) && <UnavailableLinesNotice form={form} cart={cart} />}
        </>
      }
    />
  );
}
