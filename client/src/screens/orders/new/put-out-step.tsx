import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PutOutDateField } from '../../../components/districts/put-out-date-field';
import { PhotoField } from '../../../components/photos/photo-field';
import { Card, Section, StepHeading } from '../../../components/ui';
import { formatLocalItemLabel } from '../order-text';
import type { Cart } from './cart';
import { UnavailableLinesNotice } from './cart-notices';
import { LocationField } from './location-field';
import type { OrderForm } from './order-draft';

export function PutOutStep({ form, cart }: { form: OrderForm; cart: Cart }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <UnavailableLinesNotice form={form} cart={cart} />
      <StepHeading title={t('orders.form.putOutHeading')} />
      <PutOutDateField
        control={form.control}
        name="putOutDate"
        source={{ addressId: form.getValues('addressId') }}
      />
      <LocationField control={form.control} name="putOutLocation" />
      {/* Only then is a cart line's index also its index in the form. */}
      {cart.unavailableLines.length === 0 && (
        <Section title={t('orders.form.photos')} description={t('orders.form.photosHint')}>
          {cart.lines.map((line, index) => (
            <Card key={line.feeItemId}>
              <PhotoField
                control={form.control}
                name={`items.${index}.photos`}
                label={formatLocalItemLabel(line)}
              />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
