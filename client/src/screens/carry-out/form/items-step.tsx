import { MAX_ITEMS_LENGTH } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/photos/photo-field';
import { FormTextField, Notice, StepHeading } from '../../../components/ui';
import type { RequestForm } from './request-form';

export function ItemsStep({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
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
      <PhotoField control={form.control} name="photos" hint={t('carryOut.form.photosHint')} />
      <Notice
        icon="shield-check-outline"
        title={t('carryOut.verifiedPartners.title')}
        message={t('carryOut.verifiedPartners.message')}
      />
    </>
  );
}
