import { isAddressComplete } from '@holgabun/contracts/addresses/street-address';
import { findSurchargeWithoutBase } from '@holgabun/contracts/catalog/fee-lines';
import type { Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { NextStepButton, Screen, StepIndicator, SummaryRow } from '../../../components/ui';
import { useAddress, useAddresses } from '../../../hooks/use-addresses';
import { useDistrictProfile } from '../../../hooks/use-districts';
import { useFeeItems } from '../../../hooks/use-fee-items';
import { useFormSteps } from '../../../hooks/use-form-steps';
import type { PaymentFlow } from '../../../hooks/use-payment';
import { formatMoney } from '../../../localization/formatters';
import { priceCart } from './cart';
import { CheckoutButton } from './checkout-button';
import { ItemsStep } from './items-step';
import { useOrderDraft } from './order-draft';
import { PutOutStep } from './put-out-step';
import { ReviewStep } from './review-step';

const STEP_FIELDS = [['addressId', 'items'], ['putOutDate', 'putOutLocation'], []] as const;
const ITEMS_STEP = 0;
const PUT_OUT_STEP = 1;

interface OrderFormStepsProps {
  payment: PaymentFlow;
  onCreated: (order: Order) => void;
}

export function OrderFormSteps({ payment, onCreated }: OrderFormStepsProps): ReactNode {
  const { t } = useTranslation();
  const { form, clearDraft, prefill } = useOrderDraft();
  const steps = useFormSteps(form, STEP_FIELDS);
  const [addressId, draftLines] = useWatch({ control: form.control, name: ['addressId', 'items'] });
  const { data: addresses } = useAddresses();
  const address = useAddress(addressId);
  const feeQuery = useFeeItems(address?.districtCode);
  const isSaleClosed = useDistrictProfile(address?.districtCode).data?.isStickerSaleOpen === false;
  const cart = priceCart(feeQuery.data ? draftLines : [], feeQuery.data ?? []);
  // On a small phone the keyboard would leave no room for search results.
  const isSearching =
    useKeyboardState((keyboard) => keyboard.isVisible) && steps.index === ITEMS_STEP;

  function findDisabledReason(): string | undefined {
    if (!address) {
      return t(addresses ? 'orders.form.needsAddress' : 'orders.form.needsAddressBook');
    }
    if (isSaleClosed) {
      return t('addresses.errors.STICKERS_NOT_ON_SALE');
    }
    if (!isAddressComplete(address.roadAddress)) {
      return t('addresses.errors.ADDRESS_INCOMPLETE');
    }
    if (cart.unavailableLines.length > 0) {
      return t('orders.form.needsRemoval');
    }
    if (findSurchargeWithoutBase(cart.lines) !== -1) {
      return t('fees.needsBase');
    }
    return cart.lines.length === 0 ? t('orders.form.needsItem') : undefined;
  }

  function handleCreated(order: Order): void {
    clearDraft();
    onCreated(order);
  }

  function renderFooter(): ReactNode {
    const disabledReason = findDisabledReason();
    if (steps.isLast) {
      return (
        <CheckoutButton
          form={form}
          totalKrw={cart.totalKrw}
          payment={payment}
          disabledReason={disabledReason}
          onCreated={handleCreated}
          onFeesChanged={feeQuery.refetch}
        />
      );
    }
    if (isSaleClosed || feeQuery.data?.length === 0 || (isSearching && disabledReason)) {
      return null;
    }
    return (
      <>
        {cart.itemCount > 0 && (
          <SummaryRow
            label={t('orders.form.itemCount', { count: cart.itemCount })}
            value={formatMoney(cart.totalKrw)}
            isEmphasized
          />
        )}
        <NextStepButton disabledReason={disabledReason} onPress={steps.goToNextStep} />
      </>
    );
  }

  const stepLabels = [t('orders.items'), t('orders.putOutDetails'), t('orders.form.review')];
  return (
    <Screen
      title={t('orders.title')}
      onBack={steps.goToPreviousStep}
      isScrollable={steps.index !== ITEMS_STEP}
      scrollResetKey={steps.index}
      subheader={!isSearching && <StepIndicator labels={stepLabels} currentIndex={steps.index} />}
      footer={renderFooter()}
    >
      {steps.index === ITEMS_STEP && (
        <ItemsStep
          form={form}
          cart={cart}
          address={address}
          feeQuery={feeQuery}
          isSaleClosed={isSaleClosed}
          initialQuery={draftLines.length === 0 ? prefill?.itemName : undefined}
        />
      )}
      {steps.index === PUT_OUT_STEP && <PutOutStep form={form} cart={cart} />}
      {steps.isLast && address && (
        <ReviewStep
          form={form}
          cart={cart}
          address={address}
          onEditItems={() => steps.goToStep(ITEMS_STEP)}
          onEditPutOut={() => steps.goToStep(PUT_OUT_STEP)}
        />
      )}
    </Screen>
  );
}
