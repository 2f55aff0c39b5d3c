import { parseInteger } from '@holgabun/contracts/common/fields';
import {
  MAX_BRAND_LENGTH,
  MAX_SALE_DESCRIPTION_LENGTH,
  SALE_CONDITIONS,
} from '@holgabun/contracts/sales/sale-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { IntermediaryNotice } from '../../components/partners/intermediary-notice';
import { PhotoField } from '../../components/photos/photo-field';
import { ChoiceCards, FormTextField, ListGroup, ListRow, StepHeading } from '../../components/ui';
import { CategoryField } from './category-field';
import type { SaleForm } from './sale-form';
import { SaleItemCard } from './sale-item-card';

interface StepProps {
  form: SaleForm;
}

export function ItemStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('sales.form.itemHeading')} />
      <CategoryField form={form} />
      <FormTextField
        control={form.control}
        name="brand"
        label={t('sales.item.brand')}
        placeholder={t('sales.form.brandPlaceholder')}
        maxCharacters={MAX_BRAND_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('ageYears')}
      />
      <FormTextField
        control={form.control}
        name="ageYears"
        label={t('sales.item.age')}
        hint={t('sales.form.ageHint')}
        suffix={t('sales.form.ageUnit')}
        keyboardType="number-pad"
      />
    </>
  );
}

export function ConditionStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'condition' });
  const options = SALE_CONDITIONS.map((value) => ({
    value,
    label: t(`sales.conditions.${value}.label`),
    description: t(`sales.conditions.${value}.description`),
  }));

  return (
    <>
      <StepHeading title={t('sales.form.conditionHeading')} />
      <PhotoField
        control={form.control}
        name="photos"
        hint={t('sales.form.photoHint')}
        isRequired
      />
      <ChoiceCards
        label={t('sales.item.condition')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && t('sales.form.conditionRequired')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('sales.form.description')}
        placeholder={t('sales.form.descriptionPlaceholder')}
        maxCharacters={MAX_SALE_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}

export function AddressStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { ageYears, description = '', ...values } = form.getValues();
  return (
    <>
      <StepHeading title={t('sales.form.addressHeading')} />
      <AddressField control={form.control} name="addressId" label={t('clothes.address')} />
      <SaleItemCard item={{ ...values, description, ageYears: parseInteger(ageYears) }} />
      <ListGroup>
        <ListRow
          icon="gavel"
          title={t('sales.guide.bid.title')}
          subtitle={t('sales.guide.bid.message')}
        />
        <ListRow
          icon="handshake-outline"
          title={t('sales.guide.choose.title')}
          subtitle={t('sales.guide.choose.message')}
        />
        <ListRow
          icon="bank-check"
          title={t('sales.guide.payout.title')}
          subtitle={t('sales.guide.payout.message')}
        />
      </ListGroup>
      <IntermediaryNotice />
    </>
  );
}
