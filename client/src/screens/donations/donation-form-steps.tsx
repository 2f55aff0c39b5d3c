import { DONATION_KINDS, MAX_BOX_COUNT } from '@holgabun/contracts/donations/donation-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { AcceptedItems } from '../../components/pickups/accepted-items';
import { CountField } from '../../components/pickups/count-field';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { ChoiceCards, Notice, StepHeading } from '../../components/ui';
import { useServiceSettings } from '../../hooks/use-service-settings';
import type { DonationForm } from './donation-form';
import { DONATION_KIND_ICONS } from './donation-icons';

export function GoodsStep({ form }: { form: DonationForm }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'kind' });
  const options = DONATION_KINDS.map((kind) => ({
    value: kind,
    label: t(`donations.kinds.${kind}`),
    icon: DONATION_KIND_ICONS[kind],
  }));

  return (
    <>
      <StepHeading title={t('donations.form.goodsHeading')} />
      <ChoiceCards
        label={t('donations.goods')}
        options={options}
        columnCount={2}
        value={field.value}
        onChange={field.onChange}
      />
      <CountField
        control={form.control}
        name="boxes"
        label={t('donations.form.boxes')}
        hint={t('donations.form.boxesHint')}
        max={MAX_BOX_COUNT}
      />
      <AcceptedItems
        acceptedText={t(`donations.acceptedItems.${field.value}`)}
        refusedText={t(`donations.refusedItems.${field.value}`)}
      />
    </>
  );
}

export function PickupStep({ form }: { form: DonationForm }): ReactNode {
  const { t } = useTranslation();
  const charityName = useServiceSettings().data?.charityName;
  return (
    <>
      <StepHeading title={t('clothes.pickupHeading')} />
      <AddressField control={form.control} name="addressId" label={t('clothes.address')} />
      <PickupDateField control={form.control} name="pickupDate" />
      <Notice
        tone="primary"
        icon="hand-heart-outline"
        title={charityName ?? undefined}
        message={t('donations.form.charityHint')}
      />
    </>
  );
}
