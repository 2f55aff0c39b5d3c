import type { PartName, SeparatePart } from '@holgabun/contracts/catalog/fee-sizes/separate-parts';
import type { SelectedLine } from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, ChoiceCards, Field, QuantityStepper, Section } from '../../components/ui';
import { formatLocalItemLabel } from '../orders/order-text';
import { formatFee } from './fee-text';

/** A part that is checked has a selection, whose `row` is missing until the user chooses one. */
export type PartSelections = Partial<Record<PartName, { row?: FeeItem; qty: number }>>;

/** Returns undefined while a checked part has no row. */
export function listPartLines(
  parts: SeparatePart<FeeItem>[],
  selections: PartSelections,
): SelectedLine<FeeItem>[] | undefined {
  const checkedSelections = parts.flatMap((part) => selections[part.name] ?? []);
  const lines = checkedSelections.flatMap(({ row, qty }) => (row ? { row, qty } : []));
  return lines.length === checkedSelections.length ? lines : undefined;
}

interface PartQuestionsProps {
  parts: SeparatePart<FeeItem>[];
  selections: PartSelections;
  onChange: (selections: PartSelections) => void;
}

export function PartQuestions({ parts, selections, onChange }: PartQuestionsProps): ReactNode {
  const { t } = useTranslation();

  function renderPart({ name, rows }: SeparatePart<FeeItem>): ReactNode {
    const selection = selections[name];
    const setSelection = (newSelection: typeof selection): void =>
      onChange({ ...selections, [name]: newSelection });
    const onlyRow = rows.length === 1 ? rows[0] : undefined;
    const options = rows.map((row) => ({
      value: row.id,
      label: formatLocalItemLabel(row),
      description: formatFee(row.feeKrw),
    }));
    return (
      <View key={name} className="gap-3">
        <Checkbox
          label={t(`fees.parts.${name}`)}
          value={selection !== undefined}
          onChange={(isChecked) => setSelection(isChecked ? { row: onlyRow, qty: 1 } : undefined)}
        />
        {selection && (
          <>
            <ChoiceCards
              label={t('fees.assistant.partSize')}
              options={options}
              value={selection.row?.id}
              onChange={(id) =>
                setSelection({ ...selection, row: rows.find((row) => row.id === id) })
              }
            />
            <Field
              label={t('fees.assistant.partQty')}
              hint={selection.row?.sizeRate ? t('fees.rateNote') : undefined}
            >
              <QuantityStepper
                label={t(`fees.parts.${name}`)}
                value={selection.qty}
                min={1}
                max={MAX_LINE_QTY}
                onChange={(qty) => setSelection({ ...selection, qty })}
              />
            </Field>
          </>
        )}
      </View>
    );
  }

  return (
    parts.length > 0 && (
      <Section title={t('fees.assistant.parts')} description={t('fees.assistant.partsHint')}>
        {parts.map(renderPart)}
      </Section>
    )
  );
}
