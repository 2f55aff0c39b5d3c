import { PARTNER_KINDS, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Field, StepHeading } from '../../../components/ui';
import { RegionField } from '../region-field';
import type { BusinessForm } from './application-form';

export function ServicesStep({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  const kinds = useController({ control: form.control, name: 'kinds' });
  const regions = useController({ control: form.control, name: 'regions' });

  function setKind(kind: PartnerKind, isSelected: boolean): void {
    const otherKinds = kinds.field.value.filter((selectedKind) => selectedKind !== kind);
    kinds.field.onChange(isSelected ? [...otherKinds, kind] : otherKinds);
  }

  return (
    <>
      <StepHeading title={t('partners.application.servicesTitle')} />
      <Field label={t('partners.business.kinds')} error={kinds.fieldState.error?.message}>
        <Card>
          {PARTNER_KINDS.map((kind) => (
            <Checkbox
              key={kind}
              label={t(`partners.kinds.${kind}`)}
              description={t(`partners.kindDescriptions.${kind}`)}
              value={kinds.field.value.includes(kind)}
              onChange={(isSelected) => setKind(kind, isSelected)}
            />
          ))}
        </Card>
      </Field>
      <RegionField
        value={regions.field.value}
        onChange={regions.field.onChange}
        error={regions.fieldState.error?.message}
      />
    </>
  );
}
