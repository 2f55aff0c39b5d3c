import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { findSurchargeWithoutBase, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SummaryRow } from '../../../components/ui';
import { useFeeItems } from '../../../hooks/use-fee-items';
import { type AssistedLine, calculateLinesTotal } from '../../fee-picker/assisted-lines';
import { FeeItemPicker } from '../../fee-picker/fee-item-picker';
import { formatFee } from '../../fee-picker/fee-text';

interface FeeSearchScreenProps {
  title: string;
  address: AddressSnapshot;
  onSelect: (lines: AssistedLine[]) => void;
  onBack: () => void;
}

/** Picks the sticker of one piece from the district's whole table. */
export function FeeSearchScreen({
  title,
  address,
  onSelect,
  onBack,
}: FeeSearchScreenProps): ReactNode {
  const { t } = useTranslation();
  const feeQuery = useFeeItems(address.districtCode);
  const [lines, setLines] = useState<AssistedLine[]>([]);

  const changeLine = useCallback((row: FeeItem, amount: LineAmount) => {
    setLines((currentLines) => {
      const linesById = new Map(currentLines.map((line) => [line.row.id, line]));
      linesById.set(row.id, { ...amount, row });
      return [...linesById.values()].filter((line) => line.qty > 0);
    });
  }, []);

  function findDisabledReason(): string | undefined {
    if (findSurchargeWithoutBase(lines.map((line) => line.row)) !== -1) {
      return t('fees.needsBase');
    }
    return lines.length === 0 ? t('orders.form.needsItem') : undefined;
  }

  const feeKrw = calculateLinesTotal(lines);
  const footer = (
    <>
      {lines.length > 0 && (
        <SummaryRow label={t('plans.size.pieceFee')} value={formatFee(feeKrw)} isEmphasized />
      )}
      <Button
        label={t('common.done')}
        disabledReason={findDisabledReason()}
        onPress={() => onSelect(lines)}
      />
    </>
  );

  return (
    <Screen title={title} onBack={onBack} isScrollable={false} footer={footer}>
      <FeeItemPicker
        address={address}
        feeItems={feeQuery.data}
        lines={lines.map(({ row, ...amount }) => ({ ...amount, feeItemId: row.id }))}
        onChangeLine={changeLine}
        onRefresh={feeQuery.refetch}
        placeholder={null}
      />
    </Screen>
  );
}
