import type { AuditDetails } from '@holgabun/contracts/identity/audit-log';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';

/** Shows the details that have a label. The others are ids. */
export function AuditDetailList({ details }: { details: AuditDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth, formatNumber, formatRegion } = useFormatters();
  const labels: Record<string, string> = t('auditLog.detailLabels', { returnObjects: true });
  const documentTypes: Record<string, string> = t('partners.documentTypes', {
    returnObjects: true,
  });

  const textFormatters: Record<string, (text: string) => string | undefined> = {
    districtCode: formatRegion,
    month: formatMonth,
    putOutDate: formatDate,
    reservationNo: formatReservationNo,
    type: (type) => documentTypes[type],
    fields: (fields) =>
      fields
        .split(', ')
        .map((field) => labels[field])
        .filter(Boolean)
        .join(', '),
  };

  function formatValue(name: string, value: AuditDetails[string]): string {
    if (typeof value === 'boolean') {
      return t(value ? 'partners.passed' : 'partners.notPassed');
    }
    if (typeof value === 'number') {
      return name.endsWith('Krw') ? formatMoney(value) : formatNumber(value);
    }
    return textFormatters[name]?.(value) ?? value;
  }

  return (
    <div className="flex flex-wrap gap-x-4">
      {Object.entries(details)
        .filter(([name, value]) => name in labels && value !== '')
        .map(([name, value]) => (
          <span key={name}>
            <span className="text-muted">{labels[name]}</span> {formatValue(name, value)}
          </span>
        ))}
    </div>
  );
}
