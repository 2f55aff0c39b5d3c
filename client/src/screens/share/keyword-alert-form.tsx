import {
  createKeywordAlertRequestSchema,
  MAX_KEYWORD_LENGTH,
} from '@holgabun/contracts/share/keyword-alerts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '../../components/addresses/address-field';
import { Field, FormTextField, SubmitButton } from '../../components/ui';
import { useCreateKeywordAlert } from '../../hooks/use-keyword-alerts';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { RadiusChips, useFeedRadius } from './radius-chips';

export function KeywordAlertForm({ initialKeyword }: { initialKeyword: string }): ReactNode {
  const { t } = useTranslation();
  const [feedRadiusKm] = useFeedRadius();
  const form = useZodForm({
    schema: createKeywordAlertRequestSchema,
    defaultValues: { keyword: initialKeyword, addressId: '', radiusKm: feedRadiusKm },
  });
  const { control } = form;
  const { field: radiusField } = useController({ control, name: 'radiusKm' });
  const createMutation = useCreateKeywordAlert();
  const submitAlert = createSubmitHandler(form, async (request) => {
    await createMutation.mutateAsync(request);
    form.setValue('keyword', '');
  });

  return (
    <>
      <FormTextField
        control={control}
        name="keyword"
        label={t('share.alerts.keyword')}
        placeholder={t('share.alerts.keywordPlaceholder')}
        hint={t('share.alerts.keywordHint')}
        maxCharacters={MAX_KEYWORD_LENGTH}
      />
      <AddressField
        isForBrowsing
        control={control}
        name="addressId"
        label={t('share.alerts.address')}
      />
      <Field label={t('share.alerts.radius')}>
        <RadiusChips
          label={t('share.alerts.radius')}
          value={radiusField.value}
          onChange={radiusField.onChange}
        />
      </Field>
      <SubmitButton control={control} label={t('share.alerts.add')} onPress={submitAlert} />
    </>
  );
}
