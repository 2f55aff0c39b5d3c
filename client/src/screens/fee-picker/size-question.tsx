import { MAX_MEASURED_VALUE } from '@holgabun/contracts/catalog/fee-lines';
import type { SizeAxis } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import type { SizeDimension, SizeUnit } from '@holgabun/contracts/catalog/fee-sizes/size-terms';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextField } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { type DrawingName, SizeDrawing } from './size-drawing';

const DECIMAL_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)?(\.\d{0,2})?$/;

const DRAWING_NAMES: Record<SizeDimension | SizeUnit, DrawingName> = {
  width: 'width',
  height: 'height',
  depth: 'depth',
  length: 'length',
  longest_side: 'length',
  short_side: 'shortSide',
  several_sides: 'area',
  diameter: 'diameter',
  diagonal: 'diagonal',
  thickness: 'thickness',
  tiers: 'tiers',
  burners: 'burners',
  sections: 'sections',
  cm: 'length',
  m2: 'area',
  liter: 'capacity',
  kg: 'weight',
  inch: 'diagonal',
  person: 'seats',
  count: 'sections',
};

function isCounted({ unit }: SizeAxis): boolean {
  return unit === 'person' || unit === 'count';
}

export function parseSizeValue(axis: SizeAxis, typedText: string): number | undefined {
  const text = typedText.normalize('NFKC').trim();
  const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(/,/g, '')) : NaN;
  const isValid =
    value > 0 && value <= MAX_MEASURED_VALUE && (Number.isInteger(value) || !isCounted(axis));
  return isValid ? value : undefined;
}

export function IllustratedHint({
  drawing,
  text,
}: {
  drawing: DrawingName;
  text: string;
}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'items-center gap-3 rounded-card bg-background p-3',
        !isLargeText && 'flex-row',
      )}
    >
      <SizeDrawing name={drawing} />
      <Text variant="caption" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface SizeQuestionProps {
  axis: SizeAxis;
  value: string;
  onChange: (text: string) => void;
}

export function SizeQuestion({ axis, value, onChange }: SizeQuestionProps): ReactNode {
  const { t } = useTranslation();
  const topic = axis.dimension ?? axis.unit;
  // 0 and 0. are the start of a valid number.
  const isInvalid = /[^0.]/.test(value) && parseSizeValue(axis, value) === undefined;
  const errorKey = isCounted(axis) ? 'fees.assistant.invalidCount' : 'fees.assistant.invalidNumber';
  return (
    <View className="gap-2">
      <TextField
        label={t(`fees.questions.${topic}.label`)}
        value={value}
        onChange={onChange}
        suffix={t(`fees.units.${axis.unit}`)}
        keyboardType={isCounted(axis) ? 'number-pad' : 'decimal-pad'}
        error={isInvalid ? t(errorKey) : undefined}
      />
      <IllustratedHint drawing={DRAWING_NAMES[topic]} text={t(`fees.questions.${topic}.hint`)} />
    </View>
  );
}
