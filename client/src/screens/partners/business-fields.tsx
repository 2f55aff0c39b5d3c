import { PARTNER_KINDS, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { BusinessDetails } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useController, useFormContext } from 'react-hook-form';
import { Card, Checkbox, Field, FormTextField } from '../../components/ui';

// The application and the change form provide their forms through `FormProvider`.

export function BusinessFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<BusinessDetails>();
  return (
    <>
      <FormTextField
        control={control}
        name="businessName"
        label={t('partners.business.name')}
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('businessNo')}
      />
      <FormTextField
        control={control}
        name="businessNo"
        label={t('partners.business.number')}
        placeholder={t('partners.business.numberPlaceholder')}
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('businessAddress')}
      />
      <FormTextField
        control={control}
        name="businessAddress"
        label={t('partners.business.address')}
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('businessPhone')}
      />
      <FormTextField
        control={control}
        name="businessPhone"
        label={t('partners.business.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('businessEmail')}
      />
      <FormTextField
        control={control}
        name="businessEmail"
        label={t('partners.business.email')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('mailOrderNo')}
      />
      <FormTextField
        control={control}
        name="mailOrderNo"
        label={t('partners.business.mailOrderNo')}
        hint={t('partners.business.mailOrderNoHint')}
      />
    </>
  );
}

export function KindsField({
  label,
  kinds = PARTNER_KINDS,
}: {
  label: string;
  kinds?: readonly PartnerKind[];
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BusinessDetails, 'kinds'>({ name: 'kinds' });

  function setKind(kind: PartnerKind, isSelected: boolean): void {
    const otherKinds = field.value.filter((selectedKind) => selectedKind !== kind);
    field.onChange(isSelected ? [...otherKinds, kind] : otherKinds);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Card>
        {kinds.map((kind) => (
          <Checkbox
            key={kind}
            label={t(`partners.kinds.${kind}`)}
            description={t(`partners.kindDescriptions.${kind}`)}
            value={field.value.includes(kind)}
            onChange={(isSelected) => setKind(kind, isSelected)}
          />
        ))}
      </Card>
    </Field>
  );
}
