import { ENTRY_SERVICES, type EntryFields } from '@holgabun/contracts/catalog/dictionary';
import { CONSTRUCTION_WASTE_TYPES } from '@holgabun/contracts/construction/construction-rules';
import { SALE_CATEGORIES } from '@holgabun/contracts/sales/sale-rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ActionTexts } from '../../components/dialogs/confirm-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField, TextAreaField, TextField } from '../../components/form-fields';
import { useZodForm } from '../../hooks/use-zod-form';
import { EntryConditions } from './entry-conditions';
import { entryFormSchema, listWasteTypeOptions, toEntryFormValues } from './entry-form-values';

interface EntryDialogProps {
  texts: ActionTexts;
  initialFields: EntryFields;
  onSubmit: (fields: EntryFields, idempotencyKey: string) => Promise<unknown>;
  onClose: () => void;
  secondaryAction?: ReactNode;
}

export function EntryDialog({ initialFields, ...dialogProps }: EntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(entryFormSchema, toEntryFormValues(initialFields));
  const { control } = form;
  const wasteType = useWatch({ control, name: 'wasteType' });
  const constructionTypeOptions = [
    { value: '', label: t('dictionary.noConstructionType') },
    ...CONSTRUCTION_WASTE_TYPES.map((value) => ({
      value,
      label: t(`construction.wasteTypes.${value}`),
    })),
  ];
  const saleCategoryOptions = [
    { value: '', label: t('dictionary.notForSale') },
    ...SALE_CATEGORIES.map((value) => ({ value, label: t(`dictionary.saleCategories.${value}`) })),
  ];

  return (
    <FormDialog {...dialogProps} form={form} width="large">
      <div className="grid gap-4 md:grid-cols-2">
        <TextField control={control} name="name" label={t('dictionary.name')} />
        <TextField control={control} name="englishName" label={t('dictionary.englishName')} />
        <TextField
          control={control}
          name="aliases"
          label={t('dictionary.aliases')}
          hint={t('dictionary.aliasesHint')}
        />
        <SelectField
          control={control}
          name="wasteType"
          label={t('dictionary.wasteType')}
          options={listWasteTypeOptions(t)}
        />
        <TextField control={control} name="method" label={t('dictionary.method')} />
        <TextField control={control} name="englishMethod" label={t('dictionary.englishMethod')} />
        <TextAreaField
          control={control}
          name="steps"
          label={t('dictionary.steps')}
          hint={t('dictionary.stepsHint')}
        />
        <TextAreaField
          control={control}
          name="englishSteps"
          label={t('dictionary.englishSteps')}
          hint={t('dictionary.englishHint')}
        />
        <TextField
          control={control}
          name="parentName"
          label={t('dictionary.parentName')}
          hint={t('dictionary.parentHint')}
        />
        <SelectField
          control={control}
          name="saleCategory"
          label={t('dictionary.saleCategory')}
          options={saleCategoryOptions}
        />
        {wasteType === 'construction' && (
          <SelectField
            control={control}
            name="constructionWasteType"
            label={t('dictionary.constructionType')}
            hint={t('dictionary.constructionTypeHint')}
            options={constructionTypeOptions}
          />
        )}
      </div>
      <fieldset className="flex flex-wrap gap-x-5 gap-y-2">
        <legend className="mb-2 font-semibold">{t('dictionary.servicesLabel')}</legend>
        {ENTRY_SERVICES.map((service) => (
          <label key={service} className="flex items-center gap-2">
            <input
              type="checkbox"
              value={service}
              className="checkbox"
              {...form.register('services')}
            />
            {t(`dictionary.services.${service}`)}
          </label>
        ))}
      </fieldset>
      <EntryConditions control={control} />
    </FormDialog>
  );
}
