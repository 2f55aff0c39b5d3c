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

/** A part that is checked has an answer, whose `row` is missing until the user chooses one. */
export type PartAnswers = Partial<Record<PartName, { row?: FeeItem; qty: number }>>;

/** Returns undefined while a checked part has no row. */
export function listPartLines(
  parts: SeparatePart<FeeItem>[],
  answers: PartAnswers,
): SelectedLine<FeeItem>[] | undefined {
  const checkedAnswers = parts.flatMap((part) => answers[part.name] ?? []);
  const lines = checkedAnswers.flatMap(({ row, qty }) => (row ? { row, qty } : []));
  return lines.length === checkedAnswers.length ? lines : undefined;
}

interface PartQuestionsProps {
  parts: SeparatePart<FeeItem>[];
  answers: PartAnswers;
  onChange: (answers: PartAnswers) => void;
}

export function PartQuestions({ parts, answers, onChange }: PartQuestionsProps): ReactNode {
  const { t } = useTranslation();

  function renderPart({ name, rows }: SeparatePart<FeeItem>): ReactNode {
    const answer = answers[name];
    const setAnswer = (newAnswer: typeof answer): void =>
      onChange({ ...answers, [name]: newAnswer });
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
          value={answer !== undefined}
          onChange={(isChecked) => setAnswer(isChecked ? { row: onlyRow, qty: 1 } : undefined)}
        />
        {answer && (
          <>
            <ChoiceCards
              label={t('fees.assistant.partSize')}
              options={options}
              value={answer.row?.id}
              onChange={(id) => setAnswer({ ...answer, row: rows.find((row) => row.id === id) })}
            />
            <Field
              label={t('fees.assistant.partQty')}
              hint={answer.row?.sizeRate ? t('fees.rateNote') : undefined}
            >
              <QuantityStepper
                label={t(`fees.parts.${name}`)}
                value={answer.qty}
                min={1}
                max={MAX_LINE_QTY}
                onChange={(qty) => setAnswer({ ...answer, qty })}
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
