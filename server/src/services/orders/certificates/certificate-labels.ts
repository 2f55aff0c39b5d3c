import { countRateUnits, getItemStem, listSurcharges } from '@holgabun/contracts/catalog/fee-lines';
import { getSizeFields } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import type { PricedItem } from '@holgabun/contracts/orders/orders';
import { formatItemSize } from './certificate-text.ts';

export interface CertificateLabel {
  itemName: string;
  sizeText: string;
  feeKrw: number;
}

function splitIntoPieces(item: PricedItem): CertificateLabel[] {
  const { itemName, sizeLabel, feeKrw, qty, measurement } = item;
  const { sizeRate } = getSizeFields(sizeLabel);
  if (!measurement || !sizeRate) {
    return Array.from({ length: qty }, () => ({ itemName, sizeText: sizeLabel, feeKrw }));
  }
  return measurement.values.map((value) => ({
    itemName,
    sizeText: formatItemSize({ ...item, measurement: { ...measurement, values: [value] } }, 'ko'),
    feeKrw: feeKrw * countRateUnits(value, sizeRate.amount),
  }));
}

/** Returns one label for each physical piece. A surcharge adds to the first label of its item. */
export function listCertificateLabels(items: PricedItem[]): CertificateLabel[] {
  const surcharges = listSurcharges(items);
  const labels = items.filter((item) => !surcharges.includes(item)).flatMap(splitIntoPieces);
  for (const { itemName, sizeLabel, feeKrw, qty } of surcharges) {
    const baseLabel = labels.find((label) => getItemStem(label.itemName) === getItemStem(itemName));
    if (baseLabel) {
      baseLabel.sizeText += ` + ${sizeLabel} ×${qty}`;
      baseLabel.feeKrw += feeKrw * qty;
    }
  }
  return labels;
}
