import type { TableLayout } from '@holgabun/contracts/common/imports';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Card } from '../card';
import { FieldLayout } from '../form-fields';
import { NativeSelect } from '../native-select';
import { Notice } from '../notice';
import { type Column, DataTable } from '../tables/data-table';

export interface ImportField {
  name: string;
  label: string;
  isRequired: boolean;
}

interface ColumnMappingFormProps {
  layout: TableLayout;
  fields: ImportField[];
  onSubmit: (columns: Record<string, number>) => void;
}

type MappingValues = Record<string, string>;

export function ColumnMappingForm({ layout, fields, onSubmit }: ColumnMappingFormProps): ReactNode {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm<MappingValues>({
    defaultValues: Object.fromEntries(
      fields.map(({ name }) => [name, String(layout.columns[name] ?? '')]),
    ),
  });
  const columnLabels = layout.headers.map(
    (header, index) => `${index + 1}. ${header || t('imports.untitledColumn')}`,
  );
  const sampleColumns = columnLabels.map((header, index): Column<string[]> => ({
    header,
    renderCell: (cells) => cells[index],
  }));

  function validateColumn(field: ImportField, values: MappingValues): string | undefined {
    const columnNumber = values[field.name];
    if (!columnNumber) {
      return field.isRequired ? t('imports.columnRequired') : undefined;
    }
    const useCount = Object.values(values).filter((value) => value === columnNumber).length;
    return useCount > 1 ? t('imports.columnRepeated') : undefined;
  }

  function submitMapping(values: MappingValues): void {
    const mappedEntries = Object.entries(values).filter(([, columnNumber]) => columnNumber !== '');
    onSubmit(
      Object.fromEntries(mappedEntries.map(([name, columnNumber]) => [name, Number(columnNumber)])),
    );
  }

  return (
    <form noValidate className="space-y-4" onSubmit={handleSubmit(submitMapping)}>
      <Notice tone="info">{t('imports.mappingHint')}</Notice>
      <Card>
        <DataTable rows={layout.sampleRows} columns={sampleColumns} />
      </Card>
      <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
        {fields.map((field) => (
          <FieldLayout
            key={field.name}
            label={field.label}
            errorMessage={formState.errors[field.name]?.message}
          >
            {(attributes) => (
              <NativeSelect
                {...attributes}
                {...register(field.name, {
                  validate: (_value, values) => validateColumn(field, values),
                })}
              >
                <option value="">
                  {t(field.isRequired ? 'imports.selectColumn' : 'imports.noColumn')}
                </option>
                {columnLabels.map((label, index) => (
                  <option key={label} value={index + 1}>
                    {label}
                  </option>
                ))}
              </NativeSelect>
            )}
          </FieldLayout>
        ))}
      </div>
      <Button type="submit" variant="primary">
        {t('imports.submitMapping')}
      </Button>
    </form>
  );
}
