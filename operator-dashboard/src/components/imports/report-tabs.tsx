import { MAX_LISTED_ROW_COUNT, type RowList } from '@holgabun/contracts/common/imports';
import { Tabs } from 'radix-ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { type Column, DataTable } from '../tables/data-table';

interface ReportTab {
  label: string;
  count: number;
  table: ReactNode;
}

export function createReportTab<Row extends object>(
  label: string,
  { count, rows }: RowList<Row>,
  columns: Column<Row>[],
): ReportTab {
  return { label, count, table: <DataTable rows={rows} columns={columns} /> };
}

export function ReportTabs({ tabs }: { tabs: ReportTab[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const initialIndex = Math.max(
    0,
    tabs.findIndex((tab) => tab.count > 0),
  );

  return (
    <Tabs.Root defaultValue={String(initialIndex)} className="space-y-3">
      <Tabs.List aria-label={t('imports.preview')} className="flex flex-wrap gap-2">
        {tabs.map(({ label, count }, index) => (
          <Tabs.Trigger
            key={index}
            value={String(index)}
            className="flex-1 rounded-xl border px-4 py-2.5 text-left data-[state=active]:border-primary data-[state=active]:bg-primary-tint"
          >
            <span className="whitespace-nowrap">{label}</span>{' '}
            <strong className="block text-xl">{formatNumber(count)}</strong>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      {tabs.map(({ count, table }, index) => (
        <Tabs.Content
          key={index}
          value={String(index)}
          className="h-72 overflow-y-auto rounded-card border"
        >
          {count > MAX_LISTED_ROW_COUNT && (
            <p className="px-5 py-2 text-muted">
              {t('imports.truncated', { limit: MAX_LISTED_ROW_COUNT })}
            </p>
          )}
          {table}
        </Tabs.Content>
      ))}
    </Tabs.Root>
  );
}
