import { MAX_CONDITION_COUNT } from '@holgabun/contracts/catalog/dictionary';
import { PlusIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { SelectField, TextField } from '../../components/form-fields';
import { type EntryFormControl, listWasteTypeOptions } from './entry-form-values';

export function EntryConditions({ control }: { control: EntryFormControl }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'conditions' });
  return (
    <fieldset className="space-y-3">
      <legend className="font-semibold">{t('dictionary.conditions')}</legend>
      {fields.map((field, index) => (
        <div
          key={field.id}
          className="grid gap-3 rounded-card border p-3 md:grid-cols-[12rem_1fr_1fr_auto]"
        >
          <SelectField
            control={control}
            name={`conditions.${index}.wasteType`}
            label={t('dictionary.conditionWasteType')}
            options={listWasteTypeOptions(t)}
          />
          <TextField
            control={control}
            name={`conditions.${index}.text`}
            label={t('dictionary.conditionText')}
          />
          <TextField
            control={control}
            name={`conditions.${index}.englishText`}
            label={t('dictionary.conditionEnglishText')}
          />
          <Button
            variant="ghost"
            icon={Trash2Icon}
            aria-label={t('common.removeRow', { number: index + 1 })}
            className="md:mt-[26px]"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      {fields.length < MAX_CONDITION_COUNT && (
        <Button
          icon={PlusIcon}
          onClick={() => append({ wasteType: 'general', text: '', englishText: '' })}
        >
          {t('dictionary.addCondition')}
        </Button>
      )}
    </fieldset>
  );
}
