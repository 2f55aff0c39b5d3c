import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { translateSizeLabel } from '@holgabun/contracts/catalog/fee-sizes/english-size-label';
import { listSeparateParts } from '@holgabun/contracts/catalog/fee-sizes/separate-parts';
import { getAxisKey } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import {
  isChargedBySection,
  selectFeeLines,
  type SizeVariant,
} from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictContact } from '../../components/districts/district-contact';
import {
  Button,
  ChoiceCards,
  Field,
  Notice,
  type Option,
  QuantityStepper,
  Sheet,
  TextLink,
} from '../../components/ui';
import { formatMoney } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';
import { getTranslatedName } from '../orders/order-text';
import { type AssistedLine, calculateLinesTotal } from './assisted-lines';
import { formatFee, getSizeTexts } from './fee-text';
import { listPartLines, type PartSelections, PartQuestions } from './part-questions';
import { SeveralFeesNotice } from './several-fees-notice';
import { addAssistedAmount, type SizeHelp } from './size-help';
import { IllustratedHint, parseSizeValue, SizeQuestion } from './size-question';
import type { PickedLine } from './use-fee-filter';

function toRowOption(row: FeeItem): Option<string> {
  const { size, officialSize } = getSizeTexts(row);
  const description = [officialSize, formatFee(row.feeKrw)].filter(Boolean).join(' · ');
  return { value: row.id, label: size, description };
}

function toVariantOption({ name, rows: [row], axes }: SizeVariant<FeeItem>): Option<string> {
  if (axes.length === 0) {
    return toRowOption(row);
  }
  const { size, officialSize } = getSizeTexts({
    sizeLabel: name || i18n.t('fees.assistant.standardVariant'),
    englishSizeLabel: translateSizeLabel(name),
  });
  return { value: row.id, label: size, description: officialSize };
}

function SelectedLineNotice({ line: { row, qty } }: { line: AssistedLine }): ReactNode {
  const { size, officialSize } = getSizeTexts(row);
  const fee = qty > 1 ? `${formatMoney(row.feeKrw)} × ${qty}` : formatFee(row.feeKrw);
  const message = [officialSize, fee].filter(Boolean).join('\n');
  return <Notice tone="success" title={size} message={message} />;
}

interface SizeAssistantSheetProps {
  help: SizeHelp;
  address: AddressSnapshot;
  /** The district's whole table, which holds the fees of separate parts. */
  tableRows: FeeItem[];
  /** The lines that are already chosen, which count toward the limit of `qty`. */
  existingLines: readonly PickedLine[];
  /** The first line is the item's base row. The others are its surcharges and parts. */
  onSelect: (lines: AssistedLine[]) => void;
  onClose: () => void;
}

/** Mount it to open it. It asks for the kind, the size and the parts of one item. */
export function SizeAssistantSheet({
  help,
  address,
  tableRows,
  existingLines,
  onSelect,
  onClose,
}: SizeAssistantSheetProps): ReactNode {
  const { t } = useTranslation();
  const { item, itemRows, variants, terms } = help;
  const [variantId, setVariantId] = useState<string>();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [chosenRowId, setChosenRowId] = useState<string>();
  const [sectionCount, setSectionCount] = useState(1);
  const [partSelections, setPartSelections] = useState<PartSelections>({});

  const variant = variants.find(({ rows }) => variants.length === 1 || rows[0].id === variantId);
  const questions = (variant?.axes ?? []).map((axis) => {
    const key = getAxisKey(axis);
    const text = texts[key] ?? '';
    return { axis, key, text, value: parseSizeValue(axis, text) };
  });
  const values = Object.fromEntries(questions.map(({ key, value }) => [key, value]));
  const hasAllValues = variant !== undefined && questions.every(({ value }) => value);
  const selections = hasAllValues ? selectFeeLines(variant, values, itemRows) : [];
  const [baseLine, surchargeLine] =
    selections.find(([line]) => selections.length === 1 || line?.row.id === chosenRowId) ?? [];
  const needsSectionCount = baseLine && !baseLine.measurement && isChargedBySection(baseLine.row);
  const itemLines = [baseLine, surchargeLine].flatMap((line) =>
    line ? { ...line, qty: line.qty * (needsSectionCount ? sectionCount : 1) } : [],
  );
  const isRowPicked = variants.length > 1 && questions.length === 0;
  const visibleTerms = terms.filter((term) => !variantId || term === 'sections');
  const parts = baseLine ? listSeparateParts(baseLine.row, tableRows) : [];
  const partLines = listPartLines(parts, partSelections);
  const lines = [...itemLines, ...(partLines ?? [])];
  const totalKrw = calculateLinesTotal(lines);

  function exceedsQtyLimit(line: AssistedLine): boolean {
    const existingLine = existingLines.find(({ feeItemId }) => feeItemId === line.row.id);
    return addAssistedAmount(existingLine, line).qty > MAX_LINE_QTY;
  }

  function renderFooter(): ReactNode {
    if (!baseLine) {
      return <Button label={t('fees.assistant.showList')} variant="outline" onPress={onClose} />;
    }
    const qtyReason = lines.some(exceedsQtyLimit)
      ? t('fees.assistant.tooLarge', { limit: MAX_LINE_QTY })
      : undefined;
    return (
      <Button
        label={t('fees.assistant.add', { total: formatFee(totalKrw) })}
        disabledReason={partLines ? qtyReason : t('fees.assistant.needsPartSize')}
        onPress={() => onSelect(lines)}
      />
    );
  }

  return (
    <Sheet
      isVisible
      title={getTranslatedName(item) ?? item.itemName}
      onClose={onClose}
      footer={renderFooter()}
    >
      {visibleTerms.map((term) => (
        <IllustratedHint key={term} drawing={term} text={t(`fees.terms.${term}`)} />
      ))}
      {/* The other kinds collapse, so that the next question is in the viewport. */}
      {variants.length > 1 && (
        <ChoiceCards
          label={t('fees.assistant.variant')}
          options={(variant ? [variant] : variants).map(toVariantOption)}
          value={variantId}
          onChange={setVariantId}
        />
      )}
      {variantId !== undefined && (
        <TextLink
          label={t('fees.assistant.changeVariant')}
          onPress={() => setVariantId(undefined)}
        />
      )}
      {selections.length < 2 && itemRows.some((row) => row.hasSeveralFees) && (
        <SeveralFeesNotice address={address} />
      )}
      {questions.map(({ axis, key, text }) => (
        <SizeQuestion
          key={key}
          axis={axis}
          value={text}
          onChange={(newText) => setTexts({ ...texts, [key]: newText })}
        />
      ))}
      {hasAllValues && selections.length === 0 && (
        <>
          <Notice
            tone="warning"
            message={t(
              variants.length > 1 ? 'fees.assistant.noRowInVariant' : 'fees.assistant.noRow',
            )}
          />
          <DistrictContact address={address} />
        </>
      )}
      {selections.length > 1 && (
        <>
          <ChoiceCards
            label={t('fees.assistant.matchingRows')}
            options={selections.flatMap(([line]) => (line ? toRowOption(line.row) : []))}
            value={chosenRowId}
            onChange={setChosenRowId}
          />
          <SeveralFeesNotice address={address} />
        </>
      )}
      {needsSectionCount && (
        <Field label={t('fees.questions.sections.label')}>
          <QuantityStepper
            label={t('fees.assistant.sectionCount')}
            value={sectionCount}
            min={1}
            max={MAX_LINE_QTY}
            onChange={setSectionCount}
          />
        </Field>
      )}
      {!isRowPicked &&
        itemLines.map((line) => <SelectedLineNotice key={line.row.id} line={line} />)}
      <PartQuestions parts={parts} selections={partSelections} onChange={setPartSelections} />
    </Sheet>
  );
}
