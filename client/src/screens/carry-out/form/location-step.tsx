import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { type ReactNode, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../../components/addresses/address-field';
import { Checkbox, ChoiceCards, FormTextField, Notice, StepHeading } from '../../../components/ui';
import type { RequestForm } from './request-form';
import { useSavedAccess } from './use-saved-access';

interface LocationStepProps {
  form: RequestForm;
  /** The address of a posted request, which cannot be edited. */
  fixedAddress?: AddressSnapshot;
}

export function LocationStep({ form, fixedAddress }: LocationStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { field: basementField } = useController({ control, name: 'isBasement' });
  const { field: liftField } = useController({ control, name: 'hasLift' });
  const { field: ladderTruckField } = useController({ control, name: 'needsLadderTruck' });
  const [savedAccess] = useSavedAccess(form);

  useEffect(() => {
    if (savedAccess && getValues('floor') === '') {
      setValue('floor', savedAccess.floor);
      setValue('isBasement', savedAccess.isBasement);
      setValue('hasLift', savedAccess.hasLift);
    }
  }, [getValues, savedAccess, setValue]);

  return (
    <>
      <StepHeading
        title={t('carryOut.form.locationTitle')}
        description={t('carryOut.form.locationDescription')}
      />
      {fixedAddress ? (
        <Notice
          tone="neutral"
          icon="map-marker-outline"
          title={formatFullAddress(fixedAddress)}
          message={t('carryOut.edit.fixedAddress')}
        />
      ) : (
        <AddressField control={control} name="addressId" label={t('carryOut.fields.address')} />
      )}
      <FormTextField
        control={control}
        name="floor"
        label={t('carryOut.form.floor')}
        placeholder={t('carryOut.form.floorPlaceholder')}
        keyboardType="number-pad"
      />
      <Checkbox
        label={t('carryOut.form.basement')}
        value={basementField.value}
        onChange={basementField.onChange}
      />
      <ChoiceCards
        label={t('carryOut.form.lift')}
        columnCount={2}
        options={[
          { value: true, label: t('carryOut.access.lift'), icon: 'elevator-passenger-outline' },
          { value: false, label: t('carryOut.access.stairs'), icon: 'stairs' },
        ]}
        value={liftField.value}
        onChange={liftField.onChange}
      />
      <Checkbox
        label={t('carryOut.form.needsLadderTruck')}
        value={Boolean(ladderTruckField.value)}
        onChange={ladderTruckField.onChange}
      />
    </>
  );
}
