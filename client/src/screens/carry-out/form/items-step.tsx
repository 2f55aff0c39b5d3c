import { MAX_ITEMS_LENGTH } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/photos/photo-field';
import { Checkbox, FormTextField, Notice, StepHeading } from '../../../components/ui';
import type { RequestForm } from './request-form';

export function ItemsStep({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const { field: dismantlingField } = useController({
    control: form.control,
    name: 'needsDismantling',
  });
  return (
    <>
      <StepHeading title={t('carryOut.form.itemsTitle')} />
      <FormTextField
        control={form.control}
        name="items"
        label={t('carryOut.fields.items')}
        placeholder={t('carryOut.form.itemsPlaceholder')}
        hint={t('carryOut.form.itemsHint')}
        maxCharacters={MAX_ITEMS_LENGTH}
        multiline
      />
      <Checkbox
        label={t('carryOut.form.needsDismantling')}
        value={Boolean(dismantlingField.value)}
        onChange={dismantlingField.onChange}
      />
      <PhotoField control={form.control} name="photos" hint={t('carryOut.form.photosHint')} />
      <Notice
        icon="shield-check-outline"
        title={t('carryOut.verifiedPartners.title')}
        message={t('carryOut.verifiedPartners.message')}
      />
    </>
  );
}
